import type { Lookup } from '@/types/action';
import { compact } from '@/utils/compact';
import { parseUrl } from '@/utils/url';

export type HostName = {
  /** Lower-case A-labels without a trailing dot. */
  ascii: string;
  unicode: string;
  /** The public suffix by the ICANN section of the Public Suffix List, or else the last label. */
  suffix: string;
  registrableDomain: string | null;
  /** What the suffix is reserved for, if no registry offers names under it. */
  reservedUse: string | null;
  hasKnownSuffix: boolean;
};

const MAX_NAME_LENGTH = 253;
const NAME_CHARACTERS = /^[\w.\u00a1-\uffff-]+$/;
const ASCII_NAME = /^[a-z\d_.-]+$/i;
const LABEL_PATTERN = /^(?!-)[\w-]{1,63}(?<!-)$/;

/** Special-use names (RFC 6761, 6762, 7686, 8375 and 9476), and suffixes that private networks use by custom. */
const RESERVED_USES = new Map([
  ['test', 'Reserved for testing'],
  ['example', 'Reserved for examples'],
  ['invalid', 'Reserved as invalid'],
  ['localhost', 'This device'],
  ['in-addr.arpa', 'Reverse DNS name'],
  ['ip6.arpa', 'Reverse DNS name'],
  ['onion', 'Tor onion service'],
  ['alt', 'Reserved for use outside DNS'],
  ...['local', 'internal', 'home.arpa', 'lan', 'corp', 'localdomain', 'intranet', 'svc', 'consul'].map(
    (suffix) => [suffix, 'Private network name'] as const,
  ),
]);

function convertToAscii(text: string): string | null {
  return ASCII_NAME.test(text) ? text.toLowerCase() : (parseUrl(`https://${text}`)?.hostname ?? null);
}

export function convertToUnicode(asciiName: string): string {
  if (!asciiName.includes('xn--')) return asciiName;
  const { toUnicode } = require('punycode/') as typeof import('punycode/');
  try {
    return toUnicode(asciiName);
  } catch {
    // `toUnicode` throws a RangeError for a malformed A-label, which then has no other form.
    return asciiName;
  }
}

/** Parses a DNS name in Unicode or punycode. Returns null for anything else, including an IP address. */
export function parseHostName(text: string): HostName | null {
  if (text.length > MAX_NAME_LENGTH + 1 || !NAME_CHARACTERS.test(text)) return null;
  const ascii = convertToAscii(text)?.replace(/\.$/, '');
  if (!ascii || ascii.length > MAX_NAME_LENGTH) return null;
  const labels = ascii.split('.');
  if (!labels.every((label) => LABEL_PATTERN.test(label)) || /^\d/.test(labels.at(-1) ?? '')) return null;

  const { parse } = require('tldts') as typeof import('tldts');
  const { publicSuffix, domain, isIcann } = parse(ascii, { extractHostname: false, detectIp: false });
  const suffix = publicSuffix ?? ascii;
  const reservedUse = RESERVED_USES.get(suffix) ?? null;
  return {
    ascii,
    unicode: convertToUnicode(ascii),
    suffix,
    registrableDomain: domain,
    reservedUse,
    hasKnownSuffix: labels.length > 1 ? isIcann === true || reservedUse !== null : ascii === 'localhost',
  };
}

/** The DNS lookup for `name`, and the RDAP lookup if a registry can hold it. */
export function createNameLookups(name: HostName): Lookup[] {
  // RFC 7686 forbids DNS queries for onion names, because they reveal the service to the resolver.
  if (name.suffix === 'onion') return [];
  const rdapTarget = name.hasKnownSuffix && name.reservedUse === null ? name.registrableDomain : null;
  return compact<Lookup>([
    { action: 'dns', target: name.ascii },
    rdapTarget !== null && { action: 'rdap', target: rdapTarget },
  ]);
}
