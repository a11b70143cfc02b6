import { getDecodedText } from '@/test/engine/support/decodedOutput';
import { getTopLevelKinds } from '@/test/engine/support/inspect';

test.each([
  ['a greeting', '2NEpo7TZRRrLZSi2U', 'Hello World!'],
  ['a shorter text', 'StV1DL6CwTryKyV', 'hello world'],
])('decodes %s', (_form, input, expected) => {
  expect(getDecodedText(input, 'base58')).toBe(expected);
});

test.each(['2NEpo7TZRRrLZSi20', 'ContactAddress', 'dQw4w9WgXcQ'])('does not read %j as Base58', (input) => {
  expect(getTopLevelKinds(input)).not.toContain('base58');
});
