import { getDecodedText, findNoticeMessages } from '@/test/engine/support/decodedOutput';
import { getTopLevelKinds } from '@/test/engine/support/inspect';

test.each([
  ['one word', '... --- ...', 'SOS'],
  ['slashes between words', '.... .. / -.-- --- ..-', 'HI YOU'],
  ['wide gaps between words', '.... ..   -.-- --- ..-', 'HI YOU'],
  ['slashes between letters', '..../..//-.--/---/..-', 'HI YOU'],
  ['typographic symbols', '•••• • •–•• •–•• –––', 'HELLO'],
  ['smart punctuation', '… —- …', 'SOS'],
  ['digits and punctuation', '....- ..--- ..--..', '42?'],
  ['a final dot', '-.-. --- -.. .', 'CODE'],
])('decodes %s', (_form, input, expected) => {
  expect(getDecodedText(input, 'morse')).toBe(expected);
});

test('warns about an unknown code', () => {
  expect(findNoticeMessages('.... . .-.. .-.. --- ........-', 'morse')).toEqual([
    '1 unknown code, shown as �',
  ]);
});

test.each(['...', '- - -', '-.-', '| --- | --- |', '../../..'])('does not read %j as Morse code', (input) => {
  expect(getTopLevelKinds(input)).not.toContain('morse');
});

test('warns that only the first 128 KB are decoded', () => {
  expect(findNoticeMessages('.- -... '.repeat(17_000), 'morse')).toEqual([
    'Only the first 128 KB were decoded',
  ]);
});
