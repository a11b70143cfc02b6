import { decodeQuotedPrintable, decodeQuotedPrintableBytes } from '@/engine/shared/quotedPrintable';

test.each([
  ['caf=C3=A9', 'café'],
  ['split=\nting', 'splitting'],
  ['100%20', '100%20'],
  ['a = b', 'a = b'],
])('decodes %j as %j', (input, expected) => {
  expect(decodeQuotedPrintable(input)).toBe(expected);
});

test('returns bytes that are not UTF-8 unchanged', () => {
  expect(decodeQuotedPrintableBytes('a=E9')).toEqual(Uint8Array.of(0x61, 0xe9));
});
