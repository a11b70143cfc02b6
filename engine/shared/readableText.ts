import { utf16toString } from '@exodus/bytes/utf16.js';
import { utf8toString } from '@exodus/bytes/utf8.js';

export type ReadableText = { text: string; encoding: 'UTF-8' | 'UTF-16LE' };

/** Control characters other than tab, line feed, carriage return and escape. */
const CONTROL_CHARACTER = /[\0-\x08\v\f\x0e-\x1a\x1c-\x1f\x7f-\x9f]/;

/** Almost any bytes are valid UTF-16, so it needs a BOM or two leading Latin-1 characters. */
function looksLikeUtf16(bytes: Uint8Array): boolean {
  return (bytes[0] === 0xff && bytes[1] === 0xfe) || (bytes[1] === 0 && bytes[3] === 0);
}

/** Returns the text that `bytes` hold, or null if they are binary data. */
export function decodeReadableText(bytes: Uint8Array): ReadableText | null {
  const encoding = looksLikeUtf16(bytes) ? 'UTF-16LE' : 'UTF-8';
  let text: string;
  try {
    text = encoding === 'UTF-8' ? utf8toString(bytes) : utf16toString(bytes, 'uint8-le');
  } catch {
    // The strict decoders throw on an invalid byte sequence.
    return null;
  }
  if (CONTROL_CHARACTER.test(text)) return null;
  return { text: text.startsWith('\ufeff') ? text.slice(1) : text, encoding };
}
