import { loadSettings, saveSettings } from '@/storage/settings';
import { createFakeKeyValueStore } from '@/test/fakes/keyValueStore';
import { DEFAULT_SETTINGS } from '@/types/settings';

async function createStorage(text: string) {
  const storage = createFakeKeyValueStore();
  await storage.setItem('settings', text);
  return storage;
}

test('starts with history on, a limit of 200 and the clipboard unread', async () => {
  expect(await loadSettings(createFakeKeyValueStore())).toMatchObject({
    historyEnabled: true,
    historyLimit: 200,
    autoReadClipboard: false,
  });
});

test('merges a change into the stored settings', async () => {
  const storage = createFakeKeyValueStore();

  await saveSettings(storage, { tz: 'utc' });
  await saveSettings(storage, { historyLimit: 50 });

  expect(await loadSettings(storage)).toEqual({ ...DEFAULT_SETTINGS, tz: 'utc', historyLimit: 50 });
});

test('replaces only the invalid fields of a record', async () => {
  const record = {
    ...DEFAULT_SETTINGS,
    format: 1,
    tz: 'utc',
    appearance: 'sepia',
    dohUrl: 'http://example.test',
  };

  expect(await loadSettings(await createStorage(JSON.stringify(record)))).toEqual({
    ...DEFAULT_SETTINGS,
    tz: 'utc',
  });
});

test.each(['{"historyEn', '{}'])(
  'neither stores nor evicts history after reading the record %s',
  async (text) => {
    expect(await loadSettings(await createStorage(text))).toMatchObject({
      historyEnabled: false,
      historyLimit: 1000,
    });
  },
);

test('does not overwrite a record that cannot be read', async () => {
  const storage = await createStorage('{"format":1}');
  jest.spyOn(storage, 'getItem').mockRejectedValue(new Error('disk I/O error'));

  await expect(saveSettings(storage, { tz: 'utc' })).rejects.toThrow('disk I/O error');
  expect(storage.items.get('settings')).toBe('{"format":1}');
});

test('does not overwrite a record of a newer format', async () => {
  const storage = await createStorage('{"format":2}');

  await expect(saveSettings(storage, { tz: 'utc' })).rejects.toThrow('format 2');
  expect(storage.items.get('settings')).toBe('{"format":2}');
});
