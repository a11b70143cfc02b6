import type { LookupServices } from '@/services/lookups';
import { PRO_PRODUCT } from '@/services/lookups/proProduct';
import type { Responder } from '@/test/fakes/fetchFunction';
import { createFakeNetworkActions } from '@/test/fakes/networkActions';
import { createFakeSecureStorage, seedPurchase, seedTrial } from '@/test/fakes/secureStorage';
import { createFakeBilling, type StoreBehavior } from '@/dev/fakeBilling';
import type { Scenarios } from './scenario';

type Scenario = Scenarios[string];

export function createBrowserLookupServices(): LookupServices {
  return {
    networkActions: createFakeNetworkActions(),
    connectivity: { isOffline: async () => false },
    billing: createFakeBilling(PRO_PRODUCT.listPrice),
    secureStorage: createFakeSecureStorage(),
  };
}

function createStoreScenario(behavior: StoreBehavior): Scenario {
  return (services) => {
    services.billing = Object.assign(createFakeBilling(PRO_PRODUCT.listPrice), { behavior });
  };
}

function createNetworkScenario(createResponse: Responder): Scenario {
  return (services) => {
    services.networkActions = createFakeNetworkActions(createResponse);
  };
}

export const LOOKUP_SCENARIOS: Scenarios = {
  'trial-running': ({ secureStorage }) => seedTrial(secureStorage, 5),
  'trial-expired': ({ secureStorage }) => seedTrial(secureStorage, 15),
  purchased: ({ secureStorage }) => seedPurchase(secureStorage),
  'entitlement-unreadable': ({ secureStorage }) => {
    secureStorage.getItem = () => Promise.reject(new Error('the keychain is locked'));
  },
  'store-cancelled': createStoreScenario('cancelled'),
  'store-pending': createStoreScenario('pending'),
  'store-stalled': createStoreScenario('stalled'),
  'store-unavailable': createStoreScenario('unavailable'),
  offline: (services) => {
    services.connectivity = { isOffline: async () => true };
  },
  'network-stalled': createNetworkScenario(() => new Promise(() => {})),
  'network-rate-limited': createNetworkScenario(() => ({ status: 429, headers: { 'retry-after': '30' } })),
  'network-private-redirect': createNetworkScenario(() => ({
    status: 302,
    headers: { location: 'http://192.168.1.1/admin' },
  })),
};
