import type { DetectOptions } from '@/engine/detector';
import type { Field } from '@/types/field';
import { formatIsoTime, formatTimeDisplayText } from '@/utils/time';

/** Returns the date at `unixMilliseconds`, or null if it is not a number or is outside the range of `Date`. */
export function createDate(unixMilliseconds: number): Date | null {
  const date = new Date(unixMilliseconds);
  return Number.isNaN(date.getTime()) ? null : date;
}

/** The field for every point in time. Null if `date` is absent. */
export function createTimeField(
  label: string,
  date: Date | null | undefined,
  { now, timeZone }: Pick<DetectOptions, 'now' | 'timeZone'>,
): Field | null {
  if (!date) return null;
  return {
    label,
    value: formatIsoTime(date),
    displayText: formatTimeDisplayText(date, now, timeZone),
    inspectable: true,
  };
}
