import { fireEvent, screen } from 'expo-router/testing-library';
import { listAddressInspections } from '@/dev/sampleHistory';
import { createLargeJson } from '@/dev/sampleValues';
import { listAddressRows, renderWithHistory } from '@/test/support/history';
import { advanceTime, pressControl, renderApp, renderInspection, typeValue } from '@/test/support/renderApp';

test('says so when the clipboard is empty', async () => {
  await renderApp();

  await pressControl('Paste');

  expect(screen.getByText(/The clipboard has no text/)).toBeOnTheScreen();
});

test('says so when reading the clipboard fails', async () => {
  const { services } = await renderApp();
  services.clipboard.readText.mockRejectedValue(new Error('access denied'));

  await pressControl('Paste');

  expect(screen.getByText(/pasting was not allowed/)).toBeOnTheScreen();
});

test('refuses an input above 1 MB of UTF-8', async () => {
  await renderInspection('é'.repeat(524_289));

  expect(screen.getByText('Input too large (1 MB max).')).toBeOnTheScreen();
});

test('refuses an input of only white space', async () => {
  await renderApp();

  await typeValue('   ');

  expect(screen.getByText(/nothing to inspect/)).toBeOnTheScreen();
});

test('clears the typed text', async () => {
  await renderApp();
  fireEvent.changeText(screen.getByLabelText('Type a value'), 'abc');

  await pressControl('Clear text');

  expect(screen.getByLabelText('Type a value')).toHaveDisplayValue('');
});

test('inspects a long paste into the text field at once', async () => {
  await renderApp();

  fireEvent.changeText(screen.getByLabelText('Type a value'), createLargeJson(60));
  await advanceTime();

  expect(screen.getByRole('button', { name: 'JSON' })).toBeOnTheScreen();
});

test('lists the ten most recent inspections', async () => {
  await renderWithHistory('/', 12);

  expect(listAddressRows()).toEqual(listAddressInspections(10).map(({ input }) => input));
});
