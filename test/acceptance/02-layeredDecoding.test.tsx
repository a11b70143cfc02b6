import { screen } from 'expo-router/testing-library';
import { renderApp, typeValue } from '@/test/support/renderApp';

test('shows a Base64 card with pretty-printed valid JSON below it', async () => {
  await renderApp();

  await typeValue('eyJhIjoxfQ==');

  expect(screen.getByRole('button', { name: 'Base64' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'JSON' })).toHaveTextContent(/Valid/);
  expect(screen.getByText('"a": 1')).toBeOnTheScreen();
});
