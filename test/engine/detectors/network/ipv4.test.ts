import { findCard, getFieldValues, getTopLevelKinds, inspectInput } from '@/test/engine/support/inspect';

test('locates a public address from the bundled table', () => {
  expect(inspectInput('8.8.8.8')[0].summary).toBe('🇺🇸 United States · Public address · 8.8.8.8');
});

test('credits the source of the country', () => {
  expect(getFieldValues(findCard('8.8.8.8', 'ipv4'))['Location data']).toContain('IP geolocation by DB-IP');
});

test('shows the integer, hex and reverse DNS forms', () => {
  expect(getFieldValues(findCard('192.0.2.1', 'ipv4'))).toMatchObject({
    Integer: '3221225985',
    Hex: '0xc0000201',
    'Reverse DNS name': '1.2.0.192.in-addr.arpa',
  });
});

test.each([
  ['172.31.255.255', 'Private address'],
  ['127.0.0.53', 'Loopback address'],
  ['100.64.0.1', 'Carrier-grade NAT address'],
  ['169.254.7.7', 'Link-local address'],
  ['203.0.113.9', 'Documentation address'],
  ['224.0.0.251', 'Multicast address'],
  ['255.255.255.255', 'Broadcast address'],
  ['255.255.240.0', 'Subnet mask for /20'],
])('classifies %s as %s', (input, expectedHeadline) => {
  expect(findCard(input, 'ipv4').headline).toBe(expectedHeadline);
});

test('treats the address after a private range as public', () => {
  expect(findCard('172.32.0.0', 'ipv4').details).toContain('Public address');
});

test('offers reverse DNS and RDAP for a public address', () => {
  expect(findCard('8.8.8.8', 'ipv4').lookups).toEqual([
    { action: 'reverseDns', target: '8.8.8.8' },
    { action: 'rdap', target: '8.8.8.8' },
  ]);
});

test('offers no RDAP for a private address', () => {
  expect(findCard('10.0.0.1', 'ipv4').networkActions).not.toContain('rdap');
});

test('reads zero-padded octets as decimal', () => {
  expect(getFieldValues(findCard('192.168.001.020', 'ipv4')).Address).toBe('192.168.1.20');
});

test('warns when a zero-padded octet has another value in octal', () => {
  expect(findCard('010.0.0.1', 'ipv4').notices[0].message).toContain('octal');
});

test.each(['1.2.3', '1.2.3.256', '1.2.3.4.5', '10.0.22621.1', '12345'])(
  'does not read %s as an IPv4 address',
  (input) => {
    expect(getTopLevelKinds(input)).not.toContain('ipv4');
  },
);
