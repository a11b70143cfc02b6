import { screen } from 'expo-router/testing-library';
import { renderApp, typeValue } from '@/test/support/renderApp';

test('marks a typed IBAN with a wrong check digit as "Invalid checksum"', async () => {
  await renderApp();

  await typeValue('DE88 3704 0044 0532 0130 00');

  expect(screen.getByRole('button', { name: 'IBAN' })).toHaveTextContent(/Invalid checksum/);
});
