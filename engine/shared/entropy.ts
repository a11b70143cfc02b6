/** Counts each distinct UTF-16 code unit of `text`. */
export function countCharacters(text: string): Map<string, number> {
  // On Hermes, a typed array counts a long text much faster than a Map.
  const counts = new Uint32Array(/[\u0100-\uffff]/.test(text) ? 0x10000 : 0x100);
  const codeUnits: number[] = [];
  for (let index = 0; index < text.length; index += 1) {
    const codeUnit = text.charCodeAt(index);
    const count = counts[codeUnit] ?? 0;
    if (count === 0) codeUnits.push(codeUnit);
    counts[codeUnit] = count + 1;
  }
  return new Map(codeUnits.map((codeUnit) => [String.fromCharCode(codeUnit), counts[codeUnit] ?? 0]));
}

/** Shannon entropy of `text` in bits for each UTF-16 code unit. */
export function calculateEntropy(text: string, counts = countCharacters(text)): number {
  let entropy = 0;
  for (const count of counts.values()) entropy -= (count / text.length) * Math.log2(count / text.length);
  return entropy;
}
