import { fromBase64any } from '@exodus/bytes/base64.js';
import { removePartialCharacter } from './readableText';

const GROUP_LENGTH = 4;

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

/** Decodes the whole groups of Base64 whose end is cut off or wrongly padded. Returns null for other faults. */
export function decodeTruncatedBase64(text: string): Uint8Array | null {
  const compactText = text.replace(/\s+/g, '');
  const dataLength = compactText.includes('=') ? compactText.indexOf('=') : compactText.length;
  if (!/^={0,4}$/.test(compactText.slice(dataLength))) return null;
  const data = compactText.slice(0, dataLength);
  const bytes = decodeBase64(data) ?? decodeBase64(data.slice(0, dataLength - (dataLength % GROUP_LENGTH)));
  return bytes && removePartialCharacter(bytes);
}
