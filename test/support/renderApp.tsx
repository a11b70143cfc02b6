import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { ServicesProvider } from '@/contexts/ServicesContext';
import { createFakeServices } from '@/test/fakes/services';

/** Runs the promises and the timers that are due within `milliseconds`. */
export async function advanceTime(milliseconds = 100) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** Renders the real routes over `services`, with fake timers, and waits until the first screen is ready. */
export async function renderApp(services = createFakeServices(), initialUrl = '/') {
  const router = renderRouter('./app', {
    initialUrl,
    wrapper: ({ children }) => <ServicesProvider services={services}>{children}</ServicesProvider>,
  });
  await advanceTime();
  await advanceTime();
  return { services, router };
}

/** Presses the control with the accessible `name` and waits for the result. */
export async function press(name: string | RegExp, role = 'button') {
  await act(async () => fireEvent.press(screen.getByRole(role, { name })));
  await advanceTime();
}

export async function pasteValue(services: ReturnType<typeof createFakeServices>, value: string) {
  await services.clipboard.writeText(value);
  await press('Paste');
}

export async function typeValue(value: string) {
  fireEvent.changeText(screen.getByLabelText('Type a value'), value);
  await press('Inspect');
}

/** Renders the app and pastes `value`, which leaves Inspect open. */
export async function renderInspection(value: string, services = createFakeServices()) {
  const app = await renderApp(services);
  await pasteValue(services, value);
  return app;
}
