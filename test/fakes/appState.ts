import { AppState } from 'react-native';

const listeners = new Set<(state: string) => void>();

/** Replaces React Native's inert mock of `AppState` with one that `emitAppState` controls. */
export function installFakeAppState() {
  listeners.clear();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((eventName, listener) => {
    if (eventName === 'change') listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
}

export function emitAppState(state: 'active' | 'background') {
  listeners.forEach((listener) => listener(state));
}
