import type { Image } from 'upng-js';
import { createGrayImage, type GrayImage, WHITE } from './grayImage';

type ColorPixels = { bytes: Uint8Array; channelCount: 3 | 4 };

const RGB_COLOR_TYPE = 2;
const RGBA_COLOR_TYPE = 6;
const OPAQUE = 255;
const LIGHT_ARTWORK_LUMINANCE = 192;
/** A prime, so that the samples do not line up with the columns. */
const BACKGROUND_SAMPLE_STEP = 31;

/** A phone writes 8-bit RGB or RGBA, which is read in place. Other formats cost a conversion. */
function getColorPixels(png: Image): ColorPixels {
  if (png.depth === 8 && (png.ctype === RGB_COLOR_TYPE || png.ctype === RGBA_COLOR_TYPE))
    return { bytes: new Uint8Array(png.data), channelCount: png.ctype === RGB_COLOR_TYPE ? 3 : 4 };
  const { toRGBA8 } = require('upng-js') as typeof import('upng-js');
  return { bytes: new Uint8Array(toRGBA8(png)[0] ?? new ArrayBuffer(0)), channelCount: 4 };
}

/** Returns the luminance to put behind transparent pixels: white, unless the visible pixels are white too. */
function chooseBackground({ pixels }: GrayImage, rgbaBytes: Uint8Array): number {
  let luminanceSum = 0;
  let alphaSum = 0;
  for (let index = 0; index < pixels.length; index += BACKGROUND_SAMPLE_STEP) {
    const alpha = rgbaBytes[index * 4 + 3] ?? 0;
    luminanceSum += (pixels[index] ?? 0) * alpha;
    alphaSum += alpha;
  }
  return luminanceSum > LIGHT_ARTWORK_LUMINANCE * alphaSum ? 0 : WHITE;
}

function flattenTransparency(image: GrayImage, rgbaBytes: Uint8Array): void {
  const { pixels } = image;
  const background = chooseBackground(image, rgbaBytes);
  for (let index = 0, pixelCount = pixels.length; index < pixelCount; index += 1) {
    const alpha = rgbaBytes[index * 4 + 3] ?? 0;
    if (alpha !== OPAQUE) pixels[index] = background + (((pixels[index] ?? 0) - background) * alpha) / OPAQUE;
  }
}

export function decodePng(pngBytes: Uint8Array<ArrayBuffer>): GrayImage {
  const { decode } = require('upng-js') as typeof import('upng-js');
  const png = decode(pngBytes.slice().buffer);
  const { bytes, channelCount } = getColorPixels(png);
  const image = createGrayImage(png.width, png.height);
  const { pixels } = image;
  for (let index = 0, pixelCount = pixels.length; index < pixelCount; index += 1) {
    const offset = index * channelCount;
    pixels[index] = ((bytes[offset] ?? 0) + 2 * (bytes[offset + 1] ?? 0) + (bytes[offset + 2] ?? 0)) >> 2;
  }
  if (channelCount === 4) flattenTransparency(image, bytes);
  return image;
}
