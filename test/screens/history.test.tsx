import { act, fireEvent, screen } from 'expo-router/testing-library';
import { openInspection } from '@/hooks/navigation';
import { STORAGE_ERROR } from '@/test/fakes/keyValueStore';
import { dumpStorage } from '@/test/storage/support/history';
import { listAddressRows, renderWithHistory, restartApp, swipeRow } from '@/test/support/history';
import { advanceTime, pressControl } from '@/test/support/renderApp';

async function searchHistory(query: string) {
  fireEvent.changeText(screen.getByLabelText('Search'), query);
  await advanceTime(300);
}

test('opens a stored inspection', async () => {
  await renderWithHistory('/history');

  await pressControl(/10\.0\.0\.1$/);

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
  await pressControl(/10\.0\.0\.0$/);
  await pressControl('Back');
  await swipeRow('sample-0', 600);

  act(() => openInspection('sample-0'));
  await advanceTime();

  expect(screen.getByText('This inspection is gone')).toBeVisible();
});

test('keeps everything if Clear all is not confirmed', async () => {
  await renderWithHistory('/history');

  await pressControl('Clear all');
  expect(screen.getByText('Delete 3 inspections?')).toBeVisible();
  await pressControl('Back');

  expect(listAddressRows()).toHaveLength(3);
});

test('empties storage when Clear all is confirmed', async () => {
  const { storage } = await renderWithHistory('/history');

  await pressControl('Clear all');
  await pressControl('Clear all');

  expect(screen).toHavePathname('/history');
  expect(dumpStorage(storage)).toBe('');
});

test('loads on "Try again" after a failed read', async () => {
  const services = await renderWithHistory('/');
  jest.spyOn(services.storage, 'getAllKeys').mockRejectedValueOnce(STORAGE_ERROR);
  await restartApp(services, 'History');

  await pressControl('Try again');

  expect(listAddressRows()).toHaveLength(3);
});
