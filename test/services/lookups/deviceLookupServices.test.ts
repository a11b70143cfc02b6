import { fetch as expoFetch } from 'expo/fetch';
import { getNetworkStateAsync } from 'expo-network';
import { deviceLookupServices } from '@/services/lookups';
import { createStoreBilling } from '@/services/lookups/billing';
import { createFakeFetch } from '@/test/fakes/fetchFunction';

jest.mock('expo/fetch', () => ({ fetch: jest.fn() }));
jest.mock('expo-network', () => ({ NetworkStateType: { NONE: 'NONE' }, getNetworkStateAsync: jest.fn() }));

describe('network actions', () => {
  beforeEach(async () => {
    expoFetch.mockReset().mockImplementation(createFakeFetch(() => ({})));
    await deviceLookupServices.networkActions.runLookup({
      action: 'httpFetch',
      target: 'https://user:secret@site.test/a?b=1',
      resolverUrl: '',
    });
  });

  test('tell expo/fetch to follow no redirect, send no credentials and store nothing', () => {
    expect(expoFetch.mock.calls).toEqual([
      [
        'https://site.test/a?b=1',
        {
          method: 'HEAD',
          redirect: 'manual',
          credentials: 'omit',
          signal: expect.anything(),
          headers: {
            Accept: '*/*',
            'Accept-Encoding': 'identity',
            'Cache-Control': 'no-cache, no-store',
            'User-Agent': 'Legible',
          },
        },
      ],
    ]);
  });

  test('abort a request once it is answered, which stops the native download', () => {
    expect(expoFetch.mock.calls[0][1].signal.aborted).toBe(true);
  });
});

test.each([
  ['NONE', true],
  ['UNKNOWN', false],
])('a disconnected network of type %s gives isOffline %s', async (type, expectedValue) => {
  getNetworkStateAsync.mockResolvedValue({ type, isConnected: false });

  expect(await deviceLookupServices.connectivity.isOffline()).toBe(expectedValue);
});

describe('store billing', () => {
  const PRODUCT = { id: 'pro', listPrice: '$9.99' };
  const PAID_PURCHASE = { token: 'token-1', isPaid: true, isAcknowledged: false };

  function createBilling({ flowResult = 'completed', purchases = [PAID_PURCHASE], ...overrides } = {}) {
    const nativeModule = {
      purchase: async () => flowResult,
      getPurchases: async () => purchases,
      acknowledge: jest.fn(async () => {}),
      ...overrides,
    };
    return { nativeModule, ...createStoreBilling(nativeModule, PRODUCT) };
  }

  const rejectCall = () => Promise.reject(new Error('service unavailable'));

  test.each(['buy', 'restore', 'isPurchased'])('%s acknowledges a paid purchase', async (functionName) => {
    const billing = createBilling();

    await billing[functionName]();

    expect(billing.nativeModule.acknowledge).toHaveBeenCalledWith('token-1');
  });

  test.each([
    ['a completed payment', {}, 'purchased'],
    ['a product already owned', { flowResult: 'alreadyOwned' }, 'purchased'],
    ['a cancelled sheet', { flowResult: 'cancelled' }, 'cancelled'],
    ['a request for approval', { flowResult: 'pending', purchases: [] }, 'pending'],
    ['an unpaid purchase', { purchases: [{ ...PAID_PURCHASE, isPaid: false }] }, 'pending'],
    ['a failed acknowledgement', { acknowledge: rejectCall }, 'pending'],
    ['a failed query after the payment', { getPurchases: rejectCall }, 'pending'],
  ])('buy handles %s', async (_, options, expectedOutcome) => {
    expect(await createBilling(options).buy()).toBe(expectedOutcome);
  });

  test.each([
    ['no purchase', { purchases: [] }, 'notPurchased'],
    ['an unpaid purchase', { purchases: [{ ...PAID_PURCHASE, isPaid: false }] }, 'pending'],
    ['a cancelled sign-in', { synchronize: async () => 'cancelled' }, 'cancelled'],
  ])('restore handles %s', async (_, options, expectedOutcome) => {
    expect(await createBilling(options).restore()).toBe(expectedOutcome);
  });

  test('buy rejects in a build without the native module', async () => {
    await expect(createStoreBilling(null, PRODUCT).buy()).rejects.toThrow('not in this build');
  });
});
