import { fromHex } from '@exodus/bytes/hex.js';
import { latin1toString } from '@exodus/bytes/single-byte.js';

/** A line with an offset. The last line of `hexdump` and `od` has no groups. */
export type Row = { offset: string; hasColon: boolean; groups: string; textColumn: string };

const ROW_START = /^\s*(?:0x)?([\da-f]{4,16})(:| -|(?=\s|$))\s*/i;
/** Single bytes, with the wider gap of `hexdump -C` or the hyphen of OpenSSL after the eighth. */
const BYTE_GROUPS =
  /^(?:[\da-f]{2}(?: [\da-f]{2}){7} {2}[\da-f]{2}(?: [\da-f]{2}){0,7}|[\da-f]{2}(?:[ -][\da-f]{2}){0,63})(?!\S)/i;
const WORD_GROUPS = /^(?:[\da-f]{2}){2,32}(?: (?:[\da-f]{2}){1,8}){0,31}(?!\S)/i;
/** `xxd -e` aligns an incomplete last group to the right. */
const RIGHT_ALIGNED_GROUP = /^(?: {3}[\da-f]{6}| {5}[\da-f]{4}| {7}[\da-f]{2})(?= {2})/i;

export function parseRow(line: string): Row | null {
  const [start, offset, delimiter] = ROW_START.exec(line) ?? [];
  if (start === undefined || offset === undefined) return null;
  const rest = line.slice(start.length);
  const groups = (BYTE_GROUPS.exec(rest) ?? WORD_GROUPS.exec(rest))?.[0] ?? '';
  if (groups === '' && rest !== '') return null;
  return { offset, hasColon: delimiter === ':', groups, textColumn: rest.slice(groups.length) };
}

export function readDigits({ groups, textColumn }: Row, isLittleEndian: boolean): string {
  if (!isLittleEndian) return groups.replace(/[ -]/g, '');
  const allGroups = groups + (RIGHT_ALIGNED_GROUP.exec(textColumn)?.[0] ?? '');
  return allGroups
    .split(' ')
    .map((group) => group.match(/../g)?.reverse().join('') ?? '')
    .join('');
}

export function matchesTextColumn(row: Row, isLittleEndian: boolean): boolean {
  const text = latin1toString(fromHex(readDigits(row, isLittleEndian)))
    .replace(/[^ -~]/g, '.')
    .trim();
  return text !== '' && row.textColumn.includes(text);
}

/** Plain `hexdump`, `od -x` and `xxd -e` print little-endian words. */
export function hasLittleEndianWords(row: Row): boolean {
  if (BYTE_GROUPS.test(row.groups)) return false;
  if (row.textColumn.trim() === '') return !row.hasColon;
  return !matchesTextColumn(row, false) && matchesTextColumn(row, true);
}

export function formatHexGroup(value: number, digitCount: number): string {
  return ` ${value.toString(16).padStart(digitCount, '0')}`;
}
