import { findCard, getFieldValues, getTopLevelKinds, inspectInput } from '@/test/engine/support/inspect';

test('converts an integer to other bases', () => {
  const card = findCard('255', 'integer');

  expect(getFieldValues(card)).toMatchObject({ Hex: '0xff', Octal: '0o377', Binary: '0b11111111' });
});

test.each(['0x400', '0o2000', '0b100_0000_0000', '1,024', '1_024'])('reads the notation %s', (input) => {
  expect(getFieldValues(findCard(input, 'integer')).Decimal).toBe('1024');
});

test('keeps every digit of a 64-bit integer', () => {
  const card = findCard('18446744073709551615', 'integer');

  expect(getFieldValues(card)).toMatchObject({ Hex: '0xffffffffffffffff', 'As signed 64-bit': '-1' });
});

test('gives the two’s complement of a negative integer', () => {
  const card = findCard('-2', 'integer');

  expect(getFieldValues(card)).toMatchObject({ 'Two’s complement, 32-bit': '0xfffffffe' });
});

test('reads an integer as a size', () => {
  const card = findCard('1572864', 'integer');

  expect(getFieldValues(card)).toMatchObject({ 'As a size in bytes': '1.5 MiB' });
});

test('reads a 32-bit integer as an address', () => {
  const card = findCard('0xC0A80001', 'integer');

  expect(getFieldValues(card)).toMatchObject({ 'As an IPv4 address': '192.168.0.1' });
});

test('omits an integer inside a container', () => {
  const [card] = inspectInput('{"size":123456789}');

  expect(card.children).toEqual([]);
});

test.each(['1700000000', '4102444800', '4006381333931', '4111111111111112', '0644'])(
  'does not read %s as an integer beside a better reading',
  (input) => {
    expect(getTopLevelKinds(input)).not.toContain('integer');
  },
);

test.each(['1.5', '1,23', '0xZZ'])('does not read %s as an integer', (input) => {
  expect(getTopLevelKinds(input)).not.toContain('integer');
});
