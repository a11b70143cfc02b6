import { EventEmitter } from 'node:events';
import { AppState, Platform } from 'react-native';
import { subscribeToAppFocus } from '@/services/inputs/appFocus';

const isAndroid = Platform.OS === 'android';
const appEvents = new EventEmitter();
const listener = jest.fn();
let unsubscribe;

function returnFromBackground() {
  appEvents.emit('change', 'background');
  appEvents.emit('change', 'active');
  if (isAndroid) appEvents.emit('focus');
}

function dismissSystemPanel() {
  if (isAndroid) appEvents.emit('focus');
  else ['inactive', 'active'].forEach((state) => appEvents.emit('change', state));
}

beforeEach(() => {
  listener.mockClear();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((eventName, handler) => {
    appEvents.on(eventName, handler);
    return { remove: () => appEvents.off(eventName, handler) };
  });
  unsubscribe = subscribeToAppFocus(listener);
});

afterEach(() => unsubscribe());

test('reports a return from the background once', () => {
  returnFromBackground();

  expect(listener.mock.calls).toEqual([[{ isFromBackground: true }]]);
});

test('does not report a dismissed system panel as a return from the background', () => {
  returnFromBackground();

  dismissSystemPanel();

  expect(listener).toHaveBeenLastCalledWith({ isFromBackground: false });
});

test('reports nothing after unsubscribing', () => {
  unsubscribe();

  returnFromBackground();

  expect(listener).not.toHaveBeenCalled();
});
