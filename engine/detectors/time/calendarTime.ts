import type { TimeZone } from '@/types/settings';
import type { ClockTime } from './clockTime';
import { createInstant, type Instant } from './instant';

/** A date as written, which may not exist. `month` starts at 1. */
export type CalendarDate = { year: number; month: number; day: number };

/** `clock` is null for a date without a time of day. */
export type CalendarTime = CalendarDate & { clock: ClockTime | null };

// prettier-ignore
export const MONTH_NAMES = [
  'January', 'February', 'March', 'April', 'May', 'June',
  'July', 'August', 'September', 'October', 'November', 'December',
];
export const WEEKDAY_PATTERN = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]{0,6},? /i;
const MIDNIGHT: ClockTime = { hour: 0, minute: 0, second: 0, fraction: '', offsetMinutes: null };

/** Unlike `Date.UTC`, this does not map the years 0 to 99 to the twentieth century. */
export function createUtcDate({ year, month, day }: CalendarDate): Date {
  const date = new Date(0);
  date.setUTCFullYear(year, month - 1, day);
  return date;
}

/** Returns the reason why `time` does not exist, or null. ISO 8601 allows 24:00:00 and a leap second. */
export function findCalendarFault({ year, month, day, clock }: CalendarTime): string | null {
  const monthName = MONTH_NAMES[month - 1];
  if (monthName === undefined) return `There is no month ${month}`;
  const dayCount = createUtcDate({ year, month: month + 1, day: 0 }).getUTCDate();
  if (day < 1 || day > dayCount) return `${monthName} ${year} has no day ${day}`;

  const { hour, minute, second } = clock ?? MIDNIGHT;
  const isEndOfDay = hour === 24 && minute === 0 && second === 0;
  if (hour > 23 && !isEndOfDay) return `There is no hour ${hour}`;
  if (minute > 59) return `There is no minute ${minute}`;
  return second > 60 ? `There is no second ${second}` : null;
}

export function resolveInstant(time: CalendarTime, timeZone: TimeZone): Instant {
  const { hour, minute, second, fraction, offsetMinutes } = time.clock ?? MIDNIGHT;
  const date = createUtcDate(time);
  if (offsetMinutes === null && timeZone === 'local') {
    date.setFullYear(time.year, time.month - 1, time.day);
    date.setHours(hour, minute, second);
  } else {
    date.setUTCHours(hour, minute - (offsetMinutes ?? 0), second);
  }
  return createInstant(date.getTime() / 1000, fraction);
}

export function getCalendarDate(date: Date, timeZone: TimeZone): CalendarDate {
  return timeZone === 'utc'
    ? { year: date.getUTCFullYear(), month: date.getUTCMonth() + 1, day: date.getUTCDate() }
    : { year: date.getFullYear(), month: date.getMonth() + 1, day: date.getDate() };
}
