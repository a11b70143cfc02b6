import { redirectSystemPath } from '@/app/+native-intent';
import { getLinkText } from '@/services/inputs/links';

test.each([
  ['legible://inspect?text=a%2520b', 'a%20b'],
  ['legible:///inspect/?other=1&text=%7B%22a%22%3A1%7D', '{"a":1}'],
  ['legible://inspect?text=a+b%2Bc', 'a b+c'],
  ['legible://inspect?text=100%', '100%'],
  ['legible://inspect', ''],
])('decodes the text of %s exactly once', (link, expectedText) => {
  expect(getLinkText(link)).toBe(expectedText);
});

describe.each(['legible://inspect?text=secret', 'legible://dataUrl=legibleShareKey?nonce=1#text'])(
  '%s',
  (path) => {
    test('starts the router on Home', () => {
      expect(redirectSystemPath({ path, initial: true })).toBe('/');
    });

    test('does not reach a running router', () => {
      expect(redirectSystemPath({ path, initial: false })).toBeNull();
    });
  },
);

test('leaves any other link to the router', () => {
  expect(redirectSystemPath({ path: 'legible://scan', initial: false })).toBe('legible://scan');
});
