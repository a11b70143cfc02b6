import type { LookupServices } from '@/services/lookups';
import type { Scenarios } from './scenario';

export function createBrowserLookupServices(): LookupServices {
  return {};
}

export const LOOKUP_SCENARIOS: Scenarios = {};
