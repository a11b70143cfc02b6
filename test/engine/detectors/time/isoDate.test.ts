import { findCard, getFieldValues, getTopLevelKinds, inspectInput } from '@/test/engine/support/inspect';

test('converts a date and time to Unix seconds', () => {
  const card = findCard('2023-11-14T22:13:20Z', 'iso-date');

  expect(getFieldValues(card)).toMatchObject({ 'Unix seconds': '1700000000' });
});

test.each([
  '2023-11-15T03:43:20+05:30',
  '20231114T171320-0500',
  '20231114221320Z',
  '2023-11-14 22:13:20+00',
  '2023-11-14t22:13:20z',
  '2023/11/14 22:13:20',
  '2023-11-14T22-13-20',
  '2023-11-14 23:13:20 +0100 CET m=+0.001',
  '2023-11-14T23:13:20+01:00[Europe/Paris]',
  '2023-W46-2T22:13:20Z',
  'Tue 2023-11-14 22:13:20 UTC',
  '2023-318T22:13:20Z',
])('reads the notation %s', (input) => {
  expect(getFieldValues(findCard(input, 'iso-date')).Time).toBe('2023-11-14T22:13:20Z');
});

test('reads a comma as the decimal sign', () => {
  const card = findCard('2023-11-14 22:13:20,5', 'iso-date');

  expect(getFieldValues(card)).toMatchObject({ Time: '2023-11-14T22:13:20.500Z' });
});

test('reads a time that has only an hour', () => {
  const card = findCard('2023-11-14T22Z', 'iso-date');

  expect(getFieldValues(card)).toMatchObject({ Time: '2023-11-14T22:00:00Z' });
});

test('keeps a year below 100', () => {
  const card = findCard('0001-01-01T00:00:00Z', 'iso-date');

  expect(getFieldValues(card)).toMatchObject({ Time: '0001-01-01T00:00:00Z' });
});

test('accepts a leap second', () => {
  const card = findCard('2016-12-31T23:59:60Z', 'iso-date');

  expect(getFieldValues(card)).toMatchObject({ Time: '2017-01-01T00:00:00Z' });
});

test('says which zone a time without an offset was read in', () => {
  const [card] = inspectInput('2027-01-12T12:00:00');

  expect(card.summary).toBe('12 Jan 2027, 12:00 UTC · 3 days ago · read as UTC');
});

test('reads a time without an offset in the local zone when that is chosen', () => {
  const [card] = inspectInput('2023-11-14T22:13:20', { timeZone: 'local' });

  expect(getFieldValues(card)).toMatchObject({
    'Unix milliseconds': String(new Date(2023, 10, 14, 22, 13, 20).getTime()),
    Offset: 'None given, read as local time',
  });
});

test('counts whole days to a date without a time', () => {
  const [card] = inspectInput('2027-01-16');

  expect(card.summary).toBe('16 Jan 2027 · in 1 day');
});

test('describes the current date as today', () => {
  const [card] = inspectInput('2027-01-15');

  expect(card.summary).toBe('15 Jan 2027 · today');
});

test.each([
  ['2024-02-31T00:00:00Z', 'February 2024 has no day 31'],
  ['2023-02-29', 'February 2023 has no day 29'],
  ['2024-13-01', 'There is no month 13'],
  ['2024-01-01T25:00Z', 'There is no hour 25'],
  ['2024-01-01T10:60Z', 'There is no minute 60'],
])('names the fault in %s', (input, fault) => {
  expect(findCard(input, 'iso-date').summary).toBe(`Invalid date · ${fault}`);
});

test.each(['1234-56-78', '12345678', '5000-123', '2023-W53-1', '2023-366'])(
  'does not read %s as a date',
  (input) => {
    expect(getTopLevelKinds(input)).not.toContain('iso-date');
  },
);
