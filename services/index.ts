import { type CoreServices, deviceCoreServices } from './core';
import { deviceInputServices, type InputServices } from './inputs';
import { deviceLookupServices, type LookupServices } from './lookups';

/** Everything that the app needs from the device. An entry point or a test passes it in. */
export type Services = CoreServices & InputServices & LookupServices;

export const deviceServices: Services = {
  ...deviceCoreServices,
  ...deviceInputServices,
  ...deviceLookupServices,
};
