import { latin1toString } from '@exodus/bytes/single-byte.js';
import type { QRCode } from 'jsqr';
import type { GrayImage } from './grayImage';
import { reinterpretAsUtf8 } from './payloadText';
import { loadZxing } from './zxing';

/** Multiplying a luminance by this copies it to all four channels. jsQR ignores alpha. */
const ALL_CHANNELS = 0x01010101;

/** QR encoders write UTF-8, Latin-1 or Shift JIS, and rarely declare which. */
function decodeByteSegment(bytes: Uint8Array): string {
  const { StringUtils } = loadZxing();
  if (StringUtils.guessEncoding(bytes, new Map()) !== StringUtils.SHIFT_JIS)
    return reinterpretAsUtf8(latin1toString(bytes));
  const { legacyHookDecode } =
    require('@exodus/bytes/encoding.js') as typeof import('@exodus/bytes/encoding.js');
  return legacyHookDecode(bytes, 'shift_jis');
}

/** jsQR's own text leaves out a byte segment that is not UTF-8. */
function getSegmentText(segment: QRCode['chunks'][number]): string {
  if (segment.type === 'byte' && 'bytes' in segment) return decodeByteSegment(Uint8Array.from(segment.bytes));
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
  return code?.chunks.map(getSegmentText).join('') || null;
}
