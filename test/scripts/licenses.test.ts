import licenses from '@/assets/data/licenses.json';
import { collectLicenses } from '@/scripts/collectLicenses';

test('the bundled list is current; `npm run data:licenses` updates it', () => {
  expect(licenses).toEqual(collectLicenses());
});

test('includes transitive dependencies and no development tools', () => {
  const names = licenses.libraries.map(({ name }) => name);

  expect(names).toContain('@tanstack/query-core');
  expect(names).not.toContain('jest');
});
