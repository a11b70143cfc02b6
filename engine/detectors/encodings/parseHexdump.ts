import { fromHex } from '@exodus/bytes/hex.js';
import { normalizeLayout } from './hexdumpLayouts';
import { hasLittleEndianWords, matchesTextColumn, parseRow, readDigits, type Row } from './hexdumpRow';

export type Hexdump = {
  bytes: Uint8Array;
  rowCount: number;
  /** Why the bytes end before the dump does. */
  fault: 'unreadableRow' | 'limitReached' | null;
};

const REPEAT_MARKER = '*';
const OD_OFFSET = /^[0-7]{7}$/;

/** Whether the offset of `nextRow` in `radix` follows `row`, whose last word may be padded with a byte. */
function isConsecutive(row: Row, nextRow: Row, radix: number): boolean {
  const size = readDigits(row, false).length / 2;
  const distance = parseInt(nextRow.offset, radix) - parseInt(row.offset, radix);
  return distance === size || (distance === size - 1 && hasLittleEndianWords(row));
}

/** Finds the radix of the offsets from the first two rows that have no repeat marker between them. */
function findOffsetRadix(lines: string[], firstRow: Row): number {
  const index = lines[1]?.trim() === REPEAT_MARKER ? 2 : 0;
  const [row, nextRow] = lines.slice(index, index + 2).map(parseRow);
  const isOdByteRow =
    OD_OFFSET.test(firstRow.offset) && !firstRow.hasColon && !hasLittleEndianWords(firstRow);
  const defaultRadix = isOdByteRow ? 8 : 16;
  if (!row || !nextRow) return defaultRadix;
  return [defaultRadix, 16, 8, 10].find((radix) => isConsecutive(row, nextRow, radix)) ?? defaultRadix;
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
 * Reads the output of `xxd`, `hexdump`, `od`, tcpdump, Wireshark, GDB or OpenSSL. Returns null unless consecutive
 * offsets, the text column or a zero offset with a colon confirm that `text` is a dump.
 */
export function parseHexdump(source: string, maxSize: number): Hexdump | null {
  const text = normalizeLayout(source);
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
