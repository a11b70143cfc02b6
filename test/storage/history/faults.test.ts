import { createFakeKeyValueStore } from '@/test/fakes/keyValueStore';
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

const STORAGE_ERROR = new Error('disk I/O error');

describe('a failed write', () => {
  async function overfillStorage() {
    const history = await openHistory(createFakeKeyValueStore({ maxTotalBytes: 400_000 }));
    await addInspection(history.store, 'small');
    await addInspection(history.store, 'large', { input: 'x'.repeat(600_000) });
    return history;
  }

  test('is reported', async () => {
    const { store } = await overfillStorage();

    expect(store.getState().failure).toBe('save');
  });

  test('leaves the earlier history and none of its own chunks', async () => {
    const { storage } = await overfillStorage();

    expect(await storage.getAllKeys()).toEqual(['history:1:small:input:0', 'history:1:small:entry']);
  });

  test('leaves the inspection usable from memory', async () => {
    const { store } = await overfillStorage();

    expect((await store.loadInspection('large')).input).toHaveLength(600_000);
  });
});

describe('a failed deletion', () => {
  test('keeps the row and is reported', async () => {
    const { store, storage } = await createHistory(['a']);
    jest.spyOn(storage, 'multiRemove').mockRejectedValue(STORAGE_ERROR);

    await store.deleteInspection('a');

    expect(store.getState()).toMatchObject({ failure: 'delete', entries: [{ id: 'a' }] });
  });

  test('refuses to turn history off', async () => {
    const { store, storage } = await createHistory(['a']);
    jest.spyOn(storage, 'multiRemove').mockRejectedValue(STORAGE_ERROR);

    expect(await store.applyPolicy({ historyEnabled: false, historyLimit: 200 })).toBe(false);
  });

  test('is no longer reported once Clear all has succeeded', async () => {
    const { store, storage } = await createHistory(['a']);
    jest.spyOn(storage, 'multiRemove').mockRejectedValueOnce(STORAGE_ERROR);
    await store.clearHistory();

    await store.clearHistory();

    expect(store.getState().failure).toBeNull();
  });
});

describe('a corrupt record', () => {
  test.each(['', '{"id":', 'null', '{"id":"b","createdAt":7}'])(
    '%j costs only its own entry',
    async (text) => {
      const { storage } = await createHistory(['a', 'b', 'c']);
      await storage.setItem('history:1:b:entry', text);

      expect(await listIdsAfterRestart(storage)).toEqual(['c', 'a']);
      expect(dumpStorage(storage)).not.toContain('input of b');
    },
  );

  test('of a parent keeps the child as a top-level inspection', async () => {
    const { storage } = await createHistory(['a', 'a/b']);
    await storage.setItem('history:1:a:entry', '{');

    const { store } = await openHistory(storage);

    expect(await store.loadInspection('b')).toEqual(createInspection('b'));
  });

  test('of an input makes only that inspection unreadable', async () => {
    const { store, storage } = await createHistory(['a', 'b']);
    await storage.setItem('history:1:a:input:0', '"input');

    await expect(store.loadInspection('a')).rejects.toThrow('expected 10');
    expect(await store.loadInspection('b')).toEqual(createInspection('b'));
  });

  test('of a result keeps the other results', async () => {
    const { store, storage } = await createHistory(['a']);
    await storage.setItem('history:1:a:results', JSON.stringify([{ id: 7 }, createResult('a')]));

    expect(await store.loadActionResults('a')).toEqual([createResult('a')]);
  });
});

describe('a failed read', () => {
  test('of the keys blocks every write', async () => {
    const { storage } = await createHistory(['a']);
    const contents = dumpStorage(storage);
    jest.spyOn(storage, 'getAllKeys').mockRejectedValue(STORAGE_ERROR);

    const { store } = await openHistory(storage);
    await addInspection(store, 'b');

    expect(store.getState().status).toBe('unreadable');
    expect(dumpStorage(storage)).toBe(contents);
  });

  test('is retried before the next write', async () => {
    const { storage } = await createHistory(['a']);
    jest.spyOn(storage, 'getAllKeys').mockRejectedValueOnce(STORAGE_ERROR);
    const { store } = await openHistory(storage);

    await addInspection(store, 'b');

    expect(listIds(store)).toEqual(['b', 'a']);
  });

  test('of one entry lists the others', async () => {
    const { storage } = await createHistory(['a', 'b']);
    await storage.setItem('history:1:a:entry', 'x'.repeat(3_000_000));

    const { store } = await openHistory(storage);

    expect(store.getState()).toMatchObject({ status: 'incomplete', entries: [{ id: 'b' }] });
  });

  test('of every entry deletes none of them', async () => {
    const { storage } = await createHistory(['a']);
    const rejectRead = () => Promise.reject(STORAGE_ERROR);
    const { store } = await openHistory({ ...storage, getItem: rejectRead, multiGet: rejectRead });

    await addInspection(store, 'b', { createdAt: '2027-01-12T09:00:00.000Z' });

    expect(await listIdsAfterRestart(storage)).toEqual(['b', 'a']);
  });

  test('of the results does not replace them', async () => {
    const { store, storage } = await createHistory(['a']);
    await store.saveActionResult(createResult('a'));
    jest.spyOn(storage, 'getItem').mockRejectedValueOnce(STORAGE_ERROR);

    await store.saveActionResult(createResult('a', { action: 'rdap' }));

    expect(await store.loadActionResults('a')).toEqual([createResult('a')]);
  });
});

test('leaves history of a newer format untouched', async () => {
  const storage = createFakeKeyValueStore();
  await storage.setItem('history:2:index', 'unknown contents');
  const { store } = await openHistory(storage);

  await addInspection(store, 'a');
  await store.clearHistory();
  await addInspection(store, 'b');

  expect(store.getState().status).toBe('newerFormat');
  expect([...storage.items]).toEqual([['history:2:index', 'unknown contents']]);
});
