import { useMemo, useState } from 'react';
import { useDebounce } from 'use-debounce';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { HistoryEntry } from '@/storage/history/entry';
import { searchEntries } from '@/storage/history/searchEntries';
import { formatCount } from '@/utils/format';

const DEBOUNCE_MILLISECONDS = 200;

type HistorySearch = { query: string; setQuery: (query: string) => void; matches: readonly HistoryEntry[] };

export function useHistorySearch(entries: readonly HistoryEntry[]): HistorySearch {
  const [query, setQuery] = useState('');
  const [debouncedQuery] = useDebounce(query, DEBOUNCE_MILLISECONDS);
  const matches = useMemo(() => searchEntries(entries, debouncedQuery), [entries, debouncedQuery]);
  useAnnouncement(debouncedQuery.trim() === '' ? null : formatCount(matches.length, 'match', 'matches'));
  return { query, setQuery, matches };
}
