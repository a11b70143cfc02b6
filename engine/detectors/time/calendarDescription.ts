import type { DetectOptions, Detection } from '@/engine/detector';
import { createField } from '@/engine/shared/fields';
import { createError, createWarning } from '@/engine/shared/notices';
import { SHORT_DATE_PATTERN, summarizeTime } from '@/engine/shared/time/timeSummary';
import type { TimeZone } from '@/types/settings';
import { compact } from '@/utils/compact';
import { formatInTimeZone, formatRelativeTime } from '@/utils/time';
import {
  type CalendarDate,
  type CalendarTime,
  createUtcDate,
  findCalendarFault,
  getCalendarDate,
  resolveInstant,
} from './calendarTime';
import { type ClockTime, formatOffset } from './clockTime';
import { createInstantFields } from './instant';

const MILLISECONDS_PER_DAY = 86_400_000;
const ZONE_NAMES: Record<TimeZone, string> = { utc: 'UTC', local: 'local time' };

/** Returns a warning if a change of the local offset skips or repeats the time of day in `clock`. */
function describeOffsetChange(clock: ClockTime, date: Date): string | null {
  const isLeapSecond = clock.second === 60;
  if (!isLeapSecond && (date.getHours() !== clock.hour % 24 || date.getMinutes() !== clock.minute)) {
    return 'The clocks went forward over this time, so it does not exist in your time zone.';
  }
  // `Date` resolves a repeated time to its first occurrence.
  const nextDay = new Date(date.getTime() + MILLISECONDS_PER_DAY);
  const repeatedMinutes = nextDay.getTimezoneOffset() - date.getTimezoneOffset();
  const secondOccurrence = new Date(date.getTime() + repeatedMinutes * 60_000);
  const isRepeated = repeatedMinutes > 0 && secondOccurrence.getTimezoneOffset() !== date.getTimezoneOffset();
  return isRepeated ? 'The clocks went back, so this time occurs twice. The first is shown.' : null;
}

/** Compares calendar dates in UTC, where every day has 24 hours. */
function summarizeDate(
  calendarDate: CalendarDate,
  { now, timeZone }: DetectOptions,
): Pick<Detection, 'headline' | 'details'> {
  const date = createUtcDate(calendarDate);
  const today = createUtcDate(getCalendarDate(now, timeZone));
  return {
    headline: formatInTimeZone(date, 'utc', SHORT_DATE_PATTERN),
    details: [date.getTime() === today.getTime() ? 'today' : formatRelativeTime(date, today)],
  };
}

/** Describes `time`, or names its fault. A time without an offset is read in `options.timeZone`. */
export function describeCalendarTime(
  time: CalendarTime,
  options: DetectOptions,
): Omit<Detection, 'confidence'> {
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
  const { offsetMinutes = null, ambiguousZone } = time.clock ?? {};
  const assumption = `read as ${ZONE_NAMES[options.timeZone]}`;
  const offset = offsetMinutes === null ? `None given, ${assumption}` : formatOffset(offsetMinutes);
  const { headline, details = [] } = time.clock
    ? summarizeTime(instant.date, options)
    : summarizeDate(time, options);
  const isLocal = offsetMinutes === null && options.timeZone === 'local';
  return {
    headline,
    details: time.clock?.offsetMinutes === null ? [...details, assumption] : details,
    fields: compact([...createInstantFields(instant, options), createField('Offset', offset)]),
    notices: compact([
      ambiguousZone !== undefined && `${ambiguousZone} names several time zones. It was read as ${offset}.`,
      isLocal && time.clock && describeOffsetChange(time.clock, instant.date),
    ]).map(createWarning),
  };
}
