import { createFakeBilling } from '@/dev/fakeBilling';
import {
  createEntitlementStore,
  ENTITLEMENT_KEY,
  UNSETTLED_PURCHASE_KEY,
} from '@/storage/entitlement/entitlementStore';
import { buyPro, restorePro, settlePurchase } from '@/storage/entitlement/purchases';
import { createFakeSecureStorage, getTimeDaysAgo, seedTrial } from '@/test/fakes/secureStorage';

let billing;
let storage;

beforeEach(async () => {
  billing = createFakeBilling('$9.99');
  storage = createFakeSecureStorage();
  await seedTrial(storage, 5);
});

/** Does what the app does at launch, and returns the store. */
async function launchApp() {
  const store = createEntitlementStore(storage);
  await store.refreshAccess();
  await settlePurchase(billing, store);
  return store;
}

async function getStatusAfterLaunch() {
  return (await launchApp()).getState().access.status;
}

test('keeps a purchase across launches without asking the store again', async () => {
  await buyPro(billing, await launchApp());

  expect(await getStatusAfterLaunch()).toBe('purchased');
  expect(billing.calls).toEqual(['buy']);
});

test.each(['cancelled', 'unavailable'])('leaves storage unchanged if the result is %s', async (behavior) => {
  billing.behavior = behavior;
  const expectedItems = new Map(storage.items);

  expect(await buyPro(billing, await launchApp())).toBe(behavior);
  expect(storage.items).toEqual(expectedItems);
});

test('restores a purchase over a corrupt entitlement', async () => {
  await storage.setItem(ENTITLEMENT_KEY, '?');
  billing.isOwned = true;

  await restorePro(billing, await launchApp());

  expect(await getStatusAfterLaunch()).toBe('purchased');
});

test('recovers a purchase if the app ended while the payment sheet was open', async () => {
  billing.behavior = 'stalled';
  void buyPro(billing, await launchApp());
  await new Promise(setImmediate);

  Object.assign(billing, { behavior: 'purchased', isOwned: true });

  expect(await getStatusAfterLaunch()).toBe('purchased');
});

test('recovers a purchase that could not be stored', async () => {
  const { setItem } = storage;
  storage.setItem = (key, value) =>
    key === ENTITLEMENT_KEY ? Promise.reject(new Error('full')) : setItem(key, value);
  await buyPro(billing, await launchApp());

  storage.setItem = setItem;

  expect(await getStatusAfterLaunch()).toBe('purchased');
});

describe('a pending payment', () => {
  beforeEach(async () => {
    billing.behavior = 'pending';
    await buyPro(billing, await launchApp());
  });

  test('grants nothing', async () => {
    expect(await getStatusAfterLaunch()).toBe('trial');
  });

  test('is granted at the first launch after it completes', async () => {
    billing.isOwned = true;

    expect(await getStatusAfterLaunch()).toBe('purchased');
  });

  test.each(['cancelled', 'unavailable'])('stays unsettled if a second attempt is %s', async (behavior) => {
    billing.behavior = behavior;

    await buyPro(billing, await launchApp());

    expect(storage.items.has(UNSETTLED_PURCHASE_KEY)).toBe(true);
  });

  test('is no longer checked once Restore finds nothing', async () => {
    await restorePro(billing, await launchApp());
    billing.calls = [];

    await launchApp();

    expect(billing.calls).toEqual([]);
  });

  test('is checked a last time after 30 days', async () => {
    await storage.setItem(UNSETTLED_PURCHASE_KEY, getTimeDaysAgo(31));
    billing.calls = [];

    await launchApp();
    await launchApp();

    expect(billing.calls).toEqual(['isPurchased']);
  });
});
