import { decodePercentEncoding } from '@/engine/shared/percentEncoding';
import { describeNamedValues, type NamedValue, type NamedValueParts } from './namedValues';

export type QueryParameter = Required<Omit<NamedValue, 'isSecret'>>;

const BASE64_PATTERN = /^[A-Za-z\d+/]{8,}={0,2}$/;
/** Words are shorter on average. In Base64, one character in 64 is a `+`. */
const MIN_BASE64_RUN_LENGTH = 12;

function isBase64(text: string): boolean {
  if (!BASE64_PATTERN.test(text) || !/[a-z\d][A-Z]/.test(text)) return false;
  const isPadded = text.endsWith('=') && text.length % 4 === 0;
  return isPadded || text.length / text.split('+').length >= MIN_BASE64_RUN_LENGTH;
}

/** `+` is a space, except in Base64 that the sender did not escape. */
function decodeComponent(rawText: string): string {
  const text = decodePercentEncoding(rawText);
  return rawText.includes('+') && !isBase64(text)
    ? decodePercentEncoding(rawText.replaceAll('+', ' '))
    : text;
}

/** Parses `a=1&b=2`, with or without a leading `?` or `#`. Order and repeated names are kept. */
export function parseQueryParameters(query: string): QueryParameter[] {
  return (/^[?#]/.test(query) ? query.slice(1) : query)
    .replaceAll('&amp;', '&')
    .split('&')
    .filter((pair) => pair !== '')
    .map((pair) => {
      const nameEnd = pair.includes('=') ? pair.indexOf('=') : pair.length;
      const rawValue = pair.slice(nameEnd + 1);
      return { name: decodeComponent(pair.slice(0, nameEnd)), value: decodeComponent(rawValue), rawValue };
    });
}

/** The fields, members, encoded secrets and notices for `parameters`. */
export function describeQueryParameters(parameters: QueryParameter[]): NamedValueParts {
  return describeNamedValues(parameters, 'parameters');
}
