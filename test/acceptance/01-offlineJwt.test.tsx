import { screen } from 'expo-router/testing-library';
import { createSampleJwt } from '@/dev/sampleValues';
import { createFakeServices } from '@/test/fakes/services';
import { recordRequests } from '@/test/support/recordRequests';
import { pressControl, renderInspection } from '@/test/support/renderApp';

test('shows the algorithm, the claims and "Expired" for a pasted JWT with a past expiry', async () => {
  await renderInspection(createSampleJwt(-3));

  const card = screen.getByRole('button', { name: 'JWT' });
  expect(card).toHaveTextContent(/Expired 3 days ago · HS256/);
  expect(card).toHaveTextContent(/"scope": "read write"/);
});

test('decodes a JWT without a request', async () => {
  const services = createFakeServices();
  const getRequests = recordRequests(services);

  await renderInspection(createSampleJwt(-3), services);
  await pressControl('JWT');

  expect(getRequests()).toEqual([]);
});
