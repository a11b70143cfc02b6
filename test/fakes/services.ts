import { randomUUID } from 'node:crypto';
import { createFakeInputServices } from './inputServices';
import { createFakeKeyValueStore } from './keyValueStore';
import { createFakeLookupServices } from './lookupServices';

function createFakeClipboard() {
  let clipboardText = '';
  return {
    readText: jest.fn(async () => clipboardText),
    writeText: jest.fn(async (text: string) => {
      clipboardText = text;
    }),
  };
}

export function createFakeServices() {
  return {
    storage: createFakeKeyValueStore(),
    clipboard: createFakeClipboard(),
    haptics: { playTap: jest.fn(), playSuccess: jest.fn() },
    systemUi: { applyAppearance: jest.fn(), setBackgroundColor: jest.fn() },
    createId: () => randomUUID(),
    ...createFakeInputServices(),
    ...createFakeLookupServices(),
  };
}
