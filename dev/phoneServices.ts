import type { Services } from '@/services';

/** The device services. They load on demand because some of them throw at import in a browser. */
export function createPhoneServices(): Services {
  const { deviceServices } = require('@/services') as typeof import('@/services');
  return deviceServices;
}
