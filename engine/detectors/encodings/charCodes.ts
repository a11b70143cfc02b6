import { Confidence } from '@/engine/confidence';
import type { Detection, DetectOptions, Detector, InputValue } from '@/engine/detector';
import { type DecodedOutput, describeDecodedBytes, describeDecodedText } from '@/engine/shared/decodedOutput';
import { createField } from '@/engine/shared/fields';
import { hasControlCharacter } from '@/engine/shared/readableText';
import type { WorkBudget } from '@/engine/workBudget';
import { compact } from '@/utils/compact';
import { scoreEnglish } from './englishScore';
import { isAscii, isWordLike } from './outputEvidence';

/** The calls and casts with which JavaScript, SQL, Python, Visual Basic and PowerShell build text from codes. */
const CONVERSION = /String\.fromC(?:harCode|odePoint)|\[char(?:\[\])?\]|n?cha?r[w$]?(?=\()/gi;
const CONVERSION_START = /^(?:String\.fromC|\[char|n?cha?r[w$]?\()/i;
const CODE_POINT_START = /^U\+[\da-f]{4}/i;
const ARRAY_PREFIX = /^(?:Uint8Array\(\d+\) |\[\]byte|bytes(?=\())/;
/** What `JSON.stringify` gives for a Node.js Buffer. */
const BUFFER_JSON = /^\{\s*"type": ?"Buffer",\s*"data": ?\[([\d\s,]+)\]\s*\}$/;
/** The first code of text or of a compressed stream has at least two digits. */
const LIST_START = /^[[({\s]{0,16}-?\d{2,6}[\s,;]/;
const OCTAL_LIST_START = /^\D{0,16}[0-3]\d\d\D/;
const MIN_LIST_LENGTH = 4;
const MIN_LONG_TEXT_LENGTH = 16;
const MIN_ENGLISH_SCORE = 0.6;
const MAX_CODE_POINT = 0x10ffff;
const SAMPLE_LENGTH = 160;
const LIST_COST_PER_CHARACTER = 0.35;

/** Reads `codes` as bytes, which may be signed as in Java, or else as code points. */
function describeCodes(codes: number[]): DecodedOutput | null {
  if (codes.every((code) => code >= -0x80 && code <= 0xff))
    return describeDecodedBytes(Uint8Array.from(codes));
  return describeCodePoints(codes);
}

function describeCodePoints(codes: number[]): DecodedOutput | null {
  if (!codes.every((code) => code >= 0 && code <= MAX_CODE_POINT)) return null;
  const text = codes.map((code) => String.fromCodePoint(code)).join('');
  return hasControlCharacter(text) ? null : describeDecodedText(text);
}

/** Lists of scores, years or ports are often printable too, so a bare list must spell words. */
function spellsWords(output: InputValue): boolean {
  if (typeof output !== 'string') return false;
  const sample = output.slice(0, SAMPLE_LENGTH);
  if (sample.startsWith('{"')) return true;
  if (!isWordLike(sample)) return false;
  if (!isAscii(sample) && !/[a-z]{3}/.test(sample)) return sample.includes(' ');
  const isLongText = sample.length >= MIN_LONG_TEXT_LENGTH && /[ -/]/.test(sample);
  return /[a-z]{3}/i.test(sample) && scoreEnglish(sample).mean >= (isLongText ? 0 : MIN_ENGLISH_SCORE);
}

function createDetection(
  description: DecodedOutput | null,
  notation: string,
  hasEvidence: boolean,
): Detection | null {
  if (!description) return null;
  return {
    ...description,
    confidence: hasEvidence ? Confidence.certain : Confidence.none,
    fields: compact([...description.fields, createField('Notation', notation)]),
  };
}

function detectCodePoints(value: string): Detection | null {
  const tokens = value.split(/[\s,]+/);
  if (!tokens.every((token) => /^U\+[\da-f]{4,6}$/i.test(token))) return null;
  return createDetection(
    describeCodePoints(tokens.map((token) => parseInt(token.slice(2), 16))),
    'Unicode code points',
    true,
  );
}

function detectConversion(value: string): Detection | null {
  const argumentText = value.replace(CONVERSION, '');
  if (/[^\da-fx\s,;()+&|.]/i.test(argumentText)) return null;
  const codes = (argumentText.match(/[\da-fx]+/gi) ?? []).map(Number);
  return codes.length > 0 ? createDetection(describeCodePoints(codes), 'Conversion calls', true) : null;
}

function parseList(text: string, radix: number): number[] {
  return (text.match(/-?\d+/g) ?? []).map((token) => parseInt(token, radix));
}

/** Scripts without spaces take three bytes for a character, a pattern that other numbers rarely follow. */
function isMultibyteText(output: InputValue, codeCount: number): boolean {
  return typeof output === 'string' && codeCount > 2 * output.length && isWordLike(output);
}

function detectNumberList(text: string, workBudget: WorkBudget): Detection | null {
  if (!LIST_START.test(text) || /[^\d\s,;[\](){}-]|\d-/.test(text)) return null;
  if (text.split(/\d+/, MIN_LIST_LENGTH + 1).length <= MIN_LIST_LENGTH) return null;
  if (!workBudget.reserve(text.length * LIST_COST_PER_CHARACTER)) return null;

  const codes = parseList(text, 10);
  const decimal = describeCodes(codes);
  if (decimal && (spellsWords(decimal.output) || isMultibyteText(decimal.output, codes.length)))
    return createDetection(decimal, 'Decimal', true);
  const octal = OCTAL_LIST_START.test(text) && !/[89-]/.test(text) ? describeCodes(parseList(text, 8)) : null;
  if (octal && spellsWords(octal.output)) return createDetection(octal, 'Octal', true);
  return createDetection(decimal, 'Decimal', false);
}

function detectCharCodes(value: InputValue, { workBudget }: DetectOptions): Detection | null {
  if (typeof value !== 'string') return null;
  const bufferCodes = BUFFER_JSON.exec(value)?.[1];
  if (bufferCodes !== undefined && workBudget.reserve(bufferCodes.length * LIST_COST_PER_CHARACTER))
    return createDetection(describeCodes(parseList(bufferCodes, 10)), 'Node.js Buffer', true);
  if (CODE_POINT_START.test(value)) return detectCodePoints(value);
  return CONVERSION_START.test(value)
    ? detectConversion(value)
    : detectNumberList(value.replace(ARRAY_PREFIX, ''), workBudget);
}

export const charCodesDetector: Detector<'char-codes'> = {
  kind: 'char-codes',
  label: 'Character codes',
  detect: detectCharCodes,
};
