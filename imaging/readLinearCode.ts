import type { BitArray } from '@zxing/library';
import type { GrayImage } from './grayImage';
import { readUpcE } from './upcE';
import { attemptRead, createBitmap, loadZxing } from './zxing';

const FORMAT_NAMES = [
  'EAN_13',
  'EAN_8',
  'UPC_A',
  'CODE_128',
  'CODE_39',
  'CODE_93',
  'ITF',
  'CODABAR',
] as const;
const ITF_LENGTH = 14;
/** The shortest of these codes, a Code 128 with one character, has this many bars and spaces. */
const MIN_RUN_COUNT = 25;

/** Returns the widths of the alternating spaces and bars in `row`, starting with a space. */
function measureRuns(row: BitArray): number[] {
  const runs: number[] = [];
  for (let start = 0; start < row.getSize();) {
    const end = runs.length % 2 === 0 ? row.getNextSet(start) : row.getNextUnset(start);
    runs.push(end - start);
    start = end;
  }
  return runs;
}

function createRowReader(): (row: BitArray) => string | null {
  const { BarcodeFormat, DecodeHintType, MultiFormatOneDReader } = loadZxing();
  const hints = new Map<number, unknown>([
    [DecodeHintType.POSSIBLE_FORMATS, FORMAT_NAMES.map((name) => BarcodeFormat[name])],
    [DecodeHintType.ALLOWED_LENGTHS, [ITF_LENGTH]],
    // Keeps the separators between the fields of a GS1-128 code.
    [DecodeHintType.ASSUME_GS1, true],
  ]);
  const reader = new MultiFormatOneDReader(hints);

  return function readRow(row) {
    const runs = measureRuns(row);
    if (runs.length < MIN_RUN_COUNT) return null;
    return attemptRead(() => reader.decodeRow(0, row, hints).getText()) || readUpcE(runs);
  };
}

/**
 * Reads each row of `scanLines` in both directions. A linear code has a weak checksum or none, so a text
 * counts only when two rows agree on it.
 */
export function readLinearCode(scanLines: GrayImage): string | null {
  const { BitArray } = loadZxing();
  const readRow = createRowReader();
  const bitmap = createBitmap(scanLines);
  const texts = new Set<string>();
  for (let y = 0; y < scanLines.height; y += 1) {
    const row = attemptRead(() => bitmap.getBlackRow(y, new BitArray(scanLines.width)));
    if (!row) continue;
    let text = readRow(row);
    if (text === null) {
      row.reverse();
      text = readRow(row);
    }
    if (text === null) continue;
    if (texts.has(text)) return text;
    texts.add(text);
  }
  return null;
}
