import { getDecodedText } from '@/test/engine/support/decodedOutput';
import { getKindChain, getTopLevelKinds } from '@/test/engine/support/inspect';

test.each([
  ['named references', 'Tom &amp; Jerry &hellip;', 'Tom & Jerry …'],
  ['numeric references', 'caf&#233; &#xE0;', 'café à'],
  ['references without semicolons', '&#106&#97&#118&#97', 'java'],
])('decodes %s', (_form, input, expected) => {
  expect(getDecodedText(input, 'html-entities')).toBe(expected);
});

test('keeps a code point above U+FFFF whole', () => {
  expect(getDecodedText('ship it &#x1F6A2;', 'html-entities')).toBe('ship it 🚢');
});

test('inspects the decoded text', () => {
  expect(getKindChain('{&quot;a&quot;:1}')).toEqual(['html-entities', 'json']);
});

test.each(['R&D; then Q&A', 'fish &chips;', '<p>a &amp; b</p>'])(
  'does not read %j as HTML entities',
  (input) => {
    expect(getTopLevelKinds(input)).not.toContain('html-entities');
  },
);
