import { latin1fromString } from '@exodus/bytes/single-byte.js';
import { utf8toString } from '@exodus/bytes/utf8.js';

/**
 * Barcode standards default to Latin-1, but most encoders write UTF-8 without declaring it. Returns
 * `latin1Text` read as UTF-8 if it is valid as such, and unchanged otherwise.
 */
export function reinterpretAsUtf8(latin1Text: string): string {
  try {
    return utf8toString(latin1fromString(latin1Text));
  } catch {
    return latin1Text;
  }
}
