import { flattenCards, inspectValue } from '@/engine';
import { describeInspection } from '@/storage/history/describeInspection';
import { HistoryStore } from '@/storage/history/historyStore';
import type { KeyValueStore } from '@/storage/keyValueStore';
import { MAX_HISTORY_LIMIT } from '@/types/settings';
import { createLayeredSample, createSampleJwt } from './sampleValues';

const MILLISECONDS_PER_MINUTE = 60_000;

type SampleInspection = { input: string; ageInMinutes: number };

export function listSampleInspections(): SampleInspection[] {
  return [
    { input: createSampleJwt(-3), ageInMinutes: 2 },
    { input: createLayeredSample(), ageInMinutes: 14 },
    { input: '8.8.8.8', ageInMinutes: 70 },
    { input: 'postgres://app:correct-horse-7@db.example.com:5432/orders', ageInMinutes: 190 },
    { input: '#ff6b35', ageInMinutes: 1440 },
    { input: 'DE89 3704 0044 0532 0130 00', ageInMinutes: 1500 },
    { input: '*/15 9-17 * * 1-5', ageInMinutes: 2900 },
    { input: 'WIFI:T:WPA;S:Office Guest;P:sample-passphrase;;', ageInMinutes: 2950 },
    { input: 'https://example.com/login?next=%2Faccount', ageInMinutes: 7300 },
    { input: '{\n  "port": 8080,\n  "debug": false\n}', ageInMinutes: 7400 },
    { input: '0192f4a1-7c3e-7b20-9d11-5a6f0c8e2b47', ageInMinutes: 600_000 },
  ];
}

/** Stores `samples`, which are newest first, with the ids `sample-0`, `sample-1` and so on. */
export async function seedHistory(storage: KeyValueStore, samples: SampleInspection[]): Promise<void> {
  const store = new HistoryStore(storage, { historyEnabled: true, historyLimit: MAX_HISTORY_LIMIT });
  await store.clearHistory();
  const now = new Date();
  for (const [index, { input, ageInMinutes }] of [...samples.entries()].reverse()) {
    const cards = inspectValue(input, { now, timeZone: 'local' });
    await store.addInspection(
      {
        id: `sample-${index}`,
        input,
        source: 'paste',
        parentId: null,
        createdAt: new Date(now.getTime() - ageInMinutes * MILLISECONDS_PER_MINUTE).toISOString(),
        detectedKinds: [...new Set(flattenCards(cards).map((card) => card.kind))],
      },
      describeInspection(input, cards),
    );
  }
}

/** `count` private addresses, an hour apart. */
export function listAddressInspections(count: number): SampleInspection[] {
  return Array.from({ length: count }, (_, index) => ({
    input: `10.0.${Math.floor(index / 256)}.${index % 256}`,
    ageInMinutes: index * 60,
  }));
}
