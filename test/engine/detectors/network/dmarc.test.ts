import { findCard, getTopLevelKinds, inspectInput } from '@/test/engine/support/inspect';

test.each([
  ['v=DMARC1; p=reject;', 'Rejects mail that fails'],
  ['v=DMARC1;p=Quarantine', 'Sends mail that fails to spam'],
  ['v=DMARC1; p=none', 'Monitoring only · Delivers mail that fails'],
  ['v=DMARC1; p=block', 'No valid policy · Protects nothing'],
])('summarizes %s', (input, expectedSummary) => {
  expect(inspectInput(input).map((card) => card.summary)).toEqual([expectedSummary]);
});

test('explains a tag', () => {
  expect(findCard('v=DMARC1; p=reject; adkim=s', 'dmarc').fields.at(-1)).toMatchObject({
    label: 'DKIM alignment (adkim)',
    displayText: 'Strict: the domain must match exactly',
  });
});

test('nests the report addresses', () => {
  const card = findCard('v=DMARC1; p=reject; rua=mailto:a@example.com!10m, mailto:b@example.com', 'dmarc');

  expect(card.children.map((child) => child.headline)).toEqual(['a@example.com', 'b@example.com']);
});

test('reads the escaped semicolons that dig prints', () => {
  expect(inspectInput('_dmarc.example.com. 60 IN TXT "v=DMARC1\\; p=reject"')).toEqual(
    inspectInput('v=DMARC1; p=reject'),
  );
});

test.each([
  ['pct=25', 'The policy covers only 25% of mail that fails'],
  ['sp=none', 'Subdomains are not protected'],
])('flags the weak tag %s', (tag, message) => {
  expect(findCard(`v=DMARC1; p=reject; ${tag}`, 'dmarc').notices).toEqual([{ severity: 'warning', message }]);
});

test.each(['v=DKIM1; p=abc', 'p=reject; v=DMARC1'])('does not read %s as a DMARC record', (input) => {
  expect(getTopLevelKinds(input)).not.toContain('dmarc');
});
