import { saveSettings } from '@/storage/settings';
import { createFakeServices } from '@/test/fakes/services';
import { listStoredSources } from '@/test/support/history';
import { advanceTime, getHeading, pressControl, renderApp } from '@/test/support/renderApp';
import { fireSystemEvent, returnToApp } from '@/test/support/systemEvents';

let services: ReturnType<typeof createFakeServices>;

beforeEach(() => {
  services = createFakeServices();
});

async function launchApp(autoReadClipboard = true) {
  await saveSettings(services.storage, { autoReadClipboard });
  await services.clipboard.writeText('8.8.8.8');
  const app = await renderApp(services);
  await advanceTime(1000);
  await advanceTime();
  return app;
}

test('never reads when it is off', async () => {
  await launchApp(false);

  await returnToApp(services);

  expect(services.clipboard.readText).not.toHaveBeenCalled();
});

test('inspects the clipboard at launch and new text on return', async () => {
  await launchApp();
  await services.clipboard.writeText('#ff6b35');

  await returnToApp(services);

  expect(await listStoredSources(services)).toEqual(['paste', 'paste']);
});

test('skips text that it has seen, also with history off', async () => {
  await saveSettings(services.storage, { historyEnabled: false });
  await launchApp();
  await pressControl('Back');

  await returnToApp(services);

  expect(getHeading('Legible')).toBeOnTheScreen();
});

test('skips a value that the app itself copied', async () => {
  await launchApp();
  await pressControl('IPv4 address');
  await pressControl('Copy Hex');

  await returnToApp(services);

  expect(await listStoredSources(services)).toEqual(['paste']);
});

test('skips the same text after a restart', async () => {
  const { router } = await launchApp();
  router.unmount();
  services = { ...createFakeServices(), storage: services.storage };

  await launchApp();

  expect(services.clipboard.readText).toHaveBeenCalledTimes(1);
  expect(await listStoredSources(services)).toEqual(['paste']);
});

test('does not read again after the iOS paste prompt', async () => {
  await launchApp();

  await fireSystemEvent(() => services.emitAppFocus({ isFromBackground: false }));

  expect(services.clipboard.readText).toHaveBeenCalledTimes(1);
});

test('yields to a share that opened the app', async () => {
  services.emitIncomingValue({ type: 'text', text: '#ff6b35' });

  await launchApp();

  expect(services.clipboard.readText).not.toHaveBeenCalled();
});

test('does not read on return from a picker', async () => {
  await launchApp();
  await pressControl('Back');
  await pressControl('Open File/Photo');

  await returnToApp(services);

  expect(services.clipboard.readText).toHaveBeenCalledTimes(1);
});
