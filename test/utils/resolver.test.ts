import { DEFAULT_SETTINGS } from '@/types/settings';
import { DEFAULT_RESOLVER_URL, getResolverUrl, validateResolverUrl } from '@/utils/resolver';

test.each([
  [' HTTPS://DNS.Example.test/resolve\n', 'https://dns.example.test/resolve'],
  ['https://dns.example.test/dns-query{?dns}', 'https://dns.example.test/dns-query'],
  ['https://192.0.2.1:8443/q?profile=a#part', 'https://192.0.2.1:8443/q?profile=a'],
])('normalizes %j', (text, expectedUrl) => {
  expect(validateResolverUrl(text)).toEqual({ url: expectedUrl, errorMessage: null });
});

test.each([
  ['', 'Enter the address'],
  ['http://dns.example.test', 'must start with https://'],
  ['dns.example.test', 'must start with https://'],
  ['https://', 'not a valid'],
  ['https://dns.example.test/a b', 'not a valid'],
  ['https://user:password@dns.example.test', 'user name or password'],
  [`https://dns.example.test/${'a'.repeat(2000)}`, 'too long'],
])('refuses invalid address %#, naming the cause', (text, expectedCause) => {
  expect(validateResolverUrl(text)).toEqual({
    url: null,
    errorMessage: expect.stringContaining(expectedCause),
  });
});

test('ignores a remembered custom address while the default resolver is selected', () => {
  expect(getResolverUrl({ ...DEFAULT_SETTINGS, dohUrl: 'https://dns.example.test/' })).toBe(
    DEFAULT_RESOLVER_URL,
  );
});
