import { getDecodedText } from '@/test/engine/support/decodedOutput';
import { findCard, getFieldValues, getTopLevelKinds } from '@/test/engine/support/inspect';

test.each([
  ['8-bit groups', '01001000 01101001', 'Hi'],
  ['0b prefixes', '0b01001000, 0b01101001', 'Hi'],
  ['7-bit groups', '1001000 1100101 1101100 1101100 1101111', 'Hello'],
  ['contiguous bits', '0100100001100101011011000110110001101111', 'Hello'],
])('decodes %s', (_form, input, expected) => {
  expect(getDecodedText(input, 'binary')).toBe(expected);
});

test('shows groups that are not text as bytes', () => {
  expect(getFieldValues(findCard('00000001 11111111', 'binary'))).toMatchObject({ 'Decoded bytes': '01ff' });
});

test.each(['1010', '10101010', '100 101 110', '010010000110100'])('does not read %j as binary', (input) => {
  expect(getTopLevelKinds(input)).not.toContain('binary');
});

test('leaves out a last byte that is cut off', () => {
  expect(
    getDecodedText(
      '01010010 01100101 01110011 01110100 01100001 01110010 01110100 00100000 01110100 01101000 01100101 00100000 01101010 01101111 01100',
      'binary',
    ),
  ).toBe('Restart the jo');
});
