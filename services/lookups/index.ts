import { storeBillingModule } from '@/modules/store-billing';
import type { Connectivity, NetworkActions } from '@/types/action';
import type { Billing, SecureStorage } from '@/types/entitlement';
import { createStoreBilling } from './billing';
import { deviceConnectivity } from './connectivity';
import { deviceNetworkActions } from './networkActions';
import { PRO_PRODUCT } from './proProduct';
import { deviceSecureStorage } from './secureStorage';

export type LookupServices = {
  networkActions: NetworkActions;
  connectivity: Connectivity;
  billing: Billing;
  secureStorage: SecureStorage;
};

export const deviceLookupServices: LookupServices = {
  networkActions: deviceNetworkActions,
  connectivity: deviceConnectivity,
  billing: createStoreBilling(storeBillingModule, PRO_PRODUCT),
  secureStorage: deviceSecureStorage,
};
