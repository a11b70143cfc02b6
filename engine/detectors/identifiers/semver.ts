import { Confidence } from '@/engine/confidence';
import type { Detection, Detector, InputValue } from '@/engine/detector';
import { createField } from '@/engine/shared/fields';
import { compact } from '@/utils/compact';

const VERSION_PATTERN = /^v?\d{1,9}\.\d{1,9}\.\d{1,14}(?:[+-][\w.+-]{1,200})?$/i;
const RANGE_PATTERN = /^(?:[~^]|[<>]=?) ?v?\d{1,9}\.\d{1,9}\.[\dx*][\w.+*~^<>=| -]{0,200}$/;
const DOTTED_DATE_PATTERN = /^\d\d?\.\d\d?\.(?:19|20)\d\d$/;

function describeVersion(text: string): Detection | null {
  const parseVersion = require('semver/functions/parse') as typeof import('semver/functions/parse');
  const version = parseVersion(text.replace(/^v/i, ''));
  if (version === null) return null;
  const prerelease = version.prerelease.join('.');
  return {
    // Three bare numbers are too common to be worth a card inside a container.
    confidence: /[a-z]/i.test(text) ? Confidence.likely : Confidence.possible,
    headline: version.version,
    details: compact([prerelease !== '' && 'pre-release']),
    fields: compact([
      createField('Major', version.major),
      createField('Minor', version.minor),
      createField('Patch', version.patch),
      createField('Pre-release', prerelease),
      createField('Build', version.build.join('.')),
    ]),
  };
}

function describeRange(text: string): Detection | null {
  const normalizeRange = require('semver/ranges/valid') as typeof import('semver/ranges/valid');
  const range = normalizeRange(text);
  if (range === null) return null;
  return {
    confidence: Confidence.possible,
    // The suffix "-0" only excludes the pre-releases of the upper bound.
    headline: range.replace(/(<[\d.]+)-0(?![\w.])/g, '$1').replaceAll('||', ' or '),
    details: ['range'],
    fields: compact([createField('Range', range)]),
  };
}

function detectSemver(value: InputValue): Detection | null {
  if (typeof value !== 'string') return null;
  if (VERSION_PATTERN.test(value)) return DOTTED_DATE_PATTERN.test(value) ? null : describeVersion(value);
  return RANGE_PATTERN.test(value) ? describeRange(value) : null;
}

export const semverDetector: Detector<'semver'> = {
  kind: 'semver',
  label: 'Semantic version',
  detect: detectSemver,
};
