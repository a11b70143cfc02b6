import { findCard, getFieldValues, getTopLevelKinds } from '@/test/engine/support/inspect';

test('offers the wildcard check for the base domain in A-labels', () => {
  expect(findCard('*.Bücher.example', 'wildcard-host').lookups).toEqual([
    { action: 'wildcardCheck', target: 'xn--bcher-kva.example' },
  ]);
});

test('shows the base domain', () => {
  expect(getFieldValues(findCard('*.apps.example.test', 'wildcard-host'))['Base domain']).toBe(
    'apps.example.test',
  );
});

test('warns about a look-alike base domain', () => {
  expect(findCard('*.xn--exmple-4nf.com', 'wildcard-host').notices[0].message).toContain(
    'Looks like example.com',
  );
});

test.each(['*.py', '*.test.js', '*.test.py', '*example.com'])(
  'does not rank %s as a wildcard host',
  (input) => {
    expect(getTopLevelKinds(input)[0]).not.toBe('wildcard-host');
  },
);
