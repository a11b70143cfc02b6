import { screen } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';
import { createLargeJson, createLayeredSample, createSampleJwt } from '@/dev/sampleValues';
import * as engine from '@/engine/buildCards';
import { STORAGE_ERROR } from '@/test/fakes/keyValueStore';
import { createFakeServices } from '@/test/fakes/services';
import {
  advanceTime,
  firePress,
  pasteValue,
  pressControl,
  renderApp,
  renderInspection,
} from '@/test/support/renderApp';
import { DARK_THEME } from '@/utils/theme';

function createAddressList(count) {
  return Array.from({ length: count }, (_, index) => `10.0.0.${index + 1}`);
}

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

  await pressControl('Show 4 more');

  expect(screen.getAllByText('IPv4 address')).toHaveLength(10);
});

test('keeps a card with an error out of the collapsed part of a list', async () => {
  await renderInspection(JSON.stringify([...createAddressList(20), createSampleJwt(-3)]));

  expect(screen.getByText('Expired 3 days ago')).toBeOnTheScreen();
});

test('shows a bidirectional control as an escape', async () => {
  await renderInspection('invoice\u202Efdp.exe');

  expect(screen.queryByText(/\u202E/)).toBeNull();
  expect(screen.getAllByText(/invoice\\u202Efdp/)).not.toHaveLength(0);
});

test('shows progress before it decodes a large input', async () => {
  const { services } = await renderApp();
  await services.clipboard.writeText(createLargeJson(500));

  await firePress('Paste');

  expect(screen.getByText('Decoding…')).toBeOnTheScreen();
  await advanceTime();
  expect(screen.getByRole('button', { name: 'JSON' })).toBeOnTheScreen();
});

test('computes the cards once for Inspect, Card Detail and the full value', async () => {
  const { services } = await renderApp();
  const buildCards = jest.spyOn(engine, 'buildCards');

  await pasteValue(services, createLargeJson(500));
  await advanceTime(60_000);
  await pressControl('JSON');
  await pressControl(/^Show all/);

  expect(buildCards).toHaveBeenCalledTimes(1);
});

test('says that an unknown inspection is gone', async () => {
  await renderApp(createFakeServices(), '/inspect/unknown');

  expect(screen.getByText('This inspection is gone')).toBeOnTheScreen();
});

test('shows a failed save beside the decoded value', async () => {
  const services = createFakeServices();
  jest.spyOn(services.storage, 'setItem').mockRejectedValue(STORAGE_ERROR);

  await renderInspection('10.0.0.1', services);

  expect(screen.getByText('IPv4 address')).toBeVisible();
  expect(screen.getByText(/^Could not save to history/)).toBeVisible();
});
