import { fromHex } from '@exodus/bytes/hex.js';
import { Confidence, type ConfidenceLevel } from '@/engine/confidence';
import type { Detection, Detector, InputValue } from '@/engine/detector';
import { describeDecodedBytes } from '@/engine/shared/decodedOutput';
import { createWarning } from '@/engine/shared/notices';
import { isWordLike, raiseConfidence, rateOutput } from './outputEvidence';

/** A Node.js Buffer, an SQL blob, a PostgreSQL bytea, an array in C or Go, and a byte list after a label. */
const WRAPPERS = [
  /^<?Buffer ([\da-f ]+)>?$/,
  /^x'([\da-f]+)'$/i,
  /^\\x([\da-f]{4,})$/i,
  /^[a-z[][\w [\]=]{1,80}\{\s*(0x[^}]+)\};?(?:\n.{1,80})?$/,
  /^[a-z][a-z_ ]{2,30}: (?=[\d ]{0,48}[a-f])((?:[\da-f]{2} ){7}[\da-f\s]+)$/i,
];
const HEX_START = /^(?:0x[\da-f]|[\da-f]{2})/i;
const FOREIGN_CHARACTER = /[^\da-fx\s:,;-]/i;
const SEPARATORS = /[\s:,;-]+/;
const ONE_DIGIT_PREFIX = /\b0x(?=[\da-f]\b)/gi;
const MIN_BYTE_COUNT = 2;
const MIN_SEPARATED_RANDOM_SIZE = 3;
/** Shorter runs of hex digits are usually identifiers, such as commit hashes. */
const MIN_CONTIGUOUS_RANDOM_SIZE = 8;
/** Phone, card and product numbers have up to 19 decimal digits, and many of them are readable as hex. */
const MAX_DECIMAL_NUMBER_SIZE = 9;
const MIN_DECIMAL_WORD_SIZE = 4;
const MIN_DECIMAL_TEXT_SIZE = 16;
const MIN_TRUNCATED_LENGTH = 25;

function removeWrapper(text: string): string {
  return WRAPPERS.find((wrapper) => wrapper.test(text))?.exec(text)?.[1] ?? text;
}

/** Joins the groups of `text`. Returns null unless each group is a whole number of bytes. */
function joinGroups(text: string): string | null {
  // Hyphens between longer groups belong to UUIDs, dates and serial numbers.
  if (text.includes('-') && /\w{3}/.test(text)) return null;
  const groups = text.replace(ONE_DIGIT_PREFIX, '0').replace(/0x/gi, ' ').trim().split(SEPARATORS);
  if (groups.length > 1 && groups.some((group) => group.length % 2 !== 0)) return null;
  const digits = groups.join('');
  return /x/i.test(digits) ? null : digits;
}

function rateDecimalDigits(output: InputValue, isSeparated: boolean): ConfidenceLevel {
  if (typeof output !== 'string' || output.length < MIN_DECIMAL_WORD_SIZE) return Confidence.none;
  if (isWordLike(output)) {
    if (output.length <= MAX_DECIMAL_NUMBER_SIZE) return Confidence.possible;
    // A list of two-digit numbers may be decimal character codes.
    return isSeparated ? Confidence.likely : Confidence.certain;
  }
  return !isSeparated && output.length >= MIN_DECIMAL_TEXT_SIZE ? Confidence.certain : Confidence.none;
}

function rateHex(value: string, output: InputValue, size: number): ConfidenceLevel {
  const isSeparated = SEPARATORS.test(value);
  if (!/[a-fx]/i.test(value)) return rateDecimalDigits(output, isSeparated);
  const isByteList = /^(?:0x)?[\da-f]{2}[\s:,;-]/i.test(value) && size >= MIN_SEPARATED_RANDOM_SIZE;
  const isRandomRun = size >= MIN_CONTIGUOUS_RANDOM_SIZE && /\d/.test(value);
  return raiseConfidence(
    rateOutput(output),
    isByteList || isRandomRun ? Confidence.possible : Confidence.none,
  );
}

function detectHex(value: InputValue): Detection | null {
  if (typeof value !== 'string') return null;
  const text = removeWrapper(value);
  if (!HEX_START.test(text) || FOREIGN_CHARACTER.test(text)) return null;
  const digits = joinGroups(text);
  if (digits === null || digits.length < 2 * MIN_BYTE_COUNT) return null;

  const isTruncated = digits.length % 2 !== 0;
  if (isTruncated && digits.length < MIN_TRUNCATED_LENGTH) return null;
  const bytes = fromHex(isTruncated ? digits.slice(0, -1) : digits);
  const { output, ...description } = describeDecodedBytes(bytes);
  const confidence = raiseConfidence(
    rateHex(text, output, bytes.length),
    text === value ? Confidence.none : Confidence.possible,
  );
  if (!isTruncated) return { ...description, confidence };
  return {
    ...description,
    confidence: confidence === Confidence.certain ? Confidence.likely : Confidence.none,
    notices: [createWarning('Odd number of digits: the last one is left out')],
  };
}

export const hexDetector: Detector<'hex'> = { kind: 'hex', label: 'Hex', detect: detectHex };
