import { fromBase64any } from '@exodus/bytes/base64.js';

/**
 * Decodes standard or URL-safe Base64, padded or not, ignoring white space. Returns null if `text` is
 * malformed, which includes non-zero bits after the last byte.
 */
export function decodeBase64(text: string): Uint8Array | null {
  const compactText = text.replace(/\s+/g, '');
  const unpaddedText = compactText.slice(0, -2) + compactText.slice(-2).replace(/==?$/, '');
  try {
    return fromBase64any(unpaddedText, { padding: false });
  } catch {
    // The strict decoder throws on a character outside the alphabet and on an impossible length.
    return null;
  }
}
