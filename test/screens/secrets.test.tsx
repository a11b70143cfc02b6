import { encode } from '@msgpack/msgpack';
import { screen } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';
import { createLargeJson } from '@/dev/sampleValues';
import { saveSettings } from '@/storage/settings';
import { createFakeServices } from '@/test/fakes/services';
import { getHeading, pressControl, renderApp, renderInspection } from '@/test/support/renderApp';

const CONNECTION_STRING = 'postgres://app:correct-horse-7@db.example.com/orders';

describe('Inspect', () => {
  test('masks a secret in the collapsed input and in decoded content', async () => {
    await renderInspection('{"user":"app","password":"correct-horse-7"}');

    expect(screen.queryByText(/correct-horse-7/)).toBeNull();
  });

  test('shows the raw input unchanged when it is expanded', async () => {
    await renderInspection(`"${CONNECTION_STRING}",`);

    await pressControl(/^Raw input/);

    expect(screen.getByText(`"${CONNECTION_STRING}",`)).toBeOnTheScreen();
  });
});

describe('Card Detail', () => {
  test('masks a secret until it is revealed', async () => {
    await renderInspection(CONNECTION_STRING);
    await pressControl('Connection string');
    expect(screen.queryByText(/correct-horse-7/)).toBeNull();

    await pressControl('Reveal Password');

    expect(screen.getByText('correct-horse-7')).toBeOnTheScreen();
  });

  test('masks a hex view whose bytes hold a secret', async () => {
    await renderInspection(
      Buffer.from(encode({ user: 'app', password: 'correct-horse-7' })).toString('base64'),
    );

    await pressControl('Base64');

    expect(screen.getByRole('button', { name: 'Reveal Decoded bytes' })).toBeOnTheScreen();
    expect(screen.queryByText(/ect-hors/)).toBeNull();
  });

  test('says that the full value reveals a secret that lies past the excerpt', async () => {
    await renderInspection(`{"log":${createLargeJson(30)},"password":"correct-horse-7"}`);

    await pressControl('JSON');

    expect(screen.getByRole('button', { name: /^Reveal all [\d,]+ characters/ })).toBeOnTheScreen();
  });

  test("masks a link's secret in the redirects of its lookup", async () => {
    const services = createFakeServices();
    services.networkActions.createResponse = ({ pathname, search }) =>
      pathname === '/old' ? { status: 301, headers: { location: `/new${search}` } } : {};
    await renderInspection('https://example.com/old?password=correct-horse-7', services);
    await pressControl('URL');

    await pressControl(/^Fetch from the site/);

    expect(screen.getAllByText(/example\.com\/new/)).not.toHaveLength(0);
    expect(screen.queryByText(/correct-horse-7/)).toBeNull();
  });

  test('copies the real value of a masked secret', async () => {
    const { services } = await renderInspection(CONNECTION_STRING);
    await pressControl('Connection string');

    await pressControl('Copy Password');

    expect(await services.clipboard.readText()).toBe('correct-horse-7');
  });
});

describe('a child inspection', () => {
  const GATE_HEADLINE = 'This value holds a secret';

  async function inspectPassword(services = createFakeServices()) {
    const app = await renderInspection(CONNECTION_STRING, services);
    await pressControl('Connection string');
    await pressControl('Inspect this: Password');
    return app;
  }

  test.each([true, false])('of a password is withheld with historyEnabled %s', async (historyEnabled) => {
    const services = createFakeServices();
    await saveSettings(services.storage, { historyEnabled });

    await inspectPassword(services);

    expect(screen.queryByText(/correct-horse-7/)).toBeNull();
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(GATE_HEADLINE);
  });

  test('of a password is shown after Reveal', async () => {
    await inspectPassword();

    await pressControl('Reveal');

    expect(screen.getByText('correct-horse-7')).toBeOnTheScreen();
  });

  test('of a child of a password is withheld after a restart', async () => {
    const { services, router } = await renderInspection(
      `postgres://app:${btoa('correct horse')}@db.example.com`,
    );
    await pressControl('Connection string');
    await pressControl('Inspect this: Password');
    await pressControl('Reveal');
    await pressControl('Base64');
    await pressControl(/^Inspect this: Decoded/);
    const pathname = router.getPathname();
    screen.unmount();

    await renderApp(services, pathname);

    expect(getHeading(GATE_HEADLINE)).toBeOnTheScreen();
  });

  test('of a field without a secret opens directly', async () => {
    await renderInspection(CONNECTION_STRING);
    await pressControl('Connection string');

    await pressControl(/^Inspect this: Host/);

    expect(screen.getByRole('button', { name: 'Domain' })).toBeOnTheScreen();
  });
});

describe('Home', () => {
  test('masks a password, also after it is inspected on its own', async () => {
    await renderInspection('postgres://app:correct-horse-7@db.example.com/orders');
    await pressControl(/^Connection/);
    await pressControl(/^Inspect this: Password/);

    for (let screenCount = 0; screenCount < 3; screenCount += 1) await pressControl('Back');

    expect(screen.getAllByRole('button', { name: /, Now, / })).toHaveLength(2);
    expect(screen.queryByText(/correct-horse/)).toBeNull();
  });

  test('masks what is decoded from a password that was inspected on its own', async () => {
    await renderInspection(`postgres://app:${btoa('correct horse battery')}@db.example.com/orders`);
    await pressControl(/^Connection/);
    await pressControl(/^Inspect this: Password/);
    await pressControl('Reveal');
    await pressControl(/^Base64/);
    await pressControl(/^Inspect this: Decoded/);

    for (let screenCount = 0; screenCount < 5; screenCount += 1) await pressControl('Back');

    expect(screen.getAllByRole('button', { name: /, Now, / })).toHaveLength(3);
    expect(screen.queryByText(/correct horse/)).toBeNull();
  });
});
