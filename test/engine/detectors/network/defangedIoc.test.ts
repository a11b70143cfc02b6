import { getKindChain, getTopLevelKinds, inspectInput } from '@/test/engine/support/inspect';

test.each([
  ['hXXps[://]example[.]com/a', 'https://example.com/a'],
  ['hxxp://example.com/', 'http://example.com/'],
  ['https[:]//example{.}com', 'https://example.com'],
  ['[hxxps]://example[.]com', 'https://example.com'],
  ['example(dot)com', 'example.com'],
  ['example\\.com', 'example.com'],
  ['pat [at] example [dot] com', 'pat@example.com'],
  ['192.0.2[.]1:8080', '192.0.2.1:8080'],
  ['2001[:]db8[:][:]1', '2001:db8::1'],
  ['example[.]com.', 'example.com'],
])('restores %s', (input, expectedIndicator) => {
  expect(inspectInput(input)).toMatchObject([{ kind: 'defanged-ioc', headline: expectedIndicator }]);
});

test('nests the restored indicator', () => {
  expect(getKindChain('192[.]0[.]2[.]1')).toEqual(['defanged-ioc', 'ipv4']);
});

test('reads a defanged name with a file extension as a domain', () => {
  expect(getKindChain('update[.]zip')).toEqual(['defanged-ioc', 'domain']);
});

test.each(['https://example.com/wiki/Period_(dot)', 'meet (at) noon', 'notes[.]txt'])(
  'does not read %s as defanged',
  (input) => {
    expect(getTopLevelKinds(input)).not.toContain('defanged-ioc');
  },
);
