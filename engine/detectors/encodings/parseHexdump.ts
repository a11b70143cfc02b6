import { fromHex } from '@exodus/bytes/hex.js';
import {
  hasByteGroups,
  hasLittleEndianWords,
  matchesTextColumn,
  normalizeGroups,
  parseRow,
  readDigits,
  type Row,
} from './hexdumpRow';

export type Hexdump = {
  bytes: Uint8Array;
  rowCount: number;
  /** Why the bytes end before the dump does. */
  fault: 'unreadableRow' | 'limitReached' | null;
};

const REPEAT_MARKER = '*';
const OFFSET_RADIXES = [16, 8, 10];
const OD_OFFSET_LENGTH = 7;

/** Finds the radix in which the second offset follows the first row. */
function findOffsetRadix(lines: string[], firstRow: Row): number {
  const rowSize = readDigits(firstRow, false).length / 2;
  const nextOffset = parseRow(lines[1] ?? '')?.offset ?? '';
  const radix = OFFSET_RADIXES.find((candidate) => {
    const distance = parseInt(nextOffset, candidate) - parseInt(firstRow.offset, candidate);
    return distance === rowSize || (distance === rowSize - 1 && hasLittleEndianWords(firstRow));
  });
  const isOdByteRow = firstRow.offset.length === OD_OFFSET_LENGTH && hasByteGroups(firstRow);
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
