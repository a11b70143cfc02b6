import { act, fireEvent, screen } from 'expo-router/testing-library';
import { createFakeServices } from '@/test/fakes/services';
import { listStoredSources } from '@/test/support/history';
import { DNS_BUTTON } from '@/test/support/lookups';
import { advanceTime, pressControl, renderInspection } from '@/test/support/renderApp';

let lastTapTime = 0;

/** Taps `control` at the height `pageY`, `delay` milliseconds after the previous tap. */
async function tapControl(control, { delay = 1000, pageY = 200 } = {}) {
  lastTapTime += delay;
  const event = { timeStamp: lastTapTime, nativeEvent: { pageX: 100, pageY } };
  await act(async () => fireEvent.press(control, event));
  await advanceTime();
}

const getButton = (name) => screen.getByRole('button', { name });

test.each([
  ['ignores a quick second tap at the same position', { delay: 150 }, 0],
  ['accepts a later second tap at the same position', { delay: 400 }, 1],
  ['accepts a quick second tap at another position', { delay: 150, pageY: 260 }, 1],
])('the next screen %s', async (_, secondTap, expectedRequestCount) => {
  const { services } = await renderInspection('example.com');
  await tapControl(getButton(/^Domain/));

  await tapControl(getButton(DNS_BUTTON), secondTap);

  expect(services.networkActions.requests).toHaveLength(expectedRequestCount);
});

test('a double tap on "Inspect this" starts one child inspection', async () => {
  const services = createFakeServices();
  await renderInspection('8.8.8.8', services);
  await pressControl('IPv4 address');
  const button = getButton('Inspect this: Integer');

  await tapControl(button);
  await tapControl(button, { delay: 150 });

  expect(await listStoredSources(services)).toEqual(['child', 'paste']);
});
