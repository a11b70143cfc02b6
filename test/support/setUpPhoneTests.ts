import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));

// @exodus/bytes takes a global Buffer as proof of Node's full TextDecoder. A phone has no Buffer, and these
// presets install Expo's UTF-8-only TextDecoder, so the library must load without it.
const nodeBuffer = globalThis.Buffer;
globalThis.Buffer = undefined;
require('@exodus/bytes/utf16.js');
globalThis.Buffer = nodeBuffer;

// A warning from React or a library is a fault, so it fails the test that caused it.
let consoleMessages: string[] = [];

beforeEach(() => {
  consoleMessages = [];
  for (const method of ['error', 'warn'] as const) {
    jest
      .spyOn(console, method)
      .mockImplementation((...values) => void consoleMessages.push(values.join(' ')));
  }
});

afterEach(() => {
  expect(consoleMessages).toEqual([]);
});
