import type { DetectOptions } from '@/engine/detector';
import { createField } from '@/engine/shared/fields';
import { createTimeField } from '@/engine/shared/time/timeField';
import type { Field } from '@/types/field';
import { compact } from '@/utils/compact';
import { formatInTimeZone } from '@/utils/time';

/** A point in time. `fraction` holds every decimal digit of the second, of which `date` keeps three. */
export type Instant = { date: Date; fraction: string };

const FIRST_PLAUSIBLE_YEAR = 2000;
const PLAUSIBLE_YEARS_AHEAD = 10;

export function createInstant(unixSeconds: number, fraction: string): Instant {
  const milliseconds = Number(fraction.slice(0, 3).padEnd(3, '0'));
  return { date: new Date(unixSeconds * 1000 + milliseconds), fraction };
}

/** Whether `date` is close enough to `now` to be evidence that a bare number is a time. */
export function isPlausibleTime(date: Date, now: Date): boolean {
  const year = date.getUTCFullYear();
  return year >= FIRST_PLAUSIBLE_YEAR && year <= now.getUTCFullYear() + PLAUSIBLE_YEARS_AHEAD;
}

/** The conversions that every time card shows. */
export function createInstantFields({ date, fraction }: Instant, options: DetectOptions): Field[] {
  const hasSubmillisecondDigits = /[1-9]/.test(fraction.slice(3));
  return compact([
    createTimeField('Time', date, options),
    hasSubmillisecondDigits &&
      createField('Full precision', `${date.toISOString().slice(0, -4)}${fraction}Z`),
    createField('Unix seconds', Math.floor(date.getTime() / 1000)),
    createField('Unix milliseconds', date.getTime()),
    createField('HTTP date', date.toUTCString()),
    createField('ISO week', formatInTimeZone(date, options.timeZone, "RRRR-'W'II")),
  ]);
}
