export type Size = { width: number; height: number };

/** One luminance byte for each pixel, row by row. */
export type GrayImage = Size & { pixels: Uint8ClampedArray };

export type Rectangle = Size & { x: number; y: number };

export const WHITE = 255;

export function createGrayImage(width: number, height: number): GrayImage {
  return { width, height, pixels: new Uint8ClampedArray(width * height) };
}
