/** Draws synthetic photos of barcodes for the imaging tests and the photo benchmark. It runs on Node. */
import type { ImageSource } from '@/imaging';
import { type PackerOptions, PNG } from 'pngjs';

/** The modules of a code, row by row; true is dark. */
type ModuleGrid = boolean[][];

export type Label = {
  modules: ModuleGrid;
  centerX: number;
  centerY: number;
  moduleSize: number;
  degrees?: number;
  /** Luminances of the dark and the light modules. A null `paper` is transparent. */
  ink?: number;
  paper?: number | null;
};

type PhotoOptions = {
  width: number;
  height: number;
  background: 'white' | 'transparent' | 'textured';
  labels: Label[];
};

const { abs, ceil, cos, floor, hypot, imul, max, min, sin, PI } = Math;

/** Each pixel of a label averages three by three samples. */
const SAMPLE_STEP = 1 / 3;
const NOISE_AMPLITUDE = 8;
const UNCOMPRESSED: PackerOptions = { filterType: 0, deflateLevel: 0 };

/** Returns a repeatable pseudo-random number from 0 to 1. */
function hashCoordinates(x: number, y: number): number {
  const hash = imul(imul(x, 374761393) ^ imul(y, 668265263), 1274126177);
  return (imul(hash ^ (hash >>> 15), 2246822519) >>> 0) / 2 ** 32;
}

/** Uneven light, wood grain and a patch of tiles, so that there are edges that belong to no code. */
function getTextureLuminance(x: number, y: number): number {
  const isTiled = x < 200 && y > 300;
  const pattern = isTiled
    ? 90 * hashCoordinates(x >> 4, y >> 4)
    : 30 + 30 * sin(x / 5 + 6 * sin(y / 40) + 3 * sin(x / 23));
  return 110 + 40 * sin((x + y) / 300) + pattern;
}

function drawLabel({ data, width, height }: PNG, label: Label): void {
  const { modules, centerX, centerY, moduleSize, degrees = 0, ink = 20, paper = 240 } = label;
  const [columnCount, rowCount] = [modules[0]?.length ?? 0, modules.length];
  const quietZone = columnCount > 1.4 * rowCount ? 10 : 4;
  const radius = (hypot(columnCount, rowCount) / 2 + 2 * quietZone) * moduleSize;
  const [cosine, sine] = [cos((degrees * PI) / 180) / moduleSize, sin((degrees * PI) / 180) / moduleSize];

  const getAlong = (x: number, y: number): number => (x - centerX) * cosine + (y - centerY) * sine;
  const getAcross = (x: number, y: number): number => (y - centerY) * cosine - (x - centerX) * sine;

  function measureInkCoverage(x: number, y: number): number {
    let darkSampleCount = 0;
    for (let sampleY = y + SAMPLE_STEP / 2; sampleY < y + 1; sampleY += SAMPLE_STEP) {
      for (let sampleX = x + SAMPLE_STEP / 2; sampleX < x + 1; sampleX += SAMPLE_STEP) {
        const row = modules[floor(getAcross(sampleX, sampleY) + rowCount / 2)];
        if (row?.[floor(getAlong(sampleX, sampleY) + columnCount / 2)]) darkSampleCount += 1;
      }
    }
    return darkSampleCount * SAMPLE_STEP ** 2;
  }

  for (let y = max(0, floor(centerY - radius)); y < min(height, centerY + radius); y += 1) {
    for (let x = max(0, floor(centerX - radius)); x < min(width, centerX + radius); x += 1) {
      if (abs(getAlong(x + 0.5, y + 0.5)) >= columnCount / 2 + quietZone) continue;
      if (abs(getAcross(x + 0.5, y + 0.5)) >= rowCount / 2 + quietZone) continue;
      const inkCoverage = measureInkCoverage(x, y);
      const offset = (y * width + x) * 4;
      const luminance = paper === null ? ink : paper + (ink - paper) * inkCoverage;
      data[offset] = data[offset + 1] = data[offset + 2] = luminance;
      data[offset + 3] = paper === null ? 255 * inkCoverage : 255;
    }
  }
}

/** A textured photo also gets sensor noise, which makes its PNG as large as a real photo's. */
export function drawPhoto({ width, height, background, labels }: PhotoOptions): PNG {
  const photo = new PNG({ width, height });
  const { data } = photo;
  if (background !== 'transparent') data.fill(255);
  for (let index = 0; background === 'textured' && index < width * height; index += 1) {
    const luminance = getTextureLuminance(index % width, floor(index / width));
    data[index * 4] = data[index * 4 + 1] = data[index * 4 + 2] = luminance;
  }
  for (const label of labels) drawLabel(photo, label);
  for (let offset = 0; background === 'textured' && offset < data.length; offset += 1) {
    if (offset % 4 !== 3) data[offset] = (data[offset] ?? 0) + NOISE_AMPLITUDE * hashCoordinates(offset, 0);
  }
  return photo;
}

/** Stands in for the platform's cropping and scaling, with a box filter. */
export function createImageSource(photo: PNG, pngOptions = UNCOMPRESSED): ImageSource {
  const encodePng = (image: PNG): Uint8Array<ArrayBuffer> =>
    new Uint8Array(PNG.sync.write(image, { ...pngOptions }));
  return {
    width: photo.width,
    height: photo.height,
    async renderPng(crop, outputSize) {
      if (outputSize.width === photo.width && outputSize.height === photo.height) return encodePng(photo);
      const output = new PNG(outputSize);
      const step = crop.width / outputSize.width;
      const boxSize = ceil(step);
      for (let offset = 0; offset < output.data.length; offset += 1) {
        const left = crop.x + floor(((offset >> 2) % outputSize.width) * step);
        const top = crop.y + floor(floor((offset >> 2) / outputSize.width) * step);
        let sum = 0;
        for (let y = top; y < top + boxSize; y += 1) {
          for (let x = left; x < left + boxSize; x += 1)
            sum += photo.data[(y * photo.width + x) * 4 + (offset % 4)] ?? 255;
        }
        output.data[offset] = sum / boxSize ** 2;
      }
      return encodePng(output);
    },
  };
}
