import { EventEmitter } from 'node:events';
import { ShareIntentModule } from 'expo-share-intent';
import { AppState, Platform } from 'react-native';
import { subscribeToIncomingValues } from '@/services/inputs/incomingValues';

const isAndroid = Platform.OS === 'android';
const SHARE_LINK = 'legible://dataUrl=legibleShareKey?nonce=1#text';

const mockEvents = new EventEmitter();
const mockNativeState = { initialUrl: null, storedShare: null };

function mockAddListener(eventName, listener) {
  mockEvents.on(eventName, listener);
  return { remove: () => mockEvents.off(eventName, listener) };
}

jest.mock('expo-file-system', () => ({ Paths: { cache: { uri: 'file:///data/app/cache/' } } }));
jest.mock('expo-linking', () => ({
  addEventListener: mockAddListener,
  getLinkingURL: () => mockNativeState.initialUrl,
  clearInitialURL: () => (mockNativeState.initialUrl = null),
}));
jest.mock('expo-share-intent', () => ({
  ShareIntentModule: {
    addListener: mockAddListener,
    getShareIntent: jest.fn(async () => {
      if (mockNativeState.storedShare) mockEvents.emit('onChange', { value: mockNativeState.storedShare });
    }),
    clearShareIntent: () => (mockNativeState.storedShare = null),
  },
}));

function collectValues() {
  const values = [];
  subscribeToIncomingValues((value) => values.push(value));
  return values;
}

/** Stores `share` as the platform does before it starts or resumes the app. */
function storeShare(share) {
  mockNativeState.storedShare = isAndroid ? share : JSON.stringify(share);
  mockNativeState.initialUrl = isAndroid ? null : SHARE_LINK;
}

function sendShare(share) {
  storeShare(share);
  if (!isAndroid) mockEvents.emit('url', { url: SHARE_LINK });
  mockEvents.emit('change', 'active');
}

/** Android's module appends a stray pair to the list of files. */
function createAndroidFileShare(filePath) {
  return { files: [{ contentUri: 'content://documents/document/1', filePath }, ['type', 'file']] };
}

beforeEach(() => {
  mockEvents.removeAllListeners();
  Object.assign(mockNativeState, { initialUrl: null, storedShare: null });
  jest.spyOn(AppState, 'addEventListener').mockImplementation(mockAddListener);
});

describe('a share', () => {
  test('is delivered once on a cold start', () => {
    storeShare({ type: 'text', text: 'a%20b' });

    const values = collectValues();
    mockEvents.emit('change', 'active');

    expect(values).toEqual([{ type: 'text', text: 'a%20b' }]);
  });

  test('is delivered each time on a warm start, also with the same text', () => {
    const values = collectValues();

    sendShare({ type: 'text', text: 'same' });
    sendShare({ type: 'text', text: 'same' });

    expect(values).toHaveLength(2);
  });

  test('is removed from native storage after delivery', () => {
    collectValues();

    sendShare({ type: 'text', text: 'secret' });

    expect(mockNativeState.storedShare).toBeNull();
  });

  test('is reported as unreadable after an error event', () => {
    const values = collectValues();

    mockEvents.emit('onError', { value: 'empty uri for file sharing' });

    expect(values).toEqual([{ type: 'unreadable' }]);
  });

  test('is reported as unreadable once if the module rejects', async () => {
    ShareIntentModule.getShareIntent.mockRejectedValueOnce(new Error('java.lang.SecurityException'));
    storeShare({ files: [] });

    const values = collectValues();
    await new Promise(setImmediate);
    mockEvents.emit('change', 'active');

    expect(values).toEqual([{ type: 'unreadable' }]);
  });

  const ANDROID_SHARES = [
    [
      'a cached copy',
      createAndroidFileShare('/data/app/cache/a #1.png'),
      { type: 'file', uri: 'file:///data/app/cache/a%20%231.png' },
    ],
    [
      'an original',
      createAndroidFileShare('/storage/emulated/0/a.png'),
      { type: 'file', uri: 'content://documents/document/1' },
    ],
    ['missing text', { type: 'text', text: null }, { type: 'unreadable' }],
  ];
  const IOS_SHARES = [
    [
      'a web URL',
      { weburls: [{ url: 'https://example.com/', meta: '' }] },
      { type: 'text', text: 'https://example.com/' },
    ],
    ['an image', { files: [{ path: 'file:///group/a.png' }] }, { type: 'file', uri: 'file:///group/a.png' }],
  ];

  test.each(isAndroid ? ANDROID_SHARES : IOS_SHARES)('of %s is converted', (_kind, share, expectedValue) => {
    const values = collectValues();

    sendShare(share);

    expect(values).toEqual([expectedValue]);
  });
});

describe('a link', () => {
  test('that launched the app is delivered once', () => {
    mockNativeState.initialUrl = 'legible://inspect?text=a%2520b';

    expect(collectValues()).toEqual([{ type: 'text', text: 'a%20b' }]);
    expect(collectValues()).toEqual([]);
  });

  test('is delivered on a warm start', () => {
    const values = collectValues();

    mockEvents.emit('url', { url: 'legible://inspect?text=1' });

    expect(values).toEqual([{ type: 'text', text: '1' }]);
  });

  test.each(['legible://scan', 'exp+legible://expo-development-client/?url=http%3A%2F%2Flocalhost%3A8081'])(
    'to %s is ignored',
    (url) => {
      const values = collectValues();

      mockEvents.emit('url', { url });

      expect(values).toEqual([]);
    },
  );
});
