/** Decodes `bytes` in the character set `label`. Returns null if the Encoding Standard does not define it. */
export function decodeCharset(bytes: Uint8Array, label: string): string | null {
  const encodings = require('@exodus/bytes/encoding.js') as typeof import('@exodus/bytes/encoding.js');
  const encoding = encodings.normalizeEncoding(label);
  return encoding === null || encoding === 'replacement' ? null : encodings.legacyHookDecode(bytes, encoding);
}
