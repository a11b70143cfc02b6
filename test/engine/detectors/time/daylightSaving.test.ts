/**
 * @jest-environment <rootDir>/test/engine/detectors/time/timeZoneEnvironment.js
 * @time-zone America/New_York
 */
import { getFieldValues, inspectInput } from '@/test/engine/support/inspect';

function inspectLocally(input: string, now = '2027-03-14T06:10:00Z') {
  return inspectInput(input, { timeZone: 'local', now: new Date(now) })[0];
}

test.each([
  ['2027-01-12T12:00:00Z', '12 Jan 2027, 07:00 GMT-5'],
  ['2026-07-12T12:00:00Z', '12 Jul 2026, 08:00 GMT-4'],
])('shows %s with the offset of its own season', (input, expected) => {
  expect(inspectLocally(input).headline).toBe(expected);
});

test('warns about a local time that the clocks skipped', () => {
  expect(inspectLocally('2027-03-14 02:30').notices[0].message).toContain('does not exist');
});

test('warns about a local time that occurs twice', () => {
  expect(inspectLocally('2026-11-01 01:30').notices[0].message).toContain('occurs twice');
});

test.each([
  '2026-11-01 00:59',
  '2026-11-01 02:00',
  '2027-03-14 03:00',
  '2026-11-01 01:30-04:00',
  '2026-07-01T24:00',
])('does not warn about the unambiguous time %s', (input) => {
  expect(inspectLocally(input).notices).toEqual([]);
});

test('counts a day of 23 hours as one day', () => {
  expect(inspectLocally('2027-03-15').summary).toBe('15 Mar 2027 · in 1 day');
});

test('keeps a daily schedule at its local time across a change of offset', () => {
  const card = inspectLocally('0 9 * * *', '2027-03-13T00:00:00Z');

  expect(getFieldValues(card)).toMatchObject({
    'Next run': '2027-03-13T14:00:00Z',
    '2nd run': '2027-03-14T13:00:00Z',
  });
});
