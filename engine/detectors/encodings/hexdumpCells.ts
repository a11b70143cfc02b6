import { formatHexGroup } from './hexdumpRow';

/** `od -c`, `od -b`, `od -tu1`, `hexdump -c` and `hexdump -b` print each byte in a cell of four columns. */
const CELLS = String.raw`(?: {3}[ -~]| {2}[\\\da-f][\da-z]| \d{3}){1,16} *\n`;
const GNU_ROW = new RegExp(String.raw`^[\da-f]{7}${CELLS}`);
/** The `od` of macOS has one more space after the offset. */
const BSD_ROW = new RegExp(String.raw`^\d{7} ${CELLS}`);
/** `od -tx1c` prints the same bytes again in a row without an offset. */
const CONTINUATION_ROW = /^ {8}/m;
const TWO_DIGIT_CELL = / [\da-f]{2}\b/;
const THREE_DIGIT_CELL = / \d{3}\b/;
const OFFSET_LENGTH = 7;
const CELL_WIDTH = 4;
const MAX_CELL_COUNT = 16;
/** More lines than a real dump of 1 MB has. It bounds the work on a text that only starts like one. */
const MAX_LINE_COUNT = 32_768;

const BYTES_BY_ESCAPE: Record<string, number> = {
  '\\0': 0,
  '\\a': 7,
  '\\b': 8,
  '\\t': 9,
  '\\n': 10,
  '\\v': 11,
  '\\f': 12,
  '\\r': 13,
};

/** A cell is a character, a backslash escape or an octal number. */
function parseCharacterCell(cell: string): number {
  return cell.startsWith('   ') ? cell.charCodeAt(3) : (BYTES_BY_ESCAPE[cell.trim()] ?? parseInt(cell, 8));
}

/** Trailing spaces may be data or padding, and terminals drop them, so the next offset gives the count. */
function countCells(line: string, nextLine: string): number {
  const visibleCount = Math.ceil((line.trimEnd().length - OFFSET_LENGTH) / CELL_WIDTH);
  if (nextLine.startsWith('*')) return MAX_CELL_COUNT;
  const distances = [8, 16].map((radix) => parseInt(nextLine, radix) - parseInt(line, radix));
  return (
    distances.find((count) => count >= Math.max(visibleCount, 1) && count <= MAX_CELL_COUNT) ?? visibleCount
  );
}

function convertRow(line: string, nextLine: string, parseCell: (cell: string) => number): string {
  if (line.startsWith('*')) return line;
  const width = countCells(line, nextLine) * CELL_WIDTH;
  const cells =
    line
      .slice(OFFSET_LENGTH, OFFSET_LENGTH + width)
      .padEnd(width)
      .match(/.{4}/g) ?? [];
  return line.slice(0, OFFSET_LENGTH) + cells.map((cell) => formatHexGroup(parseCell(cell), 2)).join('');
}

function convertRows(text: string, numberRadix: number): string {
  const lines = text
    .split('\n', MAX_LINE_COUNT)
    .filter((line) => line !== '' && !CONTINUATION_ROW.test(line));
  const hasNumberCells = lines.some((line) => TWO_DIGIT_CELL.test(line));
  const parseCell = hasNumberCells
    ? (cell: string): number => parseInt(cell, numberRadix)
    : parseCharacterCell;
  return lines.map((line, index) => convertRow(line, lines[index + 1] ?? '', parseCell)).join('\n');
}

/** Rewrites rows of cells as rows of hex bytes. Returns any other `text` unchanged. */
export function convertCellRows(text: string): string {
  // Two-digit cells are decimal or hex. GNU `od` puts hex in cells only to align it with characters.
  if (GNU_ROW.test(text)) return convertRows(text, CONTINUATION_ROW.test(text) ? 16 : 10);
  if (!BSD_ROW.test(text)) return text;
  const isDecimal = THREE_DIGIT_CELL.test(text) && !CONTINUATION_ROW.test(text);
  return convertRows(text.replace(/^(\d{7}) /gm, '$1'), isDecimal ? 10 : 16);
}
