import type { NestedValue } from '@/engine/detector';
import { createField, createInspectableField, createSecretField } from '@/engine/shared/fields';
import { parseQueryParameters, type QueryParameter } from '@/engine/shared/members/queryParameters';
import { decodePercentEncoding } from '@/engine/shared/percentEncoding';
import type { Field } from '@/types/field';
import { compact } from '@/utils/compact';
import { createHostValue } from './host';
import { hasNetworkHost, type Link, splitAtFirst } from './link';

/** Shorter path segments are words, page numbers and dates. */
const MIN_SEGMENT_LENGTH = 10;
/** `#a=1&b=2` as in OAuth, and not Base64 padding or a route with its own query. */
const PARAMETER_FRAGMENT = /^[\w.:~[\]-]{1,64}=[^=]/;

/** Splits a fragment into its anchor or route and its parameters. */
function splitFragment(fragment: string): [anchor: string, query: string] {
  return PARAMETER_FRAGMENT.test(fragment) ? ['', fragment] : splitAtFirst(fragment, '?');
}

/** Returns the parameters of the query and then those of the fragment. */
export function listParameters({ query, fragment }: Link): QueryParameter[] {
  return [...parseQueryParameters(query), ...parseQueryParameters(splitFragment(fragment)[1])];
}

/** The fields for everything in `link` but its scheme and parameters. */
export function createPartFields({ url, scheme, fragment }: Link): Field[] {
  const path = decodePercentEncoding(url.pathname);
  return compact([
    createInspectableField('User name', decodePercentEncoding(url.username)),
    createSecretField('Password', decodePercentEncoding(url.password)),
    createInspectableField('Host', url.hostname),
    createField('Port', url.port),
    path !== '/' && createInspectableField(scheme === 'mailto' ? 'To' : 'Path', path),
    createInspectableField('Fragment', decodePercentEncoding(splitFragment(fragment)[0])),
  ]);
}

function createMembers(origin: string, encodedValues: string[]): NestedValue[] {
  return encodedValues.map((value) => ({ role: 'member', origin, value: decodePercentEncoding(value) }));
}

function listPathValues({ url, scheme }: Link): NestedValue[] {
  const { pathname } = url;
  if (scheme === 'mailto') return createMembers('to', pathname.split(','));
  if (scheme === 'smsto') return createMembers('to', pathname.split(':', 1));
  if (scheme === 'urn') return createMembers('name', pathname.split(':').slice(-1));
  if (!pathname.startsWith('/')) return createMembers('target', [pathname]);
  return createMembers(
    'path',
    pathname.split('/').filter((segment) => segment.length >= MIN_SEGMENT_LENGTH),
  );
}

/** The nested values for everything in `link` but its parameters. */
export function listPartValues(link: Link): NestedValue[] {
  const { hostname, username, password } = link.url;
  // A dotted user name is a person or a decoy host. Any other one may be an access token.
  const credentials = username.includes('.') ? [password] : [username, password];
  return [
    ...(hasNetworkHost(link) ? [createHostValue('companion', hostname)] : []),
    ...createMembers('credentials', credentials),
    ...listPathValues(link),
    ...createMembers('fragment', [splitFragment(link.fragment)[0]]),
  ];
}
