import { readdirSync } from 'node:fs';
import { onlineManager, QueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { AccessibilityInfo, AppState } from 'react-native';
import { saveSettings } from '@/storage/settings';
import { seedPurchase, seedTrial } from '@/test/fakes/secureStorage';
import { createFakeServices } from '@/test/fakes/services';
import { recordRequests } from '@/test/support/recordRequests';
import { advanceTime, press, renderApp, renderInspection } from '@/test/support/renderApp';

const DNS_BUTTON = /^Query DNS resolver/;
const RDAP_BUTTON = /^Query registry RDAP/;

let services: ReturnType<typeof createFakeServices>;
let appStateListeners: Set<(state: string) => void>;

beforeEach(() => {
  services = createFakeServices();
  appStateListeners = new Set();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((eventName, listener) => {
    if (eventName === 'change') appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

async function openDomainCard(domain = 'example.com') {
  const app = await renderInspection(domain, services);
  await press(/^Domain/);
  return app;
}

async function openRoute(href) {
  act(() => router.push(href));
  await advanceTime();
}

async function returnFromBackground() {
  await act(async () => {
    for (const state of ['background', 'active']) appStateListeners.forEach((listener) => listener(state));
    services.emitAppFocus({ isFromBackground: true });
  });
  await advanceTime();
}

async function reconnect() {
  await act(async () => {
    onlineManager.setOnline(false);
    onlineManager.setOnline(true);
  });
  await advanceTime(60_000);
}

describe('a lookup', () => {
  test('states the terms of the trial until the trial starts', async () => {
    await openDomainCard();
    expect(screen.getByText(/starts a free 14-day trial.*\$9\.99/)).toBeOnTheScreen();

    await press(DNS_BUTTON);

    expect(screen.queryByText(/14-day trial/)).toBeNull();
  });

  test('names and uses the resolver from Settings', async () => {
    const dohUrl = 'https://resolver.test/query';
    await saveSettings(services.storage, { resolver: 'doh', dohUrl });
    await openDomainCard();

    await press('Query DNS resolver (network), resolver.test');

    expect(services.networkActions.requests).toEqual([
      { action: 'dns', target: 'example.com', resolverUrl: dohUrl },
    ]);
  });

  test('shows its result with a timestamp after a restart', async () => {
    const { router: app } = await openDomainCard();
    await press(RDAP_BUTTON);
    const cardUrl = app.getPathnameWithParams();
    screen.unmount();

    await renderApp(services, cardUrl);

    expect(screen.getByText('Sample Registrar, Inc.')).toBeOnTheScreen();
    expect(screen.getByText(/^Answered .*\d\d:\d\d:\d\d/)).toBeOnTheScreen();
    expect(services.networkActions.requests).toHaveLength(1);
  });

  test('offers "Inspect this" for a value in its result', async () => {
    await openDomainCard();
    await press(DNS_BUTTON);

    await press('Inspect this: A · 5 min');

    expect(screen.getByRole('button', { name: /^IPv4/ })).toHaveTextContent(/203\.0\.113\.34/);
  });

  test('stays pending if its screen is reopened', async () => {
    services.networkActions.respond = () => new Promise(() => {});
    await openDomainCard();
    await press(RDAP_BUTTON);

    await press('Back');
    await press(/^Domain/);

    expect(screen.getByRole('button', { name: /Waiting for rdap.verisign.com/ })).toBeDisabled();
  });

  test('shows and announces a timeout', async () => {
    services.networkActions.respond = () => new Promise(() => {});
    await openDomainCard();

    await press(RDAP_BUTTON);
    await advanceTime(10_000);

    expect(screen.getByText('No response from rdap.verisign.com')).toBeOnTheScreen();
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'No response from rdap.verisign.com',
    );
  });

  test('shows "You\'re offline" and keeps the earlier result', async () => {
    await openDomainCard();
    await press(DNS_BUTTON);
    services.connectivity.isOffline.mockResolvedValue(true);

    await press(DNS_BUTTON);

    expect(screen.getByText("You're offline")).toBeOnTheScreen();
    expect(screen.getByText('203.0.113.34')).toBeOnTheScreen();
  });

  test('has no button for a TLD without an RDAP server', async () => {
    await openDomainCard('www.ejemplo.es');

    expect(screen.getByText('No RDAP server for .es')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: RDAP_BUTTON })).toBeNull();
  });
});

describe('the query cache', () => {
  /** Opens a domain card, and returns a function that lists the keys of the cached lookups. */
  async function openObservedCard() {
    const mountClient = jest.spyOn(QueryClient.prototype, 'mount');
    await openDomainCard();
    const queryClient = mountClient.mock.contexts.at(-1);
    return () =>
      [...queryClient.getQueryCache().getAll(), ...queryClient.getMutationCache().getAll()]
        .map(({ options }) => options.queryKey ?? options.mutationKey)
        .filter(([type]) => type === 'actionResult');
  }

  test('drops a result soon after its screen closes', async () => {
    const listCachedKeys = await openObservedCard();
    await press(RDAP_BUTTON);

    await press('Back');
    await advanceTime(3000);

    expect(listCachedKeys()).toEqual([]);
  });

  test('does not keep a result that arrives after its inspection was deleted', async () => {
    services.networkActions.respond = () => new Promise(() => {});
    const listCachedKeys = await openObservedCard();
    await press(RDAP_BUTTON);

    await openRoute('/history/clear');
    await press('Clear all');
    await advanceTime(10_000);
    await advanceTime(3000);

    expect(listCachedKeys()).toEqual([]);
  });
});

describe('Pro', () => {
  test('returns to the unlocked lookup after a purchase, without sending it', async () => {
    await seedTrial(services.secureStorage, 15);
    await openDomainCard();
    await press(RDAP_BUTTON);

    await press(/^Buy/);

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

      await press(buttonName);

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
      expect(screen.getByRole('heading', { name: '9 days left' })).toBeOnTheScreen();
    },
  );

  test('unlocks when the app returns after a pending payment has completed', async () => {
    services.billing.behavior = 'pending';
    await renderApp(services, '/pro');
    await press(/^Buy/);
    services.billing.isOwned = true;

    await returnFromBackground();

    expect(screen.getByRole('heading', { name: 'You have Pro' })).toBeOnTheScreen();
  });
});

describe('without a tap', () => {
  /** Every route in app/, so that a new screen is covered without a change here. */
  function listScreenUrls(inspectionId) {
    return readdirSync('app', { recursive: true })
      .filter((fileName) => fileName.endsWith('.tsx') && !/_layout|\+/.test(fileName))
      .map((fileName) => `/${fileName}`.replace(/\/\(tabs\)|index|\.tsx/g, '').replace('[id]', inspectionId))
      .map((path) => `${path}?name=react&limit=50`);
  }

  test.each([
    ['before the trial', async () => {}],
    ['after a purchase', seedPurchase],
  ])(
    '%s, no screen, return from the background or reconnect reaches the network or the store',
    async (_, seed) => {
      await seed(services.secureStorage);
      const listRequests = recordRequests(services);
      const { router: app } = await renderInspection('https://example.com/login', services);
      const screenUrls = listScreenUrls(app.getSearchParams().id);

      for (const url of [...screenUrls, '/no-such-screen']) {
        await openRoute(url);
        expect(app.getPathname()).toBe(url.split('?')[0]);
        await returnFromBackground();
        await reconnect();
        await act(async () => router.dismissTo('/'));
      }

      expect(screenUrls.length).toBeGreaterThan(20);
      expect(listRequests()).toEqual([]);
      expect(services.billing.calls).toEqual([]);
    },
  );

  test('a failed lookup is not repeated', async () => {
    services.networkActions.respond = () => ({ status: 503 });
    await openDomainCard();
    await press(RDAP_BUTTON);

    await returnFromBackground();
    await reconnect();

    expect(services.networkActions.requests).toHaveLength(1);
  });

  test('a lookup refused while offline is not sent on reconnect', async () => {
    services.connectivity.isOffline.mockResolvedValueOnce(true);
    await openDomainCard();
    await press(RDAP_BUTTON);

    await reconnect();

    expect(services.networkActions.requests).toEqual([]);
  });
});
