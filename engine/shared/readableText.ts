import { latin1toString } from '@exodus/bytes/single-byte.js';
import { utf16toString } from '@exodus/bytes/utf16.js';
import { utf8toString } from '@exodus/bytes/utf8.js';

export type ReadableText = { text: string; encoding: 'UTF-8' | 'UTF-16LE' | 'UTF-16BE' };

/** Control characters other than tab, line feed, carriage return and escape. */
const CONTROL_CHARACTER = /[\0-\x08\v\f\x0e-\x1a\x1c-\x1f\x7f-\x9f]/;
const ASCII_CONTROL_CHARACTER = /[\0-\x08\v\f\x0e-\x1a\x1c-\x1f\x7f]/;
const PROBE_SIZE = 128;
const MAX_PARTIAL_CHARACTER_SIZE = 3;

export function hasControlCharacter(text: string): boolean {
  return CONTROL_CHARACTER.test(text);
}

/** Almost any bytes are valid UTF-16, so it needs a BOM or two leading Latin-1 characters. */
function getEncoding(bytes: Uint8Array): ReadableText['encoding'] {
  if (bytes[0] === 0xfe && bytes[1] === 0xff) return 'UTF-16BE';
  const isLittleEndian = (bytes[0] === 0xff && bytes[1] === 0xfe) || (bytes[1] === 0 && bytes[3] === 0);
  return isLittleEndian ? 'UTF-16LE' : 'UTF-8';
}

/** Rejects most binary data without decoding all of it. */
function hasEarlyControlByte(bytes: Uint8Array): boolean {
  return ASCII_CONTROL_CHARACTER.test(latin1toString(bytes.subarray(0, PROBE_SIZE)));
}

/** Returns the text that `bytes` hold, or null if they are binary data. */
export function decodeReadableText(bytes: Uint8Array): ReadableText | null {
  const encoding = getEncoding(bytes);
  if (encoding === 'UTF-8' && hasEarlyControlByte(bytes)) return null;
  let text: string;
  try {
    text =
      encoding === 'UTF-8'
        ? utf8toString(bytes)
        : utf16toString(bytes, encoding === 'UTF-16LE' ? 'uint8-le' : 'uint8-be');
  } catch {
    // The strict decoders throw on an invalid byte sequence.
    return null;
  }
  if (hasControlCharacter(text)) return null;
  return { text: text.startsWith('\ufeff') ? text.slice(1) : text, encoding };
}

/** Drops the incomplete last character of truncated text. Returns binary data unchanged. */
export function removePartialCharacter(bytes: Uint8Array): Uint8Array {
  for (let size = 0; size <= MAX_PARTIAL_CHARACTER_SIZE && size < bytes.length; size += 1) {
    const prefix = bytes.subarray(0, bytes.length - size);
    if (decodeReadableText(prefix)) return prefix;
  }
  return bytes;
}
