import { renderApp, renderInspection } from '@/test/support/renderApp';

/** Tables and libraries that are large or slow to initialize. */
const HEAVY_MODULES = [
  '@/assets/data/ipv4Countries.json',
  '@/assets/data/ipv6Countries.json',
  '@/assets/data/macVendors.json',
  '@/assets/data/rdapBootstrap.json',
  '@bwip-js/react-native',
  '@peculiar/asn1-x509',
  '@zxing/library',
  'axios',
  'bowser',
  'countries-list',
  'cronstrue',
  'ibantools',
  'jsqr',
  'libphonenumber-js/min',
  'tldts',
  'upng-js',
  'yaml',
];

const loadedModules: string[] = [];

for (const name of HEAVY_MODULES) {
  jest.doMock(name, () => {
    loadedModules.push(name);
    return jest.requireActual(name);
  });
}

test('start-up loads no table or heavy library', async () => {
  await renderApp();

  expect(loadedModules).toEqual([]);
});

test('an inspection loads only what its value needs', async () => {
  await renderInspection('DE89370400440532013000');

  expect(loadedModules.sort()).toEqual(['countries-list', 'ibantools']);
});
