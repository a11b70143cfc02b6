import type { Detection, DetectOptions, Detector, InputValue } from '@/engine/detector';
import { createField, createInspectableField } from '@/engine/shared/fields';
import { compact } from '@/utils/compact';
import { cidrDetector } from './cidr';
import { domainDetector } from './domain';
import { emailDetector } from './email';
import { hostPortDetector } from './hostPort';
import { ipv4Detector } from './ipv4';
import { ipv6Detector } from './ipv6';
import { rateOpenEndedValue } from './pastedText';
import { urlDetector } from './url';
import { wildcardHostDetector } from './wildcardHost';

const MAX_LENGTH = 8192;

/** A defanged scheme, or a marker in the host. A marker in a path or query alone belongs to the URL. */
const DEFANGED_START =
  /^\[?(?:h(?:xx|\*\*|__|tx|xt)ps?|fxps?)[:[\]]|^[\w.-]{1,253}\\\.|^(?:[a-z]{2,10}:\/\/)?[^\s/?#[({]{0,253} ?[[({](?:[.:@]|:\/\/|dot|at)[\])}]/i;

const REPLACEMENTS: [defanged: RegExp, restored: string][] = [
  [/ ?[[({](?:\.|dot)[\])}] ?/gi, '.'],
  [/ ?[[({](?:@|at)[\])}] ?/gi, '@'],
  [/\[(:\/\/|:|\/\/?)\]/g, '$1'],
  [/\\\./g, '.'],
  [/^\[([a-z]{3,5})\](?=:)/i, '$1'],
  [/^h[tx*_]{2}p/i, 'http'],
  [/^fxp/i, 'ftp'],
];

const INDICATOR_DETECTORS: Detector[] = [
  ipv4Detector,
  ipv6Detector,
  cidrDetector,
  hostPortDetector,
  emailDetector,
  wildcardHostDetector,
  domainDetector,
  urlDetector,
];

function restoreIndicator(text: string): string {
  return REPLACEMENTS.reduce((result, [defanged, restored]) => result.replace(defanged, restored), text);
}

function detectDefangedIoc(value: InputValue, options: DetectOptions): Detection | null {
  if (typeof value !== 'string' || value.length > MAX_LENGTH || !DEFANGED_START.test(value)) return null;
  const indicator = restoreIndicator(value);
  const detector = INDICATOR_DETECTORS.find((candidate) => candidate.detect(indicator, options) !== null);
  if (!detector || indicator === value) return null;

  return {
    confidence: rateOpenEndedValue(value),
    headline: indicator,
    fields: compact([createInspectableField('Restored', indicator), createField('Type', detector.label)]),
    nestedValues: [
      // Nobody defangs a file name, so `update[.]zip` is a domain.
      { role: 'member', value: indicator, expectedKind: detector === domainDetector ? 'domain' : undefined },
    ],
  };
}

export const defangedIocDetector: Detector<'defanged-ioc'> = {
  kind: 'defanged-ioc',
  label: 'Defanged indicator',
  supersedes: ['url'],
  detect: detectDefangedIoc,
};
