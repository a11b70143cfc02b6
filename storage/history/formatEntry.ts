import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { getKindLabel } from '@/engine';
import { truncateText } from '@/utils/format';
import type { HistoryEntry } from './entry';

const PREVIEW_LENGTH = 80;
const MINUTES_PER_HOUR = 60;
const DAY_NAMES = ['Today', 'Yesterday'];

/** `dayStart` is local midnight in Unix milliseconds. */
type DaySection = { key: string; dayStart: number; data: HistoryEntry[] };

/** "Base64 › Gzip › JSON". */
export function formatEntryTitle({ layerKinds }: HistoryEntry): string {
  return layerKinds.map(getKindLabel).join(' › ');
}

/** One line of the input, or its masked form if it holds a secret. */
export function formatEntryPreview({ maskedPreview, inputPrefix }: HistoryEntry): string {
  return truncateText((maskedPreview ?? inputPrefix).replace(/[\t\n\r ]+/g, ' ').trimEnd(), PREVIEW_LENGTH);
}

export function formatEntryTime({ createdAt }: HistoryEntry): string {
  return format(new Date(createdAt), 'HH:mm');
}

/** Formats `date` as "Today", "Yesterday" or with `pattern`, and adds the year if it is not that of `now`. */
function formatDay(date: Date, now: Date, pattern: string): string {
  const yearPattern = date.getFullYear() === now.getFullYear() ? '' : ' y';
  return DAY_NAMES[differenceInCalendarDays(now, date)] ?? format(date, pattern + yearPattern);
}

/** "Now", "14 min", "3 h", "Yesterday" or "9 Jan". */
export function formatEntryAge({ createdAt }: HistoryEntry, now: Date): string {
  const date = new Date(createdAt);
  const minuteCount = differenceInMinutes(now, date);
  if (Math.abs(minuteCount) <= 1) return 'Now';
  if (minuteCount > 0 && minuteCount < MINUTES_PER_HOUR) return `${minuteCount} min`;
  if (minuteCount > 0 && differenceInCalendarDays(now, date) === 0) {
    return `${Math.floor(minuteCount / MINUTES_PER_HOUR)} h`;
  }
  return formatDay(date, now, 'd MMM');
}

/** "Today", "Yesterday" or "Wed 13 January". */
export function formatDayTitle({ dayStart }: DaySection, now: Date): string {
  return formatDay(new Date(dayStart), now, 'EEE d MMMM');
}

/** Groups `entries` by their local day, keeping their order. */
export function groupEntriesByDay(entries: readonly HistoryEntry[]): DaySection[] {
  const sectionsByDayStart = new Map<number, DaySection>();
  for (const entry of entries) {
    const dayStart = new Date(entry.createdAt).setHours(0, 0, 0, 0);
    const section = sectionsByDayStart.get(dayStart) ?? { key: String(dayStart), dayStart, data: [] };
    section.data.push(entry);
    sectionsByDayStart.set(dayStart, section);
  }
  return [...sectionsByDayStart.values()];
}
