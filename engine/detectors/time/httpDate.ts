import { Confidence } from '@/engine/confidence';
import type { DetectOptions, Detection, Detector, InputValue } from '@/engine/detector';
import { describeCalendarTime } from './calendarDescription';
import { MONTH_NAMES, WEEKDAY_PATTERN } from './calendarTime';
import { parseClockTime } from './clockTime';

const MAX_LENGTH = 100;
/** The labels that OpenSSL and Git print before a date. */
const LABEL_PATTERN = /^(?:not ?(?:before|after) ?[=:]|(?:author|commit)date:|date: (?= )) */i;
const DAY_FIRST_PATTERN = /^(\d{1,2})[ /-]([a-z]{3,9})[ /-](\d{4}|\d\d)(?:(?::|,? (?:at )?)(\d.*))?$/i;

/** Each replacement reorders a layout into the day, month, year and time of RFC 5322. */
const LAYOUT_REPLACEMENTS: [pattern: RegExp, replacement: string][] = [
  // JavaScript, asctime, date, Git and OpenSSL put the month first.
  [/^([a-z]{3,9}) (\d{1,2}),? /i, '$2 $1 '],
  // All of those except JavaScript put the year after the time.
  [/^(\d{1,2} [a-z]{3,9}) (\d\d:\d\d.{0,24}) (\d{4})\b/i, '$1 $3 $2'],
];

function parseMonth(text: string): number {
  return MONTH_NAMES.findIndex((name) => name.toLowerCase().startsWith(text.toLowerCase())) + 1;
}

/** RFC 6265, section 5.1.1: the years 70 to 99 are in the twentieth century. */
function parseYear(text: string): number {
  const year = Number(text);
  if (text.length > 2) return year;
  return year + (year >= 70 ? 1900 : 2000);
}

function detectHttpDate(value: InputValue, options: DetectOptions): Detection | null {
  if (typeof value !== 'string' || value.length > MAX_LENGTH || !/\d[ /-]/.test(value)) return null;
  const dayFirstText = LAYOUT_REPLACEMENTS.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    value.replace(LABEL_PATTERN, '').replace(/ +/g, ' ').replace(WEEKDAY_PATTERN, ''),
  );
  const [, day, monthName, year, clockText] = DAY_FIRST_PATTERN.exec(dayFirstText) ?? [];
  if (monthName === undefined || year === undefined) return null;
  const month = parseMonth(monthName);
  const clock = clockText === undefined ? null : parseClockTime(clockText);
  if (month === 0 || (clockText !== undefined && clock === null)) return null;

  return {
    confidence: clock ? Confidence.certain : Confidence.possible,
    ...describeCalendarTime({ year: parseYear(year), month, day: Number(day), clock }, options),
  };
}

export const httpDateDetector: Detector<'http-date'> = {
  kind: 'http-date',
  label: 'Date',
  detect: detectHttpDate,
};
