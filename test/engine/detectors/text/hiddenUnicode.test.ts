import { findNoticeMessages } from '@/test/engine/support/decodedOutput';
import { findCard, getFieldValues, getTopLevelKinds } from '@/test/engine/support/inspect';

function encodeAsTags(text: string) {
  return [...Buffer.from(text)].map((byte) => String.fromCodePoint(0xe0000 + byte)).join('');
}

test('names a zero-width character by code point', () => {
  expect(findCard('pay\u200bpal', 'hidden-unicode').summary).toBe(
    '1 invisible character · U+200B zero width space',
  );
});

test('gives the text without hidden characters', () => {
  expect(getFieldValues(findCard('pass\u00adword\u2060!', 'hidden-unicode'))).toMatchObject({
    'Without hidden characters': 'password!',
  });
});

test('counts the position in code points', () => {
  expect(getFieldValues(findCard('🚀a\u200bb', 'hidden-unicode'))).toMatchObject({
    'First position': 'Character 3',
  });
});

test('reports a direction override', () => {
  expect(findNoticeMessages('invoice\u202efdp.exe', 'hidden-unicode')).toEqual([
    'Text is displayed out of order',
  ]);
});

test('reveals text carried in tag characters', () => {
  expect(getFieldValues(findCard(`Hello${encodeAsTags('run this')}`, 'hidden-unicode'))).toMatchObject({
    'Hidden message': 'run this',
  });
});

test('reveals text carried in variation selectors', () => {
  expect(getFieldValues(findCard('😀\u{e0158}\u{e0159}', 'hidden-unicode'))).toMatchObject({
    'Hidden message': 'hi',
  });
});

test('reveals a message disguised as a flag', () => {
  expect(
    getFieldValues(findCard(`🏴${encodeAsTags('run this now')}\u{e007f}`, 'hidden-unicode')),
  ).toMatchObject({ 'Hidden message': 'run this now' });
});

test('reports a joiner between Latin letters', () => {
  expect(getTopLevelKinds('ad\u200dmin')).toContain('hidden-unicode');
});

test.each([
  ['an emoji ZWJ sequence', '👩\u200d💻 ❤\ufe0f\u200d🔥'],
  ['a keycap', '1\ufe0f\u20e3'],
  ['a subdivision flag', `🏴${encodeAsTags('gbsct')}\u{e007f}`],
  ['ZWNJ in Persian', 'می\u200cخواهم'],
  ['a word break in Thai', 'สวัสดี\u200bครับ'],
  ['a direction mark in Hebrew', 'שלום\u200f abc'],
  ['an ideographic variant', '葛\u{e0100}城'],
])('is silent for %s', (_use, input) => {
  expect(getTopLevelKinds(input)).toEqual(['plain-text']);
});
