import { act, fireEvent, screen } from 'expo-router/testing-library';
import { listAddressInspections, seedHistory } from '@/dev/sampleHistory';
import { openInspection } from '@/hooks/navigation';
import { loadSettings, saveSettings } from '@/storage/settings';
import { createFakeServices } from '@/test/fakes/services';
import { dumpStorage, listIdsAfterRestart } from '@/test/storage/support/history';
import { listAddressRows, restartApp, swipeRow } from '@/test/support/history';
import { advanceTime, pasteValue, press, renderApp, renderInspection } from '@/test/support/renderApp';

const STORAGE_ERROR = new Error('disk I/O error');

/** Renders `path` over a history of 10.0.0.0 (the newest, `sample-0`), 10.0.0.1 and so on. */
async function renderWithHistory(path: string, inspectionCount = 3) {
  const services = createFakeServices();
  await seedHistory(services.storage, listAddressInspections(inspectionCount));
  await renderApp(services, path);
  return services;
}

async function searchHistory(query: string) {
  fireEvent.changeText(screen.getByLabelText('Search'), query);
  await advanceTime(300);
}

async function saveResolver(address: string) {
  await press(/^DNS resolver/);
  await press(/^Custom/, 'radio');
  fireEvent.changeText(screen.getByLabelText('DNS-over-HTTPS address'), address);
  await press('Save');
}

describe('Home', () => {
  test('lists the ten most recent inspections', async () => {
    await renderWithHistory('/', 12);

    expect(listAddressRows()).toEqual(listAddressInspections(10).map(({ input }) => input));
  });

  test('masks a password, also after it is inspected on its own', async () => {
    await renderInspection('postgres://app:correct-horse-7@db.example.com/orders');
    await press(/^Connection/);
    await press(/^Inspect this: Password/);

    for (let screenCount = 0; screenCount < 3; screenCount += 1) await press('Back');

    expect(screen.getAllByRole('button', { name: /, Now, / })).toHaveLength(2);
    expect(screen.queryByText(/correct-horse/)).toBeNull();
  });

  test('masks what is decoded from a password that was inspected on its own', async () => {
    await renderInspection(`postgres://app:${btoa('correct horse battery')}@db.example.com/orders`);
    await press(/^Connection/);
    await press(/^Inspect this: Password/);
    await press(/^Base64/);
    await press(/^Inspect this: Decoded/);

    for (let screenCount = 0; screenCount < 5; screenCount += 1) await press('Back');

    expect(screen.getAllByRole('button', { name: /, Now, / })).toHaveLength(3);
    expect(screen.queryByText(/correct horse/)).toBeNull();
  });

  test('shows a failed save beside the decoded value', async () => {
    const services = createFakeServices();
    jest.spyOn(services.storage, 'setItem').mockRejectedValue(STORAGE_ERROR);

    await renderInspection('10.0.0.1', services);

    expect(screen.getByText('IPv4 address')).toBeVisible();
    expect(screen.getByText(/^Could not save to history/)).toBeVisible();
  });
});

describe('History', () => {
  test('opens a stored inspection', async () => {
    await renderWithHistory('/history');

    await press(/10\.0\.0\.1$/);

    expect(screen).toHavePathname('/inspect/sample-1');
    expect(screen.getByText('IPv4 address')).toBeVisible();
  });

  test('filters the rows once typing pauses', async () => {
    await renderWithHistory('/history');

    fireEvent.changeText(screen.getByLabelText('Search'), '0.2');
    expect(listAddressRows()).toHaveLength(3);
    await advanceTime(300);

    expect(listAddressRows()).toEqual(['10.0.0.2']);
  });

  test('says when nothing matches', async () => {
    await renderWithHistory('/history');

    await searchHistory('zebra');

    expect(screen.getByText(/^No matches/)).toBeVisible();
  });

  test('deletes a row with a long swipe', async () => {
    await renderWithHistory('/history');

    await swipeRow('sample-0', 600);

    expect(listAddressRows()).toEqual(['10.0.0.1', '10.0.0.2']);
  });

  test('offers no Delete button after a slight swipe', async () => {
    await renderWithHistory('/history');

    await swipeRow('sample-0', 25);

    expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
  });

  test('deletes a row through its accessibility action', async () => {
    await renderWithHistory('/history');

    fireEvent(screen.getByRole('button', { name: /10\.0\.0\.1$/ }), 'accessibilityAction', {
      nativeEvent: { actionName: 'delete' },
    });
    await advanceTime();

    expect(listAddressRows()).toEqual(['10.0.0.0', '10.0.0.2']);
  });

  test('drops the cached cards of a deleted inspection', async () => {
    await renderWithHistory('/history');
    await press(/10\.0\.0\.0$/);
    await press('Back');
    await swipeRow('sample-0', 600);

    act(() => openInspection('sample-0'));
    await advanceTime();

    expect(screen.getByText('This inspection is gone')).toBeVisible();
  });

  test('keeps everything if Clear all is not confirmed', async () => {
    await renderWithHistory('/history');

    await press('Clear all');
    expect(screen.getByText('Delete 3 inspections?')).toBeVisible();
    await press('Back');

    expect(listAddressRows()).toHaveLength(3);
  });

  test('empties storage when Clear all is confirmed', async () => {
    const { storage } = await renderWithHistory('/history');

    await press('Clear all');
    await press('Clear all');

    expect(screen).toHavePathname('/history');
    expect(dumpStorage(storage)).toBe('');
  });

  test('loads on "Try again" after a failed read', async () => {
    const services = await renderWithHistory('/');
    jest.spyOn(services.storage, 'getAllKeys').mockRejectedValueOnce(STORAGE_ERROR);
    await restartApp(services, 'History');

    await press('Try again');

    expect(listAddressRows()).toHaveLength(3);
  });
});

describe('Settings', () => {
  test('turns an empty history off without a question', async () => {
    await renderApp(undefined, '/settings');

    await press('Keep history', 'switch');

    expect(screen.getByRole('switch', { name: 'Keep history' })).not.toBeChecked();
  });

  test('deletes history when turning it off is confirmed, and stores nothing afterwards', async () => {
    const services = await renderWithHistory('/settings');

    await press('Keep history', 'switch');
    await press('Turn off');
    await press('Home', 'tab');
    await pasteValue(services, '10.9.9.9');

    expect(screen.getByText('IPv4 address')).toBeVisible();
    expect(await services.storage.getAllKeys()).toEqual(['settings']);
  });

  test('leaves history on if it could not be deleted', async () => {
    const { storage } = await renderWithHistory('/settings');
    jest.spyOn(storage, 'multiRemove').mockRejectedValue(STORAGE_ERROR);

    await press('Keep history', 'switch');
    await press('Turn off');

    expect(screen.getByRole('switch', { name: 'Keep history' })).toBeChecked();
    expect(screen.getByText(/^Could not finish deleting/)).toBeVisible();
  });

  test('stores nothing when the settings cannot be read', async () => {
    const services = createFakeServices();
    await saveSettings(services.storage, { historyEnabled: false });
    jest.spyOn(services.storage, 'getItem').mockRejectedValue(STORAGE_ERROR);

    await renderInspection('10.9.9.9', services);

    expect(dumpStorage(services.storage)).not.toContain('10.9.9.9');
  });

  test('confirms a lower limit that deletes inspections', async () => {
    const { storage } = await renderWithHistory('/settings', 52);

    await press(/^History limit/);
    await press('50 inspections', 'radio');
    expect(screen.getByText('Delete 2 inspections?')).toBeVisible();
    await press('Lower limit');

    expect(screen.getByRole('button', { name: /^History limit/ })).toHaveTextContent(/50 inspections/);
    expect(await listIdsAfterRestart(storage)).toHaveLength(50);
  });

  test('applies a limit that deletes nothing without a question', async () => {
    const { storage } = await renderWithHistory('/settings');

    await press(/^History limit/);
    await press('50 inspections', 'radio');

    expect((await loadSettings(storage)).historyLimit).toBe(50);
  });

  test('applies the appearance at once', async () => {
    const { services } = await renderApp(undefined, '/settings');

    await press(/^Appearance/);
    await press('Light', 'radio');

    expect(services.systemUi.applyAppearance).toHaveBeenLastCalledWith('light');
  });

  test('keeps changes after a restart', async () => {
    const { services } = await renderApp(undefined, '/settings');
    await press('Read clipboard on open', 'switch');
    await press(/^Timestamps/);
    await press(/^UTC/, 'radio');

    await restartApp(services, 'Settings');

    expect(screen.getByRole('switch', { name: 'Read clipboard on open' })).toBeChecked();
    expect(screen.getByText('UTC')).toBeVisible();
  });

  test('shows a failed save', async () => {
    const { services } = await renderApp(undefined, '/settings');
    jest.spyOn(services.storage, 'setItem').mockRejectedValue(STORAGE_ERROR);

    await press('Read clipboard on open', 'switch');

    expect(screen.getByText(/^Could not save your settings/)).toBeVisible();
  });

  test('refuses a resolver without https', async () => {
    const { services } = await renderApp(undefined, '/settings');

    await saveResolver('http://dns.example.test');

    expect(screen.getByText('The address must start with https://')).toBeVisible();
    expect((await loadSettings(services.storage)).resolver).toBe('system');
  });

  test('names a custom resolver in About privacy', async () => {
    await renderApp(undefined, '/settings');

    await saveResolver('https://dns.example.test/resolve');
    await press('About privacy');

    expect(screen.getByText(/send the name or address to dns\.example\.test/)).toBeVisible();
  });

  test('credits the bundled data with its date', async () => {
    await renderApp(undefined, '/settings/licenses');

    expect(screen.getByText('IP geolocation by DB-IP')).toBeVisible();
    expect(screen.getByText(/^\d+ \w+ \d{4} · CC BY 4\.0/)).toBeVisible();
  });

  test('opens the text of a license', async () => {
    await renderApp(undefined, '/settings/licenses');

    await press(/^Public Sans/);

    expect(screen.getByText(/^Copyright .* Public Sans Project Authors/)).toBeVisible();
  });
});
