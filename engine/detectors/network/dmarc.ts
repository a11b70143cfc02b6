import { Confidence } from '@/engine/confidence';
import type { Detection, Detector, InputValue, NestedValue } from '@/engine/detector';
import { createField } from '@/engine/shared/fields';
import { createError, createWarning } from '@/engine/shared/notices';
import type { Field } from '@/types/field';
import type { Notice } from '@/types/notice';
import { compact } from '@/utils/compact';
import { splitAtFirst } from './link';
import { readTxtRecord } from './txtRecord';

type Tags = Map<string, string>;

const VERSION_TAG = /^v ?= ?DMARC1 ?(?:\\?;|$)/i;
const MAX_TAG_COUNT = 100;

const POLICIES = new Map([
  ['none', 'Delivers mail that fails'],
  ['quarantine', 'Sends mail that fails to spam'],
  ['reject', 'Rejects mail that fails'],
]);
const ALIGNMENTS = new Map([
  ['r', 'Relaxed: subdomains match'],
  ['s', 'Strict: the domain must match exactly'],
]);
const FAILURE_OPTIONS = new Map([
  ['0', 'When both SPF and DKIM fail'],
  ['1', 'When SPF or DKIM fails'],
  ['d', 'When a DKIM signature fails'],
  ['s', 'When SPF fails'],
]);

const TAG_DEFINITIONS = new Map<string, { label: string; meanings?: Map<string, string> }>([
  ['v', { label: 'Version' }],
  ['p', { label: 'Policy', meanings: POLICIES }],
  ['sp', { label: 'Subdomain policy', meanings: POLICIES }],
  ['np', { label: 'Policy for non-existent subdomains', meanings: POLICIES }],
  ['pct', { label: 'Percentage of failing mail covered' }],
  ['t', { label: 'Testing mode' }],
  ['adkim', { label: 'DKIM alignment', meanings: ALIGNMENTS }],
  ['aspf', { label: 'SPF alignment', meanings: ALIGNMENTS }],
  ['rua', { label: 'Summary reports go to' }],
  ['ruf', { label: 'Failure reports go to' }],
  ['fo', { label: 'Report failures', meanings: FAILURE_OPTIONS }],
  ['rf', { label: 'Failure report format' }],
  ['ri', { label: 'Seconds between summary reports' }],
]);

function parseTags(record: string): Tags {
  const pairs = record.split(';', MAX_TAG_COUNT).map((tag) => splitAtFirst(tag, '='));
  return new Map(pairs.map(([name, value]) => [name.trim().toLowerCase(), value.trim()]));
}

function createTagField([name, value]: [string, string]): Field | null {
  const { label = 'Unknown tag', meanings } = TAG_DEFINITIONS.get(name) ?? {};
  const explanations = compact(
    value
      .toLowerCase()
      .split(':')
      .map((option) => meanings?.get(option)),
  );
  return createField(
    `${label} (${name})`,
    value,
    explanations.length > 0 ? { displayText: explanations.join('. ') } : {},
  );
}

function describePolicy(policy: string): Pick<Detection, 'verdict' | 'headline'> {
  const headline = POLICIES.get(policy);
  if (headline === undefined)
    return { verdict: createError('No valid policy'), headline: 'Protects nothing' };
  return policy === 'none' ? { verdict: createWarning('Monitoring only'), headline } : { headline };
}

function createWeaknessNotices(tags: Tags, policy: string): Notice[] {
  if (policy === 'none') {
    return tags.get('rua')
      ? []
      : [createWarning('There is no report address (rua), so nothing is monitored')];
  }
  const percentage = Number(tags.get('pct') || 100);
  return compact([
    percentage < 100 && createWarning(`The policy covers only ${percentage}% of mail that fails`),
    tags.get('sp')?.toLowerCase() === 'none' && createWarning('Subdomains are not protected'),
    tags.get('t')?.toLowerCase() === 'y' &&
      createWarning('Testing mode asks receivers not to apply the policy'),
  ]);
}

function listReportAddresses(tags: Tags): NestedValue[] {
  return ['rua', 'ruf'].flatMap((name) =>
    (tags.get(name) ?? '').split(',').map((uri): NestedValue => {
      // A report URI may end in a size limit, as in `!10m`.
      const [address] = splitAtFirst(uri.trim().replace(/^mailto:/i, ''), '!');
      return { role: 'member', origin: name, value: address };
    }),
  );
}

function detectDmarc(value: InputValue): Detection | null {
  const record = typeof value === 'string' ? readTxtRecord(value, VERSION_TAG) : null;
  if (record === null) return null;

  const tags = parseTags(record);
  const policy = tags.get('p')?.toLowerCase() ?? '';
  return {
    ...describePolicy(policy),
    // A final semicolon belongs to the record, but a final full stop or comma does not.
    confidence: /[,.]$/.test(record) ? Confidence.likely : Confidence.certain,
    fields: compact([...tags].map(createTagField)),
    notices: createWeaknessNotices(tags, policy),
    nestedValues: listReportAddresses(tags),
  };
}

export const dmarcDetector: Detector<'dmarc'> = {
  kind: 'dmarc',
  label: 'DMARC record',
  supersedes: ['key-value', 'cookie'],
  detect: detectDmarc,
};
