import { NativeModules, Platform } from 'react-native';

const isAndroid = Platform.OS === 'android';
const CANCEL_ERROR = isAndroid ? 'cancelled' : 'NFCError:200';
const URI_RECORD = { tnf: 1, type: [0x55], id: '', payload: [0x04, ...Buffer.from('example.com')] };

/** The native module, below the library's real JavaScript. Each method ends with a callback(error, result). */
const nativeState = {
  isEnabled: true,
  isRegistered: false,
  tag: {},
  pendingRequest: null,
  requestOptions: null,
};

function settleRequest(error, technology?) {
  const callback = nativeState.pendingRequest;
  nativeState.pendingRequest = null;
  callback?.(error, technology);
}

const createMethod = (getResult: () => unknown = () => undefined) =>
  jest.fn((...parameters) => parameters.at(-1)(null, getResult()));

NativeModules.NfcManager = {
  addListener() {},
  removeListeners() {},
  start: createMethod(),
  isSupported: createMethod(() => false),
  isEnabled: createMethod(() => nativeState.isEnabled),
  hasTagEventRegistration: createMethod(() => nativeState.isRegistered),
  registerTagEvent: createMethod(() => (nativeState.isRegistered = true)),
  unregisterTagEvent: createMethod(() => (nativeState.isRegistered = false)),
  getTag: createMethod(() => nativeState.tag),
  cancelTechnologyRequest: createMethod(() => settleRequest(CANCEL_ERROR)),
  requestTechnology(_technologies, options, callback) {
    Object.assign(nativeState, { pendingRequest: callback, requestOptions: options });
  },
};

const { deviceNfc } = require('@/services/inputs/nfc');

/** Starts a read, runs `interact` once the native request is pending, and then ends it. */
async function readTag(interact: (controller: AbortController) => unknown) {
  const controller = new AbortController();
  const pendingResult = deviceNfc.readTag(controller.signal);
  await jest.advanceTimersByTimeAsync(0);
  await interact(controller);
  const result = await pendingResult;
  controller.abort();
  return result;
}

function presentTag(tag) {
  nativeState.tag = tag;
  settleRequest(null, 'Ndef');
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  nativeState.isEnabled = true;
});

test('reports missing hardware', async () => {
  expect(await deviceNfc.isSupported()).toBe(false);
});

test('returns the records of a tag', async () => {
  expect(await readTag(() => presentTag({ ndefMessage: [URI_RECORD] }))).toEqual({
    status: 'read',
    records: [{ label: 'URI record', text: 'https://example.com' }],
  });
});

test('uses reader mode, so that a URI on the tag never arrives as a link', async () => {
  await readTag((controller) => controller.abort());

  expect(nativeState.requestOptions).toMatchObject({ isReaderModeEnabled: true, readerModeFlags: 0x0f });
});

describe.each([
  ['a tag without a message', 'empty', () => presentTag({})],
  ['a tag that is not NDEF', 'not-ndef', () => settleRequest(null, null)],
  ["the user's cancel", 'canceled', () => settleRequest(CANCEL_ERROR)],
  ['an abort', 'canceled', (controller) => controller.abort()],
  ['a minute without a tag', 'timeout', () => jest.advanceTimersByTimeAsync(60_000)],
  ['a lost connection', 'failed', () => settleRequest('NFCError:100')],
])('%s', (_event, status, interact) => {
  test(`gives the status ${status}`, async () => {
    expect(await readTag(interact)).toEqual({ status });
  });

  test('releases the session', async () => {
    await readTag(interact);

    expect(NativeModules.NfcManager.cancelTechnologyRequest).toHaveBeenCalledTimes(1);
    expect(nativeState).toMatchObject({ isRegistered: false, pendingRequest: null });
  });
});

if (isAndroid) {
  test('reports that NFC is switched off', async () => {
    nativeState.isEnabled = false;

    expect(await readTag(() => {})).toEqual({ status: 'disabled' });
  });

  test('holds reader mode after a read, so that the system does not open the link', async () => {
    void deviceNfc.readTag(new AbortController().signal);
    await jest.advanceTimersByTimeAsync(0);

    presentTag({ ndefMessage: [URI_RECORD] });
    await jest.advanceTimersByTimeAsync(5000);

    expect(nativeState.isRegistered).toBe(true);
  });
} else {
  test("reports the system sheet's timeout", async () => {
    expect(await readTag(() => settleRequest('NFCError:201'))).toEqual({ status: 'timeout' });
  });
}
