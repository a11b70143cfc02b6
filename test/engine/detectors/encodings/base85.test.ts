import { getDecodedText, findNoticeMessages } from '@/test/engine/support/decodedOutput';
import { findCard, getFieldValues, getKindChain, getTopLevelKinds } from '@/test/engine/support/inspect';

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
  expect(findNoticeMessages('<~87cURD]i,"Ebo80', 'base85')).toEqual(['Cut off: the closing ~> is missing']);
});

test.each(['<~uuuuu~>', '====================', 'Internationalization'])(
  'does not read %j as Base85',
  (input) => {
    expect(getTopLevelKinds(input)).not.toContain('base85');
  },
);

test.each([
  [
    'gzip in Ascii85',
    '+,^C)z!X#K(.S_QFb=kZ2Z;O<;bfRuN939P=.S;9Ab"OBfZ8/Qd!2L^;WZ_?B!!',
    ['base85', 'gzip', 'json'],
  ],
  ['zlib in RFC 1924', 'c$}+NDo!mb%S=vHvQkRQ%*n~jOIOlSDoQOW%1kX*vNEm(0L7jQXa', ['base85', 'zlib', 'json']],
  ['repetitive text', "0JP780eb:8+>>N)0JG480d&/)0eb=:0JFV'0ek@:0eb:(0JP:90ekC;", ['base85', 'binary']],
])('decodes %s without delimiters', (_form, input, expected) => {
  expect(getKindChain(input)).toEqual(expected);
});

test('does not read a random password as Base85', () => {
  expect(getTopLevelKinds('k7#Qp2!vZx9$Lm4&Tb8*Wc1@')).not.toContain('base85');
});
