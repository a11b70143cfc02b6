import { Confidence, type ConfidenceLevel } from '@/engine/confidence';
import type { Detection, Detector, InputValue } from '@/engine/detector';
import { createField } from '@/engine/shared/fields';
import { isSecretEntry } from '@/engine/shared/members/members';
import { describeNamedValues, type NamedValue } from '@/engine/shared/members/namedValues';
import { compact } from '@/utils/compact';
import { formatCount } from '@/utils/format';
import { parseLogfmt, parseVariables } from './assignments';
import { INLINE_ENCODING_KINDS } from './supersededKinds';

type Assignments = { entries: NamedValue[]; noun: string; format: string; confidence: ConfidenceLevel };

const FIRST_LINE =
  /^(?:[#;]|\/\/|\[[\w .:"/-]{1,100}\]\s|(?:export +|set +|\$env:|ENV +)?[A-Za-z_@][\w./-]{0,200}[ \t]*=)/;
const ENVIRONMENT_NAME = /^[A-Z][A-Z\d_]+$/;

/** Longer text is left to the embedded-values detector, which skips uninformative pairs without reading them. */
const MAX_TEXT_LENGTH = 256 * 1024;

/** One assignment may also be prose, a formula, padded Base64 or a connection string. */
function rateSingleVariable(text: string, { name, value }: NamedValue): ConfidenceLevel | null {
  // A value keeps its opening quote only if the closing one is missing.
  const isQuoted = /^[^=]+= *["']/.test(text) && !/^["']/.test(value);
  if (name.length < 2 || value === '' || (!isQuoted && /[\s;]|^[\dA-F]{2}=/.test(value))) return null;
  const isVariable = ENVIRONMENT_NAME.test(name) || text.startsWith('export ') || isSecretEntry(name, value);
  if (isVariable) return Confidence.likely;
  return text.startsWith(`${name}=`) ? Confidence.possible : null;
}

function readVariables(text: string): Assignments | null {
  const entries = parseVariables(text) ?? [];
  const [firstEntry] = entries;
  if (!firstEntry || entries.every(({ name }) => name.length < 2)) return null;
  const confidence = entries.length > 1 ? Confidence.likely : rateSingleVariable(text, firstEntry);
  if (confidence === null) return null;
  return entries.every(({ name }) => ENVIRONMENT_NAME.test(name))
    ? { entries, confidence, noun: 'variable', format: '.env' }
    : { entries, confidence, noun: 'setting', format: /^\[/m.test(text) ? 'INI' : 'properties' };
}

function readLogfmt(text: string): Assignments | null {
  const entries = parseLogfmt(text);
  if (!entries || entries.every(({ name, value }) => name.length < 2 || value === '')) return null;
  return { entries, confidence: Confidence.likely, noun: 'pair', format: 'logfmt' };
}

function detectKeyValue(value: InputValue): Detection | null {
  if (typeof value !== 'string' || value.length > MAX_TEXT_LENGTH || !FIRST_LINE.test(value)) return null;
  const assignments = readLogfmt(value) ?? readVariables(value);
  if (!assignments) return null;
  const { entries, noun, format, confidence } = assignments;
  const { fields, ...parts } = describeNamedValues(entries, `${noun}s`);
  return {
    ...parts,
    confidence,
    headline: formatCount(entries.length, noun),
    details: [format],
    fields: compact([...fields, createField('Text', value, { isContent: true })]),
  };
}

export const keyValueDetector: Detector<'key-value'> = {
  kind: 'key-value',
  label: 'Keys and values',
  supersedes: INLINE_ENCODING_KINDS,
  detect: detectKeyValue,
};
