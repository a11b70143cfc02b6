import type { KeyValueStore } from '@/storage/keyValueStore';
import { parseRecord } from '@/storage/parseRecord';
import { type HistoryEntry, HISTORY_ENTRY_SCHEMA } from './entry';
import { getEntryKey, getInspectionId, isEntryKey, isHistoryKey, isNewerFormatKey } from './keys';

type HistoryIndex = {
  /** `incomplete` means that some entries could not be read, which may be temporary. */
  status: 'ready' | 'incomplete' | 'newerFormat';
  /** Newest first. */
  entries: HistoryEntry[];
  /** The keys left behind by an interrupted write or a corrupt entry. */
  orphanKeys: string[];
};

/** Returns the values of `keys`, without those that cannot be read. */
async function readValues(store: KeyValueStore, keys: string[]): Promise<Map<string, string | null>> {
  if (keys.length === 0) return new Map();
  try {
    return new Map(await store.multiGet(keys));
  } catch {
    // One unreadable row fails the whole batch.
    const values = new Map<string, string | null>();
    for (const key of keys) {
      await store.getItem(key).then(
        (value) => values.set(key, value),
        () => undefined,
      );
    }
    return values;
  }
}

/** Reads the entries, and no input. Rejects if the keys cannot be listed. */
export async function loadIndex(store: KeyValueStore): Promise<HistoryIndex> {
  const keys = await store.getAllKeys();
  if (keys.some(isNewerFormatKey)) return { status: 'newerFormat', entries: [], orphanKeys: [] };

  const entryKeys = keys.filter(isEntryKey);
  const values = await readValues(store, entryKeys);
  const entries: HistoryEntry[] = [];
  for (const [key, value] of values) {
    const entry = parseRecord(HISTORY_ENTRY_SCHEMA, value);
    if (entry !== null && getEntryKey(entry.id) === key) entries.push(entry);
  }

  const unreadableIds = entryKeys.filter((key) => !values.has(key)).map(getInspectionId);
  const retainedIds = new Set([...entries.map((entry) => entry.id), ...unreadableIds]);
  for (const entry of entries) {
    // A corrupt entry costs only itself: its children become top-level inspections.
    if (entry.parentId !== null && !retainedIds.has(entry.parentId)) entry.parentId = null;
  }
  return {
    status: unreadableIds.length === 0 ? 'ready' : 'incomplete',
    entries: entries.sort((left, right) => right.sortKey - left.sortKey),
    orphanKeys: keys.filter((key) => isHistoryKey(key) && !retainedIds.has(getInspectionId(key))),
  };
}
