import { createFakeBilling } from '@/dev/fakeBilling';
import { createFakeNetworkActions } from './networkActions';
import { createFakeSecureStorage } from './secureStorage';

export function createFakeLookupServices() {
  return {
    networkActions: createFakeNetworkActions(),
    connectivity: { isOffline: jest.fn(async () => false) },
    billing: createFakeBilling('$9.99'),
    secureStorage: createFakeSecureStorage(),
  };
}
