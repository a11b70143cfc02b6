import { Confidence } from '@/engine/confidence';
import type { Detection, Detector, InputValue } from '@/engine/detector';
import { describeDecodedBytes } from '@/engine/shared/decodedOutput';
import { raiseConfidence, rateOutput } from './outputEvidence';
import { describeTruncatedBytes } from './truncation';

const BINARY_START = /^(?:0b)?[01]{4}/;
const FOREIGN_CHARACTER = /[^01b\s,]/;
const BITS_PER_BYTE = 8;
const MIN_BYTE_COUNT = 2;

/** Returns the bits of each byte. Separated bytes may lack leading zeros, as Python's `bin` prints them. */
function splitBytes(text: string): string[] | null {
  const groups = text
    .replaceAll('0b', '')
    .split(/[\s,]+/)
    .filter((group) => group !== '');
  const bits = groups.join('');
  if (bits.includes('b')) return null;
  const isNibbleList = groups.every((group) => group.length === BITS_PER_BYTE / 2);
  if (!isNibbleList && groups.every((group) => group.length <= BITS_PER_BYTE)) return groups;
  return bits.length % BITS_PER_BYTE === 0 ? bits.match(/.{8}/g) : null;
}

/** A leading zero shows that the encoder wrote all eight bits of each byte. */
function endsInPartialByte(groups: string[]): boolean {
  const firstShortIndex = groups.findIndex((group) => group.length < BITS_PER_BYTE);
  return firstShortIndex === groups.length - 1 && groups.some((group) => group.startsWith('0'));
}

function detectBinary(value: InputValue): Detection | null {
  if (typeof value !== 'string' || !BINARY_START.test(value) || FOREIGN_CHARACTER.test(value)) return null;
  const groups = splitBytes(value);
  if (!groups || groups.length < MIN_BYTE_COUNT) return null;

  const bytes = Uint8Array.from(groups.map((group) => parseInt(group, 2)));
  if (endsInPartialByte(groups)) return describeTruncatedBytes(bytes.subarray(0, -1));
  const { output, ...description } = describeDecodedBytes(bytes);
  const hasByteGroups = /^(?:0b)?[01]{8}[\s,]/.test(value);
  const isText = typeof output === 'string';
  const groupedConfidence = isText ? Confidence.likely : Confidence.possible;
  const contiguousConfidence = isText ? Confidence.possible : Confidence.none;
  return {
    ...description,
    confidence: raiseConfidence(rateOutput(output), hasByteGroups ? groupedConfidence : contiguousConfidence),
  };
}

export const binaryDetector: Detector<'binary'> = { kind: 'binary', label: 'Binary', detect: detectBinary };
