import { screen } from 'expo-router/testing-library';
import { createFakeServices } from '@/test/fakes/services';
import { recordRequests } from '@/test/support/recordRequests';
import { pressControl, renderInspection } from '@/test/support/renderApp';

test('shows the country name and flag of a public IPv4 address', async () => {
  await renderInspection('8.8.8.8');

  expect(screen.getByRole('button', { name: 'IPv4 address' })).toHaveTextContent(/🇺🇸 United States/);
});

test('locates an address without a request', async () => {
  const services = createFakeServices();
  const getRequests = recordRequests(services);

  await renderInspection('8.8.8.8', services);
  await pressControl('IPv4 address');

  expect(getRequests()).toEqual([]);
});
