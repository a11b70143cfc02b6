import { screen } from 'expo-router/testing-library';
import { createSampleResponse } from '@/test/fakes/sampleResponses';
import { seedPurchase } from '@/test/fakes/secureStorage';
import { createFakeServices } from '@/test/fakes/services';
import { pressControl, renderInspection } from '@/test/support/renderApp';

test.each([
  ['Wildcard present', 'an address', createSampleResponse],
  ['No wildcard', 'NXDOMAIN', () => ({ body: { Status: 3 } })],
])(
  'reads "%s" for *.example.test if the resolver answers with %s',
  async (expectedText, _, createResponse) => {
    const services = createFakeServices();
    services.networkActions.createResponse = createResponse;
    await seedPurchase(services.secureStorage);
    await renderInspection('*.example.test', services);
    await pressControl(/^Wildcard host/);

    await pressControl(/^Query DNS resolver for a wildcard/);

    expect(screen.getByRole('heading', { name: expectedText })).toBeOnTheScreen();
  },
);
