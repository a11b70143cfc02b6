import { findCard, getFieldValues, getTopLevelKinds, inspectInput } from '@/test/engine/support/inspect';

test.each(['0-306-40615-2', '0306406152', 'ISBN-10: 0306406152', 'urn:isbn:0306406152'])(
  'converts %s to ISBN-13',
  (input) => {
    expect(getFieldValues(findCard(input, 'isbn'))['ISBN-13']).toBe('9780306406157');
  },
);

test('converts an ISBN-13 to an ISBN-10 that ends in X', () => {
  const card = findCard('978-0-8044-2957-3', 'isbn');

  expect(getFieldValues(card)).toMatchObject({ 'ISBN-10': '080442957X' });
});

test('gives no ISBN-10 for the prefix 979', () => {
  expect(getFieldValues(findCard('979-10-90636-07-1', 'isbn'))).not.toHaveProperty('ISBN-10');
});

test('replaces the GTIN card', () => {
  expect(getTopLevelKinds('9780306406157')).toEqual(['isbn']);
});

test('names the expected check digit', () => {
  const [card] = inspectInput('ISBN 978-0-306-40615-8');

  expect(card.summary).toBe('Invalid checksum · ISBN-13 · last digit should be 7');
});

test.each(['0306406153', '9790260000438', '4006381333931'])('does not read %s as an ISBN', (input) => {
  expect(getTopLevelKinds(input)).not.toContain('isbn');
});

test('reads a label with spaces around its colon', () => {
  expect(getTopLevelKinds('ISBN-13 : 978-0306406157')).toEqual(['isbn']);
});

test('names the registration group', () => {
  const card = findCard('978-3-16-148410-0', 'isbn');

  expect(getFieldValues(card)).toMatchObject({ 'Registration group': 'German-language area' });
});
