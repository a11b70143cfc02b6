import { escapeInvisibleCharacters } from '@/utils/escape';

test.each([
  ['a\u202Eb', 'a\\u202Eb'],
  ['a\x1Bb', 'a\\u001Bb'],
  ['a\u{E0041}b', 'a\\u{E0041}b'],
])('shows the invisible character in %j as an escape', (text, expected) => {
  expect(escapeInvisibleCharacters(text)).toBe(expected);
});

test('keeps tabs, line breaks and joined emoji', () => {
  expect(escapeInvisibleCharacters('a\tb\r\n👩\u200D💻')).toBe('a\tb\n👩\u200D💻');
});

test('encloses right-to-left words, so that the punctuation and digits after them keep their order', () => {
  expect(escapeInvisibleCharacters('"שם מלא": "2"')).toBe('"\u200Eשם מלא\u200E": "2"');
});
