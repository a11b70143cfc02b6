import { fromHex } from '@exodus/bytes/hex.js';
import { latin1toString } from '@exodus/bytes/single-byte.js';

export type Hexdump = {
  bytes: Uint8Array;
  rowCount: number;
  /** Why the bytes end before the dump does. */
  fault: 'unreadableRow' | 'limitReached' | null;
};

/** A line with an offset. The last line of `hexdump` and `od` has no groups. */
type Row = { offset: string; hasColon: boolean; groups: string; textColumn: string };

const ROW_START = /^\s*(?:0x)?([\da-f]{4,16})(:| -|(?=\s|$))\s*/i;
/** Single bytes, with the wider gap of `hexdump -C` or the hyphen of OpenSSL after the eighth. */
const BYTE_GROUPS =
  /^(?:[\da-f]{2}(?: [\da-f]{2}){7} {2}[\da-f]{2}(?: [\da-f]{2}){0,7}|[\da-f]{2}(?:[ -][\da-f]{2}){0,63})(?!\S)/i;
const WORD_GROUPS = /^(?:[\da-f]{2}){2,32}(?: (?:[\da-f]{2}){1,8}){0,31}(?!\S)/i;
/** `xxd -e` aligns an incomplete last group to the right. */
const RIGHT_ALIGNED_GROUP = /^(?: {3}[\da-f]{6}| {5}[\da-f]{4}| {7}[\da-f]{2})(?= {2})/i;
const BIT_ROW = /^[\da-f]+:(?: [01]{8}){5}/;
const WIDE_ROW = /^[\da-f]+(?: {4}[\da-f]{4}){2}/;
const REPEAT_MARKER = '*';
const OFFSET_RADIXES = [16, 8, 10];
const OD_OFFSET_LENGTH = 7;

/** Rewrites the bits of `xxd -b` and the wide columns of `hexdump -x` as ordinary groups. */
function normalizeGroups(text: string): string {
  if (BIT_ROW.test(text))
    return text.replace(/ [01]{8}(?= |$)/gm, (bits) => ` ${parseInt(bits, 2).toString(16).padStart(2, '0')}`);
  return WIDE_ROW.test(text) ? text.replaceAll('    ', ' ') : text;
}

function parseRow(line: string): Row | null {
  const [start, offset, delimiter] = ROW_START.exec(line) ?? [];
  if (start === undefined || offset === undefined) return null;
  const rest = line.slice(start.length);
  const groups = (BYTE_GROUPS.exec(rest) ?? WORD_GROUPS.exec(rest))?.[0] ?? '';
  if (groups === '' && rest !== '') return null;
  return { offset, hasColon: delimiter === ':', groups, textColumn: rest.slice(groups.length) };
}

function readDigits({ groups, textColumn }: Row, isLittleEndian: boolean): string {
  if (!isLittleEndian) return groups.replace(/[ -]/g, '');
  const allGroups = groups + (RIGHT_ALIGNED_GROUP.exec(textColumn)?.[0] ?? '');
  return allGroups
    .split(' ')
    .map((group) => group.match(/../g)?.reverse().join('') ?? '')
    .join('');
}

function matchesTextColumn(row: Row, isLittleEndian: boolean): boolean {
  const text = latin1toString(fromHex(readDigits(row, isLittleEndian)))
    .replace(/[^ -~]/g, '.')
    .trim();
  return text !== '' && row.textColumn.includes(text);
}

/** Plain `hexdump`, `od -x` and `xxd -e` print little-endian words. */
function hasLittleEndianWords(row: Row): boolean {
  if (BYTE_GROUPS.test(row.groups)) return false;
  if (row.textColumn.trim() === '') return !row.hasColon;
  return !matchesTextColumn(row, false) && matchesTextColumn(row, true);
}

/** Finds the radix in which the second offset follows the first row. */
function findOffsetRadix(lines: string[], firstRow: Row): number {
  const rowSize = readDigits(firstRow, false).length / 2;
  const nextOffset = parseRow(lines[1] ?? '')?.offset ?? '';
  const radix = OFFSET_RADIXES.find((candidate) => {
    const distance = parseInt(nextOffset, candidate) - parseInt(firstRow.offset, candidate);
    return distance === rowSize || (distance === rowSize - 1 && hasLittleEndianWords(firstRow));
  });
  const isOdByteRow = firstRow.offset.length === OD_OFFSET_LENGTH && BYTE_GROUPS.test(firstRow.groups);
  return radix ?? (isOdByteRow && !firstRow.hasColon ? 8 : 16);
}

function joinRows(lines: string[], firstRow: Row, radix: number, maxSize: number): Hexdump {
  const isLittleEndian = hasLittleEndianWords(firstRow);
  const startOffset = parseInt(firstRow.offset, radix);
  let digits = '';
  let rowDigits = '';
  let rowCount = 0;
  let isRepeating = false;
  let fault: Hexdump['fault'] = null;

  for (const line of lines) {
    if (line.trim() === REPEAT_MARKER) {
      isRepeating = true;
      continue;
    }
    const row = parseRow(line);
    const size = row ? parseInt(row.offset, radix) - startOffset : NaN;
    const missingLength = 2 * size - digits.length;
    if (isRepeating && size > maxSize) {
      fault = 'limitReached';
      break;
    }
    if (isRepeating && missingLength > 0 && rowDigits !== '') {
      digits += ''.padEnd(missingLength, rowDigits);
    } else if (row?.groups === '' && isLittleEndian && missingLength === -2) {
      // The last word was padded with a zero byte.
      digits = digits.slice(0, missingLength);
    }
    if (!row || digits.length !== 2 * size) {
      fault = 'unreadableRow';
      break;
    }
    rowDigits = readDigits(row, isLittleEndian);
    digits += rowDigits;
    rowCount += 1;
    isRepeating = false;
  }
  return { bytes: fromHex(digits), fault, rowCount };
}

/**
 * Reads the output of `xxd`, `hexdump`, `od`, tcpdump, Wireshark or OpenSSL. Returns null unless consecutive
 * offsets, the text column or a zero offset with a colon confirm that `text` is a dump.
 */
export function parseHexdump(source: string, maxSize: number): Hexdump | null {
  const text = normalizeGroups(source);
  const firstRow = parseRow(text.split('\n', 1)[0] ?? '');
  if (!firstRow?.groups) return null;
  const lines = text.split('\n').filter((line) => line.trim() !== '');

  const hexdump = joinRows(lines, firstRow, findOffsetRadix(lines, firstRow), maxSize);
  const isConfirmed =
    hexdump.rowCount > 1 ||
    matchesTextColumn(firstRow, hasLittleEndianWords(firstRow)) ||
    (firstRow.hasColon && firstRow.textColumn === '' && /^0+$/.test(firstRow.offset));
  return isConfirmed ? hexdump : null;
}
