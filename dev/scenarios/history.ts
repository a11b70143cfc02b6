import type { Services } from '@/services';
import { deviceCoreServices } from '@/services/core';
import type { KeyValueStore } from '@/storage/keyValueStore';
import { saveSettings } from '@/storage/settings';
import { listAddressInspections, listSampleInspections, seedHistory } from '@/dev/sampleHistory';
import type { Scenarios } from './scenario';

function breakStorageMethod(services: Services, method: keyof KeyValueStore): void {
  services.storage = {
    ...services.storage,
    [method]: () => Promise.reject(new Error(`sample ${method} failure`)),
  };
}

export const HISTORY_SCENARIOS: Scenarios = {
  // Writes to the underlying storage, so that it also works after `storage-full`.
  light: () => saveSettings(deviceCoreServices.storage, { appearance: 'light' }),
  history: ({ storage }) => seedHistory(storage, listSampleInspections()),
  'history-full': ({ storage }) => seedHistory(storage, listAddressInspections(200)),
  'history-off': ({ storage }) => saveSettings(storage, { historyEnabled: false }),
  'history-newer-format': ({ storage }) => storage.setItem('history:2:sample', '{}'),
  'history-unreadable': (services) => breakStorageMethod(services, 'getAllKeys'),
  'storage-full': (services) => breakStorageMethod(services, 'setItem'),
};
