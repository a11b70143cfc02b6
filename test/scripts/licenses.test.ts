import licenses from '@/assets/data/licenses.json';
import { collectLicenses } from '@/scripts/collectLicenses';

test('the bundled list is current; `npm run data:licenses` updates it', () => {
  expect(licenses).toEqual(collectLicenses());
});

const libraryNames = licenses.libraries.map(({ name }) => name);

test.each(['@tanstack/query-core', 'expo-modules-core', 'scheduler'])(
  'includes the transitive dependency %s',
  (name) => {
    expect(libraryNames).toContain(name);
  },
);

test.each(['jest', '@expo/cli'])('omits the development tool %s', (name) => {
  expect(libraryNames).not.toContain(name);
});
