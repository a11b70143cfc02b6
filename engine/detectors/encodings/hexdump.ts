import { Confidence } from '@/engine/confidence';
import type { Detection, DetectOptions, Detector, InputValue } from '@/engine/detector';
import { describeDecodedBytes } from '@/engine/shared/decodedOutput';
import { createWarning } from '@/engine/shared/notices';
import { formatCount } from '@/utils/format';
import { type Hexdump, parseHexdump } from './parseHexdump';

/**
 * An offset and a first group, a row of `od -c`, or a row of GDB. It is searched for within the few lines that a
 * command prompt or a column header takes.
 */
const FIRST_ROW =
  /^(?:[ \t]{0,16}(?:0x)?[\da-f]{3,15}0(?::| -)?[ \t]{1,4}[\da-f]{2}|[\da-f]{6}0 {2}|0x[\da-f]{4,16}(?: <.{1,200}>)?:\s+0x)/im;
const HEADER_SEARCH_LENGTH = 400;
const COST_PER_OUTPUT_BYTE = 0.3;

function describeFault({ fault, rowCount }: Hexdump): string {
  const rows = formatCount(rowCount, 'row');
  return fault === 'limitReached'
    ? `Too large to expand: stopped after ${rows}`
    : `Stopped after ${rows}: the next line is damaged or out of sequence`;
}

function detectHexdump(value: InputValue, { maxOutputBytes, workBudget }: DetectOptions): Detection | null {
  if (typeof value !== 'string') return null;
  const startIndex = value.slice(0, HEADER_SEARCH_LENGTH).search(FIRST_ROW);
  const hexdump = startIndex === -1 ? null : parseHexdump(value.slice(startIndex), maxOutputBytes);
  if (!hexdump) return null;
  // A `*` line repeats a row, so a short dump can give a long output.
  workBudget.charge(hexdump.bytes.length * COST_PER_OUTPUT_BYTE);
  return {
    ...describeDecodedBytes(hexdump.bytes),
    confidence: hexdump.fault ? Confidence.likely : Confidence.certain,
    notices: hexdump.fault ? [createWarning(describeFault(hexdump))] : [],
  };
}

export const hexdumpDetector: Detector<'hexdump'> = {
  kind: 'hexdump',
  label: 'Hex dump',
  supersedes: ['hex', 'char-codes'],
  detect: detectHexdump,
};
