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
import { describeTruncatedBytes } from './truncation';

/** One token, or the start of wrapped lines or of groups of four. Prose fails within its first words. */
const BASE64_START = /^(?:[\w+/-]{16}|[\w+/-]{2,15}={0,3}$|(?:[\w+/-]{4}\s){3})/;
const FOREIGN_CHARACTER = /[^\w+/=\s-]/;
const HEX_RUN = /^(?:[\da-f]{32}|(?!AAAA)[\dA-F]{32}|[\da-f]{12,31}$|[\dA-F]{12,31}$)/;
const UUID_START = /^[\da-f]{8}-[\da-f]{4}-/;
const ELLIPSIS = /^(?:\.{3}|…)$/;
/** Laravel's `APP_KEY` and other settings mark their encoding like this. */
const PREFIX = 'base64:';
const PLUS_SIGN_NOTICE = createWarning('Spaces were read as +');
const GROUP_LENGTH = 4;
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
  return bytes && describeTruncatedBytes(bytes);
}

/** Form decoding turns `+` into a space. Wrapped Base64 differs in that it breaks between groups. */
function hasSpacesForPlusSigns(text: string): boolean {
  const firstSpaceIndex = text.indexOf(' ');
  return (
    firstSpaceIndex % GROUP_LENGTH > 0 && text.length % GROUP_LENGTH === 0 && !/[\n_+-]|  |= /.test(text)
  );
}

function describeBase64(text: string): Detection | null {
  const bytes = decodeBase64(text);
  if (!bytes || (!text.endsWith('=') && endsInPartialCharacter(bytes))) return detectTruncatedBase64(text);

  const { output, fields, ...description } = describeDecodedBytes(bytes);
  const isUrlSafe = text.includes('-') || text.includes('_');
  return {
    ...description,
    confidence: rateBase64(text, output),
    fields: compact([...fields, createField('Alphabet', isUrlSafe ? 'URL-safe' : 'Standard')]),
  };
}

function detectBase64(value: InputValue): Detection | null {
  if (typeof value !== 'string') return null;
  const text = value.startsWith(PREFIX) ? value.slice(PREFIX.length) : value;
  if (!BASE64_START.test(text) || HEX_RUN.test(text) || UUID_START.test(text)) return null;
  const foreignIndex = text.search(FOREIGN_CHARACTER);
  if (foreignIndex !== -1) {
    return ELLIPSIS.test(text.slice(foreignIndex))
      ? detectTruncatedBase64(text.slice(0, foreignIndex))
      : null;
  }
  if (!hasSpacesForPlusSigns(text)) return describeBase64(text);
  const detection = describeBase64(text.replaceAll(' ', '+'));
  return detection && { ...detection, notices: [...(detection.notices ?? []), PLUS_SIGN_NOTICE] };
}

export const base64Detector: Detector<'base64'> = { kind: 'base64', label: 'Base64', detect: detectBase64 };
