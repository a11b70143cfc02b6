import { screen } from 'expo-router/testing-library';
import { createSampleJwt, encodeBase64 } from '@/dev/sampleValues';
import { advanceTime, pressControl, renderInspection } from '@/test/support/renderApp';

test('opens for a nested card', async () => {
  await renderInspection(encodeBase64('#ff6b35'));

  await pressControl('Colour');

  expect(screen.getByRole('img', { name: /Swatch of #ff6b35/i })).toBeOnTheScreen();
});

test('confirms a copy', async () => {
  await renderInspection('#ff6b35');
  await pressControl('Colour');

  await pressControl('Copy RGB');

  expect(screen.getByText('Copied')).toBeOnTheScreen();
});

test('reports a copy that the system refuses', async () => {
  const { services } = await renderInspection('#ff6b35');
  await pressControl('Colour');
  services.clipboard.writeText.mockRejectedValue(new Error('clip too large'));

  await pressControl('Copy RGB');

  expect(screen.getByText('Could not copy')).toBeOnTheScreen();
});

test('starts a child inspection from "Inspect this"', async () => {
  await renderInspection(createSampleJwt(1));
  await pressControl('JWT');

  await pressControl('Inspect this: Issuer (iss)');

  expect(screen.getByRole('button', { name: 'URL' })).toBeOnTheScreen();
});

test('links a child inspection to its parent', async () => {
  await renderInspection(createSampleJwt(1));
  await pressControl('JWT');
  await pressControl('Inspect this: Issuer (iss)');

  await pressControl('Open parent inspection');

  expect(screen.getByRole('button', { name: 'JWT' })).toBeOnTheScreen();
});

test('draws the barcode of a GTIN', async () => {
  await renderInspection('4006381333931');

  await pressControl('GTIN');
  await advanceTime();

  expect(screen.getByRole('img', { name: 'Barcode of 4006381333931' })).not.toBeEmptyElement();
});
