import { Confidence, type ConfidenceLevel } from '@/engine/confidence';
import type { Detection, Detector, InputValue } from '@/engine/detector';
import { decodeBase64, decodeTruncatedBase64 } from '@/engine/shared/base64';
import { describeDecodedBytes } from '@/engine/shared/decodedOutput';
import { createField } from '@/engine/shared/fields';
import { createWarning } from '@/engine/shared/notices';
import { removePartialCharacter } from '@/engine/shared/readableText';
import { compact } from '@/utils/compact';
import { scoreEnglish } from './englishScore';
import { isAscii, isMixedCase, isWordLike, raiseConfidence, rateOutput } from './outputEvidence';

/** One token, or the start of wrapped lines or of groups of four. Prose fails within its first words. */
const BASE64_START = /^(?:[\w+/-]{16}|[\w+/-]{2,15}={0,3}$|(?:[\w+/-]{4}\s){3})/;
const FOREIGN_CHARACTER = /[^\w+/=\s-]/;
const HEX_RUN = /^(?:[\da-f]{32}|(?!AAAA)[\dA-F]{32}|[\da-f]{12,31}$|[\dA-F]{12,31}$)/;
const UUID_START = /^[\da-f]{8}-[\da-f]{4}-/;
const ELLIPSIS = /^(?:\.{3}|…)$/;
const MIN_TRUNCATED_LENGTH = 24;
const MIN_PADDED_RANDOM_LENGTH = 12;
/** The length of 16 bytes. Shorter random tokens are usually identifiers. */
const MIN_UNPADDED_RANDOM_LENGTH = 22;
const MIN_PADDED_WORD_LENGTH = 4;
const MIN_ENGLISH_SCORE = 0.4;

/** Whether `text` looks like the Base64 of random bytes, rather than a word, path or identifier. */
function isRandomBase64(text: string, isPadded: boolean): boolean {
  if (text.length < (isPadded ? MIN_PADDED_RANDOM_LENGTH : MIN_UNPADDED_RANDOM_LENGTH)) return false;
  return isMixedCase(text) && (isPadded || !isWordLike(text));
}

function rateBase64(text: string, output: InputValue): ConfidenceLevel {
  const isPadded = text.endsWith('=');
  const confidence = rateOutput(output);
  if (confidence === Confidence.certain) return confidence;
  if (isPadded && typeof output === 'string') {
    const isPlausible = output.length >= MIN_PADDED_WORD_LENGTH && (isAscii(output) || isWordLike(output));
    return raiseConfidence(confidence, isPlausible ? Confidence.likely : Confidence.possible);
  }
  if (isRandomBase64(text, isPadded)) return raiseConfidence(confidence, Confidence.possible);
  if (confidence === Confidence.none || !isMixedCase(text) || /^[A-Z][a-z]+$/.test(text))
    return Confidence.none;
  // A short identifier can decode to letters by chance, but rarely to English.
  return isWordLike(text) && scoreEnglish(String(output)).mean < MIN_ENGLISH_SCORE
    ? Confidence.none
    : confidence;
}

function endsInPartialCharacter(bytes: Uint8Array): boolean {
  const lastByte = bytes[bytes.length - 1] ?? 0;
  return (
    lastByte >= 0x80 &&
    bytes.length >= MIN_TRUNCATED_LENGTH &&
    removePartialCharacter(bytes).length < bytes.length
  );
}

function detectTruncatedBase64(text: string): Detection | null {
  const bytes = text.length >= MIN_TRUNCATED_LENGTH ? decodeTruncatedBase64(text) : null;
  if (!bytes) return null;

  const { output, ...description } = describeDecodedBytes(bytes);
  return {
    ...description,
    confidence: rateOutput(output) === Confidence.certain ? Confidence.likely : Confidence.none,
    notices: [createWarning('The end is cut off or damaged')],
  };
}

function detectBase64(value: InputValue): Detection | null {
  if (typeof value !== 'string' || !BASE64_START.test(value)) return null;
  if (HEX_RUN.test(value) || UUID_START.test(value)) return null;
  const foreignIndex = value.search(FOREIGN_CHARACTER);
  if (foreignIndex !== -1) {
    return ELLIPSIS.test(value.slice(foreignIndex))
      ? detectTruncatedBase64(value.slice(0, foreignIndex))
      : null;
  }
  const bytes = decodeBase64(value);
  if (!bytes || (!value.endsWith('=') && endsInPartialCharacter(bytes))) return detectTruncatedBase64(value);

  const { output, fields, ...description } = describeDecodedBytes(bytes);
  const isUrlSafe = value.includes('-') || value.includes('_');
  return {
    ...description,
    confidence: rateBase64(value, output),
    fields: compact([...fields, createField('Alphabet', isUrlSafe ? 'URL-safe' : 'Standard')]),
  };
}

export const base64Detector: Detector<'base64'> = { kind: 'base64', label: 'Base64', detect: detectBase64 };
