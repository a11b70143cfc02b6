import { findNoticeMessages } from '@/test/engine/support/decodedOutput';
import { findCard, getFieldValues, getKindChain } from '@/test/engine/support/inspect';

function parseStructure(hex: string) {
  return JSON.parse(getFieldValues(findCard(hex, 'cbor')).Structure);
}

test.each([
  ['a map', 'a26161016162820203', { a: 1, b: [2, 3] }],
  ['an indefinite-length map', 'bf6346756ef563416d7421ff', { Fun: true, Amt: -2 }],
  ['integer keys and a byte string', 'a3010203262142abcd', { 1: 2, 3: -7, '-2': "h'abcd'" }],
  ['an indefinite-length text string', 'a1646e616d657f657374726561646d696e67ff', { name: 'streaming' }],
  ['an indefinite-length byte string', 'a1646e616d655f4201024103ff', { name: "h'010203'" }],
  ['a tag', 'a16174c105', { t: { '(tag 1)': 5 } }],
])('decodes %s', (_form, hex, expected) => {
  expect(parseStructure(hex)).toEqual(expected);
});

test('keeps every digit of a 64-bit integer', () => {
  expect(getFieldValues(findCard('a16269641bffffffffffffffff', 'cbor')).Structure).toContain(
    '18446744073709551615',
  );
});

test('names a COSE message', () => {
  expect(findCard('d28443a10126a0446162636443010203', 'cbor').headline).toBe('COSE signed message');
});

test('marks a password as a secret', () => {
  expect(findCard('a16870617373776f72646768756e74657232', 'cbor').secrets).toContain('hunter2');
});

test('rejects an item with a byte left over', () => {
  expect(getKindChain('a26161016162820203ff')).toEqual(['hex']);
});

test('rejects nesting beyond the depth limit', () => {
  expect(getKindChain(`${'81'.repeat(5000)}6568656c6c6f`)).toEqual(['hex']);
});

test.each([
  ['c2', '18446744073709551616'],
  ['c3', '-18446744073709551617'],
])('shows the bignum with tag byte %s as %s', (tag, expected) => {
  expect(getFieldValues(findCard(`a1626964${tag}49010000000000000000`, 'cbor')).Structure).toContain(
    `: ${expected}`,
  );
});

test('names data above 64 KB and says that it is too large', () => {
  expect(findNoticeMessages(`992710${'a1646e616d656161'.repeat(10_000)}`, 'cbor')).toEqual([
    'Too large to decode (64 KB max)',
  ]);
});
