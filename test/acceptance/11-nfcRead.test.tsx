import { screen } from 'expo-router/testing-library';
import { decodeNdefRecords } from '@/services/inputs/ndef';
import { createFakeServices } from '@/test/fakes/services';
import { pressControl, renderApp } from '@/test/support/renderApp';

const URI_RECORD = { tnf: 1, type: [0x55], payload: [0x04, ...Buffer.from('example.com/tag')] };

test("lists a tag's URI record and inspects it", async () => {
  const services = createFakeServices();
  services.nfc.readTag.mockResolvedValue({ status: 'read', records: decodeNdefRecords([URI_RECORD]) });
  await renderApp(services);

  await pressControl('Read NFC');
  await pressControl('https://example.com/tag');

  expect(screen.getByRole('heading', { name: 'Inspect' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Domain' })).toHaveTextContent(/example\.com/);
});
