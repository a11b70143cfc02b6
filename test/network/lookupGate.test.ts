import { runGatedLookup } from '@/network/lookupGate';
import { createEntitlementStore, ENTITLEMENT_KEY } from '@/storage/entitlement/entitlementStore';
import { createFakeLookupServices } from '@/test/fakes/lookupServices';
import { seedPurchase, seedTrial } from '@/test/fakes/secureStorage';

const REQUEST = { action: 'dns', target: 'example.com', resolverUrl: 'https://resolver.test/' } as const;

function createGate() {
  const services = createFakeLookupServices();
  const entitlementStore = createEntitlementStore(services.secureStorage);
  const getGateStatus = async () => (await runGatedLookup(REQUEST, { ...services, entitlementStore })).status;
  return { ...services, entitlementStore, getGateStatus };
}

afterEach(() => jest.useRealTimers());

test('stores the start of the trial with the first lookup', async () => {
  const { getGateStatus, secureStorage } = createGate();

  await getGateStatus();

  expect(await createEntitlementStore(secureStorage).refreshAccess()).toMatchObject({
    remainingDayCount: 14,
  });
});

test('does not restart a running trial', async () => {
  const { getGateStatus, secureStorage, entitlementStore } = createGate();
  await seedTrial(secureStorage, 5);

  await getGateStatus();

  expect(entitlementStore.getState().access).toMatchObject({ remainingDayCount: 9 });
});

test('sends and consumes nothing while offline', async () => {
  const { getGateStatus, connectivity, networkActions, secureStorage } = createGate();
  connectivity.isOffline.mockResolvedValue(true);

  expect(await getGateStatus()).toBe('offline');
  expect(networkActions.requests).toEqual([]);
  expect(secureStorage.items.size).toBe(0);
});

test.each([
  [13.99, 'sent'],
  [14, 'locked'],
])('%d days into the trial, a lookup is %s', async (elapsedDayCount, expectedStatus) => {
  const { getGateStatus, secureStorage } = createGate();
  await seedTrial(secureStorage, elapsedDayCount);

  expect(await getGateStatus()).toBe(expectedStatus);
});

test.each([
  [1, 'sent'],
  [365, 'locked'],
])(
  'with the clock %d days before the start of the trial, a lookup is %s',
  async (dayCount, expectedStatus) => {
    const { getGateStatus, secureStorage } = createGate();
    await seedTrial(secureStorage, -dayCount);

    expect(await getGateStatus()).toBe(expectedStatus);
  },
);

test('locks a trial that expires while the app is open', async () => {
  const { getGateStatus } = createGate();
  await getGateStatus();

  jest.useFakeTimers({ now: Date.now() + 15 * 86_400_000 });

  expect(await getGateStatus()).toBe('locked');
});

test('accepts a cached purchase without asking the store', async () => {
  const { getGateStatus, billing, secureStorage } = createGate();
  await seedPurchase(secureStorage);

  expect(await getGateStatus()).toBe('sent');
  expect(billing.calls).toEqual([]);
});

test('reads the entitlement again after a failed read', async () => {
  const { getGateStatus, secureStorage } = createGate();
  await seedTrial(secureStorage, 15);
  const failingRead = jest.spyOn(secureStorage, 'getItem').mockRejectedValue(new Error('keychain locked'));
  expect(await getGateStatus()).toBe('unreadable');

  failingRead.mockRestore();

  expect(await getGateStatus()).toBe('locked');
});

test('does not overwrite a corrupt entitlement', async () => {
  const { getGateStatus, secureStorage } = createGate();
  await secureStorage.setItem(ENTITLEMENT_KEY, '{"purchased":tr');

  expect(await getGateStatus()).toBe('unreadable');
  expect(secureStorage.items.get(ENTITLEMENT_KEY)).toBe('{"purchased":tr');
});

test('sends the lookup even if the start of the trial cannot be stored', async () => {
  const { getGateStatus, secureStorage } = createGate();
  jest.spyOn(secureStorage, 'setItem').mockRejectedValue(new Error('disk full'));

  expect(await getGateStatus()).toBe('sent');
});
