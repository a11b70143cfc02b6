import { readdirSync } from 'node:fs';
import { onlineManager } from '@tanstack/react-query';
import { router } from 'expo-router';
import { act } from 'expo-router/testing-library';
import { seedPurchase } from '@/test/fakes/secureStorage';
import { createFakeServices } from '@/test/fakes/services';
import { openDomainCard, RDAP_BUTTON } from '@/test/support/lookups';
import { recordRequests } from '@/test/support/recordRequests';
import { advanceTime, openRoute, pressControl, renderInspection } from '@/test/support/renderApp';
import { returnToApp } from '@/test/support/systemEvents';

let services: ReturnType<typeof createFakeServices>;

beforeEach(() => {
  services = createFakeServices();
});

async function restoreConnection() {
  await act(async () => {
    onlineManager.setOnline(false);
    onlineManager.setOnline(true);
  });
  await advanceTime(60_000);
}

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
  async (_, seedEntitlement) => {
    await seedEntitlement(services.secureStorage);
    const listRequests = recordRequests(services);
    const { router: app } = await renderInspection('https://example.com/login', services);
    const screenUrls = listScreenUrls(app.getSearchParams().id);

    for (const url of [...screenUrls, '/no-such-screen']) {
      await openRoute(url);
      expect(app.getPathname()).toBe(url.split('?')[0]);
      await returnToApp(services);
      await restoreConnection();
      await act(async () => router.dismissTo('/'));
    }

    expect(screenUrls.length).toBeGreaterThan(20);
    expect(listRequests()).toEqual([]);
    expect(services.billing.calls).toEqual([]);
  },
);

test('a failed lookup is not repeated', async () => {
  services.networkActions.createResponse = () => ({ status: 503 });
  await openDomainCard(services);
  await pressControl(RDAP_BUTTON);

  await returnToApp(services);
  await restoreConnection();

  expect(services.networkActions.requests).toHaveLength(1);
});

test('a lookup refused while offline is not sent on reconnect', async () => {
  services.connectivity.isOffline.mockResolvedValueOnce(true);
  await openDomainCard(services);
  await pressControl(RDAP_BUTTON);

  await restoreConnection();

  expect(services.networkActions.requests).toEqual([]);
});
