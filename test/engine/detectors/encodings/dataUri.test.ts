import { getDecodedText, findNoticeMessages } from '@/test/engine/support/decodedOutput';
import { findCard, getTopLevelKinds } from '@/test/engine/support/inspect';

test.each([
  ['percent-encoded text', 'data:,Hello%2C%20World', 'Hello, World'],
  ['Base64', 'data:text/plain;base64,SGVsbG8=', 'Hello'],
  ['a declared character set', 'data:text/plain;charset=iso-8859-7,%e1%e2%e3', 'αβγ'],
  ['a CSS url()', 'url("data:,Hello")', 'Hello'],
])('decodes %s', (_form, input, expected) => {
  expect(getDecodedText(input, 'data-uri')).toBe(expected);
});

test('previews an image', () => {
  const input = 'data:image/gif;base64,R0lGODlhAQABAIAAAAAAAP///yH5BAEAAAAALAAAAAABAAEAAAIBRAA7';

  expect(findCard(input, 'data-uri').preview).toMatchObject({ type: 'image', mediaType: 'image/gif' });
});

test('warns about a script', () => {
  expect(findNoticeMessages('data:text/html,<script>alert(1)</script>', 'data-uri')).toEqual([
    'Contains a script that a browser would run',
  ]);
});

test('warns when the payload is cut off', () => {
  expect(findNoticeMessages('data:text/plain;base64,SGVsbG8gd', 'data-uri')).toEqual([
    'The end is cut off or damaged',
  ]);
});

test('names an invalid Base64 payload', () => {
  expect(findNoticeMessages('data:image/png;base64,!!!!', 'data-uri')).toEqual(['Invalid Base64']);
});

test.each(['data: none', 'data:text/plain'])('does not read %j as a data URI', (input) => {
  expect(getTopLevelKinds(input)).not.toContain('data-uri');
});
