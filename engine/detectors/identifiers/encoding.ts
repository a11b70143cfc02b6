/** Reads `text` as an unsigned number whose digits, in ascending order, are `alphabet`. */
export function parseRadixNumber(text: string, alphabet: string): bigint {
  const radix = BigInt(alphabet.length);
  return [...text].reduce((total, digit) => total * radix + BigInt(alphabet.indexOf(digit)), 0n);
}

/** Inserts the hyphens of a UUID into 32 hex digits. */
export function formatUuid(hex: string): string {
  return hex.replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}
