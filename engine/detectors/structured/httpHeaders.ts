import type { NestedValue } from '@/engine/detector';
import { createMember, selectMembers } from '@/engine/shared/members/members';
import {
  describeNamedValues,
  type NamedValue,
  type NamedValueParts,
} from '@/engine/shared/members/namedValues';

const HEADER_LINE = /^(:?[\w!#$%&*+.^|~-]{1,100}):(.*)$/;
const AUTHORIZATION_NAME = /^(?:proxy-)?authorization$/i;
const COOKIE_NAME = /^(?:set-)?cookie$/i;
/** Negotiation and framing headers, which hold nothing to decode. */
const UNINFORMATIVE_NAME =
  /^(?:accept|sec-(?:ch|fetch)|content-(?:type|length|encoding)|cache-control|connection|keep-alive|vary|priority|alt-svc|strict-transport|x-xss)/i;

/** Parses `Name: value`, or an HTTP/2 pseudo-header such as `:path: /`. */
export function parseHeader(line: string): NamedValue | null {
  const [, name, value = ''] = HEADER_LINE.exec(line) ?? [];
  return name === undefined ? null : { name, value: value.trim() };
}

function createHeaderMember({ name, value }: NamedValue): NestedValue {
  // The header name tells the cookie detector whether the pairs after the first are cookies or attributes.
  if (COOKIE_NAME.test(name)) return createMember(name, `${name}: ${value}`);
  const isSchemeNeeded = !AUTHORIZATION_NAME.test(name) || /^basic /i.test(value);
  return createMember(name, isSchemeNeeded ? value : value.replace(/^[\w-]+ +/, ''));
}

/** A field for each of `headers`, and a member for each that may hold something to decode. */
export function describeHeaders(headers: NamedValue[]): NamedValueParts {
  const members = headers.filter(({ name }) => !UNINFORMATIVE_NAME.test(name)).map(createHeaderMember);
  return { ...describeNamedValues(headers, 'headers'), nestedValues: selectMembers(members) };
}
