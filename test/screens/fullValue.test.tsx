import { screen } from 'expo-router/testing-library';
import { createLargeJson } from '@/dev/sampleValues';
import { advanceTime, pressControl, renderInspection } from '@/test/support/renderApp';

async function openFullInput(value) {
  const app = await renderInspection(value);
  await pressControl(/^Raw input/);
  await pressControl('Open full input');
  return app;
}

test('copies the whole of a large value', async () => {
  const value = createLargeJson(2000);
  const { services } = await openFullInput(value);

  await pressControl('Copy value');

  expect(services.clipboard.writeText).toHaveBeenNthCalledWith(2, value);
});

test('draws a short value as a QR code', async () => {
  await openFullInput('https://example.com/');

  await pressControl('Show as QR code');
  await advanceTime();

  expect(screen.getByRole('img', { name: 'QR code of Input' })).not.toBeEmptyElement();
});

test('offers no QR code for a value that does not fit', async () => {
  await openFullInput(createLargeJson(100));

  expect(screen.queryByText('Show as QR code')).toBeNull();
});
