import { findCard, getFieldValues, getTopLevelKinds, inspectInput } from '@/test/engine/support/inspect';

test.each([
  'Tue, 14 Nov 2023 22:13:20 GMT',
  'Tuesday, 14-Nov-23 22:13:20 GMT',
  'Tue Nov 14 22:13:20 2023',
  'Tue, 14 Nov 2023 14:13:20 -0800 (PST)',
  '14 Nov 2023 17:13:20 EST',
  '[14/Nov/2023:23:13:20 +0100]',
  'Nov 14 22:13:20 2023 GMT',
  'Tue Nov 14 23:13:20 2023 +0100',
  'notAfter=Nov 14 22:13:20 2023 GMT',
  'Not After : Nov 14 22:13:20 2023 GMT',
  'Date:   Tue Nov 14 23:13:20 2023 +0100',
  'Tue Nov 14 10:13:20 PM UTC 2023',
  'Tue Nov 14 2023 23:13:20 GMT+0100 (Central European Standard Time)',
])('reads the notation %s', (input) => {
  expect(getFieldValues(findCard(input, 'http-date')).Time).toBe('2023-11-14T22:13:20Z');
});

test('reads a day padded with a space', () => {
  const card = findCard('Tue Nov  7 22:13:20 UTC 2023', 'http-date');

  expect(getFieldValues(card)).toMatchObject({ Time: '2023-11-07T22:13:20Z' });
});

test('reads the two-digit year 94 as 1994', () => {
  const card = findCard('Sunday, 06-Nov-94 08:49:37 GMT', 'http-date');

  expect(getFieldValues(card)).toMatchObject({ Time: '1994-11-06T08:49:37Z' });
});

test('reads 12 AM as midnight', () => {
  const card = findCard('November 14, 2023 at 12:05 AM UTC', 'http-date');

  expect(getFieldValues(card)).toMatchObject({ Time: '2023-11-14T00:05:00Z' });
});

test('warns about an ambiguous zone abbreviation', () => {
  const card = findCard('Tue Nov 14 22:13:20 IST 2023', 'http-date');

  expect(card.notices).toEqual([
    { severity: 'warning', message: 'IST names several time zones. It was read as UTC+05:30.' },
  ]);
});

test('names a day that does not exist', () => {
  const [card] = inspectInput('31 Apr 2023 10:00:00 GMT');

  expect(card.summary).toBe('Invalid date · April 2023 has no day 31');
});

test.each(['3 marks 2024', '12 may be 14', '14 Nov 2023 22:13:20 INFO'])(
  'does not read %s as a date',
  (input) => {
    expect(getTopLevelKinds(input)).not.toContain('http-date');
  },
);
