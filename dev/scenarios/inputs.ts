import type { InputServices } from '@/services/inputs';
import type { Scenarios } from './scenario';

export function createBrowserInputServices(): InputServices {
  return {};
}

export const INPUT_SCENARIOS: Scenarios = {};
