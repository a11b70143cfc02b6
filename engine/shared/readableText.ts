import { latin1toString, windows1252toString } from '@exodus/bytes/single-byte.js';
import { utf16toString } from '@exodus/bytes/utf16.js';
import { utf8toString } from '@exodus/bytes/utf8.js';

export type ReadableText = { text: string; encoding: 'UTF-8' | 'UTF-16LE' | 'UTF-16BE' | 'Windows-1252' };

/** Control characters other than tab, line feed, carriage return and escape. */
const CONTROL_CHARACTER = /[\0-\x08\v\f\x0e-\x1a\x1c-\x1f\x7f-\x9f]/;
/** The same for the bytes of UTF-8 or Windows-1252, in which 0x80 to 0x9F are not controls. */
const CONTROL_BYTE = /[\0-\x08\v\f\x0e-\x1a\x1c-\x1f\x7f]/;

/** Almost any bytes are valid UTF-16, so it needs a BOM or leading Latin, Cyrillic, Hebrew or Arabic letters. */
const UTF16LE_START = /^(?:\xff\xfe|[^]\0[^]\0|[^]([\x04-\x06])(?:[^](?:\1|\0)){5})/;
/** One value repeated after zero bytes is more probably an array of integers. */
const UTF16BE_START = /^(?:\xfe\xff|(?!(\0.)\1{3})(?:\0[ -~]){4})/;

/** The first byte of a CBOR or MessagePack container, or a sequence of damaged or truncated UTF-8. */
const NOT_WINDOWS_1252 = /^[\x80-\xbf]|^[\xc0-\xdf][^a-z ]|[\xc2-\xf4][\x80-\xbf]|[\xc2\xc3\xe2]$/;
const MIN_WINDOWS_1252_SIZE = 10;

const PROBE_SIZE = 128;
const MAX_PARTIAL_CHARACTER_SIZE = 3;

export function hasControlCharacter(text: string): boolean {
  return CONTROL_CHARACTER.test(text);
}

/** The first bytes, one in each character. They reject most binary data before all of it is decoded. */
function readProbe(bytes: Uint8Array): string {
  return latin1toString(bytes.subarray(0, PROBE_SIZE));
}

function getUnicodeEncoding(probe: string): ReadableText['encoding'] {
  if (UTF16BE_START.test(probe)) return 'UTF-16BE';
  return UTF16LE_START.test(probe) ? 'UTF-16LE' : 'UTF-8';
}

/** Returns the UTF-8 or UTF-16 text that `bytes` hold, or null if they hold anything else. */
export function decodeReadableText(bytes: Uint8Array): ReadableText | null {
  const probe = readProbe(bytes);
  const encoding = getUnicodeEncoding(probe);
  if (encoding === 'UTF-8' && CONTROL_BYTE.test(probe)) return null;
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

/** Almost any bytes are valid Windows-1252, so most of them must be lower-case ASCII letters and spaces. */
export function decodeWindows1252Text(bytes: Uint8Array): ReadableText | null {
  const probe = readProbe(bytes);
  if (probe.length < MIN_WINDOWS_1252_SIZE || CONTROL_BYTE.test(probe) || NOT_WINDOWS_1252.test(probe))
    return null;
  if (probe.replace(/[^a-z ]+/g, '').length <= probe.length / 2) return null;
  const text = windows1252toString(bytes);
  return hasControlCharacter(text) ? null : { text, encoding: 'Windows-1252' };
}

/** Drops the incomplete last character of truncated text. Returns binary data unchanged. */
export function removePartialCharacter(bytes: Uint8Array): Uint8Array {
  for (let size = 0; size <= MAX_PARTIAL_CHARACTER_SIZE && size < bytes.length; size += 1) {
    const prefix = bytes.subarray(0, bytes.length - size);
    if (decodeReadableText(prefix)) return prefix;
  }
  return bytes;
}
