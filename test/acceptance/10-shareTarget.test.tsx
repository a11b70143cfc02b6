import { screen } from 'expo-router/testing-library';
import { createFakeServices } from '@/test/fakes/services';
import { renderApp } from '@/test/support/renderApp';

test('opens on Inspect with URL and domain cards when a URL is shared to the closed app', async () => {
  const services = createFakeServices();
  services.emitIncomingValue({ type: 'text', text: 'https://example.com/docs?page=2' });

  await renderApp(services);

  expect(screen.getByRole('heading', { name: 'Inspect' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'URL' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Domain' })).toHaveTextContent(/example\.com/);
});
