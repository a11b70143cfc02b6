import { sliceText } from './format';

export const SECRET_MASK = '••••••••';

/** A shorter secret is masked only as a whole value, because it would match unrelated text. */
const MIN_SUBSTRING_LENGTH = 4;

/** Masks a key or card number, keeping the parts that identify it: "ghp_••••••••Qk2d". */
export function maskMiddle(secret: string, prefixLength: number, suffixLength: number): string {
  return secret.slice(0, prefixLength) + SECRET_MASK + secret.slice(secret.length - suffixLength);
}

function findSecretRanges(text: string, secret: string, maxStart: number): [start: number, end: number][] {
  const searchedText = text.slice(0, maxStart + secret.length - 1);
  const ranges: [number, number][] = [];
  let start = searchedText.indexOf(secret);
  while (start !== -1) {
    ranges.push([start, start + secret.length]);
    start = searchedText.indexOf(secret, start + secret.length);
  }
  return ranges;
}

/**
 * Returns the first `maxLength` code units of `text`, with an ellipsis if there are more, and with each of
 * `secrets` masked. A secret that crosses `maxLength` is masked too.
 */
export function createMaskedExcerpt(text: string, secrets: readonly string[], maxLength: number): string {
  if (secrets.includes(text)) return SECRET_MASK;
  const ranges = secrets
    .filter((secret) => secret.length >= MIN_SUBSTRING_LENGTH)
    .flatMap((secret) => findSecretRanges(text, secret, maxLength))
    .sort(([leftStart], [rightStart]) => leftStart - rightStart);

  const prefix = sliceText(text, maxLength);
  let excerpt = '';
  let offset = 0;
  for (const [start, end] of ranges) {
    if (start >= offset) excerpt += prefix.slice(offset, start) + SECRET_MASK;
    offset = Math.max(offset, end);
  }
  const isTruncated = text.length > Math.max(offset, prefix.length);
  return excerpt + prefix.slice(offset) + (isTruncated ? '…' : '');
}
