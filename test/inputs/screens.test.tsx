import { act, screen } from 'expo-router/testing-library';
import { loadIndex } from '@/storage/history/loadIndex';
import { saveSettings } from '@/storage/settings';
import { SCANNER_TEST_ID } from '@/test/fakes/inputServices';
import { createFakeServices } from '@/test/fakes/services';
import { advanceTime, pasteValue, press, renderApp } from '@/test/support/renderApp';
import { MAX_INPUT_BYTES } from '@/utils/inputSize';

let services: ReturnType<typeof createFakeServices>;

beforeEach(() => {
  services = createFakeServices();
});

/** Runs `action` as an event from the system, and waits for the app to react. */
async function fireSystemEvent(action: () => unknown) {
  await act(async () => void action());
  await advanceTime(1000);
  await advanceTime();
}

async function listStoredSources() {
  return (await loadIndex(services.storage)).entries.map(({ source }) => source);
}

const getHeading = (name: string) => screen.getByRole('heading', { name });
const returnToApp = () => fireSystemEvent(() => services.emitAppFocus({ isFromBackground: true }));
const shareText = (text: string) => fireSystemEvent(() => services.emitIncomingValue({ type: 'text', text }));

describe('Scan', () => {
  const getScanner = () => screen.getByTestId(SCANNER_TEST_ID).props;
  const scanTexts = (...texts: string[]) => fireSystemEvent(() => texts.forEach(getScanner().onScan));

  async function openScan() {
    await renderApp(services);
    await press('Scan Code');
  }

  test('vibrates and inspects once for a code seen in many frames', async () => {
    await openScan();

    await scanTexts('8.8.8.8', '8.8.8.8', '1.1.1.1');

    expect(services.haptics.playSuccess).toHaveBeenCalledTimes(1);
    expect(await listStoredSources()).toEqual(['camera']);
  });

  test('goes back from the result to Home, with the camera stopped', async () => {
    await openScan();
    await scanTexts('8.8.8.8');

    await press('Back');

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

    await press('Turn torch on');

    expect(getScanner().isTorchOn).toBe(true);
  });

  test('asks for the permission only after Continue', async () => {
    services.camera.getPermission.mockResolvedValue('undetermined');
    await openScan();
    expect(services.camera.requestPermission).not.toHaveBeenCalled();

    await press('Continue');

    expect(screen.getByTestId(SCANNER_TEST_ID)).toBeOnTheScreen();
  });

  test('offers Settings after a refusal, although Android could prompt again', async () => {
    services.camera.getPermission.mockResolvedValue('undetermined');
    services.camera.requestPermission.mockResolvedValue('denied');
    await openScan();
    await press('Continue');

    await returnToApp();

    expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
  });

  test('rechecks a denied permission on return from Settings', async () => {
    services.camera.getPermission.mockResolvedValueOnce('denied');
    await openScan();

    await returnToApp();

    expect(screen.getByTestId(SCANNER_TEST_ID)).toBeOnTheScreen();
  });

  test('restarts a camera that failed on Try again', async () => {
    await openScan();
    await fireSystemEvent(getScanner().onError);

    await press('Try again');

    expect(screen.getByTestId(SCANNER_TEST_ID)).toBeOnTheScreen();
  });
});

describe('NFC', () => {
  async function readTag(result?) {
    if (result) services.nfc.readTag.mockResolvedValueOnce(result);
    await renderApp(services);
    await press('Read NFC');
  }

  test('hides the button without the hardware', async () => {
    services.nfc.isSupported.mockResolvedValue(false);
    await renderApp(services);

    expect(screen.queryByRole('button', { name: 'Read NFC' })).toBeNull();
  });

  test('aborts the read on Cancel', async () => {
    await readTag();

    await press('Cancel');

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

    await press('Open Settings');

    expect(services.nfc.openSettings).toHaveBeenCalledTimes(1);
  });

  test('reads again on return from Settings', async () => {
    await readTag({ status: 'disabled' });

    await returnToApp();

    expect(services.nfc.readTag).toHaveBeenCalledTimes(2);
  });
});

describe('Open File/Photo', () => {
  async function chooseFile(controlName = 'Choose a file') {
    await renderApp(services);
    await press('Open File/Photo');
    await press(controlName);
  }

  test.each([
    ['file', { type: 'text', text: '{"a":1}' }],
    ['photo', { type: 'image', codeTexts: ['8.8.8.8'] }],
  ])('inspects a single value with the source %s', async (source, content) => {
    services.files.consumeFile.mockResolvedValue(content);

    await chooseFile();

    expect(getHeading('Inspect')).toBeOnTheScreen();
    expect(await listStoredSources()).toEqual([source]);
  });

  test('lets the user choose among several codes', async () => {
    services.files.consumeFile.mockResolvedValue({ type: 'image', codeTexts: ['8.8.8.8', '#ff6b35'] });
    await chooseFile('Choose a photo');

    await press('#ff6b35');

    expect(getHeading('Inspect')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Colour' })).toBeOnTheScreen();
  });

  test('masks a password in the list of codes', async () => {
    services.files.consumeFile.mockResolvedValue({
      type: 'image',
      codeTexts: ['a', 'WIFI:T:WPA;S:Guest;P:correct-horse;;'],
    });

    await chooseFile('Choose a photo');

    expect(screen.getByText(/^WIFI:/)).not.toHaveTextContent(/correct-horse/);
  });

  test.each([
    ['No code found in image.', { type: 'image', codeTexts: [] }],
    ['Input too large (1 MB max).', { type: 'too-large' }],
    [/ZIP archive/, { type: 'not-text', fileTypeName: 'ZIP archive' }],
    [/the value is empty/, { type: 'text', text: '\n' }],
  ])('shows %s', async (message, content) => {
    services.files.consumeFile.mockResolvedValue(content);

    await chooseFile();

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test('explains an unreadable file', async () => {
    services.files.consumeFile.mockRejectedValue(new Error('decode failed'));

    await chooseFile();

    expect(getHeading('Could not read the file')).toBeOnTheScreen();
  });

  test('keeps the choice when the picker is canceled', async () => {
    services.files.pickDocument.mockResolvedValue(null);

    await chooseFile();

    expect(screen.getByRole('button', { name: 'Choose a file' })).toBeOnTheScreen();
  });

  test('drops the result if the user leaves during the progress message', async () => {
    let finishRead;
    services.files.consumeFile.mockReturnValue(new Promise((resolve) => (finishRead = resolve)));
    await chooseFile('Choose a photo');
    expect(screen.getByText('Looking for codes…')).toBeOnTheScreen();
    await press('Back');

    await fireSystemEvent(() => finishRead({ type: 'image', codeTexts: ['8.8.8.8'] }));

    expect(getHeading('Legible')).toBeOnTheScreen();
  });
});

describe('a share', () => {
  test.each([
    ['another inspection', () => pasteValue(services, '1.1.1.1')],
    ['the Settings tab', () => press('Settings', 'tab')],
  ])('that arrives over %s opens with Home behind it', async (_screen, navigate) => {
    await renderApp(services);
    await navigate();

    await shareText('#ff6b35');
    expect(screen.getByRole('button', { name: 'Colour' })).toBeOnTheScreen();
    await press('Back');

    expect(screen.getByRole('button', { name: 'Paste' })).toBeOnTheScreen();
  });

  test('sends no request', async () => {
    await renderApp(services);

    await shareText('https://example.com/');

    expect(await listStoredSources()).toEqual(['share']);
    expect(services.networkActions.requests).toEqual([]);
  });

  test('of an image on a cold start is scanned once', async () => {
    services.files.consumeFile.mockResolvedValue({ type: 'image', codeTexts: ['8.8.8.8'] });
    services.emitIncomingValue({ type: 'file', uri: 'file:///shared.png' });

    await renderApp(services);

    expect(services.files.consumeFile.mock.calls).toEqual([['file:///shared.png']]);
    expect(getHeading('Inspect')).toBeOnTheScreen();
    expect(await listStoredSources()).toEqual(['share']);
  });

  test('over 1 MB is refused with a message', async () => {
    await renderApp(services);

    await shareText('a'.repeat(MAX_INPUT_BYTES + 1));

    expect(getHeading('Input too large (1 MB max).')).toBeOnTheScreen();
  });
});

describe('clipboard auto-read', () => {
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

    await returnToApp();

    expect(services.clipboard.readText).not.toHaveBeenCalled();
  });

  test('inspects the clipboard at launch and new text on return', async () => {
    await launchApp();
    await services.clipboard.writeText('#ff6b35');

    await returnToApp();

    expect(await listStoredSources()).toEqual(['paste', 'paste']);
  });

  test('skips text that it has seen, also with history off', async () => {
    await saveSettings(services.storage, { historyEnabled: false });
    await launchApp();
    await press('Back');

    await returnToApp();

    expect(getHeading('Legible')).toBeOnTheScreen();
  });

  test('skips a value that the app itself copied', async () => {
    await launchApp();
    await press('IPv4 address');
    await press('Copy Hex');

    await returnToApp();

    expect(await listStoredSources()).toEqual(['paste']);
  });

  test('skips the same text after a restart', async () => {
    const { router } = await launchApp();
    router.unmount();
    services = { ...createFakeServices(), storage: services.storage };

    await launchApp();

    expect(services.clipboard.readText).toHaveBeenCalledTimes(1);
    expect(await listStoredSources()).toEqual(['paste']);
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
    await press('Back');
    await press('Open File/Photo');

    await returnToApp();

    expect(services.clipboard.readText).toHaveBeenCalledTimes(1);
  });
});
