import { decodeTruncatedBase64 } from '@/engine/shared/base64';

const HEADER_LINE = /^[^:\n\r\u2028\u2029]*:.*/gm;
const STRING_CONCATENATION = /["'`] ?\+|\+ ["'`]/g;
/** White space, and the quotes, commas and markers of source code and quoted email. */
const BODY_SEPARATOR = /[\s"'`,>#\\]+/g;

function removeHeadersAndEscapes(body: string): string {
  return body
    .replaceAll('\\\n', '')
    .replace(/\\{1,4}[nr]/g, '\n')
    .replace(HEADER_LINE, '')
    .replace(STRING_CONCATENATION, '');
}

/** Returns the runs of Base64 in `body`, without header lines, escapes, indentation and source-code quotes. */
export function splitPemBody(body: string): string[] {
  return removeHeadersAndEscapes(body).split(BODY_SEPARATOR);
}

/** Decodes `body` up to its padding, or up to the ellipsis or other character at which it was truncated. */
export function decodePemBody(body: string): Uint8Array {
  const compactBody = removeHeadersAndEscapes(body).replace(BODY_SEPARATOR, '');
  return (
    decodeTruncatedBase64(compactBody.slice(0, compactBody.search(/[^A-Za-z\d+/]|$/))) ?? new Uint8Array(0)
  );
}
