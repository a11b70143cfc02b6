import { findCard, getFieldValues, getTopLevelKinds } from '@/test/engine/support/inspect';

test('locates a public address from the bundled table', () => {
  expect(findCard('2001:200::1', 'ipv6').headline).toBe('🇯🇵 Japan');
});

test('shows the canonical and expanded forms', () => {
  expect(getFieldValues(findCard('2001:DB8:0:0:1:0:0:01', 'ipv6'))).toMatchObject({
    Address: '2001:db8::1:0:0:1',
    Expanded: '2001:0db8:0000:0000:0001:0000:0000:0001',
  });
});

test.each([
  ['::1', 'Loopback address'],
  ['::', 'Unspecified address'],
  ['fd00::1', 'Private (unique local) address'],
  ['ff02::fb', 'Multicast address'],
  ['abcd::1', 'Reserved address'],
])('classifies %s as %s', (input, expectedHeadline) => {
  expect(findCard(input, 'ipv6').headline).toBe(expectedHeadline);
});

test('accepts an address with a zone index', () => {
  expect(getFieldValues(findCard('fe80::1%en0', 'ipv6'))['Zone index']).toBe('en0');
});

test('leaves the zone index out of the lookup target', () => {
  expect(findCard('fe80::1%en0', 'ipv6').lookups).toEqual([{ action: 'reverseDns', target: 'fe80::1' }]);
});

test.each([
  '::ffff:192.0.2.45',
  '::ffff:c000:22d',
  '64:ff9b::192.0.2.45',
  '2002:c000:22d::1',
  '2001:0:4136:e378:8000:63bf:3fff:fdd2',
])('nests the IPv4 address inside %s', (input) => {
  expect(getFieldValues(findCard(input, 'ipv4')).Address).toBe('192.0.2.45');
});

test('tells an IPv4-compatible address from a mapped one', () => {
  expect(findCard('::192.0.2.45', 'ipv6').headline).toBe('IPv4-compatible address');
});

test('recovers the MAC address from an EUI-64 interface identifier', () => {
  expect(getFieldValues(findCard('fe80::a00:27ff:fe4e:66a1', 'ipv6'))['MAC address']).toBe(
    '08:00:27:4e:66:a1',
  );
});

test('rejects a mapped address with an octet above 255', () => {
  expect(getTopLevelKinds('::ffff:192.0.2.300')).not.toContain('ipv6');
});

test.each(['1::2::3', '2001:db8:1', '12345::1', 'std::map', '10:15:30'])(
  'does not read %s as an IPv6 address',
  (input) => {
    expect(getTopLevelKinds(input)).not.toContain('ipv6');
  },
);

test('ranks a scoped name of hex letters as plain text', () => {
  expect(getTopLevelKinds('Face::add')[0]).toBe('plain-text');
});
