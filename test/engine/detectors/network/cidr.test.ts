import { findCard, getFieldValues, getTopLevelKinds, inspectInput } from '@/test/engine/support/inspect';

test('summarizes a range by network, size and scope', () => {
  expect(inspectInput('192.168.4.0/22')[0].summary).toBe('192.168.4.0/22 · 1,024 addresses · Private');
});

test('calculates the bounds and masks of a range with host bits', () => {
  expect(getFieldValues(findCard('192.168.1.77/26', 'cidr'))).toMatchObject({
    'First address': '192.168.1.64',
    'Last address': '192.168.1.127',
    'Usable hosts': '62',
    'Subnet mask': '255.255.255.192',
    'Wildcard mask': '0.0.0.63',
  });
});

test('counts both addresses of a /31 as usable', () => {
  expect(getFieldValues(findCard('10.0.0.0/31', 'cidr'))['Usable hosts']).toBe('2');
});

test('counts the addresses of an IPv6 range exactly', () => {
  expect(getFieldValues(findCard('2001:db8::/64', 'cidr')).Addresses).toBe('18446744073709551616');
});

test.each(['10.1.0.0/255.255.0.0', '10.1.0.0 255.255.0.0', '10.1.0.0 netmask 255.255.0.0'])(
  'reads the dotted mask in %s',
  (input) => {
    expect(inspectInput(input)).toEqual(inspectInput('10.1.0.0/16'));
  },
);

test('names the country of a public range', () => {
  expect(findCard('8.8.8.0/24', 'cidr').details).toContain('🇺🇸 United States');
});

test.each(['0.0.0.0/0', '::/0'])('gives the default route %s no scope', (input) => {
  expect(findCard(input, 'cidr').details).toEqual(['Every address']);
});

test.each(['10.0.0.0/40', '::/129', '10.0.0.0/255.0.255.0', '3/4'])(
  'does not read %s as a range',
  (input) => {
    expect(getTopLevelKinds(input)).not.toContain('cidr');
  },
);

test('does not call a range public if it contains a private range', () => {
  expect(findCard('128.0.0.0/2', 'cidr').details).toEqual(['1,073,741,824 addresses']);
});

test('names no country for a range that only starts and ends in one', () => {
  expect(findCard('8.0.0.0/7', 'cidr').details).toEqual(['33,554,432 addresses', 'Public']);
});
