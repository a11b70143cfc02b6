import type { BitArray } from '@zxing/library';
import type { GrayImage } from './grayImage';
import { measureRuns } from './scanLine';
import { readUpcE } from './upcE';
import { attemptRead, loadZxing } from './zxing';

const FORMAT_NAMES = ['EAN_13', 'EAN_8', 'UPC_A', 'CODE_128', 'CODE_39', 'CODE_93', 'ITF'] as const;
const ITF_LENGTH = 14;
/** The shortest of these codes, a Code 128 with one character, has this many bars and spaces. */
const MIN_RUN_COUNT = 25;

function createRow(runs: number[], width: number): BitArray {
  const row = new (loadZxing().BitArray)(width);
  let start = 0;
  runs.forEach((run, index) => {
    if (index % 2 === 1) row.setRange(start, start + run);
    start += run;
  });
  return row;
}

function createLineReader(): (line: Uint8ClampedArray) => string | null {
  const { BarcodeFormat, DecodeHintType, MultiFormatOneDReader } = loadZxing();
  const hints = new Map<number, unknown>([
    [DecodeHintType.POSSIBLE_FORMATS, FORMAT_NAMES.map((name) => BarcodeFormat[name])],
    [DecodeHintType.ALLOWED_LENGTHS, [ITF_LENGTH]],
    // Keeps the separators between the fields of a GS1-128 code.
    [DecodeHintType.ASSUME_GS1, true],
  ]);
  const reader = new MultiFormatOneDReader(hints);

  function readRuns(runs: number[], width: number): string | null {
    return attemptRead(() => reader.decodeRow(0, createRow(runs, width), hints).getText()) || readUpcE(runs);
  }

  return function readLine(line) {
    const runs = measureRuns(line);
    if (runs.length < MIN_RUN_COUNT) return null;
    // An even count ends with a bar, so the reversed runs need an empty space first.
    const reversedRuns = [...runs, ...(runs.length % 2 === 0 ? [0] : [])].reverse();
    return readRuns(runs, line.length) ?? readRuns(reversedRuns, line.length);
  };
}

/**
 * Reads each row of `scanLines` in both directions. A linear code has a weak checksum or none, so a text
 * counts only when two rows agree on it.
 */
export function readLinearCode({ width, height, pixels }: GrayImage): string | null {
  const readLine = createLineReader();
  const texts = new Set<string>();
  for (let y = 0; y < height; y += 1) {
    const text = readLine(pixels.subarray(y * width, (y + 1) * width));
    if (text === null) continue;
    if (texts.has(text)) return text;
    texts.add(text);
  }
  return null;
}
