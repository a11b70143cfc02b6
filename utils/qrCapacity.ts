import { countUtf8Bytes } from './inputSize';

/** A larger QR code has modules too small for another phone to read from this screen. */
const MAX_QR_CODE_BYTES = 1200;

export function fitsInQrCode(text: string): boolean {
  return text.length <= MAX_QR_CODE_BYTES && countUtf8Bytes(text) <= MAX_QR_CODE_BYTES;
}
