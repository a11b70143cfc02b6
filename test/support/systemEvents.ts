import { act } from 'expo-router/testing-library';
import { emitAppState } from '@/test/fakes/appState';
import { advanceTime } from './renderApp';

/** Runs `action` as an event from the system, and waits for the app to react. */
export async function fireSystemEvent(action: () => unknown) {
  await act(async () => void action());
  await advanceTime(1000);
  await advanceTime();
}

/** Sends the app to the background and brings it back. */
export function returnToApp(services) {
  return fireSystemEvent(() => {
    emitAppState('background');
    emitAppState('active');
    services.emitAppFocus({ isFromBackground: true });
  });
}
