import { getDecodedText, getNoticeMessages } from '@/test/engine/support/decodedOutput';
import { findCard, getFieldValues, getTopLevelKinds } from '@/test/engine/support/inspect';

test.each([
  ['delimited Ascii85', '<~87cURD]i,"Ebo80~>', 'Hello World!'],
  ['wrapped Ascii85', '<~87cURD]i\n,"Ebo80~>', 'Hello World!'],
  ['bare Ascii85', '87cURD]i,"Ebo80', 'Hello World!'],
  ['RFC 1924', 'NM&qnZy;B1a%^NF', 'Hello World!'],
  ['Z85', 'p&6MOzxK4jCYU6wwPzt', 'Plain text here'],
])('decodes %s', (_form, input, expected) => {
  expect(getDecodedText(input, 'base85')).toBe(expected);
});

test('expands z to four zero bytes', () => {
  expect(getFieldValues(findCard('<~z!<~>', 'base85'))).toMatchObject({ 'Decoded bytes': '0000000001' });
});

test('warns when the closing delimiter is missing', () => {
  expect(getNoticeMessages('<~87cURD]i,"Ebo80', 'base85')).toEqual(['Cut off: the closing ~> is missing']);
});

test.each(['<~uuuuu~>', '====================', 'Internationalization'])(
  'does not read %j as Base85',
  (input) => {
    expect(getTopLevelKinds(input)).not.toContain('base85');
  },
);
