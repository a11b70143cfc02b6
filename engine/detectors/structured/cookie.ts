import type { Cookie } from 'set-cookie-parser';
import { Confidence } from '@/engine/confidence';
import type { DetectOptions, Detection, Detector, InputValue } from '@/engine/detector';
import { createField, createInspectableField } from '@/engine/shared/fields';
import { isSecretEntry } from '@/engine/shared/members/members';
import { describeNamedValues, type NamedValue } from '@/engine/shared/members/namedValues';
import { createError, createWarning } from '@/engine/shared/notices';
import { decodePercentEncoding } from '@/engine/shared/percentEncoding';
import { createTimeField } from '@/engine/shared/time/timeField';
import { describeValidity } from '@/engine/shared/time/validity';
import type { Notice } from '@/types/notice';
import { compact } from '@/utils/compact';
import { formatCount } from '@/utils/format';
import { INLINE_ENCODING_KINDS } from './supersededKinds';

const COOKIE_START = /^((?:set-)?cookie: *)?[\w!#$%*+.^|~[\]-]{1,200}=/i;
const ATTRIBUTE =
  /; ?(?:(?:expires|max-age|domain|samesite)=|path=\/|(?:secure|httponly|partitioned) ?(?:;|$))/i;
const COOKIE_PAIR = /^[\w!#$%*+.^|~[\]:@-]+=/;
/** DNS records and connection strings are also `name=value;` lists. */
const OTHER_LIST_START = /^(?:v|server|host|driver|provider|endpoint|database)=/i;
const SESSION_NAME = /sess(?:ion)?(?:[_-]?id)?$|(?:\b|_)(?:sid|auth|jwt)$/i;
const MAX_COOKIE_LENGTH = 64 * 1024;

function createEntry(name: string, rawValue: string): NamedValue {
  const value = decodePercentEncoding(rawValue.replace(/^"(.*)"$/, '$1'));
  return {
    name,
    value,
    rawValue,
    isSecret: value !== '' && (SESSION_NAME.test(name) || isSecretEntry(name, value)),
  };
}

/** The cases in which RFC 6265bis, section 5.7, has browsers ignore a cookie. */
function findRejectionCause({ name, secure, sameSite, partitioned, domain, path }: Cookie): string | null {
  if (/^__Host-/i.test(name) && (!secure || domain || path !== '/')) {
    return '__Host- needs Secure, Path=/ and no Domain';
  }
  if (secure) return null;
  if (/^__Secure-/i.test(name)) return '__Secure- needs Secure';
  if (sameSite?.toLowerCase() === 'none') return 'SameSite=None needs Secure';
  return partitioned ? 'Partitioned needs Secure' : null;
}

/** Max-Age overrides Expires, and counts from a receipt time that is unknown here. */
function createExpiryVerdict({ maxAge, expires }: Cookie, now: Date): Notice | undefined {
  if (maxAge === undefined) return describeValidity({ expiresAt: expires }, now).verdict;
  return maxAge <= 0 ? createWarning('Deletes the cookie') : undefined;
}

function describeSetCookie(text: string, options: DetectOptions): Detection | null {
  const { parseString } = require('set-cookie-parser') as typeof import('set-cookie-parser');
  const cookie = parseString(text, { decodeValues: false, silent: true });
  if (!cookie) return null;
  const { fields, ...parts } = describeNamedValues([createEntry(cookie.name, cookie.value)], 'cookies');
  const rejectionCause = findRejectionCause(cookie);
  return {
    ...parts,
    confidence: Confidence.certain,
    verdict: createExpiryVerdict(cookie, options.now),
    headline: cookie.name,
    details: [compact([cookie.secure ? 'Secure' : 'not Secure', cookie.httpOnly && 'HttpOnly']).join(', ')],
    fields: compact([
      ...fields,
      createTimeField('Expires', cookie.expires, options),
      createField('Max-Age', cookie.maxAge, {
        displayText: cookie.maxAge && cookie.maxAge > 0 ? formatCount(cookie.maxAge, 'second') : undefined,
      }),
      createInspectableField('Domain', cookie.domain),
      createField('Path', cookie.path),
      createField('Secure', cookie.secure ? 'Yes: sent over HTTPS only' : 'No: also sent over plain HTTP'),
      createField('HttpOnly', cookie.httpOnly ? 'Yes: hidden from scripts' : 'No: scripts can read it'),
      createField('SameSite', cookie.sameSite),
      createField('Partitioned', cookie.partitioned ? 'Yes: kept apart for each top-level site' : null),
    ]),
    notices: rejectionCause ? [createError(`Browsers reject this cookie: ${rejectionCause}`)] : [],
  };
}

function describeCookieList(text: string, hasHeaderName: boolean): Detection | null {
  const pairs = text
    .split(';')
    .map((pair) => pair.trim())
    .filter((pair) => pair !== '');
  const isList =
    pairs.length > 1 && !OTHER_LIST_START.test(text) && pairs.every((pair) => COOKIE_PAIR.test(pair));
  if (!hasHeaderName && !isList) return null;
  const entries = pairs.map((pair) => {
    const [name = ''] = pair.split('=', 1);
    return createEntry(name, pair.slice(name.length + 1));
  });
  return {
    ...describeNamedValues(entries, 'cookies'),
    confidence: hasHeaderName ? Confidence.certain : Confidence.likely,
    headline: formatCount(entries.length, 'cookie'),
    details: [entries.map(({ name }) => name).join(', ')],
  };
}

function detectCookie(value: InputValue, options: DetectOptions): Detection | null {
  if (typeof value !== 'string' || value.length > MAX_COOKIE_LENGTH) return null;
  const start = COOKIE_START.exec(value);
  if (!start || value.includes('\n')) return null;
  const [, headerName = ''] = start;
  const text = value.slice(headerName.length);
  const isSetCookie =
    headerName === '' ? ATTRIBUTE.test(text) && !OTHER_LIST_START.test(text) : /^set/i.test(headerName);
  return isSetCookie ? describeSetCookie(text, options) : describeCookieList(text, headerName !== '');
}

export const cookieDetector: Detector<'cookie'> = {
  kind: 'cookie',
  label: 'Cookie',
  supersedes: ['query-string', 'key-value', ...INLINE_ENCODING_KINDS],
  detect: detectCookie,
};
