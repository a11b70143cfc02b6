import type { Services } from '@/services';
import { createFakeBilling } from './fakeBilling';

/** The device services with a fake store. They load on demand because some throw at import in a browser. */
export function createPhoneServices(): Services {
  const { deviceServices } = require('@/services') as typeof import('@/services');
  return { ...deviceServices, billing: createFakeBilling(deviceServices.billing.listPrice) };
}
