import type { DetectOptions } from '@/engine/detector';
import { formatTimeWithZone, formatRelativeTime } from '@/utils/time';

type TimeSummary = { headline: string; details: string[] };

export const SHORT_DATE_PATTERN = 'd MMM yyyy';

/** "12 Jan 2027, 12:00 UTC", or "12 Jan 2027, 13:00 GMT+1" in local time. */
export function formatShortDateTime(date: Date, { timeZone }: DetectOptions): string {
  return formatTimeWithZone(date, timeZone, `${SHORT_DATE_PATTERN}, HH:mm`);
}

/** The headline and details of a card whose main content is a point in time. */
export function summarizeTime(date: Date, options: DetectOptions): TimeSummary {
  return { headline: formatShortDateTime(date, options), details: [formatRelativeTime(date, options.now)] };
}
