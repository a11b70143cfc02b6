import { screen } from 'expo-router/testing-library';
import { createFakeServices } from '@/test/fakes/services';
import { listStoredSources } from '@/test/support/history';
import { getHeading, pasteValue, pressControl, renderApp } from '@/test/support/renderApp';
import { fireSystemEvent } from '@/test/support/systemEvents';
import { MAX_INPUT_BYTES } from '@/utils/inputSize';

let services: ReturnType<typeof createFakeServices>;

beforeEach(() => {
  services = createFakeServices();
});

const shareText = (text: string) => fireSystemEvent(() => services.emitIncomingValue({ type: 'text', text }));

describe('a share', () => {
  test.each([
    ['another inspection', () => pasteValue(services, '1.1.1.1')],
    ['the Settings tab', () => pressControl('Settings', 'tab')],
  ])('that arrives over %s opens with Home behind it', async (_screen, navigate) => {
    await renderApp(services);
    await navigate();

    await shareText('#ff6b35');
    expect(screen.getByRole('button', { name: 'Colour' })).toBeOnTheScreen();
    await pressControl('Back');

    expect(screen.getByRole('button', { name: 'Paste' })).toBeOnTheScreen();
  });

  test('sends no request', async () => {
    await renderApp(services);

    await shareText('https://example.com/');

    expect(await listStoredSources(services)).toEqual(['share']);
    expect(services.networkActions.requests).toEqual([]);
  });

  test('of an image on a cold start is scanned once', async () => {
    services.files.consumeFile.mockResolvedValue({ type: 'image', codeTexts: ['8.8.8.8'] });
    services.emitIncomingValue({ type: 'file', uri: 'file:///shared.png' });

    await renderApp(services);

    expect(services.files.consumeFile.mock.calls).toEqual([['file:///shared.png']]);
    expect(getHeading('Inspect')).toBeOnTheScreen();
    expect(await listStoredSources(services)).toEqual(['share']);
  });

  test('over 1 MB is refused with a message', async () => {
    await renderApp(services);

    await shareText('a'.repeat(MAX_INPUT_BYTES + 1));

    expect(getHeading('Input too large (1 MB max).')).toBeOnTheScreen();
  });
});
