import { formatRelativeTime } from '@/utils/time';

const NOW = new Date('2027-01-15T12:00:00Z');

test.each([
  ['2027-01-15T14:30:00Z', 'in 2 hours'],
  ['2027-01-12T11:00:00Z', '3 days ago'],
  ['2026-01-10T12:00:00Z', '1 year ago'],
])('describes %s as "%s"', (time, expected) => {
  expect(formatRelativeTime(new Date(time), NOW)).toBe(expected);
});

test.each([
  ['9999-12-31T23:59:59Z', 'in 7,972 years'],
  ['1601-02-01T00:00:00Z', '425 years ago'],
])('counts calendar years to %s', (time, expected) => {
  expect(formatRelativeTime(new Date(time), NOW)).toBe(expected);
});
