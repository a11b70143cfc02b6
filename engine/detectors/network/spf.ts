import type { Detection, Detector, InputValue, NestedValue } from '@/engine/detector';
import { createField } from '@/engine/shared/fields';
import { createError, createWarning } from '@/engine/shared/notices';
import type { Notice } from '@/types/notice';
import { compact } from '@/utils/compact';
import { formatCount } from '@/utils/format';
import { parseIpv4, parseIpv6 } from './ipAddress';
import { splitAtFirst } from './link';
import { rateOpenEndedValue } from './pastedText';
import { explainTerm, parseTerm, type SpfTerm } from './spfTerms';
import { readTxtRecord } from './txtRecord';

const VERSION_TAG = /^v=spf1(?:\s|$)/i;
const MAX_TERM_FIELD_COUNT = 100;

/** RFC 7208, section 4.6.4. Lookups inside included records count too, and cannot be seen here. */
const MAX_LOOKUP_COUNT = 10;
const LOOKUP_TERMS = ['include', 'a', 'mx', 'ptr', 'exists', 'redirect'];
const TERMS_WITH_HOST = ['include', 'a', 'mx', 'redirect', 'ip4', 'ip6'];

function hasValidArgument({ name, argument }: SpfTerm): boolean {
  const [address, prefixLength] = splitAtFirst(argument, '/');
  if (name === 'ip4') return parseIpv4(address) !== null && Number(prefixLength) <= 32;
  if (name === 'ip6') return parseIpv6(address) !== null && Number(prefixLength) <= 128;
  return argument !== '' || !['include', 'exists', 'redirect'].includes(name);
}

function explainValidTerm(term: SpfTerm): string | null {
  return hasValidArgument(term) ? explainTerm(term) : null;
}

function describePolicy(terms: SpfTerm[]): Pick<Detection, 'verdict' | 'headline'> {
  const allTerm = terms.find(({ name }) => name === 'all');
  const redirectTerm = terms.find(({ name }) => name === 'redirect');
  if (!allTerm && redirectTerm) return { headline: `Uses the policy of ${redirectTerm.argument}` };
  switch (allTerm?.qualifier) {
    case '-':
      return { headline: terms.length === 1 ? 'Sends no mail' : 'Rejects other senders' };
    case '~':
      return { headline: 'Soft fails other senders' };
    case '+':
      return { verdict: createError('Anyone may send'), headline: '+all' };
    default:
      return { verdict: createWarning('Weak policy'), headline: 'Neutral about other senders' };
  }
}

function createNotices(terms: SpfTerm[], lookupCount: number): Notice[] {
  const invalidTerm = terms.find((term) => explainValidTerm(term) === null);
  const allIndex = terms.findIndex(({ name }) => name === 'all');
  const hasUnreachableTerm =
    allIndex !== -1 && terms.slice(allIndex + 1).some(({ text }) => !text.includes('='));
  return compact([
    invalidTerm && createError(`“${invalidTerm.text}” is not valid, so the whole record fails`),
    lookupCount > MAX_LOOKUP_COUNT &&
      createError(`Needs ${lookupCount} DNS lookups, but receivers stop at ${MAX_LOOKUP_COUNT}`),
    terms.some(({ qualifier, argument }) => qualifier === '+' && argument.endsWith('/0')) &&
      createWarning('A /0 range allows every address'),
    terms.some(({ name }) => name === 'ptr') &&
      createWarning('“ptr” is slow and unreliable, and should not be used'),
    hasUnreachableTerm && createWarning('Receivers ignore the mechanisms after “all”'),
    terms.length > MAX_TERM_FIELD_COUNT && createWarning(`Lists the first ${MAX_TERM_FIELD_COUNT} terms`),
  ]);
}

/** Evaluation ends at `all`, which also disables `redirect` (RFC 7208, section 5.1). */
function countLookups(terms: SpfTerm[]): number {
  const allIndex = terms.findIndex(({ name }) => name === 'all');
  const evaluatedTerms =
    allIndex === -1 ? terms : terms.slice(0, allIndex).filter(({ name }) => name !== 'redirect');
  return evaluatedTerms.filter(({ name }) => LOOKUP_TERMS.includes(name)).length;
}

function listHosts(terms: SpfTerm[]): NestedValue[] {
  return terms
    .filter(({ name, argument }) => TERMS_WITH_HOST.includes(name) && !argument.includes('%'))
    .map(({ name, argument }) => ({
      role: 'member',
      origin: name,
      value: name.startsWith('ip') ? argument : splitAtFirst(argument, '/')[0],
    }));
}

function detectSpf(value: InputValue): Detection | null {
  const record = typeof value === 'string' ? readTxtRecord(value, VERSION_TAG) : null;
  if (record === null) return null;

  const terms = record.trim().split(/\s+/).slice(1).map(parseTerm);
  const lookupCount = countLookups(terms);
  return {
    ...describePolicy(terms),
    confidence: rateOpenEndedValue(record),
    details: [formatCount(lookupCount, 'DNS lookup')],
    fields: compact(
      terms
        .slice(0, MAX_TERM_FIELD_COUNT)
        .map((term) =>
          createField(term.name || 'Term', term.text, { displayText: explainValidTerm(term) ?? 'Not valid' }),
        ),
    ),
    notices: createNotices(terms, lookupCount),
    nestedValues: listHosts(terms),
  };
}

export const spfDetector: Detector<'spf'> = {
  kind: 'spf',
  label: 'SPF record',
  supersedes: ['key-value'],
  detect: detectSpf,
};
