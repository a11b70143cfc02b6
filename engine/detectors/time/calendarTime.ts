import type { DetectOptions, Detection } from '@/engine/detector';
import { createField } from '@/engine/shared/fields';
import { createError, createWarning } from '@/engine/shared/notices';
import { SHORT_DATE_PATTERN, summarizeTime } from '@/engine/shared/timeSummary';
import type { TimeZone } from '@/types/settings';
import { compact } from '@/utils/compact';
import { formatInTimeZone, formatRelativeTime } from '@/utils/time';
import { type ClockTime, formatOffset } from './clockTime';
import { createInstant, createInstantFields, type Instant } from './instant';

/** A date as written, which may not exist. `month` starts at 1. */
export type CalendarDate = { year: number; month: number; day: number };

/** `clock` is null for a date without a time of day. */
export type CalendarTime = CalendarDate & { clock: ClockTime | null };

type Description = Omit<Detection, 'confidence'>;

// prettier-ignore
export const MONTH_NAMES = [
  'January', 'February', 'March', 'April', 'May', 'June',
  'July', 'August', 'September', 'October', 'November', 'December',
];
const MIDNIGHT: ClockTime = { hour: 0, minute: 0, second: 0, fraction: '', offsetMinutes: null };
const ZONE_NAMES: Record<TimeZone, string> = { utc: 'UTC', local: 'local time' };

/** Unlike `Date.UTC`, this does not map the years 0 to 99 to the twentieth century. */
function createUtcDate({ year, month, day }: CalendarDate): Date {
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

function resolveInstant(time: CalendarTime, timeZone: TimeZone): Instant {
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

function summarizeDate(
  date: Date,
  { now, timeZone }: DetectOptions,
): Pick<Detection, 'headline' | 'details'> {
  const headline = formatInTimeZone(date, timeZone, SHORT_DATE_PATTERN);
  const isToday = headline === formatInTimeZone(now, timeZone, SHORT_DATE_PATTERN);
  const today = resolveInstant({ ...getCalendarDate(now, timeZone), clock: null }, timeZone).date;
  return { headline, details: [isToday ? 'today' : formatRelativeTime(date, today)] };
}

export function getCalendarDate(date: Date, timeZone: TimeZone): CalendarDate {
  return timeZone === 'utc'
    ? { year: date.getUTCFullYear(), month: date.getUTCMonth() + 1, day: date.getUTCDate() }
    : { year: date.getFullYear(), month: date.getMonth() + 1, day: date.getDate() };
}

/** Describes `time`, or names its fault. A time without an offset is read in `options.timeZone`. */
export function describeCalendarTime(time: CalendarTime, options: DetectOptions): Description {
  const fault = findCalendarFault(time);
  if (fault !== null) {
    return {
      verdict: createError('Invalid date'),
      headline: fault,
      fields: compact([
        createField('Year', time.year),
        createField('Month', time.month),
        createField('Day', time.day),
      ]),
    };
  }

  const instant = resolveInstant(time, options.timeZone);
  const { offsetMinutes, ambiguousZone } = time.clock ?? MIDNIGHT;
  const assumption = `read as ${ZONE_NAMES[options.timeZone]}`;
  const offset = offsetMinutes === null ? `None given, ${assumption}` : formatOffset(offsetMinutes);
  const { headline, details = [] } = (time.clock ? summarizeTime : summarizeDate)(instant.date, options);
  return {
    headline,
    details: time.clock?.offsetMinutes === null ? [...details, assumption] : details,
    fields: compact([...createInstantFields(instant, options), createField('Offset', offset)]),
    notices: ambiguousZone
      ? [createWarning(`${ambiguousZone} names several time zones. It was read as ${offset}.`)]
      : [],
  };
}
