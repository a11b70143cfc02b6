import { encodeBase64 } from '@/test/engine/support/base64';
import { findNoticeMessages } from '@/test/engine/support/decodedOutput';
import { findCard, getFieldValues, getKindChain } from '@/test/engine/support/inspect';

function parseStructure(hex: string) {
  return JSON.parse(getFieldValues(findCard(hex, 'protobuf')).Structure);
}

test.each([
  ['a string and a varint', '0a05416c696365109601', { 1: 'Alice', 2: 150 }],
  ['a nested message', '0a070a05416c696365', { 1: { 1: 'Alice' } }],
  ['a repeated field', '0a036f6e650a0374776f', { 1: ['one', 'two'] }],
  ['a negative integer', '0a05416c69636510ffffffffffffffffff01', { 1: 'Alice', 2: -1 }],
  ['a float', '0a05416c696365150000c03f', { 1: 'Alice', 2: 1.5 }],
  ['a gRPC frame', '00000000070a05416c696365', { 1: 'Alice' }],
])('decodes %s', (_form, hex, expected) => {
  expect(parseStructure(hex)).toEqual(expected);
});

test('inspects a string field', () => {
  expect(getKindChain('0a0b3230332e302e3131332e371001')).toEqual(['hex', 'protobuf', 'ipv4']);
});

test('rejects a message with a byte left over', () => {
  expect(getKindChain('0a05416c696365109601ff')).toEqual(['hex']);
});

test('reads a message whose one string makes all its bytes readable', () => {
  expect(getKindChain(encodeBase64('\n$7c9e6679-7425-40de-944b-e07fc1f90ae7'))).toEqual([
    'base64',
    'protobuf',
    'uuid',
  ]);
});

test('names data above 64 KB and says that it is too large', () => {
  expect(findNoticeMessages('0a05416c696365'.repeat(10_000), 'protobuf')).toEqual([
    'Too large to decode (64 KB max)',
  ]);
});
