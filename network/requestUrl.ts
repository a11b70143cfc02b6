import { type IpAddress, parseIpAddress } from '@/engine/detectors/network/ipAddress';
import { findSpecialRange } from '@/engine/detectors/network/specialRanges';
import { truncateText } from '@/utils/format';
import { type ParsedUrl, parseUrl } from '@/utils/url';
import { LookupError } from './lookupError';

/** On Android, expo/fetch answers any URL with this prefix from the phone's own files. */
const LOCAL_FILE_PREFIX = 'http://filesystem.local';

const LOCAL_RANGES = ['private', 'loopback', 'linkLocal', 'uniqueLocal', 'carrierGradeNat'];

const MAX_QUOTED_URL_LENGTH = 80;

/** Returns an http or https URL without credentials or a fragment. Throws a `LookupError` for any other. */
export function parseRequestUrl(text: string, baseUrl?: ParsedUrl): ParsedUrl {
  const url = parseUrl(text, baseUrl?.href);
  if (url === null) throw new LookupError(`Not a valid URL: ${truncateText(text, MAX_QUOTED_URL_LENGTH)}`);
  if (url.protocol !== 'http:' && url.protocol !== 'https:') {
    const scheme = truncateText(url.protocol, MAX_QUOTED_URL_LENGTH);
    throw new LookupError(`Stopped at a ${scheme} link. Only http and https are requested.`);
  }
  url.username = '';
  url.password = '';
  url.hash = '';
  if (url.href.startsWith(LOCAL_FILE_PREFIX)) {
    throw new LookupError(`Stopped at ${url.host}, a name that can point to files on this device`);
  }
  return url;
}

function isLocalhost({ hostname }: ParsedUrl): boolean {
  return /(?:^|\.)localhost\.?$/.test(hostname);
}

function parseHostAddress({ hostname }: ParsedUrl): IpAddress | null {
  return parseIpAddress(hostname.replace(/^\[|\]$/g, ''));
}

/** Whether `url` is on this device or its own network. */
export function isLocalUrl(url: ParsedUrl): boolean {
  const address = parseHostAddress(url);
  return address ? LOCAL_RANGES.includes(address.range()) : isLocalhost(url);
}

/** Whether `url` has a name other than localhost, or an address outside every special-purpose range. */
export function isPublicUrl(url: ParsedUrl): boolean {
  const address = parseHostAddress(url);
  return address ? findSpecialRange(address) === null : !isLocalhost(url);
}
