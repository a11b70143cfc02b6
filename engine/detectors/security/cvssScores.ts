import { METRICS_BY_VERSION, type Version } from './cvssMetrics';

type MetricValue = { key: string; value: string };

/** `text` is the score with its rating: "9.8 Critical". */
type Score = { name: string; text: string };

const SCORE_NAMES = { base: 'Base', temporal: 'Temporal', environmental: 'Environmental' };
const SCORE_GROUPS = ['base', 'temporal', 'environmental'] as const;

/** Version 2 has no ratings of its own, so it gets those of the NVD: Low, Medium and High. */
function getRating(score: number, version: Version): string {
  if (score >= 9 && version !== '2.0') return 'Critical';
  if (score >= 7) return 'High';
  if (score >= 4) return 'Medium';
  return score > 0 || version === '2.0' ? 'Low' : 'None';
}

function calculateOverallScore(version: Version, metrics: MetricValue[]): number {
  const { Cvss2, Cvss3P0, Cvss3P1, Cvss4P0 } =
    require('ae-cvss-calculator') as typeof import('ae-cvss-calculator');
  const Calculator = { '2.0': Cvss2, '3.0': Cvss3P0, '3.1': Cvss3P1, '4.0': Cvss4P0 }[version];
  const vector = metrics.map(({ key, value }) => `${key}:${value}`).join('/');
  return new Calculator(vector).calculateScores().overall;
}

/** Returns the score of each group that the valid `metrics` use. A score includes the groups before it. */
export function calculateScores(version: Version, metrics: MetricValue[]): Score[] {
  // For version 2, the library omits the standard's intermediate rounding, so only its base score is exact.
  const groups = version === '2.0' ? SCORE_GROUPS.slice(0, 1) : SCORE_GROUPS;
  const scores: Score[] = [];
  const includedMetrics: MetricValue[] = [];
  for (const group of groups) {
    const groupMetrics = metrics.filter(({ key }) => key in METRICS_BY_VERSION[version][group]);
    if (groupMetrics.length === 0) continue;
    includedMetrics.push(...groupMetrics);
    const score = calculateOverallScore(version, includedMetrics);
    scores.push({
      name: group === 'temporal' && version === '4.0' ? 'Threat' : SCORE_NAMES[group],
      text: `${score.toFixed(1)} ${getRating(score, version)}`,
    });
  }
  return scores;
}
