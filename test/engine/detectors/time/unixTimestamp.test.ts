import { findCard, getFieldValues, getTopLevelKinds, inspectInput } from '@/test/engine/support/inspect';

test('summarizes a timestamp as a date and its distance from now', () => {
  const [card] = inspectInput('1799755200');

  expect(card.summary).toBe('12 Jan 2027, 12:00 UTC · 3 days ago');
});

test('reads 13 digits as milliseconds, not seconds', () => {
  const card = findCard('1700000000123', 'unix-timestamp');

  expect(getFieldValues(card)).toMatchObject({ Time: '2023-11-14T22:13:20.123Z', Unit: 'Milliseconds' });
});

test.each([
  ['1700000000123456', '2023-11-14T22:13:20.123456Z'],
  ['1700000000123456789', '2023-11-14T22:13:20.123456789Z'],
  ['1700000000123.456', '2023-11-14T22:13:20.123456Z'],
])('keeps every digit of %s', (input, expected) => {
  expect(getFieldValues(findCard(input, 'unix-timestamp'))['Full precision']).toBe(expected);
});

test('keeps the leading zero of a fractional second', () => {
  const card = findCard('1700000000.050', 'unix-timestamp');

  expect(getFieldValues(card)).toMatchObject({ Time: '2023-11-14T22:13:20.050Z' });
});

test.each([
  '@1700000000',
  '1700000000 +0100',
  '/Date(1700000000000)/',
  '1700000000000L',
  '1700000000000n',
  'audit(1700000000.000:42):',
  '1.7000000e+09',
])('reads the notation %s', (input) => {
  expect(getFieldValues(findCard(input, 'unix-timestamp')).Time).toBe('2023-11-14T22:13:20Z');
});

test('reads ten digits outside the plausible years as seconds', () => {
  const card = findCard('4102444800', 'unix-timestamp');

  expect(getFieldValues(card)).toMatchObject({ Time: '2100-01-01T00:00:00Z' });
});

test('omits an implausible time inside a container', () => {
  const [card] = inspectInput('{"limit":4102444800}');

  expect(card.children).toEqual([]);
});

test('shows both readings of digits that are a time and a valid GTIN', () => {
  expect(getTopLevelKinds('1700000000008')).toEqual(['unix-timestamp', 'gtin']);
});

test('omits the GTIN reading if its check digit is wrong', () => {
  expect(getTopLevelKinds('1700000000005')).toEqual(['unix-timestamp']);
});

test.each(['170000000', '17000000000', '9700000000123456'])('does not read %s as a timestamp', (input) => {
  expect(getTopLevelKinds(input)).not.toContain('unix-timestamp');
});
