import { Confidence } from '@/engine/confidence';
import type { Detection, Detector, InputValue } from '@/engine/detector';
import { createField } from '@/engine/shared/fields';
import { createError } from '@/engine/shared/notices';
import { compact } from '@/utils/compact';
import { type MetricGroups, METRICS_BY_VERSION, type Version } from './cvssMetrics';
import { calculateScores } from './cvssScores';

/** One part of a vector. `name` and `valueName` are undefined if the version does not define them. */
type Entry = { key: string; value: string; name?: string; valueName?: string };

/** Advisories put the score before the vector, and Nessus prints `CVSS2#`. */
const VECTOR_PATTERN =
  /^(?:\d\d?\.\d[ /])?(?:CVSS:(2\.0|3\.[01]|4\.0)\/|CVSS2#|(?=AV:))([A-Za-z]{1,3}:[A-Za-z]{1,5}(?:\/[A-Za-z]{1,3}:[A-Za-z]{1,5}){2,40})\/?$/;

const UNDEFINED_VALUES = ['X', 'ND'];

function inferVersion(vector: string): Version {
  if (vector.includes('/Au:')) return '2.0';
  return vector.includes('/AT:') ? '4.0' : '3.1';
}

function parseEntries(
  vector: string,
  { base, temporal, environmental, supplemental }: MetricGroups,
): Entry[] {
  const metrics = { ...base, ...temporal, ...environmental, ...supplemental };
  return vector
    .split('/')
    .map((part) => {
      const [key = '', value = ''] = part.split(':');
      return { key, value, name: metrics[key]?.name, valueName: metrics[key]?.valueNames[value] };
    })
    .filter(({ value }) => !UNDEFINED_VALUES.includes(value));
}

function findFault(entries: Entry[], { base }: MetricGroups): string | null {
  const unknownEntry = entries.find(({ valueName }) => valueName === undefined);
  if (unknownEntry) return `Unknown metric ${unknownEntry.key}:${unknownEntry.value}`;
  const keys = entries.map(({ key }) => key);
  const repeatedKey = keys.find((key, index) => keys.indexOf(key) !== index);
  if (repeatedKey !== undefined) return `${repeatedKey} appears twice`;
  const missingKeys = Object.keys(base).filter((key) => !keys.includes(key));
  return missingKeys.length > 0 ? `Missing ${missingKeys.join(', ')}` : null;
}

function detectCvss(value: InputValue): Detection | null {
  const match = typeof value === 'string' ? VECTOR_PATTERN.exec(value) : null;
  if (!match) return null;
  const [, statedVersion, vector = ''] = match;
  const version = (statedVersion as Version | undefined) ?? inferVersion(vector);
  const entries = parseEntries(vector, METRICS_BY_VERSION[version]);
  const metricFields = compact([
    createField('Version', version),
    ...entries.map(({ key, name, valueName }) => createField(`${name} (${key})`, valueName)),
  ]);
  const fault = findFault(entries, METRICS_BY_VERSION[version]);
  if (fault !== null) {
    return {
      confidence: Confidence.likely,
      verdict: createError(fault),
      headline: `Version ${version}`,
      fields: metricFields,
    };
  }

  const scores = calculateScores(version, entries);
  const [baseScore, ...adjustedScores] = scores;
  return {
    confidence: Confidence.certain,
    headline: baseScore?.text ?? '',
    details: [...adjustedScores.map(({ name, text }) => `${name} ${text}`), `Version ${version}`],
    fields: [...compact(scores.map(({ name, text }) => createField(`${name} score`, text))), ...metricFields],
  };
}

export const cvssDetector: Detector<'cvss'> = { kind: 'cvss', label: 'CVSS vector', detect: detectCvss };
