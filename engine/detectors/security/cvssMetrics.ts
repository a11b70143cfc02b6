export type Version = '2.0' | '3.0' | '3.1' | '4.0';

/** `valueNames` maps each abbreviated value to its name. */
type Metric = { name: string; valueNames: Record<string, string> };

/** The metrics of one version by abbreviation. Only the `base` metrics are mandatory. */
export type MetricGroups = Record<
  'base' | 'temporal' | 'environmental' | 'supplemental',
  Record<string, Metric>
>;

const ATTACK_VECTOR = { N: 'Network', A: 'Adjacent', L: 'Local', P: 'Physical' };
const LOW_HIGH = { L: 'Low', H: 'High' };
const NONE_LOW_HIGH = { N: 'None', ...LOW_HIGH };
const LOW_MEDIUM_HIGH = { ...LOW_HIGH, M: 'Medium' };
const NONE_PARTIAL_COMPLETE = { N: 'None', P: 'Partial', C: 'Complete' };

function createMetric(name: string, valueNames: Record<string, string>): Metric {
  return { name, valueNames };
}

/** Since version 3, each base metric has an environmental counterpart that overrides it. */
function createModifiedMetrics(baseMetrics: Record<string, Metric>): Record<string, Metric> {
  return Object.fromEntries(
    Object.entries(baseMetrics).map(([key, { name, valueNames }]) => [
      `M${key}`,
      createMetric(`Modified ${name.toLowerCase()}`, valueNames),
    ]),
  );
}

const REQUIREMENTS = {
  CR: createMetric('Confidentiality requirement', LOW_MEDIUM_HIGH),
  IR: createMetric('Integrity requirement', LOW_MEDIUM_HIGH),
  AR: createMetric('Availability requirement', LOW_MEDIUM_HIGH),
};

const CVSS_2_METRICS: MetricGroups = {
  base: {
    AV: createMetric('Access vector', { N: 'Network', A: 'Adjacent network', L: 'Local' }),
    AC: createMetric('Access complexity', LOW_MEDIUM_HIGH),
    Au: createMetric('Authentication', { N: 'None', S: 'Single', M: 'Multiple' }),
    C: createMetric('Confidentiality', NONE_PARTIAL_COMPLETE),
    I: createMetric('Integrity', NONE_PARTIAL_COMPLETE),
    A: createMetric('Availability', NONE_PARTIAL_COMPLETE),
  },
  temporal: {
    E: createMetric('Exploitability', { U: 'Unproven', POC: 'Proof of concept', F: 'Functional', H: 'High' }),
    RL: createMetric('Remediation level', {
      OF: 'Official fix',
      TF: 'Temporary fix',
      W: 'Workaround',
      U: 'Unavailable',
    }),
    RC: createMetric('Report confidence', { UC: 'Unconfirmed', UR: 'Uncorroborated', C: 'Confirmed' }),
  },
  environmental: {
    CDP: createMetric('Collateral damage potential', {
      ...NONE_LOW_HIGH,
      LM: 'Low-medium',
      MH: 'Medium-high',
    }),
    TD: createMetric('Target distribution', { N: 'None', ...LOW_MEDIUM_HIGH }),
    ...REQUIREMENTS,
  },
  supplemental: {},
};

const CVSS_3_BASE_METRICS = {
  AV: createMetric('Attack vector', ATTACK_VECTOR),
  AC: createMetric('Attack complexity', LOW_HIGH),
  PR: createMetric('Privileges required', NONE_LOW_HIGH),
  UI: createMetric('User interaction', { N: 'None', R: 'Required' }),
  S: createMetric('Scope', { U: 'Unchanged', C: 'Changed' }),
  C: createMetric('Confidentiality', NONE_LOW_HIGH),
  I: createMetric('Integrity', NONE_LOW_HIGH),
  A: createMetric('Availability', NONE_LOW_HIGH),
};

const CVSS_3_METRICS: MetricGroups = {
  base: CVSS_3_BASE_METRICS,
  temporal: {
    E: createMetric('Exploit maturity', { U: 'Unproven', P: 'Proof of concept', F: 'Functional', H: 'High' }),
    RL: createMetric('Remediation level', {
      O: 'Official fix',
      T: 'Temporary fix',
      W: 'Workaround',
      U: 'Unavailable',
    }),
    RC: createMetric('Report confidence', { U: 'Unknown', R: 'Reasonable', C: 'Confirmed' }),
  },
  environmental: { ...REQUIREMENTS, ...createModifiedMetrics(CVSS_3_BASE_METRICS) },
  supplemental: {},
};

const CVSS_4_BASE_METRICS = {
  AV: CVSS_3_BASE_METRICS.AV,
  AC: CVSS_3_BASE_METRICS.AC,
  AT: createMetric('Attack requirements', { N: 'None', P: 'Present' }),
  PR: CVSS_3_BASE_METRICS.PR,
  UI: createMetric('User interaction', { N: 'None', P: 'Passive', A: 'Active' }),
  VC: CVSS_3_BASE_METRICS.C,
  VI: CVSS_3_BASE_METRICS.I,
  VA: CVSS_3_BASE_METRICS.A,
  SC: createMetric('Subsequent confidentiality', NONE_LOW_HIGH),
  SI: createMetric('Subsequent integrity', NONE_LOW_HIGH),
  SA: createMetric('Subsequent availability', NONE_LOW_HIGH),
};

const CVSS_4_METRICS: MetricGroups = {
  base: CVSS_4_BASE_METRICS,
  temporal: {
    E: createMetric('Exploit maturity', { A: 'Attacked', P: 'Proof of concept', U: 'Unreported' }),
  },
  environmental: {
    ...REQUIREMENTS,
    ...createModifiedMetrics(CVSS_4_BASE_METRICS),
    MSI: createMetric('Modified subsequent integrity', { ...NONE_LOW_HIGH, S: 'Safety' }),
    MSA: createMetric('Modified subsequent availability', { ...NONE_LOW_HIGH, S: 'Safety' }),
  },
  supplemental: {
    S: createMetric('Safety', { N: 'Negligible', P: 'Present' }),
    AU: createMetric('Automatable', { N: 'No', Y: 'Yes' }),
    R: createMetric('Recovery', { A: 'Automatic', U: 'User', I: 'Irrecoverable' }),
    V: createMetric('Value density', { D: 'Diffuse', C: 'Concentrated' }),
    RE: createMetric('Response effort', { ...LOW_HIGH, M: 'Moderate' }),
    U: createMetric('Provider urgency', { Clear: 'Clear', Green: 'Green', Amber: 'Amber', Red: 'Red' }),
  },
};

export const METRICS_BY_VERSION: Record<Version, MetricGroups> = {
  '2.0': CVSS_2_METRICS,
  '3.0': CVSS_3_METRICS,
  '3.1': CVSS_3_METRICS,
  '4.0': CVSS_4_METRICS,
};
