import { screen } from 'expo-router/testing-library';
import { SCANNER_TEST_ID } from '@/test/fakes/inputServices';
import { createFakeServices } from '@/test/fakes/services';
import { listStoredSources } from '@/test/support/history';
import { getHeading, pressControl, renderApp } from '@/test/support/renderApp';
import { fireSystemEvent, returnToApp } from '@/test/support/systemEvents';

let services: ReturnType<typeof createFakeServices>;

beforeEach(() => {
  services = createFakeServices();
});

const getScanner = () => screen.getByTestId(SCANNER_TEST_ID).props;
const scanTexts = (...texts: string[]) => fireSystemEvent(() => texts.forEach(getScanner().onScan));

async function openScan() {
  await renderApp(services);
  await pressControl('Scan Code');
}

test('vibrates and inspects once for a code seen in many frames', async () => {
  await openScan();

  await scanTexts('8.8.8.8', '8.8.8.8', '1.1.1.1');

  expect(services.haptics.playSuccess).toHaveBeenCalledTimes(1);
  expect(await listStoredSources(services)).toEqual(['camera']);
});

test('goes back from the result to Home, with the camera stopped', async () => {
  await openScan();
  await scanTexts('8.8.8.8');

  await pressControl('Back');

  expect(getHeading('Legible')).toBeOnTheScreen();
  expect(screen.queryByTestId(SCANNER_TEST_ID, { includeHiddenElements: true })).toBeNull();
});

test('keeps scanning after a blank code', async () => {
  await openScan();

  await scanTexts(' ');
  expect(screen.getByText(/the value is empty/)).toBeOnTheScreen();
  await scanTexts('8.8.8.8');

  expect(getHeading('Inspect')).toBeOnTheScreen();
});

test('turns the torch on', async () => {
  await openScan();

  await pressControl('Turn torch on');

  expect(getScanner().isTorchOn).toBe(true);
});

test('asks for the permission only after Continue', async () => {
  services.camera.getPermission.mockResolvedValue('undetermined');
  await openScan();
  expect(services.camera.requestPermission).not.toHaveBeenCalled();

  await pressControl('Continue');

  expect(screen.getByTestId(SCANNER_TEST_ID)).toBeOnTheScreen();
});

test('offers Settings after a refusal, although Android could prompt again', async () => {
  services.camera.getPermission.mockResolvedValue('undetermined');
  services.camera.requestPermission.mockResolvedValue('denied');
  await openScan();
  await pressControl('Continue');

  await returnToApp(services);

  expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});

test('rechecks a denied permission on return from Settings', async () => {
  services.camera.getPermission.mockResolvedValueOnce('denied');
  await openScan();

  await returnToApp(services);

  expect(screen.getByTestId(SCANNER_TEST_ID)).toBeOnTheScreen();
});

test('restarts a camera that failed on Try again', async () => {
  await openScan();
  await fireSystemEvent(getScanner().onError);

  await pressControl('Try again');

  expect(screen.getByTestId(SCANNER_TEST_ID)).toBeOnTheScreen();
});
