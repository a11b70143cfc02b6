import { HISTORY_BUDGET_MEGABYTES } from '@/storage/history/retention';
import { MAX_UNSAVED_COUNT } from '@/storage/history/unsavedInspections';
import {
  addInspection,
  createHistory,
  createInspection,
  createResult,
  dumpStorage,
  listIds,
  listIdsAfterRestart,
  openHistory,
} from '@/test/storage/support/history';
import { MAX_INPUT_BYTES } from '@/utils/inputSize';

const HISTORY_OFF = { historyEnabled: false, historyLimit: 200 };

describe('limits', () => {
  test('evicts the oldest inspection with its children', async () => {
    const { storage } = await createHistory(['a', 'b', 'a/c', 'd'], { historyLimit: 3 });

    expect(await listIdsAfterRestart(storage)).toEqual(['d', 'b']);
  });

  test('skips the ancestors of the new inspection', async () => {
    const { store } = await createHistory(['a', 'a/b', 'other', 'b/c'], { historyLimit: 3 });

    expect(listIds(store)).toEqual(['c', 'b', 'a']);
  });

  test('exceeds the limit for a chain of ancestors that is longer', async () => {
    const { store } = await createHistory(['a', 'a/b', 'b/c'], { historyLimit: 2 });

    expect(listIds(store)).toEqual(['c', 'b', 'a']);
  });

  test('evicts at once when the limit is lowered', async () => {
    const { store, storage } = await createHistory(['a', 'b', 'c']);

    await store.applyPolicy({ historyEnabled: true, historyLimit: 2 });

    expect(await listIdsAfterRestart(storage)).toEqual(['c', 'b']);
  });

  test('evicts the oldest above the byte budget, before the database is full', async () => {
    const { store } = await openHistory();
    const input = 'x'.repeat(MAX_INPUT_BYTES - 100);

    for (let index = 0; index < HISTORY_BUDGET_MEGABYTES + 2; index += 1) {
      await addInspection(store, String(index), { input });
    }

    expect(listIds(store)).toHaveLength(HISTORY_BUDGET_MEGABYTES);
    expect(listIds(store).at(-1)).toBe('2');
  });
});

describe('history off', () => {
  test('writes no inspected text or lookup result', async () => {
    const { store, storage } = await createHistory(['a', 'a/b'], HISTORY_OFF);

    await store.saveActionResult(createResult('a'));

    expect(dumpStorage(storage)).toBe('');
  });

  test('serves an inspection and its results from memory', async () => {
    const { store } = await createHistory(['a'], HISTORY_OFF);

    await store.saveActionResult(createResult('a'));

    expect(await store.loadInspection('a')).toEqual(createInspection('a'));
    expect(await store.loadActionResults('a')).toEqual([createResult('a')]);
  });

  test('keeps a bounded number of inspections in memory', async () => {
    const ids = Array.from({ length: MAX_UNSAVED_COUNT + 1 }, (_, index) => String(index));
    const { store } = await createHistory(ids, HISTORY_OFF);

    expect(await store.loadInspection('0')).toBeNull();
    expect(await store.loadInspection('1')).not.toBeNull();
  });

  test('deletes stored inspections and one whose write is still pending', async () => {
    const { store, storage } = await createHistory(['a']);

    await Promise.all([addInspection(store, 'b'), store.applyPolicy(HISTORY_OFF), addInspection(store, 'c')]);

    expect(dumpStorage(storage)).toBe('');
  });

  test('stores nothing about an earlier inspection when history is turned on again', async () => {
    const { store, storage } = await createHistory(['a'], HISTORY_OFF);

    await store.applyPolicy({ historyEnabled: true, historyLimit: 200 });
    await store.saveActionResult(createResult('a'));

    expect(dumpStorage(storage)).toBe('');
  });
});
