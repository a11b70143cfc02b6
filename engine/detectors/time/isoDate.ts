import { parseISO } from 'date-fns/parseISO';
import { Confidence, type ConfidenceLevel } from '@/engine/confidence';
import type { DetectOptions, Detection, Detector, InputValue } from '@/engine/detector';
import { formatInTimeZone } from '@/utils/time';
import { describeCalendarTime } from './calendarDescription';
import {
  type CalendarDate,
  type CalendarTime,
  findCalendarFault,
  getCalendarDate,
  WEEKDAY_PATTERN,
} from './calendarTime';
import { parseClockTime } from './clockTime';

const MAX_LENGTH = 100;

/** The date and the rest: extended, with slashes as in Go and nginx logs, week, basic or ordinal. */
const DATE_PATTERN = /^(\d{4}(?:-\d\d-\d\d|\/\d\d\/\d\d|-W\d\d(?:-\d)?|\d{4}|-\d{3}))(?:[T _]?(\d.*))?$/i;
const CALENDAR_DATE_PATTERN = /^(\d{4})[/-]?(\d\d)[/-]?(\d\d)$/;
/** A time without colons, such as 154744Z, or with the hyphens that file names use. */
const BASIC_CLOCK_PATTERN = /^(?:\d\d-\d\d-\d\d|\d{6}|\d{4})/;
const HOUR_ONLY_PATTERN = /T\d\d(?=$|[Z+])/i;
const COMMON_YEAR_PATTERN = /^(?:19[7-9]|20[0-4])/;

/** `parseISO` turns week 53 of a year with 52 weeks into the next year, so the result is formatted back. */
function parseWeekOrOrdinalDate(text: string): CalendarDate | null {
  const date = parseISO(text);
  if (Number.isNaN(date.getTime())) return null;
  if (text.includes('W') && !text.startsWith(formatInTimeZone(date, 'local', "RRRR-'W'II"))) return null;
  return getCalendarDate(date, 'local');
}

function parseDate(text: string): CalendarDate | null {
  const [, year, month, day] = CALENDAR_DATE_PATTERN.exec(text) ?? [];
  if (year === undefined) return parseWeekOrOrdinalDate(text.toUpperCase());
  return { year: Number(year), month: Number(month), day: Number(day) };
}

function insertColons(clockText: string): string {
  return clockText.replace(BASIC_CLOCK_PATTERN, (digits) =>
    digits.replaceAll('-', '').replace(/\d\d(?=\d)/g, '$&:'),
  );
}

/** Digits and hyphens alone also fit part numbers, so they need a common year to count as a date. */
function rateDate(text: string, time: CalendarTime): ConfidenceLevel | null {
  const isValid = findCalendarFault(time) === null;
  if (/[T:W]/i.test(text)) return isValid ? Confidence.certain : Confidence.likely;

  const isCommonYear = COMMON_YEAR_PATTERN.test(text);
  if (/^\d{4}[/-]\d\d[/-]/.test(text)) {
    return isValid || isCommonYear ? Confidence.likely : null;
  }
  if (!isValid || !isCommonYear) return null;
  return text.charAt(4) === '-' ? Confidence.possible : Confidence.likely;
}

function detectIsoDate(value: InputValue, options: DetectOptions): Detection | null {
  if (typeof value !== 'string' || value.length > MAX_LENGTH) return null;
  const text = value.replace(WEEKDAY_PATTERN, '');
  if (!/^\d{4}/.test(text)) return null;
  const [, dateText, clockText] = DATE_PATTERN.exec(text.replace(HOUR_ONLY_PATTERN, '$&:00')) ?? [];
  if (dateText === undefined) return null;
  const clock = clockText === undefined ? null : parseClockTime(insertColons(clockText));
  if (clockText !== undefined && clock === null) return null;
  const date = parseDate(dateText);
  if (date === null) return null;

  const time = { ...date, clock };
  const confidence = rateDate(text, time);
  return confidence === null ? null : { confidence, ...describeCalendarTime(time, options) };
}

export const isoDateDetector: Detector<'iso-date'> = {
  kind: 'iso-date',
  label: 'ISO date',
  detect: detectIsoDate,
};
