import { decodePercentBytes, decodePercentEncoding } from './percentEncoding';

const SOFT_LINE_BREAK = /=[ \t]{0,8}(?:\n|$)/g;
const ESCAPE_START = /=(?=[\da-f]{2})/gi;

/** Apart from its soft line breaks, quoted-printable (RFC 2045, section 6.7) is percent encoding with `=`. */
function convertToPercentEncoding(text: string): string {
  return text.replace(SOFT_LINE_BREAK, '').replaceAll('%', '%25').replace(ESCAPE_START, '%');
}

/** Decodes `text` as UTF-8, and any other bytes as Windows-1252. Malformed escapes stay unchanged. */
export function decodeQuotedPrintable(text: string): string {
  return decodePercentEncoding(convertToPercentEncoding(text));
}

/** Returns the bytes of `text`, for a caller that knows their character set. */
export function decodeQuotedPrintableBytes(text: string): Uint8Array {
  return decodePercentBytes(convertToPercentEncoding(text));
}
