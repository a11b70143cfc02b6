import { HistoryStore } from '@/storage/history/historyStore';
import { createFakeKeyValueStore } from '@/test/fakes/keyValueStore';

export const DESCRIPTION = { layerKinds: ['plain-text'], maskedPreview: null };

export function createInspection(id: string, overrides = {}) {
  return {
    id,
    input: `input of ${id}`,
    source: 'paste',
    parentId: null,
    createdAt: '2027-01-11T09:00:00.000Z',
    detectedKinds: ['plain-text'],
    ...overrides,
  };
}

export function createResult(inspectionId: string, overrides = {}) {
  return {
    id: `result-of-${inspectionId}`,
    inspectionId,
    action: 'dns',
    target: 'example.test',
    status: 'ok',
    payload: { answer: '192.0.2.1' },
    errorMessage: null,
    completedAt: '2027-01-11T09:01:00.000Z',
    ...overrides,
  };
}

/** Starts the history over `storage`, as a launch of the app does. */
export async function openHistory(storage = createFakeKeyValueStore(), policy = {}) {
  const store = new HistoryStore(storage, { historyEnabled: true, historyLimit: 200, ...policy });
  await store.loadEntries();
  return { store, storage };
}

export function addInspection(store: HistoryStore, id: string, overrides = {}) {
  return store.addInspection(createInspection(id, overrides), DESCRIPTION);
}

/** Opens an empty history and adds an inspection for each of `ids`. `parent/child` adds a child. */
export async function createHistory(ids: string[], policy = {}) {
  const history = await openHistory(undefined, policy);
  for (const path of ids) {
    const [id, parentId = null] = path.split('/').reverse();
    await addInspection(history.store, id, { parentId });
  }
  return history;
}

export function listIds(store: HistoryStore) {
  return store.getState().entries.map((entry) => entry.id);
}

export async function listIdsAfterRestart(storage) {
  return listIds((await openHistory(storage)).store);
}

export function dumpStorage(storage) {
  return [...storage.items].flat().join('\n');
}
