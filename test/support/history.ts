import { act, screen } from 'expo-router/testing-library';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { listAddressInspections, seedHistory } from '@/dev/sampleHistory';
import { loadIndex } from '@/storage/history/loadIndex';
import { createFakeServices } from '@/test/fakes/services';
import { advanceTime, pressControl, renderApp } from './renderApp';

/** Renders `path` over a history of 10.0.0.0 (the newest, `sample-0`), 10.0.0.1 and so on. */
export async function renderWithHistory(path: string, inspectionCount = 3) {
  const services = createFakeServices();
  await seedHistory(services.storage, listAddressInspections(inspectionCount));
  await renderApp(services, path);
  return services;
}

/** Drags the History row of the inspection `id` to the left by `distance`. */
export async function swipeRow(id: string, distance: number) {
  await act(async () =>
    fireGestureHandler(getByGestureTestId(`swipe-${id}`), [
      { state: State.BEGAN, translationX: 0 },
      { state: State.ACTIVE, translationX: -20 },
      { state: State.ACTIVE, translationX: -distance },
      { state: State.END, translationX: -distance },
    ]),
  );
  await advanceTime();
}

/** Unmounts the app and renders it again over the same `services`, on the tab `tabName`. */
export async function restartApp(services, tabName: string) {
  screen.unmount();
  await renderApp(services);
  await pressControl(tabName, 'tab');
}

/** Returns the previews of the visible rows whose input is an IPv4 address. */
export function listAddressRows() {
  return screen.queryAllByText(/^\d+\.\d+\.\d+\.\d+$/).map((text) => text.props.children.join(''));
}

export async function listStoredSources(services) {
  return (await loadIndex(services.storage)).entries.map(({ source }) => source);
}
