import { screen } from 'expo-router/testing-library';
import { createFakeServices } from '@/test/fakes/services';
import { getHeading, pressControl, renderApp } from '@/test/support/renderApp';
import { returnToApp } from '@/test/support/systemEvents';

let services: ReturnType<typeof createFakeServices>;

beforeEach(() => {
  services = createFakeServices();
});

async function readTag(result?) {
  if (result) services.nfc.readTag.mockResolvedValueOnce(result);
  await renderApp(services);
  await pressControl('Read NFC');
}

test('hides the button without the hardware', async () => {
  services.nfc.isSupported.mockResolvedValue(false);
  await renderApp(services);

  expect(screen.queryByRole('button', { name: 'Read NFC' })).toBeNull();
});

test('aborts the read on Cancel', async () => {
  await readTag();

  await pressControl('Cancel');

  expect(services.nfc.readTag.mock.calls[0][0].aborted).toBe(true);
});

test('keeps the read open while its result is shown', async () => {
  await readTag({ status: 'empty' });

  expect(services.nfc.readTag.mock.calls[0][0].aborted).toBe(false);
});

test('returns to Home when the system sheet is canceled', async () => {
  await readTag({ status: 'canceled' });

  expect(getHeading('Legible')).toBeOnTheScreen();
});

test.each([
  ['empty', 'This tag is empty'],
  ['not-ndef', 'This tag has no readable records'],
  ['timeout', 'No tag found'],
  ['failed', 'Could not read the tag'],
])('explains the status %s', async (status, headline) => {
  await readTag({ status });

  expect(getHeading(headline)).toBeOnTheScreen();
});

test('opens Settings when NFC is switched off', async () => {
  await readTag({ status: 'disabled' });

  await pressControl('Open Settings');

  expect(services.nfc.openSettings).toHaveBeenCalledTimes(1);
});

test('reads again on return from Settings', async () => {
  await readTag({ status: 'disabled' });

  await returnToApp(services);

  expect(services.nfc.readTag).toHaveBeenCalledTimes(2);
});
