import { utf16toStringLoose } from '@exodus/bytes/utf16.js';
import { Confidence } from '@/engine/confidence';
import type { Detection, Detector, InputValue } from '@/engine/detector';
import { describeDecodedText } from '@/engine/shared/decodedOutput';
import { scoreEnglish } from './englishScore';

const ROTATED_URL = /^uggcf?:\/\//;
const RANDOM_TOKEN_PART = /[A-Z]{2}[a-z]|[a-z][A-Z]{2}|(?:\d[A-Za-z]{1,8}){4}/;
const WORD_BOUNDARY = / |_[a-z]{2,12}_/;
const MIN_LENGTH = 7;
const SAMPLE_LENGTH = 160;
const MAX_INPUT_SCORE = 0.5;
const MIN_OUTPUT_SCORE = 0.45;
const MIN_MEAN_GAIN = 0.3;
/** The gain in score over all letter pairs. It grows with the length, as the evidence does. */
const MIN_TOTAL_GAINS = { likely: 14, possible: 8 };

const ROTATED_CODE_UNITS = Array.from({ length: 0x80 }, (_, codeUnit) => {
  const character = String.fromCharCode(codeUnit);
  if (/[a-m]/i.test(character)) return codeUnit + 13;
  return /[n-z]/i.test(character) ? codeUnit - 13 : codeUnit;
});

function rotateLetters(text: string): string {
  const codeUnits = new Uint16Array(text.length);
  for (let index = 0; index < text.length; index += 1) {
    const codeUnit = text.charCodeAt(index);
    codeUnits[index] = ROTATED_CODE_UNITS[codeUnit] ?? codeUnit;
  }
  return utf16toStringLoose(codeUnits);
}

/** Hex digits rotate to the common letters n to s, and random tokens have no words to compare. */
function consistsOfWords(sample: string): boolean {
  return /[g-z]/i.test(sample) && (WORD_BOUNDARY.test(sample) || !RANDOM_TOKEN_PART.test(sample));
}

function detectRot13(value: InputValue): Detection | null {
  if (typeof value !== 'string' || value.length < MIN_LENGTH) return null;
  if (ROTATED_URL.test(value))
    return { ...describeDecodedText(rotateLetters(value)), confidence: Confidence.certain };
  const sample = value.slice(0, SAMPLE_LENGTH);
  if (!consistsOfWords(sample)) return null;
  const inputScore = scoreEnglish(sample);
  if (inputScore.mean > MAX_INPUT_SCORE) return null;

  const outputScore = scoreEnglish(rotateLetters(sample));
  const meanGain = outputScore.mean - inputScore.mean;
  const totalGain = meanGain * outputScore.pairCount;
  if (outputScore.mean < MIN_OUTPUT_SCORE || meanGain < MIN_MEAN_GAIN || totalGain < MIN_TOTAL_GAINS.possible)
    return null;
  return {
    ...describeDecodedText(rotateLetters(value)),
    confidence: totalGain >= MIN_TOTAL_GAINS.likely ? Confidence.likely : Confidence.possible,
  };
}

export const rot13Detector: Detector<'rot13'> = {
  kind: 'rot13',
  label: 'ROT13',
  supersedes: ['url'],
  detect: detectRot13,
};
