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
