import { getKindLabel } from '@/engine';
import type { HistoryEntry } from './entry';

function createSearchText({ detectedKinds, inputPrefix, maskedPreview }: HistoryEntry): string {
  return [...detectedKinds.map(getKindLabel), inputPrefix, maskedPreview].join('\n').toLowerCase();
}

/** Returns the entries whose kind labels, input prefix or preview contain every word of `query`, in any case. */
export function searchEntries(entries: readonly HistoryEntry[], query: string): readonly HistoryEntry[] {
  const words = query.toLowerCase().match(/\S+/g);
  if (words === null) return entries;
  return entries.filter((entry) => {
    const searchText = createSearchText(entry);
    return words.every((word) => searchText.includes(word));
  });
}
