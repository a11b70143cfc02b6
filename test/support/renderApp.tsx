import { router } from 'expo-router';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { ServicesProvider } from '@/contexts/ServicesContext';
import { installFakeAppState } from '@/test/fakes/appState';
import { createFakeServices } from '@/test/fakes/services';

/** Runs the promises and the timers that are due within `milliseconds`. */
export async function advanceTime(milliseconds = 100) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** Renders the real routes over `services`, with fake timers, and waits until the first screen is ready. */
export async function renderApp(services = createFakeServices(), initialUrl = '/') {
  installFakeAppState();
  const app = renderRouter('./app', {
    initialUrl,
    wrapper: ({ children }) => <ServicesProvider services={services}>{children}</ServicesProvider>,
  });
  await advanceTime();
  await advanceTime();
  return { services, router: app };
}

/** Presses the control with the accessible `name`, without coordinates, as a screen reader does. */
export async function firePress(name: string | RegExp, role = 'button') {
  await act(async () => fireEvent.press(screen.getByRole(role, { name }), { nativeEvent: {} }));
}

/** Presses the control with the accessible `name` and waits for the result. */
export async function pressControl(name: string | RegExp, role = 'button') {
  await firePress(name, role);
  await advanceTime();
}

export async function pasteValue(services: ReturnType<typeof createFakeServices>, value: string) {
  await services.clipboard.writeText(value);
  await pressControl('Paste');
}

export async function typeValue(value: string) {
  fireEvent.changeText(screen.getByLabelText('Type a value'), value);
  await pressControl('Inspect');
}

/** Renders the app and pastes `value`, which leaves Inspect open. */
export async function renderInspection(value: string, services = createFakeServices()) {
  const app = await renderApp(services);
  await pasteValue(services, value);
  return app;
}

export async function openRoute(href) {
  act(() => router.push(href));
  await advanceTime();
}

export function getHeading(name: string) {
  return screen.getByRole('heading', { name });
}
