import { latin1fromString } from '@exodus/bytes/single-byte.js';
import { Confidence, type ConfidenceLevel } from '@/engine/confidence';
import type { Detection, Detector, InputValue } from '@/engine/detector';
import { type DecodedOutput, describeDecodedBytes, describeDecodedText } from '@/engine/shared/decodedOutput';
import { hasControlCharacter } from '@/engine/shared/readableText';
import { isAscii } from './outputEvidence';
import { removeEnding, TRUNCATION_NOTICE } from './truncation';

/** The escapes of JSON, JavaScript, Python, C, Rust and Perl, or else a bare quote or backslash. */
const ESCAPE_OR_DELIMITER =
  /\\(?:x[\da-fA-F]{2}|u[\da-fA-F]{4}|[ux]\{[\da-fA-F]{1,6}\}|U00[\da-fA-F]{6}|[0-3][0-7]{2}|[abefnrtv0"'/\\])|["\\]/g;
const CONTROL_ESCAPES: Record<string, string> = {
  a: '\x07',
  b: '\b',
  e: '\x1b',
  f: '\f',
  n: '\n',
  r: '\r',
  t: '\t',
  v: '\v',
  0: '\0',
};
const WINDOWS_PATH = /(?:^|[\s"'=])(?:[a-z]:|\.{1,2}|%\w{1,32}%)\\(?![\\"])|^\\\\\w/i;
const TEX_COMMAND = /\\[a-z]{3,16}\{/;
const PARTIAL_LAST_ESCAPE = /(?<!\\)\\(?:u[\da-fA-F]{0,3}|x[\da-fA-F]?)$/;
const BYTE_ESCAPE = /\\(?:x[\da-f]{2}|[0-3][0-7]{2})/i;
const DISTINCTIVE_ESCAPE = /\\(?:u[\da-f{]|x[\da-f{][\da-f]|[0-3][0-7]{2}\\|r\\n|033|["/])/i;
/** A line break or tab that does not look like the start of a directory name or a TeX command. */
const WHITE_SPACE_ESCAPE = /\\[nt](?![a-z])|[ .,:;!?]\\n| \w{1,32}\\n/;
/** A log line or a command with escapes in a quoted part. A string literal would escape the quote too. */
const ESCAPE_IN_QUOTED_PART = /^[^"\\]{1,2000}(?:"[^"\\]{0,2000}"[^"\\]{0,200}){0,8}"[^"\\]{0,2000}\\[^"]/;
const MAX_CODE_POINT = 0x10ffff;

/** Returns the character for `sequence`, or null if it is not a valid escape. */
function decodeEscape(sequence: string): string | null {
  if (sequence.length === 1) return null;
  const type = sequence.charAt(1);
  if (sequence.length === 2) return CONTROL_ESCAPES[type] ?? type;
  const isOctal = type <= '3';
  const codePoint = isOctal
    ? parseInt(sequence.slice(1), 8)
    : parseInt(sequence.slice(sequence.charAt(2) === '{' ? 3 : 2), 16);
  return codePoint <= MAX_CODE_POINT ? String.fromCodePoint(codePoint) : null;
}

/** Returns null unless all of `text` could be the content of one string literal. */
function unescapeString(text: string): string | null {
  const allowsBareQuotes = !text.includes('\\"') && !/^[[{"]|="/.test(text);
  // JSON is rejected here, before each of its escapes is decoded.
  if (!allowsBareQuotes && /[^\\]"/.test(text)) return null;
  let isValid = true;
  const output = text.replace(ESCAPE_OR_DELIMITER, (sequence) => {
    const character = sequence === '"' && allowsBareQuotes ? sequence : decodeEscape(sequence);
    isValid &&= character !== null;
    return character ?? '';
  });
  return isValid ? output : null;
}

/** `\xNN` is a byte in C and Python byte strings, but a Latin-1 character in JavaScript. */
function describeOutput(value: string, text: string): DecodedOutput {
  if (!BYTE_ESCAPE.test(value) || !isAscii(value) || /\\(?:u|x\{)/i.test(value))
    return describeDecodedText(text);
  const description = describeDecodedBytes(latin1fromString(text));
  const isLatin1Text =
    typeof description.output !== 'string' && !hasControlCharacter(text) && /[a-z]{2}/i.test(text);
  return isLatin1Text ? describeDecodedText(text) : description;
}

function rateEscapes(value: string): ConfidenceLevel {
  if (DISTINCTIVE_ESCAPE.test(value)) return Confidence.likely;
  return WHITE_SPACE_ESCAPE.test(value) ? Confidence.possible : Confidence.none;
}

function detectEscapedString(value: InputValue): Detection | null {
  if (typeof value !== 'string' || !value.includes('\\') || value.includes('\n')) return null;
  // The engine tries again without the `b` and the quotes of a Python literal.
  if (WINDOWS_PATH.test(value) || TEX_COMMAND.test(value) || /^b?['"]/.test(value)) return null;
  const completeValue = removeEnding(value, PARTIAL_LAST_ESCAPE);
  const confidence = rateEscapes(completeValue);
  const text = confidence === Confidence.none ? null : unescapeString(completeValue);
  if (text === null) return null;
  const description = {
    ...describeOutput(completeValue, text),
    notices: completeValue === value ? [] : [TRUNCATION_NOTICE],
  };
  // The values around the quoted part are found in the text as it is.
  if (ESCAPE_IN_QUOTED_PART.test(value))
    return { ...description, confidence: Confidence.possible, nestedValues: [] };
  return { ...description, confidence };
}

export const escapedStringDetector: Detector<'escaped-string'> = {
  kind: 'escaped-string',
  label: 'Escaped string',
  detect: detectEscapedString,
};
