import { act, fireEvent, screen } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';
import { createLargeJson, createLayeredSample, createSampleJwt, encodeBase64 } from '@/dev/sampleValues';
import * as engine from '@/engine/buildCards';
import { createFakeServices } from '@/test/fakes/services';
import {
  advanceTime,
  pasteValue,
  press,
  renderApp,
  renderInspection,
  typeValue,
} from '@/test/support/renderApp';
import { DARK_THEME } from '@/utils/theme';

const CONNECTION_STRING = 'postgres://app:correct-horse-7@db.example.com/orders';

function createAddressList(count) {
  return Array.from({ length: count }, (_, index) => `10.0.0.${index + 1}`);
}

describe('Home', () => {
  test('says so when the clipboard is empty', async () => {
    await renderApp();

    await press('Paste');

    expect(screen.getByText(/The clipboard has no text/)).toBeOnTheScreen();
  });

  test('says so when reading the clipboard fails', async () => {
    const { services } = await renderApp();
    services.clipboard.readText.mockRejectedValue(new Error('access denied'));

    await press('Paste');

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

    await press('Clear text');

    expect(screen.getByLabelText('Type a value')).toHaveDisplayValue('');
  });

  test('inspects a long paste into the text field at once', async () => {
    await renderApp();

    fireEvent.changeText(screen.getByLabelText('Type a value'), createLargeJson(60));
    await advanceTime();

    expect(screen.getByRole('button', { name: 'JSON' })).toBeOnTheScreen();
  });
});

describe('Inspect', () => {
  test('shows Plain text for a sentence', async () => {
    await renderInspection('Nothing to decode here');

    expect(screen.getByRole('button', { name: 'Plain text' })).toHaveTextContent(
      /22 characters.*bits per character/,
    );
  });

  test('shows an error four layers down without a tap, in red', async () => {
    await renderInspection(createLayeredSample());

    expect(screen.getByText('Expired 3 days ago')).toHaveStyle({ color: DARK_THEME.colors.error });
  });

  test.each([
    ['example.com', 'network'],
    ['#ff6b35', 'offline'],
  ])('gives %s the badge "%s"', async (value, badge) => {
    await renderInspection(value);

    expect(screen.getByText(badge)).toBeOnTheScreen();
  });

  test('announces the result to a screen reader', async () => {
    await renderInspection('DE88370400440532013000');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      expect.stringMatching(/^IBAN: Invalid checksum/),
    );
  });

  test('collapses a long list behind "Show N more"', async () => {
    await renderInspection(JSON.stringify(createAddressList(10)));

    await press('Show 4 more');

    expect(screen.getAllByText('IPv4 address')).toHaveLength(10);
  });

  test('keeps a card with an error out of the collapsed part of a list', async () => {
    await renderInspection(JSON.stringify([...createAddressList(20), createSampleJwt(-3)]));

    expect(screen.getByText('Expired 3 days ago')).toBeOnTheScreen();
  });

  test('masks a secret in the collapsed input and in decoded content', async () => {
    await renderInspection('{"user":"app","password":"correct-horse-7"}');

    expect(screen.queryByText(/correct-horse-7/)).toBeNull();
  });

  test('shows the raw input unchanged when it is expanded', async () => {
    await renderInspection(`"${CONNECTION_STRING}",`);

    await press(/^Raw input/);

    expect(screen.getByText(`"${CONNECTION_STRING}",`)).toBeOnTheScreen();
  });

  test('shows a bidirectional control as an escape', async () => {
    await renderInspection('invoice\u202Efdp.exe');

    expect(screen.queryByText(/\u202E/)).toBeNull();
    expect(screen.getAllByText(/invoice\\u202Efdp/)).not.toHaveLength(0);
  });

  test('shows progress before it decodes a large input', async () => {
    const { services } = await renderApp();
    await services.clipboard.writeText(createLargeJson(500));

    await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Paste' })));

    expect(screen.getByText('Decoding…')).toBeOnTheScreen();
    await advanceTime();
    expect(screen.getByRole('button', { name: 'JSON' })).toBeOnTheScreen();
  });

  test('computes the cards once for Inspect, Card Detail and the full value', async () => {
    const { services } = await renderApp();
    const buildCards = jest.spyOn(engine, 'buildCards');

    await pasteValue(services, createLargeJson(500));
    await advanceTime(60_000);
    await press('JSON');
    await press(/^Show all/);

    expect(buildCards).toHaveBeenCalledTimes(1);
  });

  test('says that an unknown inspection is gone', async () => {
    await renderApp(createFakeServices(), '/inspect/unknown');

    expect(screen.getByText('This inspection is gone')).toBeOnTheScreen();
  });
});

describe('Card Detail', () => {
  test('opens for a nested card', async () => {
    await renderInspection(encodeBase64('#ff6b35'));

    await press('Colour');

    expect(screen.getByRole('img', { name: /Swatch of #ff6b35/i })).toBeOnTheScreen();
  });

  test('confirms a copy', async () => {
    await renderInspection('#ff6b35');
    await press('Colour');

    await press('Copy RGB');

    expect(screen.getByText('Copied')).toBeOnTheScreen();
  });

  test('reports a copy that the system refuses', async () => {
    const { services } = await renderInspection('#ff6b35');
    await press('Colour');
    services.clipboard.writeText.mockRejectedValue(new Error('clip too large'));

    await press('Copy RGB');

    expect(screen.getByText('Could not copy')).toBeOnTheScreen();
  });

  test('masks a secret until it is revealed', async () => {
    await renderInspection(CONNECTION_STRING);
    await press('Connection string');
    expect(screen.queryByText(/correct-horse-7/)).toBeNull();

    await press('Reveal Password');

    expect(screen.getByText('correct-horse-7')).toBeOnTheScreen();
  });

  test('copies the real value of a masked secret', async () => {
    const { services } = await renderInspection(CONNECTION_STRING);
    await press('Connection string');

    await press('Copy Password');

    expect(await services.clipboard.readText()).toBe('correct-horse-7');
  });

  test('starts a child inspection from "Inspect this"', async () => {
    await renderInspection(createSampleJwt(1));
    await press('JWT');

    await press('Inspect this: Issuer (iss)');

    expect(screen.getByRole('button', { name: 'URL' })).toBeOnTheScreen();
  });

  test('links a child inspection to its parent', async () => {
    await renderInspection(createSampleJwt(1));
    await press('JWT');
    await press('Inspect this: Issuer (iss)');

    await press('Open parent inspection');

    expect(screen.getByRole('button', { name: 'JWT' })).toBeOnTheScreen();
  });

  test('draws the barcode of a GTIN', async () => {
    await renderInspection('4006381333931');

    await press('GTIN');
    await advanceTime();

    expect(screen.getByRole('img', { name: 'Barcode of 4006381333931' })).not.toBeEmptyElement();
  });
});

describe('Full value', () => {
  async function openFullInput(value) {
    const app = await renderInspection(value);
    await press(/^Raw input/);
    await press('Open full input');
    return app;
  }

  test('copies the whole of a large value', async () => {
    const value = createLargeJson(2000);
    const { services } = await openFullInput(value);

    await press('Copy value');

    expect(services.clipboard.writeText).toHaveBeenNthCalledWith(2, value);
  });

  test('draws a short value as a QR code', async () => {
    await openFullInput('https://example.com/');

    await press('Show as QR code');
    await advanceTime();

    expect(screen.getByRole('img', { name: 'QR code of Input' })).not.toBeEmptyElement();
  });

  test('offers no QR code for a value that does not fit', async () => {
    await openFullInput(createLargeJson(100));

    expect(screen.queryByText('Show as QR code')).toBeNull();
  });
});

describe('Any screen', () => {
  test('an unknown route leads back to Home', async () => {
    const { router } = await renderApp(createFakeServices(), '/no-such-screen');

    await press('Go to Home');

    expect(router.getPathname()).toBe('/');
  });

  test('an error outside any screen leads back to Home', async () => {
    const services = createFakeServices();
    jest.mocked(console.error).mockImplementation(() => {});
    services.systemUi.applyAppearance.mockImplementationOnce(() => {
      throw new Error('fault in a provider');
    });
    await renderApp(services);

    await press('Go to Home');
    await advanceTime();

    expect(screen.getByRole('button', { name: 'Paste' })).toBeOnTheScreen();
  });

  test('a screen that throws leads back to Home', async () => {
    await renderInspection('#ff6b35');
    jest.mocked(console.error).mockImplementation(() => {});
    jest.mocked(AccessibilityInfo.announceForAccessibility).mockImplementationOnce(() => {
      throw new Error('fault in an effect');
    });
    await press('Colour');
    await press('Copy RGB');

    await press('Go to Home');

    expect(screen.getByRole('button', { name: 'Paste' })).toBeOnTheScreen();
  });
});
