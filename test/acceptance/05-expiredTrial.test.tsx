import { screen } from 'expo-router/testing-library';
import { seedTrial } from '@/test/fakes/secureStorage';
import { createFakeServices } from '@/test/fakes/services';
import { pressControl, renderInspection } from '@/test/support/renderApp';

test('opens Pro and sends no request if RDAP is tapped 15 days into the trial', async () => {
  const services = createFakeServices();
  await seedTrial(services.secureStorage, 15);
  await renderInspection('example.com', services);
  await pressControl(/^Domain/);

  await pressControl(/^Query registry RDAP \(network\).*locked/);

  expect(screen.getByRole('heading', { name: 'Trial ended' })).toBeOnTheScreen();
  expect(services.networkActions.requests).toEqual([]);
  expect(services.billing.calls).toEqual([]);
});
