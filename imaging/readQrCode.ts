import { latin1toString } from '@exodus/bytes/single-byte.js';
import type { QRCode } from 'jsqr';
import type { GrayImage } from './grayImage';
import { reinterpretAsUtf8 } from './payloadText';

/** Multiplying a luminance by this copies it to all four channels. jsQR ignores alpha. */
const ALL_CHANNELS = 0x01010101;

/** jsQR's own text leaves out a byte segment that is not UTF-8, so bytes are taken as Latin-1 instead. */
function getSegmentText(segment: QRCode['chunks'][number]): string {
  if (segment.type === 'byte' && 'bytes' in segment) return latin1toString(Uint8Array.from(segment.bytes));
  return 'text' in segment ? segment.text : '';
}

/** Returns the text of one QR code in `image`, dark on light or light on dark, or null. */
export function readQrCode({ width, height, pixels }: GrayImage): string | null {
  const { default: jsQR } = require('jsqr') as typeof import('jsqr');
  const rgbaPixels = new Uint32Array(pixels.length);
  for (let index = 0, pixelCount = pixels.length; index < pixelCount; index += 1)
    rgbaPixels[index] = (pixels[index] ?? 0) * ALL_CHANNELS;

  const code = jsQR(new Uint8ClampedArray(rgbaPixels.buffer), width, height, {
    inversionAttempts: 'attemptBoth',
  });
  return (code && reinterpretAsUtf8(code.chunks.map(getSegmentText).join(''))) || null;
}
