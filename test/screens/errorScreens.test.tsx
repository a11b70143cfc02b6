import { screen } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';
import { createFakeServices } from '@/test/fakes/services';
import { advanceTime, pressControl, renderApp, renderInspection } from '@/test/support/renderApp';

test('an unknown route leads back to Home', async () => {
  const { router } = await renderApp(createFakeServices(), '/no-such-screen');

  await pressControl('Go to Home');

  expect(router.getPathname()).toBe('/');
});

test('an error outside any screen leads back to Home', async () => {
  const services = createFakeServices();
  jest.mocked(console.error).mockImplementation(() => {});
  services.systemUi.applyAppearance.mockImplementationOnce(() => {
    throw new Error('fault in a provider');
  });
  await renderApp(services);

  await pressControl('Go to Home');
  await advanceTime();

  expect(screen.getByRole('button', { name: 'Paste' })).toBeOnTheScreen();
});

test('a screen that throws leads back to Home', async () => {
  await renderInspection('#ff6b35');
  jest.mocked(console.error).mockImplementation(() => {});
  jest.mocked(AccessibilityInfo.announceForAccessibility).mockImplementationOnce(() => {
    throw new Error('fault in an effect');
  });
  await pressControl('Colour');
  await pressControl('Copy RGB');

  await pressControl('Go to Home');

  expect(screen.getByRole('button', { name: 'Paste' })).toBeOnTheScreen();
});
