import { loadSettings } from '@/storage/settings';
import { createFakeKeyValueStore } from '@/test/fakes/keyValueStore';
// Phones hold records like these, so the fixture never changes and every later version must open it.
import records from './fixtures/format1.json';
import { listIds, openHistory } from './support/history';

const PARENT_ID = '3f0c1a52-8d47-4b6e-9a21-7c5e0d9b4f10';
const CHILD_ID = 'a91e6c07-2b3d-4f58-8e64-1d0a7b5c9e22';
const SHARED_ID = 'c47b2d90-6e15-4a83-b7f2-5e9c3a1d8b33';

async function openFixture() {
  const storage = createFakeKeyValueStore();
  for (const [key, value] of Object.entries(records)) await storage.setItem(key, value);
  return openHistory(storage);
}

test('lists the inspections, newest first', async () => {
  expect(listIds((await openFixture()).store)).toEqual([SHARED_ID, CHILD_ID, PARENT_ID]);
});

test('opens a child inspection', async () => {
  const { store } = await openFixture();

  expect(await store.loadInspection(CHILD_ID)).toEqual({
    id: CHILD_ID,
    input: 'db.example.com',
    source: 'child',
    parentId: PARENT_ID,
    createdAt: '2027-01-11T09:01:00.000Z',
    detectedKinds: ['domain'],
  });
});

test('opens a lookup result', async () => {
  const { store } = await openFixture();

  expect(await store.loadActionResults(CHILD_ID)).toMatchObject([
    { action: 'dns', target: 'db.example.com', errorMessage: 'No response from dns.example.test' },
  ]);
});

test('opens the settings', async () => {
  expect(await loadSettings((await openFixture()).storage)).toEqual({
    historyEnabled: true,
    historyLimit: 500,
    autoReadClipboard: true,
    resolver: 'doh',
    dohUrl: 'https://dns.example.test/resolve',
    tz: 'utc',
    appearance: 'light',
  });
});
