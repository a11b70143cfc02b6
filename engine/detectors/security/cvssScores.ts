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

function calculateScore(version: Version, metrics: MetricValue[], group: keyof typeof SCORE_NAMES): number {
  const { CVSS20, CVSS30, CVSS31, CVSS40 } =
    require('@pandatix/js-cvss') as typeof import('@pandatix/js-cvss');
  const Calculator = { '2.0': CVSS20, '3.0': CVSS30, '3.1': CVSS31, '4.0': CVSS40 }[version];
  const calculator = new Calculator();
  // Unlike the constructor, `Set` accepts the metrics in any order.
  for (const { key, value } of metrics) calculator.Set(key, value);
  if (calculator instanceof CVSS40) return calculator.Score();
  if (group === 'base') return calculator.BaseScore();
  return group === 'temporal' ? calculator.TemporalScore() : calculator.EnvironmentalScore();
}

/** Returns the score of each group that the valid `metrics` use. A score includes the groups before it. */
export function calculateScores(version: Version, metrics: MetricValue[]): Score[] {
  const scores: Score[] = [];
  const includedMetrics: MetricValue[] = [];
  for (const group of SCORE_GROUPS) {
    const groupMetrics = metrics.filter(({ key }) => key in METRICS_BY_VERSION[version][group]);
    if (groupMetrics.length === 0) continue;
    includedMetrics.push(...groupMetrics);
    const score = calculateScore(version, includedMetrics, group);
    scores.push({
      name: group === 'temporal' && version === '4.0' ? 'Threat' : SCORE_NAMES[group],
      text: `${score.toFixed(1)} ${getRating(score, version)}`,
    });
  }
  return scores;
}
