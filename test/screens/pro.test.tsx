import { screen } from 'expo-router/testing-library';
import { seedTrial } from '@/test/fakes/secureStorage';
import { createFakeServices } from '@/test/fakes/services';
import { openDomainCard, RDAP_BUTTON } from '@/test/support/lookups';
import { pressControl, renderApp } from '@/test/support/renderApp';
import { returnToApp } from '@/test/support/systemEvents';

let services: ReturnType<typeof createFakeServices>;

beforeEach(() => {
  services = createFakeServices();
});

test('returns to the unlocked lookup after a purchase, without sending it', async () => {
  await seedTrial(services.secureStorage, 15);
  await openDomainCard(services);
  await pressControl(RDAP_BUTTON);

  await pressControl(/^Buy/);

  expect(
    screen.getByRole('button', { name: 'Query registry RDAP (network), rdap.verisign.com' }),
  ).toBeEnabled();
  expect(services.networkActions.requests).toEqual([]);
});

test.each([
  ['cancelled', /^Buy/, 'Pay once. Offline decoding is always free.'],
  ['pending', /^Buy/, /^Payment pending/],
  ['stalled', /^Buy/, 'Buying…'],
  ['unavailable', /^Buy/, 'Store unavailable, try later'],
  ['purchased', 'Restore', /^Nothing to restore/],
])(
  'with a store that answers %s, %s keeps the trial and shows %s',
  async (behavior, buttonName, expectedText) => {
    await seedTrial(services.secureStorage, 5);
    services.billing.behavior = behavior;
    await renderApp(services, '/pro');

    await pressControl(buttonName);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: '9 days left' })).toBeOnTheScreen();
  },
);

test('unlocks when the app returns after a pending payment has completed', async () => {
  services.billing.behavior = 'pending';
  await renderApp(services, '/pro');
  await pressControl(/^Buy/);
  services.billing.isOwned = true;

  await returnToApp(services);

  expect(screen.getByRole('heading', { name: 'You have Pro' })).toBeOnTheScreen();
});
