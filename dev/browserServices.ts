import type { Services } from '@/services';
import { deviceCoreServices } from '@/services/core';
import { CORE_SCENARIOS } from './scenarios/core';
import { HISTORY_SCENARIOS } from './scenarios/history';
import { createBrowserInputServices, INPUT_SCENARIOS } from './scenarios/inputs';
import { createBrowserLookupServices, LOOKUP_SCENARIOS } from './scenarios/lookups';

const SCENARIOS = { ...CORE_SCENARIOS, ...HISTORY_SCENARIOS, ...INPUT_SCENARIOS, ...LOOKUP_SCENARIOS };

/** Real storage and clipboard, fakes for what a browser lacks, and the states named in `?scenario=a,b`. */
export async function createBrowserServices(): Promise<Services> {
  const services: Services = {
    ...deviceCoreServices,
    haptics: { playTap() {}, playSuccess() {} },
    systemUi: { applyAppearance() {}, setBackgroundColor: deviceCoreServices.systemUi.setBackgroundColor },
    ...createBrowserInputServices(),
    ...createBrowserLookupServices(),
  };
  for (const name of new URLSearchParams(window.location.search).get('scenario')?.split(',') ?? []) {
    const applyScenario = SCENARIOS[name];
    if (!applyScenario)
      throw new Error(`unknown scenario "${name}"; expected one of ${Object.keys(SCENARIOS).join(', ')}`);
    await applyScenario(services);
  }
  return services;
}
