import type { TimeZone } from '@/types/settings';
import { formatDateTime, formatRelativeTime } from './time';

/** The `displayText` of a time field: the date in `timeZone` above its distance from `now`. */
export function formatTimeDisplayText(date: Date, now: Date, timeZone: TimeZone): string {
  return `${formatDateTime(date, timeZone)}\n${formatRelativeTime(date, now)}`;
}
