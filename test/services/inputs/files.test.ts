import { scanFromURLAsync } from 'expo-camera';
import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Platform } from 'react-native';
import { createImageSource, drawPhoto } from '@/dev/samplePhoto';
import { deviceFiles } from '@/services/inputs/files';
import { encodeModules } from '@/test/imaging/encodeModules';

const mockDisk = new Map<string, Uint8Array>();

jest.mock('expo-camera', () => ({ scanFromURLAsync: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { PNG: 'png' },
}));
jest.mock('expo-file-system', () => {
  const listUris = (prefix) => [...mockDisk.keys()].filter((uri) => uri.startsWith(prefix));
  function createEntry(...segments) {
    const uri = segments.join('/');
    return {
      name: uri.split('/').at(-1),
      get exists() {
        return listUris(uri).length > 0;
      },
      get size() {
        return mockDisk.get(uri).length;
      },
      bytes: async () => new Uint8Array(mockDisk.get(uri)),
      open: () => ({
        readBytes: (count) => new Uint8Array(mockDisk.get(uri).subarray(0, count)),
        close() {},
      }),
      list: () => listUris(`${uri}/`).map((entryUri) => createEntry(entryUri)),
      delete: () => listUris(uri).forEach((entryUri) => mockDisk.delete(entryUri)),
    };
  }
  return {
    File: createEntry,
    Directory: createEntry,
    FileMode: { ReadOnly: 'r' },
    Paths: { cache: 'file:///cache', appleSharedContainers: { group: createEntry('file:///group') } },
  };
});

const PHOTO_URI = 'file:///cache/ImagePicker/photo.jpg';
const TEXT_URI = 'file:///cache/DocumentPicker/notes.txt';

/** Makes the manipulator hold `photo`, and save each rendering as a file in its cache directory. */
function mockManipulator(photo) {
  const source = createImageSource(photo);
  ImageManipulator.manipulate.mockImplementation(() => {
    let crop;
    let size = { width: photo.width, height: photo.height };
    const context = {
      crop({ originX, originY, width, height }) {
        crop = { x: originX, y: originY, width, height };
        return context;
      },
      resize(outputSize) {
        size = outputSize;
        return context;
      },
      release() {},
      renderAsync: async () => ({
        ...size,
        release() {},
        async saveAsync() {
          const uri = 'file:///cache/ImageManipulator/rendering.png';
          mockDisk.set(uri, await source.renderPng(crop, size));
          return { uri };
        },
      }),
    };
    return context;
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  mockDisk.clear();
});

test.each([
  ['pickPhoto', launchImageLibraryAsync],
  ['pickDocument', getDocumentAsync],
])('%s returns null when canceled', async (method, picker) => {
  picker.mockResolvedValue({ canceled: true, assets: null });

  expect(await deviceFiles[method]()).toBeNull();
});

test('asks for a copy of a document only on Android, because iOS makes its own', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: TEXT_URI }] });

  expect(await deviceFiles.pickDocument()).toBe(TEXT_URI);
  expect(getDocumentAsync).toHaveBeenCalledWith({ copyToCacheDirectory: Platform.OS === 'android' });
});

test("decodes a UTF-16 file under Expo's runtime", async () => {
  mockDisk.set(TEXT_URI, Buffer.from('\ufeffGrüße\r\n', 'utf16le'));

  expect(await deviceFiles.consumeFile(TEXT_URI)).toEqual({ type: 'text', text: 'Grüße\n' });
});

test('deletes the copy after reading it', async () => {
  mockDisk.set(TEXT_URI, Buffer.from('text'));

  await deviceFiles.consumeFile(TEXT_URI);

  expect(mockDisk.size).toBe(0);
});

test("never deletes the user's original behind a content URI", async () => {
  mockDisk.set('content://documents/1', Buffer.from('text'));

  await deviceFiles.consumeFile('content://documents/1');

  expect(mockDisk.size).toBe(1);
});

test('deletes leftover copies, and keeps a share that is waiting', () => {
  for (const uri of [PHOTO_URI, TEXT_URI, 'file:///group/screenshot_1.png', 'file:///group/shared.png'])
    mockDisk.set(uri, Buffer.from('x'));

  deviceFiles.deleteLeftoverCopies();

  expect([...mockDisk.keys()]).toEqual(['file:///group/shared.png']);
});

describe('an image', () => {
  beforeEach(() => mockDisk.set(PHOTO_URI, Buffer.from('ffd8ffe0', 'hex')));

  test('gives the distinct raw texts of the native scan', async () => {
    const wifiCode = { type: 256, data: 'Guest', raw: 'WIFI:S:Guest;;' };
    scanFromURLAsync.mockResolvedValue([
      wifiCode,
      wifiCode,
      { type: 1024, data: '04252614', raw: '04252614' },
    ]);

    expect(await deviceFiles.consumeFile(PHOTO_URI)).toEqual({
      type: 'image',
      codeTexts: ['WIFI:S:Guest;;', '042100005264'],
    });
  });

  test.each([
    ['finds nothing', 'azteccode', async () => []],
    ['is unavailable', 'qrcode', () => Promise.reject(new Error('MLKit is not available'))],
  ])('is decoded from pixels when the native scan %s', async (_outcome, symbology, scanNatively) => {
    scanFromURLAsync.mockImplementation(scanNatively);
    const label = { modules: encodeModules(symbology, 'Grüße'), centerX: 80, centerY: 80, moduleSize: 5 };
    mockManipulator(drawPhoto({ width: 160, height: 160, background: 'white', labels: [label] }));

    expect(await deviceFiles.consumeFile(PHOTO_URI)).toEqual({ type: 'image', codeTexts: ['Grüße'] });
    expect(mockDisk.size).toBe(0);
  });

  test('that is damaged is rejected, and its copy is deleted', async () => {
    scanFromURLAsync.mockRejectedValue(new Error('Could not get the image'));
    ImageManipulator.manipulate.mockReturnValue({
      renderAsync: () => Promise.reject(new Error('Could not load the image')),
      release() {},
    });

    await expect(deviceFiles.consumeFile(PHOTO_URI)).rejects.toThrow('Could not load the image');
    expect(mockDisk.size).toBe(0);
  });
});
