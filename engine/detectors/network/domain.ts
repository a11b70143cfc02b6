import { Confidence } from '@/engine/confidence';
import type { Detection, Detector, InputValue, NestedValue } from '@/engine/detector';
import { createField, createInspectableField } from '@/engine/shared/fields';
import type { Lookup } from '@/types/action';
import { compact } from '@/utils/compact';
import { isAmbiguousName } from './ambiguousNames';
import { convertToUnicode, createNameLookups, type HostName, parseHostName } from './hostName';
import { createLookAlikeNotices } from './lookAlike';

/** IDNA also accepts ideographic full stops, but after Chinese or Japanese text they end a sentence. */
const DOTTED_NAME_START = /^(?:[^\s.。．]{0,63}\.|[\w-]{1,63}[。．]|localhost$)/;

/** A short last label with an ASCII letter. In punycode, it imitates a top-level domain such as `.com`. */
const MIXED_TOP_LEVEL_DOMAIN = /\.(?=[^.]{0,3}[a-z])[^.]{2,4}$/;

function describePosition({ ascii, suffix, registrableDomain, reservedUse }: HostName): string[] {
  if (reservedUse !== null) return [reservedUse];
  if (registrableDomain === null) return ['Public suffix'];
  if (registrableDomain === ascii) return ['Registrable domain', `.${convertToUnicode(suffix)}`];
  return [`Subdomain of ${convertToUnicode(registrableDomain)}`];
}

function createLookups(name: HostName): Lookup[] {
  const nameLookups = createNameLookups(name);
  // Service records (`_dmarc`) and reverse zones name no web server.
  const isWebHost = nameLookups.length > 0 && !/^_|\.arpa$/.test(name.ascii);
  return isWebHost
    ? [...nameLookups, { action: 'httpFetch', target: `https://${name.ascii}/` }]
    : nameLookups;
}

function listReversedAddress({ ascii, suffix }: HostName): NestedValue[] {
  if (suffix !== 'in-addr.arpa') return [];
  return [{ role: 'member', origin: 'address', value: ascii.split('.').slice(0, -2).reverse().join('.') }];
}

function detectDomain(value: InputValue): Detection | null {
  if (typeof value !== 'string' || !DOTTED_NAME_START.test(value)) return null;
  // A cookie domain or a `no_proxy` entry has a leading dot.
  const name = parseHostName(value.startsWith('.') ? value.slice(1) : value);
  if (!name) return null;

  const { ascii, unicode, suffix, registrableDomain } = name;
  const notices = createLookAlikeNotices(name);
  const hasLookAlikeSuffix =
    notices.length > 0 && suffix.startsWith('xn--') && MIXED_TOP_LEVEL_DOMAIN.test(unicode);
  if (!name.hasKnownSuffix && !hasLookAlikeSuffix) return null;

  const isAmbiguous = notices.length === 0 && isAmbiguousName(value, name);
  return {
    confidence: isAmbiguous ? Confidence.unlikely : Confidence.certain,
    headline: unicode,
    details: describePosition(name),
    fields: compact([
      createField('Host name', unicode),
      unicode !== ascii && createField('Punycode', ascii),
      registrableDomain !== ascii && createInspectableField('Registrable domain', registrableDomain),
      registrableDomain !== null && createField('Suffix', suffix),
    ]),
    notices,
    lookups: createLookups(name),
    nestedValues: listReversedAddress(name),
  };
}

export const domainDetector: Detector<'domain'> = { kind: 'domain', label: 'Domain', detect: detectDomain };
