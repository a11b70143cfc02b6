import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { advanceTime, pressControl, renderInspection } from '@/test/support/renderApp';

test('starts the trial with the first DNS lookup, lists A and AAAA records and shows 14 days left', async () => {
  await renderInspection('example.com');
  await pressControl(/^Domain/);

  await pressControl(/^Query DNS resolver \(network\)/);

  expect(screen.getByText('203.0.113.34')).toBeOnTheScreen();
  expect(screen.getByText('2001:db8:220:1::1946')).toBeOnTheScreen();
  act(() => router.push('/pro'));
  await advanceTime();
  expect(screen.getByRole('heading', { name: '14 days left' })).toBeOnTheScreen();
});
