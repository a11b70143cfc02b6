import { createGrayImage, type GrayImage, type Rectangle, type Size, WHITE } from './grayImage';

/** A rotated rectangle that may hold a code. If it `hasBars`, its width runs across them. */
export type Region = {
  centerX: number;
  centerY: number;
  width: number;
  height: number;
  /** Radians, clockwise. */
  angle: number;
  hasBars: boolean;
};

/** The two readings of a region. Beyond the image, each has its own lightest shade as a quiet zone. */
export type RegionImages = [normal: GrayImage, inverted: GrayImage];

const MIN_MARGIN = 12;
const MARGIN_RATIO = 0.12;

/** Widens `region` to include the quiet zone that readers expect around a code. */
export function addMargin(region: Region): Region {
  const addToSide = (length: number): number => length + 2 * Math.max(MIN_MARGIN, length * MARGIN_RATIO);
  return { ...region, width: addToSide(region.width), height: addToSide(region.height) };
}

export function containsCenter(outer: Region, inner: Region): boolean {
  const [offsetX, offsetY] = [inner.centerX - outer.centerX, inner.centerY - outer.centerY];
  const [cos, sin] = [Math.cos(outer.angle), Math.sin(outer.angle)];
  return (
    Math.abs(offsetX * cos + offsetY * sin) <= outer.width / 2 &&
    Math.abs(offsetY * cos - offsetX * sin) <= outer.height / 2
  );
}

/** Returns the bounding box of `region`, multiplied by `scale` and clipped to `limit`, in whole pixels. */
export function getBounds(region: Region, scale: number, limit: Size): Rectangle {
  const [cos, sin] = [Math.abs(Math.cos(region.angle)), Math.abs(Math.sin(region.angle))];
  const halfWidth = (region.width * cos + region.height * sin) / 2;
  const halfHeight = (region.width * sin + region.height * cos) / 2;
  const x = Math.max(0, Math.floor((region.centerX - halfWidth) * scale));
  const y = Math.max(0, Math.floor((region.centerY - halfHeight) * scale));
  return {
    x,
    y,
    width: Math.min(limit.width, Math.ceil((region.centerX + halfWidth) * scale)) - x,
    height: Math.min(limit.height, Math.ceil((region.centerY + halfHeight) * scale)) - y,
  };
}

/** Copies `region` upright into images of `outputWidth` by `outputHeight`, with bilinear interpolation. */
export function extractRegion(
  { width, height, pixels }: GrayImage,
  region: Region,
  outputWidth: number,
  outputHeight: number,
): RegionImages {
  const normal = createGrayImage(outputWidth, outputHeight);
  const inverted = createGrayImage(outputWidth, outputHeight);
  const normalPixels = normal.pixels;
  const invertedPixels = inverted.pixels;
  const outsideIndexes: number[] = [];
  let [darkest, lightest] = [WHITE, 0];
  const [cos, sin] = [Math.cos(region.angle), Math.sin(region.angle)];
  const step = region.width / outputWidth;
  const startAlong = (step - region.width) / 2;

  for (let row = 0; row < outputHeight; row += 1) {
    const across = ((row + 0.5) / outputHeight - 0.5) * region.height;
    // Subtracting a half turns a coordinate into a position between pixel centers.
    let x = region.centerX + startAlong * cos - across * sin - 0.5;
    let y = region.centerY + startAlong * sin + across * cos - 0.5;
    for (let column = 0; column < outputWidth; column += 1, x += step * cos, y += step * sin) {
      if (x <= -0.5 || y <= -0.5 || x >= width - 0.5 || y >= height - 0.5) {
        outsideIndexes.push(row * outputWidth + column);
        continue;
      }
      const left = x | 0;
      const top = y | 0;
      const index = top * width + left;
      const rightOffset = left + 1 < width ? 1 : 0;
      const belowIndex = top + 1 < height ? index + width : index;
      const topLeft = pixels[index] ?? 0;
      const bottomLeft = pixels[belowIndex] ?? 0;
      const upper = topLeft + ((pixels[index + rightOffset] ?? 0) - topLeft) * (x - left);
      const lower = bottomLeft + ((pixels[belowIndex + rightOffset] ?? 0) - bottomLeft) * (x - left);
      const luminance = upper + (lower - upper) * (y - top);
      normalPixels[row * outputWidth + column] = luminance;
      invertedPixels[row * outputWidth + column] = WHITE - luminance;
      if (luminance < darkest) darkest = luminance;
      if (luminance > lightest) lightest = luminance;
    }
  }
  for (const index of outsideIndexes) {
    normalPixels[index] = lightest;
    invertedPixels[index] = WHITE - darkest;
  }
  return [normal, inverted];
}
