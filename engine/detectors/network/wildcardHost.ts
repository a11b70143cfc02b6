import { Confidence } from '@/engine/confidence';
import type { Detection, Detector, InputValue } from '@/engine/detector';
import { createField, createInspectableField } from '@/engine/shared/fields';
import { compact } from '@/utils/compact';
import { isAmbiguousName } from './ambiguousNames';
import { parseHostName } from './hostName';
import { createLookAlikeNotices } from './lookAlike';

const WILDCARD_PREFIX = '*.';

/** The first labels of file globs whose last extension is a top-level domain, such as `*.test.py`. */
const FILE_GLOB = /^(?:d|env|min|spec|tar|test)\.[a-z]+$/;

function detectWildcardHost(value: InputValue): Detection | null {
  if (typeof value !== 'string' || !value.startsWith(WILDCARD_PREFIX)) return null;
  const baseText = value.slice(WILDCARD_PREFIX.length);
  const name = parseHostName(baseText);
  if (!name?.hasKnownSuffix) return null;

  const { ascii, unicode, registrableDomain } = name;
  const isFileGlob = FILE_GLOB.test(ascii) && isAmbiguousName(baseText, name);
  return {
    confidence: isFileGlob ? Confidence.unlikely : Confidence.certain,
    headline: WILDCARD_PREFIX + unicode,
    details: ['Any subdomain'],
    fields: compact([
      createInspectableField('Base domain', unicode),
      unicode !== ascii && createField('Punycode', ascii),
      registrableDomain !== ascii && createInspectableField('Registrable domain', registrableDomain),
      createField('In a certificate', `Covers www.${unicode}, but not ${unicode} or a.b.${unicode}`),
    ]),
    notices: createLookAlikeNotices(name),
    lookups: name.suffix === 'onion' ? [] : [{ action: 'wildcardCheck', target: ascii }],
  };
}

export const wildcardHostDetector: Detector<'wildcard-host'> = {
  kind: 'wildcard-host',
  label: 'Wildcard host',
  detect: detectWildcardHost,
};
