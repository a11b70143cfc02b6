import { EventEmitter } from 'node:events';
import { AppState, Platform } from 'react-native';
import { subscribeToAppFocus } from '@/services/inputs/appFocus';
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
    getShareIntent: () =>
      mockNativeState.storedShare && mockEvents.emit('onChange', { value: mockNativeState.storedShare }),
    clearShareIntent: () => (mockNativeState.storedShare = null),
  },
}));

function collectEvents(subscribe = subscribeToIncomingValues) {
  const events = [];
  subscribe((event) => events.push(event));
  return events;
}

/** Stores `share` as the platform does before it starts the app. */
function storeShare(share) {
  mockNativeState.storedShare = isAndroid ? share : JSON.stringify(share);
  mockNativeState.initialUrl = isAndroid ? null : SHARE_LINK;
}

function sendShare(share) {
  storeShare(share);
  if (isAndroid) mockEvents.emit('onChange', { value: share });
  else mockEvents.emit('url', { url: SHARE_LINK });
}

function emitActivation() {
  mockEvents.emit('change', 'active');
  if (isAndroid) mockEvents.emit('focus');
}

beforeEach(() => {
  mockEvents.removeAllListeners();
  Object.assign(mockNativeState, { initialUrl: null, storedShare: null });
  jest.spyOn(AppState, 'addEventListener').mockImplementation(mockAddListener);
});

describe('incoming values', () => {
  test('delivers a share on a cold start once', () => {
    storeShare({ type: 'text', text: 'a%20b' });

    const values = collectEvents();
    emitActivation();

    expect(values).toEqual([{ type: 'text', text: 'a%20b' }]);
    expect(collectEvents()).toEqual([]);
  });

  test('delivers each share on a warm start, also of the same text', () => {
    const values = collectEvents();

    sendShare({ type: 'text', text: 'same' });
    sendShare({ type: 'text', text: 'same' });

    expect(values).toHaveLength(2);
  });

  test('delivers the link that launched the app once', () => {
    mockNativeState.initialUrl = 'legible://inspect?text=a%2520b';

    expect(collectEvents()).toEqual([{ type: 'text', text: 'a%20b' }]);
    expect(collectEvents()).toEqual([]);
  });

  test('delivers an inspect link on a warm start and ignores other links', () => {
    const values = collectEvents();

    mockEvents.emit('url', { url: 'legible://scan' });
    mockEvents.emit('url', { url: 'legible://inspect?text=1' });

    expect(values).toEqual([{ type: 'text', text: '1' }]);
  });

  test('reports a native error as unreadable', () => {
    const values = collectEvents();

    mockEvents.emit('onError', { value: 'empty uri for file sharing' });

    expect(values).toEqual([{ type: 'unreadable' }]);
  });

  const CONTENT_URI = 'content://media/1';
  const ANDROID_SHARES = [
    [
      'a cached copy',
      { files: [{ contentUri: CONTENT_URI, filePath: '/data/app/cache/a #1.png' }] },
      { type: 'file', uri: 'file:///data/app/cache/a%20%231.png' },
    ],
    [
      'an original',
      { files: [{ contentUri: CONTENT_URI, filePath: '/storage/emulated/0/a.png' }] },
      { type: 'file', uri: CONTENT_URI },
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

  test.each(isAndroid ? ANDROID_SHARES : IOS_SHARES)(
    'converts a share of %s',
    (_kind, share, expectedValue) => {
      const values = collectEvents();

      sendShare(share);

      expect(values).toEqual([expectedValue]);
    },
  );
});

test('app focus tells a return from the background from a dismissed prompt', () => {
  const events = collectEvents(subscribeToAppFocus);

  mockEvents.emit('change', 'background');
  emitActivation();
  mockEvents.emit(isAndroid ? 'blur' : 'change', 'inactive');
  emitActivation();

  expect(events).toEqual([{ isFromBackground: true }, { isFromBackground: false }]);
});
