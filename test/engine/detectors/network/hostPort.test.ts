import { getKindChain, getTopLevelKinds, inspectInput } from '@/test/engine/support/inspect';

test('names the usual service of the port', () => {
  expect(inspectInput('db.example.com:5432')[0].summary).toBe('Port 5432 · PostgreSQL · db.example.com');
});

test.each([
  ['example.com:443', 'domain'],
  ['10.0.0.1:12345', 'ipv4'],
  ['[2001:db8::1]:22', 'ipv6'],
])('nests the host of %s', (input, hostKind) => {
  expect(getKindChain(input)).toEqual(['host-port', hostKind]);
});

test('accepts a single label with a well-known port', () => {
  expect(getTopLevelKinds('redis:6379')).toEqual(['host-port']);
});

test.each(['example.com:65536', 'main.py:42', 'node:22', '10:30'])(
  'does not read %s as a host and port',
  (input) => {
    expect(getTopLevelKinds(input)).not.toContain('host-port');
  },
);
