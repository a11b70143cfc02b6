import { findCard, getTopLevelKinds, inspectInput } from '@/test/engine/support/inspect';

test.each([
  ['v=spf1 mx -all', 'Rejects other senders · 1 DNS lookup'],
  ['v=spf1 -all', 'Sends no mail · 0 DNS lookups'],
  ['v=spf1 a mx ~all', 'Soft fails other senders · 2 DNS lookups'],
  ['v=spf1 all', 'Anyone may send · +all · 0 DNS lookups'],
  ['v=spf1 mx', 'Weak policy · Neutral about other senders · 1 DNS lookup'],
  ['v=spf1 redirect=example.com', 'Uses the policy of example.com · 1 DNS lookup'],
])('summarizes %s', (input, expectedSummary) => {
  expect(inspectInput(input).map((card) => card.summary)).toEqual([expectedSummary]);
});

test('explains each term', () => {
  const card = findCard('v=spf1 ip4:192.0.2.0/24 mx/28 include:example.com -all', 'spf');

  expect(card.fields.map((field) => field.displayText)).toEqual([
    'Allow mail from 192.0.2.0/24',
    'Allow the mail servers of this domain, widened to /28',
    'Allow the senders that example.com allows',
    'Reject all other senders',
  ]);
});

test('nests ranges and included domains', () => {
  const card = findCard('v=spf1 ip6:2001:db8::/32 include:_spf.example.com -all', 'spf');

  expect(card.children.map((child) => child.kind)).toEqual(['cidr', 'domain']);
});

test.each([
  '"v=spf1 m" "x -all"',
  'example.com.\t300\tIN\tTXT\t"v=spf1 mx -all"',
  'example.com descriptive text "v=spf1 mx -all"',
  'example.com\ttext = "v=spf1 mx -all"',
])('reads the tool output %s', (input) => {
  expect(inspectInput(input)).toEqual(inspectInput('v=spf1 mx -all'));
});

test.each([
  [`v=spf1 ${'a '.repeat(11)}-all`, 'Needs 11 DNS lookups, but receivers stop at 10'],
  ['v=spf1 ip4:192.0.2.300 -all', '“ip4:192.0.2.300” is not valid, so the whole record fails'],
  ['v=spf1 inclde:example.com -all', '“inclde:example.com” is not valid, so the whole record fails'],
  ['v=spf1 ip4:0.0.0.0/0 -all', 'A /0 range allows every address'],
  ['v=spf1 -all mx', 'Receivers ignore the mechanisms after “all”'],
])('reports the fault in %s', (input, expectedMessage) => {
  expect(findCard(input, 'spf').notices.map((notice) => notice.message)).toEqual([expectedMessage]);
});

test.each(['v=spf10 -all', 'set v=spf1 first'])('does not read %s as an SPF record', (input) => {
  expect(getTopLevelKinds(input)).not.toContain('spf');
});

test('counts no lookup for a term that receivers never evaluate', () => {
  const record = 'v=spf1 redirect=c.example.com mx -all include:b.example.com';

  expect(findCard(record, 'spf').details).toEqual(['1 DNS lookup']);
});
