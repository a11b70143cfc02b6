import * as v from 'valibot';
import type { KeyValueStore } from '@/storage/keyValueStore';
import { parseRecord } from '@/storage/parseRecord';
import type { ActionResult } from '@/types/action';
import { countUtf8Bytes } from '@/utils/inputSize';
import { type HistoryEntry, TIMESTAMP_SCHEMA } from './entry';
import { writeEntry } from './inspectionRecords';
import { getResultsKey } from './keys';

/** The results of one inspection share a row, which must stay under Android's limit of 2 MB. */
const MAX_RESULT_BYTES = 1_500_000;

const ACTION_RESULT_SCHEMA = v.object({
  id: v.string(),
  inspectionId: v.string(),
  action: v.picklist(['dns', 'reverseDns', 'rdap', 'httpFetch', 'wildcardCheck']),
  target: v.string(),
  status: v.picklist(['ok', 'error']),
  payload: v.nullable(v.custom<object>((payload) => typeof payload === 'object')),
  errorMessage: v.nullable(v.string()),
  completedAt: v.nullable(TIMESTAMP_SCHEMA),
});

function countResultBytes(results: ActionResult[]): number {
  return countUtf8Bytes(JSON.stringify(results));
}

/** Appends `result` in place of an earlier one for the same lookup, and drops the oldest above the size limit. */
export function mergeResult(results: readonly ActionResult[], result: ActionResult): ActionResult[] {
  const mergedResults = [
    ...results.filter(({ action, target }) => action !== result.action || target !== result.target),
    result,
  ];
  while (mergedResults.length > 1 && countResultBytes(mergedResults) > MAX_RESULT_BYTES)
    mergedResults.shift();
  return mergedResults;
}

/** Skips corrupt results, and rejects if the row cannot be read. */
export async function readResults(store: KeyValueStore, inspectionId: string): Promise<ActionResult[]> {
  const items = parseRecord(v.array(v.unknown()), await store.getItem(getResultsKey(inspectionId))) ?? [];
  return items.filter((item) => v.is(ACTION_RESULT_SCHEMA, item));
}

/** Stores `result` with the other results of `entry`, and returns the entry with its new size. */
export async function writeResult(
  store: KeyValueStore,
  entry: HistoryEntry,
  result: ActionResult,
): Promise<HistoryEntry> {
  const results = mergeResult(await readResults(store, entry.id), result);
  const resultBytes = countResultBytes(results);
  if (resultBytes > MAX_RESULT_BYTES) {
    throw new Error(`result ${result.id} takes ${resultBytes} bytes; the limit is ${MAX_RESULT_BYTES}`);
  }
  const updatedEntry = { ...entry, resultBytes };
  await store.setItem(getResultsKey(entry.id), JSON.stringify(results));
  await writeEntry(store, updatedEntry);
  return updatedEntry;
}
