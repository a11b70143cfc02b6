import { gzipSync } from 'node:zlib';
import { getDecodedText, SENTENCE } from '@/test/engine/support/decodedOutput';
import { getKindChain, getTopLevelKinds } from '@/test/engine/support/inspect';

test.each([
  ['decimal codes', '72 101 108 108 111', 'Hello'],
  ['an array', '[72, 101, 108, 108, 111]', 'Hello'],
  ['octal codes', '110 145 154 154 157', 'Hello'],
  ['a JavaScript call', 'String.fromCharCode(72,101,108,108,0x6f)', 'Hello'],
  ['SQL calls', 'CHR(72)||CHR(101)||CHR(108)||CHR(108)||CHR(111)', 'Hello'],
  ['PowerShell casts', '[char]72+[char]101+[char]108+[char]108+[char]111', 'Hello'],
  ['signed Java bytes', '[99, 97, 102, -61, -87, 32, 110, 111, 105, 114]', 'café noir'],
  ['code points', 'U+0048 U+1F680', 'H🚀'],
])('decodes %s', (_form, input, expected) => {
  expect(getDecodedText(input, 'char-codes')).toBe(expected);
});

test('passes a byte array to the next layer', () => {
  expect(getKindChain([...gzipSync(SENTENCE)].join(' '))).toEqual(['char-codes', 'gzip']);
});

test.each(['[65, 70, 75, 80, 85, 90]', '[100, 101, 102, 103, 104]', '2020, 2021, 2022, 2023', 'U+110000'])(
  'does not read %j as character codes',
  (input) => {
    expect(getTopLevelKinds(input)).not.toContain('char-codes');
  },
);

test('decodes the JSON of a Node.js Buffer', () => {
  expect(getDecodedText(JSON.stringify(Buffer.from(SENTENCE)), 'char-codes')).toBe(SENTENCE);
});

test('prefers decimal codes to hex when their output is recognized', () => {
  expect(getKindChain(Buffer.from('72 101 108 108 111').join(' '))).toEqual(['char-codes', 'char-codes']);
});

test('decodes the UTF-8 bytes of a script without spaces', () => {
  expect(getDecodedText(Buffer.from('接続できません').join(' '), 'char-codes')).toBe('接続できません');
});
