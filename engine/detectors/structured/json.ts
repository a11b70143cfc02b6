import { Confidence, type ConfidenceLevel } from '@/engine/confidence';
import type { Detection, Detector, InputValue } from '@/engine/detector';
import { createField } from '@/engine/shared/fields';
import type { JsonDocument } from '@/engine/shared/jsonDocument';
import type { JsonError } from '@/engine/shared/jsonError';
import { createJsonMembers } from '@/engine/shared/jsonMembers';
import { scanJson, scanJsonLines } from '@/engine/shared/jsonScanner';
import { createError, createSuccess } from '@/engine/shared/notices';
import { compact } from '@/utils/compact';
import { formatCount } from '@/utils/format';

/** The start of an object with a quoted key, or of an array of objects or strings. */
const QUOTED_START =
  /^[[\s]*(?:\{\s*(?:["'“„‘][^"'“”‘’\n]{0,200}["'“”‘’]\s*:|"[\w-]+["\s]|\/[/*])|\[\s*["'“][^"'”\n]*["'”]\s*,)/;
/** The start of a JavaScript object literal, or of a list of three numbers. */
const LITERAL_START = /^[[\s]*(?:\{\s*[a-z_$][\w$]*\s*:\s*["'\d[{tfn]|\[(?:\s*-?[\d.]+\s*,){2})/i;
const MAX_START_LENGTH = 400;
const CONTEXT_LENGTH = 24;

function describeRoot({ type, size, rootCount }: JsonDocument): string {
  if (rootCount > 1) return `JSON Lines with ${formatCount(rootCount, 'record')}`;
  if (size === 0) return `empty ${type}`;
  return `${type} with ${formatCount(size, type === 'object' ? 'key' : 'item')}`;
}

function describeValidDocument(document: JsonDocument): Detection {
  const { type, leaves, prettyText } = document;
  // `[1]` and `[]` also occur in prose, and a list of numbers may be character codes.
  const hasStructure = type === 'object' || leaves.some((leaf) => !leaf.isNumber) || prettyText.includes('{');
  const isTrivial = document.size <= (hasStructure ? 0 : 1);
  return {
    confidence: isTrivial ? Confidence.possible : hasStructure ? Confidence.certain : Confidence.likely,
    verdict: createSuccess('Valid'),
    headline: describeRoot(document),
    fields: compact([createField('Formatted', prettyText, { format: 'json', isContent: true })]),
    nestedValues: createJsonMembers(document),
  };
}

/** Only text that clearly starts as JSON is reported as invalid JSON. */
function rateInvalidText(text: string, error: JsonError): ConfidenceLevel | null {
  const start = text.slice(0, MAX_START_LENGTH);
  if (QUOTED_START.test(start)) return Confidence.likely;
  const isComplete = /[\]}]/.test(text.slice(-1)) || error.offset === text.length;
  return isComplete && LITERAL_START.test(start) ? Confidence.possible : null;
}

function describeInvalidDocument(text: string, document: JsonDocument, error: JsonError): Detection | null {
  const confidence = rateInvalidText(text, error);
  if (confidence === null) return null;
  const position = `line ${error.line}, column ${error.column}`;
  return {
    confidence,
    verdict: createError(`Invalid at ${position}`),
    headline: error.cause,
    fields: compact([
      createField('Before the fault', document.prettyText.trimEnd(), { format: 'json', isContent: true }),
      createField('From the fault', text.slice(error.offset)),
    ]),
    nestedValues: createJsonMembers(document),
  };
}

/** Scans `text` as JSON Lines if another object or array follows the first on a new line. */
function scanDocument(text: string): JsonDocument {
  const document = scanJson(text);
  const offset = document.error?.offset ?? 0;
  const isSequence =
    /[\]}]\s*$/.test(text.slice(Math.max(0, offset - CONTEXT_LENGTH), offset)) && text[offset] === text[0];
  return isSequence ? scanJsonLines(text) : document;
}

function detectJson(value: InputValue): Detection | null {
  if (typeof value !== 'string' || !/^[[{]/.test(value)) return null;
  const document = scanDocument(value);
  return document.error
    ? describeInvalidDocument(value, document, document.error)
    : describeValidDocument(document);
}

export const jsonDetector: Detector<'json'> = { kind: 'json', label: 'JSON', detect: detectJson };
