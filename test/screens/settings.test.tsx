import { fireEvent, screen } from 'expo-router/testing-library';
import * as engine from '@/engine/buildCards';
import { loadSettings, saveSettings } from '@/storage/settings';
import { STORAGE_ERROR } from '@/test/fakes/keyValueStore';
import { createFakeServices } from '@/test/fakes/services';
import { dumpStorage, listIdsAfterRestart } from '@/test/storage/support/history';
import { renderWithHistory, restartApp } from '@/test/support/history';
import { pasteValue, pressControl, renderApp, renderInspection } from '@/test/support/renderApp';

async function saveResolver(address: string) {
  await pressControl(/^DNS resolver/);
  await pressControl(/^Custom/, 'radio');
  fireEvent.changeText(screen.getByLabelText('DNS-over-HTTPS address'), address);
  await pressControl('Save');
}

test('turns an empty history off without a question', async () => {
  await renderApp(undefined, '/settings');

  await pressControl('Keep history', 'switch');

  expect(screen.getByRole('switch', { name: 'Keep history' })).not.toBeChecked();
});

test('deletes history when turning it off is confirmed, and stores nothing afterwards', async () => {
  const services = await renderWithHistory('/settings');

  await pressControl('Keep history', 'switch');
  await pressControl('Turn off');
  await pressControl('Home', 'tab');
  await pasteValue(services, '10.9.9.9');

  expect(screen.getByText('IPv4 address')).toBeVisible();
  expect(await services.storage.getAllKeys()).toEqual(['settings']);
});

test('leaves history on if it could not be deleted', async () => {
  const { storage } = await renderWithHistory('/settings');
  jest.spyOn(storage, 'multiRemove').mockRejectedValue(STORAGE_ERROR);

  await pressControl('Keep history', 'switch');
  await pressControl('Turn off');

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

  await pressControl(/^History limit/);
  await pressControl('50 inspections', 'radio');
  expect(screen.getByText('Delete 2 inspections?')).toBeVisible();
  await pressControl('Lower limit');

  expect(screen.getByRole('button', { name: /^History limit/ })).toHaveTextContent(/50 inspections/);
  expect(await listIdsAfterRestart(storage)).toHaveLength(50);
});

test('applies a limit that deletes nothing without a question', async () => {
  const { storage } = await renderWithHistory('/settings');

  await pressControl(/^History limit/);
  await pressControl('50 inspections', 'radio');

  expect((await loadSettings(storage)).historyLimit).toBe(50);
});

test('applies the appearance at once', async () => {
  const { services } = await renderApp(undefined, '/settings');

  await pressControl(/^Appearance/);
  await pressControl('Light', 'radio');

  expect(services.systemUi.applyAppearance).toHaveBeenLastCalledWith('light');
});

test('keeps changes after a restart', async () => {
  const { services } = await renderApp(undefined, '/settings');
  await pressControl('Read clipboard on open', 'switch');
  await pressControl(/^Timestamps/);
  await pressControl(/^UTC/, 'radio');

  await restartApp(services, 'Settings');

  expect(screen.getByRole('switch', { name: 'Read clipboard on open' })).toBeChecked();
  expect(screen.getByText('UTC')).toBeVisible();
});

test('shows a failed save', async () => {
  const { services } = await renderApp(undefined, '/settings');
  jest.spyOn(services.storage, 'setItem').mockRejectedValue(STORAGE_ERROR);

  await pressControl('Read clipboard on open', 'switch');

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
  await pressControl('About privacy');

  expect(screen.getByText(/send the name or address to dns\.example\.test/)).toBeVisible();
});

test('credits the bundled data with its date', async () => {
  await renderApp(undefined, '/settings/licenses');

  expect(screen.getByText('IP geolocation by DB-IP')).toBeVisible();
  expect(screen.getByText(/^\d+ \w+ \d{4} · CC BY 4\.0/)).toBeVisible();
});

test('opens the text of a license', async () => {
  await renderApp(undefined, '/settings/licenses');

  await pressControl(/^Public Sans/);

  expect(screen.getByText(/^Copyright .* Public Sans Project Authors/)).toBeVisible();
});

test('applies a new time zone to an inspection that was just open', async () => {
  await renderInspection('1799755200');
  const buildCards = jest.spyOn(engine, 'buildCards');
  await pressControl('Back');
  await pressControl('Settings', 'tab');
  await pressControl(/^Timestamps/);
  await pressControl(/^UTC/, 'radio');
  await pressControl('Home', 'tab');

  await pressControl(/, Now, /);

  expect(buildCards.mock.lastCall[1].options.timeZone).toBe('utc');
});
