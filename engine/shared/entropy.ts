/** Shannon entropy of `text` in bits for each UTF-16 code unit. */
export function calculateEntropy(text: string): number {
  const counts = new Map<number, number>();
  for (let index = 0; index < text.length; index += 1) {
    const codeUnit = text.charCodeAt(index);
    counts.set(codeUnit, (counts.get(codeUnit) ?? 0) + 1);
  }
  let entropy = 0;
  for (const count of counts.values()) entropy -= (count / text.length) * Math.log2(count / text.length);
  return entropy;
}
