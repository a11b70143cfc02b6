import { formatFieldLabel, sanitizeDisplayText } from '@/utils/displayText';

test.each([
  ['a\u202Eb', 'a\\u202Eb'],
  ['a\x1Bb', 'a\\u001Bb'],
  ['a\u{E0041}b', 'a\\u{E0041}b'],
])('shows the invisible character in %j as an escape', (text, expected) => {
  expect(sanitizeDisplayText(text)).toBe(expected);
});

test('keeps tabs, line breaks and joined emoji', () => {
  expect(sanitizeDisplayText('a\tb\r\n👩\u200D💻')).toBe('a\tb\n👩\u200D💻');
});

test('encloses right-to-left words, so that the punctuation and digits after them keep their order', () => {
  expect(sanitizeDisplayText('"שם מלא": "2"')).toBe('"\u200Eשם מלא\u200E": "2"');
});

test('truncates a long field label', () => {
  expect(formatFieldLabel('k'.repeat(20_000))).toBe(`${'k'.repeat(80)}…`);
});
