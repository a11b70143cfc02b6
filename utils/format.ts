/** Formats a non-negative integer with thousands separators: 1234567 gives "1,234,567". */
export function formatInteger(value: number | bigint): string {
  const digits = value.toString();
  const groups: string[] = [];
  for (let end = digits.length; end > 0; end -= 3) groups.unshift(digits.slice(Math.max(0, end - 3), end));
  return groups.join(',');
}

/** Formats a count with its noun: "1 byte", "1,024 bytes". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

/** Returns at most `maxLength` UTF-16 code units of `text` without splitting a surrogate pair. */
export function sliceText(text: string, maxLength: number): string {
  const isSurrogatePairAtEnd = (text.codePointAt(maxLength - 1) ?? 0) > 0xffff;
  return text.slice(0, isSurrogatePairAtEnd ? maxLength - 1 : maxLength);
}

/** Shortens `text` to `maxLength` code units and appends an ellipsis if anything was removed. */
export function truncateText(text: string, maxLength: number): string {
  return text.length > maxLength ? `${sliceText(text, maxLength)}…` : text;
}
