import { Confidence } from '@/engine/confidence';
import type { Detection, Detector, InputValue } from '@/engine/detector';
import { decodeBase64 } from '@/engine/shared/base64';
import { describeDecodedBytes, describeDecodedText } from '@/engine/shared/decodedOutput';
import { createField } from '@/engine/shared/fields';
import { decodePercentBytes, decodePercentEncoding } from '@/engine/shared/percentEncoding';
import { hasControlCharacter } from '@/engine/shared/readableText';
import { compact } from '@/utils/compact';
import { removeEnding, TRUNCATION_NOTICE } from './truncation';

const ESCAPE = /%(?:[\da-f]{2}|u[\da-f]{4})/i;
const STRAY_PERCENT_SIGN = /%(?![\da-f]{2}|u[\da-f]{4})/i;
/** Escapes that are improbable in a percentage, a format string or a Windows variable. */
const DISTINCTIVE_ESCAPE = /%20(?![sdf]\b)|%[23][A-F]|%[C-F][\dA-F]%[89AB]/;
const FORMAT_SPECIFIER = /^%\d{1,2}[a-z]$/;
/** Syntax that an encoder would have escaped, so the escapes belong to a part of a URL, log line or document. */
const UNESCAPED_SYNTAX = /\n|^[a-z][a-z\d+.-]{0,31}:\/\/|^[^%]{0,256}=[^=]|&|\]\(/i;
const UTF8_SEQUENCE = /%[C-F][\dA-F]%[89AB][\dA-F]/i;
/** The first bytes of a UTF-8 sequence, with or without the start of one more escape. */
const PARTIAL_LAST_CHARACTER =
  /(?:%[CD][\dA-F]|%E[\dA-F](?:%[89AB][\dA-F])?|%F[0-4](?:%[89AB][\dA-F]){0,2})(?:%[89AB]?)?$|%[C-F]$/i;
const MIN_BINARY_ESCAPE_COUNT = 3;

/** HTML forms write a space as `+`. A `%20` shows that the encoder did not, and Base64 needs its `+`. */
function isFormEncoded(text: string, decodedText: string): boolean {
  if (/%20|\s/.test(text)) return false;
  const isBase64 = /[=/]/.test(decodedText) && decodeBase64(decodedText) !== null;
  return !isBase64;
}

function detectEscapedBytes(text: string): Detection | null {
  const escapeCount = text.split('%').length - 1;
  if (escapeCount < MIN_BINARY_ESCAPE_COUNT) return null;
  return { ...describeDecodedBytes(decodePercentBytes(text)), confidence: Confidence.possible };
}

function describePlusSigns(text: string, decodedText: string): Omit<Detection, 'confidence'> {
  if (!text.includes('+')) return describeDecodedText(decodedText);
  const isForm = isFormEncoded(text, decodedText);
  const description = describeDecodedText(
    isForm ? decodePercentEncoding(text.replaceAll('+', ' ')) : decodedText,
  );
  // The other reading is not shown, because it would be an unmasked spelling of a secret.
  const plusSignField = createField('Plus signs', isForm ? 'Read as spaces' : 'Kept');
  return { ...description, fields: compact([...description.fields, plusSignField]) };
}

function detectUrlEncoding(value: InputValue): Detection | null {
  if (typeof value !== 'string' || !value.includes('%') || !ESCAPE.test(value)) return null;
  const isWellFormed = !STRAY_PERCENT_SIGN.test(value);
  const hasWhiteSpace = /\s/.test(value);
  const isPartOfText = UNESCAPED_SYNTAX.test(value) || (hasWhiteSpace && /[/:=]/.test(value));
  const needsEvidence = !isWellFormed || isPartOfText || hasWhiteSpace;
  if (FORMAT_SPECIFIER.test(value) || (needsEvidence && !DISTINCTIVE_ESCAPE.test(value))) return null;

  const text = UTF8_SEQUENCE.test(value) ? removeEnding(value, PARTIAL_LAST_CHARACTER) : value;
  const decodedText = decodePercentEncoding(text);
  if (hasControlCharacter(decodedText)) return needsEvidence ? null : detectEscapedBytes(value);
  const description = {
    ...describePlusSigns(text, decodedText),
    notices: text === value ? [] : [TRUNCATION_NOTICE],
  };
  // Decoding a container as a whole changes its structure, so its own detector reads its members.
  if (isPartOfText) return { ...description, confidence: Confidence.possible, nestedValues: [] };
  return { ...description, confidence: Confidence.likely };
}

export const urlEncodingDetector: Detector<'url-encoding'> = {
  kind: 'url-encoding',
  label: 'URL encoding',
  detect: detectUrlEncoding,
};
