import { getDecodedText, findNoticeMessages, SENTENCE } from '@/test/engine/support/decodedOutput';
import { findCard, getFieldValues, getTopLevelKinds } from '@/test/engine/support/inspect';

test.each([
  ['contiguous digits', '48656c6c6f', 'Hello'],
  ['spaced bytes', '48 65 6C 6C 6F', 'Hello'],
  ['colons', '48:65:6c:6c:6f', 'Hello'],
  ['hyphens', '48-65-6C-6C-6F', 'Hello'],
  ['words', '4865 6c6c 6f', 'Hello'],
  ['a 0x prefix', '0x48656c6c6f', 'Hello'],
  ['a C initializer', '{0x48, 0x65, 0x6c, 0x6c, 0x6f}', 'Hello'],
  ['xxd -i', 'unsigned char a[] = {\n  0x48, 0x65, 0x6c, 0x6c, 0x6f\n};\nunsigned int a_len = 5;', 'Hello'],
  ['a Node.js Buffer', '<Buffer 48 65 6c 6c 6f>', 'Hello'],
  ['an SQL blob', "X'48656C6C6F'", 'Hello'],
  ['a PostgreSQL bytea', '\\x48656c6c6f', 'Hello'],
  ['a one-digit byte', '0x48, 0x69, 0x21, 0x21, 0xa', 'Hi!!\n'],
])('decodes %s', (_form, input, expected) => {
  expect(getDecodedText(input, 'hex')).toBe(expected);
});

test('prefers readable text to a hash of the same length', () => {
  expect(getTopLevelKinds(Buffer.from('sixteen bytes ok').toString('hex'))).toEqual(['hex']);
});

test('shows a list of binary bytes', () => {
  expect(getFieldValues(findCard('de ad be ef', 'hex'))).toMatchObject({ 'Decoded bytes': 'deadbeef' });
});

test('warns about an odd number of digits', () => {
  expect(findNoticeMessages(`${Buffer.from(SENTENCE).toString('hex')}6`, 'hex')).toEqual([
    'Odd number of digits: the last one is left out',
  ]);
});

test.each(['decade', 'deadbeef', 'a1b2c3d', '12 34 56 78', '4242424242424242', '2024-01-15'])(
  'does not read %j as hex',
  (input) => {
    expect(getTopLevelKinds(input)).not.toContain('hex');
  },
);

test.each([
  ['a Go byte slice', '[]byte{0x48, 0x65, 0x6c, 0x6c, 0x6f}', 'Hello'],
  ['a byte list after a label', 'payload: 48 65 6c 6c 6f 20 74 68 65 72 65 21', 'Hello there!'],
])('decodes %s', (_form, input, expected) => {
  expect(getDecodedText(input, 'hex')).toBe(expected);
});

test('does not take a repeated 16-bit integer for UTF-16BE text', () => {
  expect(getDecodedText('0x00, 0x64, '.repeat(8), 'hex')).toBeUndefined();
});
