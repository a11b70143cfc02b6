import { fromHex } from '@exodus/bytes/hex.js';
import type { ValueFormat } from '@/types/field';
import { sliceText } from './format';

const BYTES_PER_LINE = 8;
const HEX_DIGITS_PER_LINE = 2 * BYTES_PER_LINE;
const LINES_PER_BLOCK = 16;

function formatHexLine(hex: string, byteOffset: number): string {
  const groups = hex.padEnd(HEX_DIGITS_PER_LINE).replace(/.{8}/g, '$& ');
  const characters = Array.from(fromHex(hex), (byte) =>
    byte >= 0x20 && byte < 0x7f ? String.fromCharCode(byte) : '.',
  );
  return `${byteOffset.toString(16).padStart(5, '0')} ${groups}${characters.join('')}`;
}

/** Formats the digits of `hex` from `start` to `end` as lines of offset, bytes and ASCII. */
function formatHexView(hex: string, start: number, end: number): string {
  const lines: string[] = [];
  for (let offset = start; offset < Math.min(end, hex.length); offset += HEX_DIGITS_PER_LINE) {
    lines.push(formatHexLine(hex.slice(offset, offset + HEX_DIGITS_PER_LINE), offset / 2));
  }
  return lines.join('\n');
}

/** Returns the first `lineCount` lines of the hex view of `hex`, and whether they hold all of it. */
export function createHexExcerpt(hex: string, lineCount: number): { text: string; isComplete: boolean } {
  const end = lineCount * HEX_DIGITS_PER_LINE;
  return { text: formatHexView(hex, 0, end), isComplete: hex.length <= end };
}

/** The half-open range of a value that one row of a virtualized list shows. */
export type TextBlock = { start: number; end: number };

function findBlockEnd(value: string, start: number, maxLength: number): number {
  const candidate = sliceText(value.slice(start, start + maxLength + 1), maxLength);
  let lineEnd = 0;
  for (let lineCount = 0; lineCount < LINES_PER_BLOCK; lineCount += 1) {
    const lineBreakIndex = candidate.indexOf('\n', lineEnd);
    if (lineBreakIndex === -1) {
      const isLastBlock = start + candidate.length === value.length;
      return start + (lineEnd === 0 || isLastBlock ? candidate.length : lineEnd);
    }
    lineEnd = lineBreakIndex + 1;
  }
  return start + lineEnd;
}

/** Splits `value` into blocks of a few lines. A long line is split at a multiple of `columnCount`. */
export function splitIntoBlocks(value: string, format: ValueFormat, columnCount: number): TextBlock[] {
  const blocks: TextBlock[] = [];
  for (let start = 0; start < value.length;) {
    const end =
      format === 'bytes'
        ? start + LINES_PER_BLOCK * HEX_DIGITS_PER_LINE
        : findBlockEnd(value, start, LINES_PER_BLOCK * columnCount);
    blocks.push({ start, end });
    start = end;
  }
  return blocks;
}

export function getBlockText(value: string, format: ValueFormat, { start, end }: TextBlock): string {
  return format === 'bytes'
    ? formatHexView(value, start, end)
    : value.slice(start, end).replace(/\r?\n$/, '');
}
