import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { latin1toString } from '@exodus/bytes/single-byte.js';
import type { BinaryBitmap } from '@zxing/library';
import type { GrayImage } from './grayImage';
import { reinterpretAsUtf8 } from './payloadText';

type Zxing = typeof import('@zxing/library');

type ReaderName = 'AztecCodeReader' | 'DataMatrixReader' | 'PDF417Reader';

function decodeBytes(bytes: Uint8Array, encodingName: string): string {
  return /^ISO.?8859.1$/.test(encodingName) ? latin1toString(bytes) : legacyHookDecode(bytes, encodingName);
}

export function loadZxing(): Zxing {
  const zxing = require('@zxing/library') as Zxing;
  // ZXing would otherwise use Expo's TextDecoder, which reads only UTF-8.
  zxing.ZXingStringEncoding.customDecoder = decodeBytes;
  return zxing;
}

function createBitmap({ width, height, pixels }: GrayImage): BinaryBitmap {
  const { BinaryBitmap, HybridBinarizer, RGBLuminanceSource } = loadZxing();
  return new BinaryBitmap(new HybridBinarizer(new RGBLuminanceSource(pixels, width, height)));
}

/** Returns null instead of the exception that a ZXing call throws when it finds no valid code. */
export function attemptRead<Result>(read: () => Result): Result | null {
  try {
    return read();
  } catch {
    return null;
  }
}

/** Returns the first text that one of the named readers finds in `image`. */
function readWith(readerNames: ReaderName[], image: GrayImage): string | null {
  const bitmap = createBitmap(image);
  for (const readerName of readerNames) {
    const text = attemptRead(() => new (loadZxing()[readerName])().decode(bitmap).getText());
    if (text) return reinterpretAsUtf8(text);
  }
  return null;
}

/** Reads a Data Matrix or Aztec code. ZXing finds these only at the center of `image`. */
export function readCenteredCode(image: GrayImage): string | null {
  return readWith(['DataMatrixReader', 'AztecCodeReader'], image);
}

/** Reads a PDF417 code whose rows are horizontal. */
export function readPdf417(image: GrayImage): string | null {
  return readWith(['PDF417Reader'], image);
}

/** Reads a code of any of the three kinds, and converts `image` to black and white only once. */
export function readUprightCode(image: GrayImage): string | null {
  return readWith(['DataMatrixReader', 'AztecCodeReader', 'PDF417Reader'], image);
}
