import { Confidence, type ConfidenceLevel } from '@/engine/confidence';
import type { Detection, DetectOptions, Detector, InputValue } from '@/engine/detector';
import { createField } from '@/engine/shared/fields';
import { findTextMembers } from '@/engine/shared/freeText/textMembers';
import type { JsonDocument } from '@/engine/shared/json/jsonDocument';
import type { JsonError } from '@/engine/shared/json/jsonError';
import { scanJson, scanJsonLines } from '@/engine/shared/json/jsonScanner';
import { describeLeaves } from '@/engine/shared/members/jsonMembers';
import { createSuccess } from '@/engine/shared/notices';
import type { WorkBudget } from '@/engine/workBudget';
import { compact } from '@/utils/compact';
import { formatCount } from '@/utils/format';
import { INLINE_ENCODING_KINDS } from './supersededKinds';
import { describeFault } from './unparsedDocument';

/** An object that starts with a quoted key or a comment, inside any number of arrays. */
const OBJECT_START = /^[[\s]*\{\s*(?:["'“„‘][^"'“”‘’\n]*["'“”‘’]\s*:|"[\w-]+(?:"|$)|\/[/*])/;
const STRING_ARRAY_START = /^[[\s]+["'“][^"'”\n]*["'”]\s*[,"]/;
/** The start of a JavaScript object literal, or of a list of numbers. */
const LITERAL_START = /^(?:[[\s]*\{\s*[a-z_$][\w$]*\s*:\s*["'\d[{tfn]|\[[[\s]*(?:-?\d+(?:\.\d+)?,\s*){2})/i;
const MAX_START_LENGTH = 400;

function describeRoot({ type, size, rootCount }: JsonDocument): string {
  if (rootCount > 1) return `JSON Lines with ${formatCount(rootCount, 'record')}`;
  if (size === 0) return `empty ${type}`;
  return `${type} with ${formatCount(size, type === 'object' ? 'key' : 'item')}`;
}

/** `[]` and `[1]` tell nothing inside another value, and a list of numbers may be character codes. */
function rateValidDocument(text: string, { size, rootCount }: JsonDocument): ConfidenceLevel {
  if (text.includes('"')) return Confidence.certain;
  return size > 1 || rootCount > 1 ? Confidence.likely : Confidence.possible;
}

function describeValidDocument(text: string, document: JsonDocument): Detection {
  return {
    confidence: rateValidDocument(text, document),
    verdict: createSuccess('Valid'),
    headline: describeRoot(document),
    fields: compact([createField('Formatted', document.prettyText, { format: 'json', isContent: true })]),
    ...describeLeaves(document.leaves),
  };
}

function hasQuotedStart(text: string): boolean {
  const start = text.slice(0, MAX_START_LENGTH);
  return OBJECT_START.test(start) || STRING_ARRAY_START.test(start);
}

function hasLiteralStart(text: string): boolean {
  return LITERAL_START.test(text.slice(0, MAX_START_LENGTH));
}

function hasClosingBracket(text: string): boolean {
  return text.endsWith('}') || text.endsWith(']');
}

/** Only text that clearly starts as JSON is reported as invalid JSON. */
function rateInvalidText(text: string, { offset }: JsonError): ConfidenceLevel | null {
  // The fault is a soft line break, so the text is better read as quoted-printable.
  if (text.slice(offset - 1, offset + 2).includes('=\n'))
    return hasQuotedStart(text) ? Confidence.possible : null;
  if (hasQuotedStart(text)) {
    // Below `certain`, the engine retries without final punctuation and invisible characters. It would also
    // remove the brackets of `[{"a":1},]` and call the rest valid.
    const isPastingNoise = /^(?:[,;.]$|[\u00a0\u200b-\u200f\u2060\ufeff])/.test(
      text.slice(offset, offset + 2),
    );
    return isPastingNoise ? Confidence.likely : Confidence.certain;
  }
  const hasNoOtherText = hasClosingBracket(text) || offset === text.length;
  return hasNoOtherText && hasLiteralStart(text) ? Confidence.possible : null;
}

function describeInvalidDocument(
  text: string,
  document: JsonDocument,
  error: JsonError,
  workBudget: WorkBudget,
): Detection | null {
  const confidence = rateInvalidText(text, error);
  if (confidence === null) return null;
  const { nestedValues, secrets } = describeLeaves(document.leaves);
  const rest = findTextMembers(text, workBudget, error.entryOffset);
  return {
    confidence,
    ...describeFault(error),
    fields: compact([
      createField('Up to the fault', document.prettyText.trimEnd(), { format: 'json', isContent: true }),
      createField('Whole text', text),
    ]),
    notices: rest.notices,
    nestedValues: nestedValues.concat(rest.nestedValues),
    secrets,
  };
}

/** Scans `text` as JSON Lines if the first object or array is followed by another on a new line. */
function scanDocument(text: string, workBudget: WorkBudget): JsonDocument {
  const document = scanJson(text, workBudget);
  const { error } = document;
  const hasSecondRecord = error?.expectation === 'end' && text.startsWith(`\n${text[0]}`, error.offset - 1);
  return hasSecondRecord ? scanJsonLines(text, workBudget) : document;
}

function detectJson(value: InputValue, { workBudget }: DetectOptions): Detection | null {
  if (typeof value !== 'string' || !/^[[{]/.test(value)) return null;
  if (!hasClosingBracket(value) && !hasQuotedStart(value) && !hasLiteralStart(value)) return null;
  const document = scanDocument(value, workBudget);
  return document.error
    ? describeInvalidDocument(value, document, document.error, workBudget)
    : describeValidDocument(value, document);
}

export const jsonDetector: Detector<'json'> = {
  kind: 'json',
  label: 'JSON',
  supersedes: INLINE_ENCODING_KINDS,
  detect: detectJson,
};
