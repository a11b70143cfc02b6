import * as v from 'valibot';
import type { KeyValueStore } from '@/storage/keyValueStore';
import { parseRecord } from '@/storage/parseRecord';
import type { Inspection } from '@/types/inspection';
import { sliceText } from '@/utils/format';
import { countUtf8Bytes } from '@/utils/inputSize';
import type { EntryDescription, HistoryEntry } from './entry';
import { getEntryKey, getInputKey, getResultsKey, isEntryKey, isHistoryKey } from './keys';

/**
 * Inputs are stored as JSON strings, because a NUL or a lone surrogate may not survive a native module. JSON
 * takes at most six bytes for a code unit, so a chunk stays under Android's limit of 2 MB for a row.
 */
const CHUNK_LENGTH = 262_144;

const INPUT_PREFIX_LENGTH = 512;

function mapChunkIndexes<Item>(inputLength: number, createItem: (chunkIndex: number) => Item): Item[] {
  return Array.from({ length: Math.ceil(inputLength / CHUNK_LENGTH) }, (_, index) => createItem(index));
}

function listInputKeys({ id, inputLength }: HistoryEntry): string[] {
  return mapChunkIndexes(inputLength, (index) => getInputKey(id, index));
}

export function writeEntry(store: KeyValueStore, entry: HistoryEntry): Promise<void> {
  return store.setItem(getEntryKey(entry.id), JSON.stringify(entry));
}

/** Writes the input and then the entry, which commits the inspection. `entries` is the current index. */
export async function writeInspection(
  store: KeyValueStore,
  { input, ...metadata }: Inspection,
  description: EntryDescription,
  entries: readonly HistoryEntry[],
): Promise<HistoryEntry> {
  const chunks = mapChunkIndexes(input.length, (index) =>
    JSON.stringify(input.slice(index * CHUNK_LENGTH, (index + 1) * CHUNK_LENGTH)),
  );
  const entry: HistoryEntry = {
    ...metadata,
    ...description,
    parentId: entries.some(({ id }) => id === metadata.parentId) ? metadata.parentId : null,
    inputPrefix: sliceText(input.trimStart(), INPUT_PREFIX_LENGTH),
    inputLength: input.length,
    inputBytes: chunks.reduce((byteCount, chunk) => byteCount + countUtf8Bytes(chunk), 0),
    resultBytes: 0,
    sortKey: Math.max(Date.parse(metadata.createdAt), (entries[0]?.sortKey ?? 0) + 1),
  };
  for (const [index, chunk] of chunks.entries()) await store.setItem(getInputKey(entry.id, index), chunk);
  await writeEntry(store, entry);
  return entry;
}

/** Rejects if a chunk of the input is unreadable, missing or corrupt. */
export async function readInspection(store: KeyValueStore, entry: HistoryEntry): Promise<Inspection> {
  const { id, source, parentId, createdAt, detectedKinds, inputLength } = entry;
  const chunks = await Promise.all(listInputKeys(entry).map((key) => store.getItem(key)));
  const input = chunks.map((chunk) => parseRecord(v.string(), chunk) ?? '').join('');
  if (input.length !== inputLength) {
    throw new Error(`input of inspection ${id} has length ${input.length}; expected ${inputLength}`);
  }
  return { id, input, source, parentId, createdAt, detectedKinds };
}

/** Removes the entry keys among `keys` first, so that an interruption leaves no entry without its input. */
export async function removeKeys(store: KeyValueStore, keys: readonly string[]): Promise<void> {
  for (const batch of [keys.filter(isEntryKey), keys.filter((key) => !isEntryKey(key))]) {
    if (batch.length > 0) await store.multiRemove(batch);
  }
}

/** `entries` are newest first, so that an interruption leaves no child without its parent. */
export function removeInspections(store: KeyValueStore, entries: readonly HistoryEntry[]): Promise<void> {
  return removeKeys(
    store,
    entries.flatMap((entry) => [getEntryKey(entry.id), ...listInputKeys(entry), getResultsKey(entry.id)]),
  );
}

/** Removes `entries`, and then every other record of this format, readable or not. */
export async function removeAllRecords(
  store: KeyValueStore,
  entries: readonly HistoryEntry[],
): Promise<void> {
  await removeInspections(store, entries);
  await removeKeys(store, (await store.getAllKeys()).filter(isHistoryKey));
}
