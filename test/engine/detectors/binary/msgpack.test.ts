import { findNoticeMessages } from '@/test/engine/support/decodedOutput';
import { findCard, getFieldValues, getKindChain } from '@/test/engine/support/inspect';

function parseStructure(hex: string) {
  return JSON.parse(getFieldValues(findCard(hex, 'msgpack')).Structure);
}

test.each([
  ['a map', '82a7636f6d70616374c3a6736368656d6100', { compact: true, schema: 0 }],
  ['an array', '92a3666f6fa3626172', ['foo', 'bar']],
  ['a timestamp', '81a174d6ff6553f100', { t: '2023-11-14T22:13:20Z' }],
  ['an extension', '81a165d405ab', { e: { '(extension 5)': "h'ab'" } }],
])('decodes %s', (_form, hex, expected) => {
  expect(parseStructure(hex)).toEqual(expected);
});

test('keeps every digit of a 64-bit integer', () => {
  expect(getFieldValues(findCard('81a26964cfffffffffffffffff', 'msgpack')).Structure).toContain(
    '18446744073709551615',
  );
});

test('rejects a value with a byte left over', () => {
  expect(getKindChain('92a3666f6fa3626172c1')).toEqual(['hex']);
});

test('rejects an array longer than the input', () => {
  expect(getKindChain('dd ff ff ff ff a1 61')).toEqual(['hex']);
});

test('names data above 64 KB and says that it is too large', () => {
  expect(findNoticeMessages(`dc2710${'81a46e616d65a161'.repeat(10_000)}`, 'msgpack')).toEqual([
    'Too large to decode (64 KB max)',
  ]);
});
