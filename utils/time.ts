import { UTCDateMini } from '@date-fns/utc/date/mini';
import { differenceInYears } from 'date-fns/differenceInYears';
import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import type { TimeZone } from '@/types/settings';
import { formatCount } from './format';

/** Formats `date` in `timeZone` with a date-fns `pattern`. */
export function formatInTimeZone(date: Date, timeZone: TimeZone, pattern: string): string {
  return format(timeZone === 'utc' ? new UTCDateMini(date.getTime()) : date, pattern);
}

/** Like `formatInTimeZone`, followed by the zone: "UTC" or "GMT+1". */
export function formatTimeWithZone(date: Date, timeZone: TimeZone, pattern: string): string {
  const isUtc = timeZone === 'utc' || date.getTimezoneOffset() === 0;
  return formatInTimeZone(date, timeZone, `${pattern} ${isUtc ? "'UTC'" : 'O'}`);
}

/** "Tue 12 Jan 2027, 12:00:00 UTC", or "Tue 12 Jan 2027, 13:00:00 GMT+1" in local time. */
export function formatDateTime(date: Date, timeZone: TimeZone): string {
  return formatTimeWithZone(date, timeZone, 'EEE d MMM y, HH:mm:ss');
}

/** "3 days ago" or "in 2 hours". */
export function formatRelativeTime(date: Date, now: Date): string {
  // `formatDistanceStrict` counts 365 days to a year, so leap days would add years to a distant date.
  const yearCount = differenceInYears(date, now);
  if (yearCount > 0) return `in ${formatCount(yearCount, 'year')}`;
  if (yearCount < 0) return `${formatCount(-yearCount, 'year')} ago`;
  return formatDistanceStrict(date, now, { addSuffix: true, roundingMethod: 'floor' });
}

/** ISO 8601 in UTC, without a fraction when the milliseconds are zero. */
export function formatIsoTime(date: Date): string {
  return date.toISOString().replace('.000Z', 'Z');
}

/** The `displayText` of a time field: the date in `timeZone` above its distance from `now`. */
export function formatTimeDisplayText(date: Date, now: Date, timeZone: TimeZone): string {
  return `${formatDateTime(date, timeZone)}\n${formatRelativeTime(date, now)}`;
}
