import { createElement } from 'react';
import { View } from 'react-native';
import type { CameraPermission, FileContent, IncomingValue, NfcReadResult } from '@/types/inputs';

export const SCANNER_TEST_ID = 'scanner';

/** An event source that, like a share on a cold start, keeps events until there is a listener. */
function createEventSource<Event>() {
  const listeners = new Set<(event: Event) => void>();
  const pendingEvents: Event[] = [];
  return {
    subscribe(listener: (event: Event) => void) {
      listeners.add(listener);
      pendingEvents.splice(0).forEach(listener);
      return () => void listeners.delete(listener);
    },
    emit(event: Event) {
      if (listeners.size === 0) pendingEvents.push(event);
      [...listeners].forEach((listener) => listener(event));
    },
  };
}

export function createFakeInputServices() {
  const appFocus = createEventSource<{ isFromBackground: boolean }>();
  const incomingValues = createEventSource<IncomingValue>();
  return {
    camera: {
      getPermission: jest.fn(async (): Promise<CameraPermission> => 'granted'),
      requestPermission: jest.fn(async (): Promise<CameraPermission> => 'granted'),
      openSettings: jest.fn(async () => {}),
      Scanner: (props: object) => createElement(View, { ...props, testID: SCANNER_TEST_ID }),
    },
    files: {
      pickPhoto: jest.fn(async (): Promise<string | null> => 'file:///photo.jpg'),
      pickDocument: jest.fn(async (): Promise<string | null> => 'file:///document.txt'),
      consumeFile: jest.fn(async (_uri: string): Promise<FileContent> => ({ type: 'image', codeTexts: [] })),
      deleteLeftoverCopies: jest.fn(),
    },
    nfc: {
      isSupported: jest.fn(async () => true),
      readTag: jest.fn((_signal: AbortSignal) => new Promise<NfcReadResult>(() => {})),
      openSettings: jest.fn(async () => {}),
    },
    subscribeToAppFocus: appFocus.subscribe,
    subscribeToIncomingValues: incomingValues.subscribe,
    emitAppFocus: appFocus.emit,
    emitIncomingValue: incomingValues.emit,
  };
}
