import fc from 'fast-check';
import { createFakeKeyValueStore } from '@/test/fakes/keyValueStore';
import {
  addInspection,
  createInspection,
  createResult,
  listIds,
  openHistory,
} from '@/test/storage/support/history';

const POLICY = { historyLimit: 4 };
const RUN_OPTIONS = { seed: 20270111, numRuns: 60 };

const operationsArbitrary = fc.array(
  fc.record({
    type: fc.constantFrom('create', 'create', 'createChild', 'createChild', 'saveResult', 'delete', 'clear'),
    targetIndex: fc.nat(3),
  }),
  { minLength: 4, maxLength: 14, size: 'max' },
);

/** Fails every write after the first `writeLimit`, as if the process had ended. A batch is not atomic, as on iOS. */
function createInterruptedStorage(storage, writeLimit: number) {
  const interruptedStorage = {
    ...storage,
    writeCount: 0,
    async setItem(key: string, value: string) {
      countWrite();
      await storage.setItem(key, value);
    },
    async multiRemove(keys: string[]) {
      for (const key of keys) {
        countWrite();
        await storage.multiRemove([key]);
      }
    },
  };
  function countWrite() {
    interruptedStorage.writeCount += 1;
    if (interruptedStorage.writeCount > writeLimit) throw new Error('interrupted');
  }
  return interruptedStorage;
}

function runOperation(store, { type, targetIndex }, newId: string) {
  const targetId = listIds(store)[targetIndex] ?? 'absent';
  if (type === 'create') return addInspection(store, newId);
  if (type === 'createChild') return addInspection(store, newId, { parentId: targetId });
  if (type === 'saveResult') return store.saveActionResult(createResult(targetId));
  return type === 'delete' ? store.deleteInspection(targetId) : store.clearHistory();
}

/** Runs `operations` until one fails. `snapshots` has the ids before the first and after each completed one. */
async function runOperations(operations, writeLimit: number) {
  const storage = createFakeKeyValueStore();
  const interruptedStorage = createInterruptedStorage(storage, writeLimit);
  const { store } = await openHistory(interruptedStorage, POLICY);
  const snapshots = [[]];
  for (const [index, operation] of operations.entries()) {
    if (!(await runOperation(store, operation, `id${index}`))) break;
    snapshots.push(listIds(store));
  }
  return { storage, snapshots, writeCount: interruptedStorage.writeCount };
}

/** Interrupts random sequences at each of their writes, restarts, and passes the outcome to `checkRestart`. */
function assertAfterEveryInterruption(checkRestart) {
  return fc.assert(
    fc.asyncProperty(operationsArbitrary, async (operations) => {
      const completeRun = await runOperations(operations, Infinity);
      for (let writeLimit = 0; writeLimit < completeRun.writeCount; writeLimit += 1) {
        const { storage, snapshots } = await runOperations(operations, writeLimit);
        const { store } = await openHistory(storage, POLICY);
        const [idsBefore, idsAfter] = completeRun.snapshots.slice(snapshots.length - 1);
        await checkRestart({ store, storage, idsBefore, idsAfter });
      }
    }),
    RUN_OPTIONS,
  );
}

test('loses no inspection that the interrupted operation would have kept', () =>
  assertAfterEveryInterruption(({ store, idsBefore, idsAfter }) => {
    expect(listIds(store)).toEqual(expect.arrayContaining(idsBefore.filter((id) => idsAfter.includes(id))));
  }));

test('restores no inspection that was deleted earlier', () =>
  assertAfterEveryInterruption(({ store, idsBefore, idsAfter }) => {
    expect([...idsBefore, ...idsAfter]).toEqual(expect.arrayContaining(listIds(store)));
  }));

test('lists only inspections whose input is intact', () =>
  assertAfterEveryInterruption(async ({ store }) => {
    for (const id of listIds(store)) {
      expect((await store.loadInspection(id)).input).toBe(createInspection(id).input);
    }
  }));

test('leaves no record without its entry and no child without its parent', () =>
  assertAfterEveryInterruption(({ store, storage }) => {
    const referencedIds = [...storage.items].flatMap(([key, value]) =>
      [key.split(':')[2], JSON.parse(value).parentId ?? []].flat(),
    );
    expect(listIds(store)).toEqual(expect.arrayContaining(referencedIds));
  }));
