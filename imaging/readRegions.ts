import type { GrayImage } from './grayImage';
import { readLinearCode } from './readLinearCode';
import { readQrCode } from './readQrCode';
import { addMargin, containsCenter, extractRegion, type Region, type RegionImages } from './region';
import { readCenteredCode, readPdf417, readUprightCode } from './zxing';

const SCAN_LINE_COUNT = 13;
/** Sampling between pixels measures narrow bars and small modules more precisely. */
const SCAN_LINE_ENLARGEMENT = 4;
const MAX_ENLARGEMENT = 2;
const MAX_SCAN_LINE_WIDTH = 1600;
const MAX_PDF417_SIZE = { width: 800, height: 160 };
const MAX_MATRIX_SIDE = 400;
/** The longest rectangular Data Matrix is four times as wide as it is high. */
const MAX_MATRIX_ASPECT_RATIO = 4;
/** Bounds the time spent on an image full of text or patterns. */
const MAX_TOTAL_PIXEL_COUNT = 400_000;

type Attempt = { width: number; height: number; read(images: RegionImages): string | null };

function readEitherPolarity(read: (image: GrayImage) => string | null): Attempt['read'] {
  return ([normal, inverted]) => read(normal) ?? read(inverted);
}

function readMatrixCode([normal, inverted]: RegionImages): string | null {
  return readQrCode(normal) ?? readCenteredCode(normal) ?? readCenteredCode(inverted);
}

/** Returns the readers that suit the shape of `region`, each with the image size that it needs. */
function listAttempts({ width, height, hasBars }: Region): Attempt[] {
  if (hasBars) {
    return [
      {
        width: Math.min(width * SCAN_LINE_ENLARGEMENT, MAX_SCAN_LINE_WIDTH),
        height: SCAN_LINE_COUNT,
        read: readEitherPolarity(readLinearCode),
      },
      {
        width: Math.min(width * MAX_ENLARGEMENT, MAX_PDF417_SIZE.width),
        height: Math.min(height, MAX_PDF417_SIZE.height),
        read: readEitherPolarity(readPdf417),
      },
    ];
  }
  const longSide = Math.max(width, height);
  if (longSide > MAX_MATRIX_ASPECT_RATIO * Math.min(width, height)) return [];
  const scale = Math.min(MAX_ENLARGEMENT, MAX_MATRIX_SIDE / longSide);
  return [{ width: width * scale, height: height * scale, read: readMatrixCode }];
}

/** Returns the distinct texts of the codes in `regions` of `image`, from top to bottom. */
export function readRegions(image: GrayImage, regions: Region[]): string[] {
  const codes: { region: Region; text: string }[] = [];
  let pixelCount = 0;
  for (const region of regions) {
    if (codes.some((code) => containsCenter(code.region, region) || containsCenter(region, code.region)))
      continue;
    const paddedRegion = addMargin(region);
    for (const { width, height, read } of listAttempts(paddedRegion)) {
      if (pixelCount > MAX_TOTAL_PIXEL_COUNT) break;
      const text = read(extractRegion(image, paddedRegion, Math.round(width), Math.round(height)));
      if (text !== null) {
        codes.push({ region, text });
        break;
      }
      pixelCount += width * height;
    }
  }
  codes.sort((first, second) => first.region.centerY - second.region.centerY);
  return [...new Set(codes.map(({ text }) => text))];
}

/** Reads `image` as it is, for a code that touches its surroundings or is too dense to survive resampling. */
export function readWholeImage(image: GrayImage): string | null {
  const { width, height } = image;
  const center = { centerX: width / 2, centerY: height / 2, hasBars: true };
  const readScanLines = (region: Region): string | null =>
    readLinearCode(extractRegion(image, region, MAX_SCAN_LINE_WIDTH, 2 * SCAN_LINE_COUNT)[0]);
  return (
    readQrCode(image) ??
    readUprightCode(image) ??
    readScanLines({ ...center, width, height, angle: 0 }) ??
    readScanLines({ ...center, width: height, height: width, angle: Math.PI / 2 })
  );
}
