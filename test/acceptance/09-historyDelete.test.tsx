import { createFakeServices } from '@/test/fakes/services';
import { listAddressRows, restartApp, swipeRow } from '@/test/support/history';
import { pasteValue, pressControl, renderApp } from '@/test/support/renderApp';

test('deletes one of three inspections with a swipe, and it stays deleted after a restart', async () => {
  const ids = ['first', 'second', 'third'];
  const services = { ...createFakeServices(), createId: () => ids.shift() };
  await renderApp(services);
  for (const value of ['10.0.0.1', '10.0.0.2', '10.0.0.3']) {
    await pasteValue(services, value);
    await pressControl('Back');
  }
  await pressControl('History', 'tab');
  expect(listAddressRows()).toEqual(['10.0.0.3', '10.0.0.2', '10.0.0.1']);

  await swipeRow('second', 120);
  await pressControl('Delete');
  expect(listAddressRows()).toEqual(['10.0.0.3', '10.0.0.1']);

  await restartApp(services, 'History');
  expect(listAddressRows()).toEqual(['10.0.0.3', '10.0.0.1']);
});
