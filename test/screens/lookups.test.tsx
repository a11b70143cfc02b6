import { QueryClient } from '@tanstack/react-query';
import { screen } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';
import { saveSettings } from '@/storage/settings';
import { createFakeServices } from '@/test/fakes/services';
import { DNS_BUTTON, openDomainCard, RDAP_BUTTON } from '@/test/support/lookups';
import { advanceTime, openRoute, pressControl, renderApp } from '@/test/support/renderApp';

let services: ReturnType<typeof createFakeServices>;

beforeEach(() => {
  services = createFakeServices();
});

test('states the terms of the trial until the trial starts', async () => {
  await openDomainCard(services);
  expect(screen.getByText(/starts a free 14-day trial.*\$9\.99/)).toBeOnTheScreen();

  await pressControl(DNS_BUTTON);

  expect(screen.queryByText(/14-day trial/)).toBeNull();
});

test('names and uses the resolver from Settings', async () => {
  const dohUrl = 'https://resolver.test/query';
  await saveSettings(services.storage, { resolver: 'doh', dohUrl });
  await openDomainCard(services);

  await pressControl('Query DNS resolver (network), resolver.test');

  expect(services.networkActions.requests).toEqual([
    { action: 'dns', target: 'example.com', resolverUrl: dohUrl },
  ]);
});

test('shows its result with a timestamp after a restart', async () => {
  const { router: app } = await openDomainCard(services);
  await pressControl(RDAP_BUTTON);
  const cardUrl = app.getPathnameWithParams();
  screen.unmount();

  await renderApp(services, cardUrl);

  expect(screen.getByText('Sample Registrar, Inc.')).toBeOnTheScreen();
  expect(screen.getByText(/^Answered .*\d\d:\d\d:\d\d/)).toBeOnTheScreen();
  expect(services.networkActions.requests).toHaveLength(1);
});

test('offers "Inspect this" for a value in its result', async () => {
  await openDomainCard(services);
  await pressControl(DNS_BUTTON);

  await pressControl('Inspect this: A · 5 min');

  expect(screen.getByRole('button', { name: /^IPv4/ })).toHaveTextContent(/203\.0\.113\.34/);
});

test('stays pending if its screen is reopened', async () => {
  services.networkActions.createResponse = () => new Promise(() => {});
  await openDomainCard(services);
  await pressControl(RDAP_BUTTON);

  await pressControl('Back');
  await pressControl(/^Domain/);

  expect(screen.getByRole('button', { name: /Waiting for rdap.verisign.com/ })).toBeDisabled();
});

test('shows and announces a timeout', async () => {
  services.networkActions.createResponse = () => new Promise(() => {});
  await openDomainCard(services);

  await pressControl(RDAP_BUTTON);
  await advanceTime(10_000);

  expect(screen.getByText('No response from rdap.verisign.com')).toBeOnTheScreen();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'No response from rdap.verisign.com',
  );
});

test('shows "You\'re offline" and keeps the earlier result', async () => {
  await openDomainCard(services);
  await pressControl(DNS_BUTTON);
  services.connectivity.isOffline.mockResolvedValue(true);

  await pressControl(DNS_BUTTON);

  expect(screen.getByText("You're offline")).toBeOnTheScreen();
  expect(screen.getByText('203.0.113.34')).toBeOnTheScreen();
});

test('has no button for a TLD without an RDAP server', async () => {
  await openDomainCard(services, 'www.ejemplo.es');

  expect(screen.getByText('No RDAP server for .es')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: RDAP_BUTTON })).toBeNull();
});

describe('the query cache', () => {
  /** Opens a domain card, and returns a function that lists the keys of the cached lookups. */
  async function openObservedCard() {
    const mountClient = jest.spyOn(QueryClient.prototype, 'mount');
    await openDomainCard(services);
    const queryClient = mountClient.mock.contexts.at(-1);
    return () =>
      [...queryClient.getQueryCache().getAll(), ...queryClient.getMutationCache().getAll()]
        .map(({ options }) => options.queryKey ?? options.mutationKey)
        .filter(([type]) => type === 'actionResult');
  }

  test('drops a result soon after its screen closes', async () => {
    const listCachedKeys = await openObservedCard();
    await pressControl(RDAP_BUTTON);

    await pressControl('Back');
    await advanceTime(3000);

    expect(listCachedKeys()).toEqual([]);
  });

  test('does not keep a result that arrives after its inspection was deleted', async () => {
    services.networkActions.createResponse = () => new Promise(() => {});
    const listCachedKeys = await openObservedCard();
    await pressControl(RDAP_BUTTON);

    await openRoute('/history/clear');
    await pressControl('Clear all');
    await advanceTime(10_000);
    await advanceTime(3000);

    expect(listCachedKeys()).toEqual([]);
  });
});
