import { latin1toString } from '@exodus/bytes/single-byte.js';
import type { GrayImage } from './grayImage';
import { reinterpretAsUtf8 } from './payloadText';

/** Multiplying a luminance by this copies it to all four channels. jsQR ignores alpha. */
const ALL_CHANNELS = 0x01010101;

/** Returns the text of one QR code in `image`, dark on light or light on dark, or null. */
export function readQrCode({ width, height, pixels }: GrayImage): string | null {
  const { default: jsQR } = require('jsqr') as typeof import('jsqr');
  const rgbaPixels = new Uint32Array(pixels.length);
  for (let index = 0, pixelCount = pixels.length; index < pixelCount; index += 1)
    rgbaPixels[index] = (pixels[index] ?? 0) * ALL_CHANNELS;

  const code = jsQR(new Uint8ClampedArray(rgbaPixels.buffer), width, height, {
    inversionAttempts: 'attemptBoth',
  });
  if (!code) return null;
  // jsQR's own text leaves out a byte segment that is not UTF-8, so it is used only for Shift JIS segments.
  const hasKanji = code.chunks.some(({ type }) => type === 'kanji');
  return (hasKanji ? code.data : reinterpretAsUtf8(latin1toString(Uint8Array.from(code.binaryData)))) || null;
}
