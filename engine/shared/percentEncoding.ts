import { latin1fromString, latin1toString, windows1252toString } from '@exodus/bytes/single-byte.js';
import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';

/** One well-formed UTF-8 sequence (RFC 3629, section 4) or, failing that, one escape. */
const ESCAPED_CHARACTER =
  /%(?:(?:c[2-9a-f]|d[\da-f]|e0%[ab][\da-f]|ed%[89][\da-f]|(?:e[1-9a-cef]|f0%[9ab][\da-f]|f[1-3]%[89ab][\da-f]|f4%8[\da-f])%[89ab][\da-f])%[89ab][\da-f]|u[\da-f]{4}|[\da-f]{2})/gi;
const WINDOWS_1252_CHARACTERS = windows1252toString(Uint8Array.from({ length: 256 }, (_, byte) => byte));
const SINGLE_ESCAPE_LENGTH = 3;

function decodeEscapedCharacter(sequence: string): string {
  if (sequence.length === SINGLE_ESCAPE_LENGTH)
    return WINDOWS_1252_CHARACTERS.charAt(parseInt(sequence.slice(1), 16));
  return /^%u/i.test(sequence) ? unescape(sequence.toLowerCase()) : decodeURIComponent(sequence);
}

/**
 * Decodes the percent escapes in `text`, and leaves `+` and malformed escapes unchanged. Bytes that are not
 * UTF-8 are read as Windows-1252, and `%uXXXX` as a UTF-16 code unit.
 */
export function decodePercentEncoding(text: string): string {
  if (!text.includes('%')) return text;
  try {
    return decodeURIComponent(text);
  } catch {
    // `decodeURIComponent` throws if any one escape is malformed.
    return text.replace(ESCAPED_CHARACTER, decodeEscapedCharacter);
  }
}

/** Returns the bytes that the percent escapes and the other characters of `text` stand for. */
export function decodePercentBytes(text: string): Uint8Array {
  const byteString = latin1toString(utf8fromStringLoose(text));
  // `unescape` would read `%uXXXX` as one code unit, which is not a byte.
  return latin1fromString(unescape(byteString.replaceAll('%u', '%25u')));
}
