import { Confidence, type ConfidenceLevel } from '@/engine/confidence';
import type { InputValue } from '@/engine/detector';
import { countUtf8Bytes } from '@/utils/inputSize';

const SAMPLE_LENGTH = 256;
const WORD = /[A-Z][a-z]{2,}|[a-z]{3,}|[A-Z]{3,32}(?![a-z])|\d{3,}|[^\0-\x7f]{2,}/g;
const CONSONANTS_ONLY = /^[b-df-hj-np-tv-xz]+$/i;
const WORD_SEPARATOR = /[\s/_-]/g;
const MIN_WORD_COVERAGE = 0.6;

/** A random byte is readable with a probability of about 0.4, so 12 bytes are readable once in 60,000 times. */
const CERTAIN_SIZE = 12;
const MIN_WORD_SIZES = { likely: 5, possible: 3 };
const MIN_ASCII_SIZES = { likely: 8, possible: 6 };

export function isAscii(text: string): boolean {
  return !/[^\0-\x7f]/.test(text);
}

export function isMixedCase(text: string): boolean {
  return /[a-z]/.test(text) && /[A-Z]/.test(text);
}

/** Whether `text` consists mostly of words and numbers, as prose, paths and identifiers do. */
export function isWordLike(text: string): boolean {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const words = (sample.match(WORD) ?? []).filter((word) => !CONSONANTS_ONLY.test(word));
  return words.join('').length > MIN_WORD_COVERAGE * sample.replace(WORD_SEPARATOR, '').length;
}

/** Rates how improbable it is that `output` is readable by chance. */
export function rateOutput(output: InputValue): ConfidenceLevel {
  if (typeof output !== 'string') return Confidence.none;
  const size = countUtf8Bytes(output.slice(0, CERTAIN_SIZE));
  if (size >= CERTAIN_SIZE) return Confidence.certain;

  const hasWords = isWordLike(output);
  if (!hasWords && !isAscii(output)) return Confidence.none;
  const minSizes = hasWords ? MIN_WORD_SIZES : MIN_ASCII_SIZES;
  if (size >= minSizes.likely) return Confidence.likely;
  return size >= minSizes.possible ? Confidence.possible : Confidence.none;
}

/** Returns `confidence`, or `minimum` if that is higher. */
export function raiseConfidence(confidence: ConfidenceLevel, minimum: ConfidenceLevel): ConfidenceLevel {
  return confidence > minimum ? confidence : minimum;
}
