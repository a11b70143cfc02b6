import { Confidence } from '@/engine/confidence';
import type { Detection, Detector, InputValue } from '@/engine/detector';
import { createField, createInspectableField } from '@/engine/shared/fields';
import { describeQueryParameters, parseQueryParameters } from '@/engine/shared/members/queryParameters';
import { decodePercentEncoding } from '@/engine/shared/percentEncoding';
import { compact } from '@/utils/compact';
import { formatCount } from '@/utils/format';
import { INLINE_ENCODING_KINDS } from './supersededKinds';

/** An optional path or mark, then up to two flags and the first `name=`. */
const QUERY_START =
  /^(\/[\w./%~:@-]{0,500}[?#]|[?#&])?(?:[a-z][\w-]{0,40}&){0,2}[\w$][\w.%[\]+:-]{0,200}=(?!=|$)/;
const PARAMETER_NAME = /^[^"<>{};]{1,200}$/;
/** Logs print queries with their spaces unescaped, but these belong to a file, a command or a sentence. */
const OTHER_SYNTAX = /[\n\t]| [&"'-]|& | \w{1,40}=| HTTP\//;

function detectQueryString(value: InputValue): Detection | null {
  const start = typeof value === 'string' ? QUERY_START.exec(value) : null;
  if (typeof value !== 'string' || !start || OTHER_SYNTAX.test(value)) return null;
  const [, prefix = ''] = start;
  const parameters = parseQueryParameters(value.slice(prefix.length));
  if (!parameters.every(({ name }) => PARAMETER_NAME.test(name))) return null;

  // `KEY=https://host/?a=1&b=2` is one assignment, and so is `a=1` without escapes.
  const hasOneUrl = /^[a-z][a-z\d+]*:\/\/[^?]*\?/i.test(parameters[0]?.rawValue ?? '');
  const hasEscapedValue = /^[^=]*=[^:;]*%[\dA-F]{2}/i.test(value);
  if (prefix === '' && (hasOneUrl || (parameters.length === 1 && !hasEscapedValue))) return null;

  if (parameters.length === 1 && value.includes(' ')) return null;

  const { fields, ...parts } = describeQueryParameters(parameters);
  const path = decodePercentEncoding(prefix.slice(0, -1));
  const decodedText = parameters.map((parameter) => `${parameter.name} = ${parameter.value}`).join('\n');
  return {
    ...parts,
    confidence: Confidence.certain,
    headline: formatCount(parameters.length, 'parameter'),
    details: path === '' ? [] : [path],
    fields: compact([
      createInspectableField('Path', path),
      ...fields,
      createField('Decoded', decodedText, { isContent: true }),
    ]),
  };
}

export const queryStringDetector: Detector<'query-string'> = {
  kind: 'query-string',
  label: 'Query string',
  supersedes: INLINE_ENCODING_KINDS,
  detect: detectQueryString,
};
