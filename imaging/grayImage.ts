/** One luminance byte for each pixel, row by row. */
export type GrayImage = { width: number; height: number; pixels: Uint8ClampedArray };

export type Rectangle = { x: number; y: number; width: number; height: number };

export const WHITE = 255;

export function createGrayImage(width: number, height: number): GrayImage {
  return { width, height, pixels: new Uint8ClampedArray(width * height) };
}
