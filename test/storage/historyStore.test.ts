import { HISTORY_BUDGET_MEGABYTES } from '@/storage/history/retention';
import { MAX_UNSAVED_COUNT } from '@/storage/history/unsavedInspections';
import { MAX_INPUT_BYTES } from '@/utils/inputSize';
import {
  addInspection,
  createHistory,
  createInspection,
  createResult,
  dumpStorage,
  listIds,
  listIdsAfterRestart,
  openHistory,
} from './support/history';

const HISTORY_OFF = { historyEnabled: false, historyLimit: 200 };

describe('storing', () => {
  test.each([
    ['surrounding whitespace', '\ufeff \n value \r\n'],
    ['a NUL and a lone surrogate', 'a\0b\ud800c'],
    ['1 MB of control characters', '\x01'.repeat(MAX_INPUT_BYTES)],
    ['a surrogate pair across two chunks', `a${'😀'.repeat(200_000)}`],
  ])('returns an input with %s unchanged after a restart', async (_, input) => {
    const { store, storage } = await openHistory();
    await addInspection(store, 'a', { input });

    const restarted = await openHistory(storage);

    expect(await restarted.store.loadInspection('a')).toEqual(createInspection('a', { input }));
  });

  test('reads no input at start-up', async () => {
    const { storage } = await createHistory(['a', 'b']);
    const readSpies = [jest.spyOn(storage, 'multiGet'), jest.spyOn(storage, 'getItem')];

    await openHistory(storage);

    expect(readSpies.flatMap((spy) => spy.mock.calls).flat(2)).toEqual([
      'history:1:a:entry',
      'history:1:b:entry',
    ]);
  });

  test('keeps the order of creation when the clock goes back', async () => {
    const { store, storage } = await createHistory(['a']);

    await addInspection(store, 'b', { createdAt: '2020-01-01T00:00:00.000Z' });

    expect(await listIdsAfterRestart(storage)).toEqual(['b', 'a']);
  });

  test('stores a child of a deleted parent as a top-level inspection', async () => {
    const { store, storage } = await createHistory(['parent']);
    await store.deleteInspection('parent');

    await addInspection(store, 'child', { parentId: 'parent' });

    expect(JSON.parse(storage.items.get('history:1:child:entry')).parentId).toBeNull();
  });
});

describe('lookup results', () => {
  test('replaces the result of the same lookup and keeps the others', async () => {
    const { store, storage } = await createHistory(['a']);
    const results = [
      createResult('a'),
      createResult('a', { action: 'rdap' }),
      createResult('a', { id: 'later' }),
    ];

    await Promise.all(results.map((result) => store.saveActionResult(result)));

    expect(await (await openHistory(storage)).store.loadActionResults('a')).toEqual(results.slice(1));
  });

  test('drops the oldest results before their row becomes unreadable', async () => {
    const { store } = await createHistory(['a']);

    for (const target of ['1', '2', '3', '4']) {
      await store.saveActionResult(createResult('a', { target, payload: { body: 'x'.repeat(700_000) } }));
    }

    expect((await store.loadActionResults('a')).map((result) => result.target)).toEqual(['3', '4']);
  });

  test('does not store a result that arrives after its inspection was deleted', async () => {
    const { store, storage } = await createHistory(['a']);

    await Promise.all([store.deleteInspection('a'), store.saveActionResult(createResult('a'))]);

    expect(dumpStorage(storage)).toBe('');
  });
});

describe('deleting', () => {
  test('deletes all descendants and no other inspection', async () => {
    const { store, storage } = await createHistory(['a', 'a/b', 'other', 'b/c']);

    await store.deleteInspection('a');

    expect(await listIdsAfterRestart(storage)).toEqual(['other']);
  });

  test('leaves no input or result of a deleted inspection or its child in storage', async () => {
    const { store, storage } = await createHistory(['a', 'a/b']);
    await store.saveActionResult(createResult('b'));

    await store.deleteInspection('a');

    expect(dumpStorage(storage)).toBe('');
  });

  test('drops an unsaved child from memory with its parent', async () => {
    const { store, storage } = await createHistory(['a']);
    jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('disk full'));
    await addInspection(store, 'b', { parentId: 'a' });

    await store.deleteInspection('a');

    expect(await store.loadInspection('b')).toBeNull();
  });

  test('leaves only the settings in storage after clearing', async () => {
    const { store, storage } = await createHistory(['a', 'a/b']);
    await store.saveActionResult(createResult('a'));
    await storage.setItem('settings', '{}');
    await storage.setItem('history:1:orphan:input:0', '"input of orphan"');

    await store.clearHistory();

    expect(await storage.getAllKeys()).toEqual(['settings']);
  });

  test('applies concurrent operations in call order', async () => {
    const { store, storage } = await createHistory(['a']);

    await Promise.all([
      addInspection(store, 'b'),
      store.clearHistory(),
      addInspection(store, 'c'),
      addInspection(store, 'd'),
      store.deleteInspection('c'),
      addInspection(store, 'e'),
    ]);

    expect(listIds(store)).toEqual(['e', 'd']);
    expect(await listIdsAfterRestart(storage)).toEqual(['e', 'd']);
  });
});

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
