import { decodeNdefRecords } from '@/services/inputs/ndef';

const toBytes = (text: string, encoding: BufferEncoding = 'utf8') => [...Buffer.from(text, encoding)];
const createRecord = (type: string, payload: number[], tnf = 1) => ({ tnf, type: toBytes(type), payload });
const decodeTexts = (...records) => decodeNdefRecords(records).map(({ text }) => text);

function serializeShortRecord(type: string, payload: number[]) {
  return [0x11, type.length, payload.length, ...toBytes(type), ...payload];
}

test.each([
  [0x00, 'geo:1,2', 'geo:1,2'],
  [0x04, 'example.com/ü', 'https://example.com/ü'],
  [0x23, 'sn:1', 'urn:nfc:sn:1'],
  [0x24, 'reserved', 'reserved'],
])('expands URI prefix %i', (prefixCode, rest, expectedUri) => {
  expect(decodeTexts(createRecord('U', [prefixCode, ...toBytes(rest)]))).toEqual([expectedUri]);
});

test.each([
  ['UTF-8', 0x05, toBytes('Grüße 😀')],
  ['UTF-16 without a BOM', 0x85, [...Buffer.from('Grüße 😀', 'utf16le').swap16()]],
  ['little-endian UTF-16 with a BOM', 0x85, toBytes('\ufeffGrüße 😀', 'utf16le')],
])('decodes a text record in %s', (_encoding, statusByte, textBytes) => {
  expect(decodeTexts(createRecord('T', [statusByte, ...toBytes('de-CH'), ...textBytes]))).toEqual([
    'Grüße 😀',
  ]);
});

test('lists the URI and title of a smart poster, without its action', () => {
  const payload = [
    ...serializeShortRecord('U', [0x04, ...toBytes('example.com')]),
    ...serializeShortRecord('act', [0]),
    ...serializeShortRecord('T', [0x02, ...toBytes('enMenu')]),
  ];

  expect(decodeNdefRecords([createRecord('Sp', payload)])).toEqual([
    { label: 'Smart poster URI', text: 'https://example.com' },
    { label: 'Smart poster title', text: 'Menu' },
  ]);
});

test('reads a nested record that has a four-byte length and an id', () => {
  const payload = [0x09, 1, 0, 0, 1, 1, 2, ...toBytes('Uid'), 0x00, ...toBytes('a'.repeat(256))];

  expect(decodeTexts(createRecord('Sp', payload))).toEqual(['a'.repeat(256)]);
});

test('drops a nested record whose length runs past the payload', () => {
  const payload = [...serializeShortRecord('U', [0x05, 0x31]), 0x11, 1, 200, ...toBytes('U'), 0x04, 0x61];

  expect(decodeTexts(createRecord('Sp', payload))).toEqual(['tel:1']);
});

test('takes an absolute URI from the record type', () => {
  expect(decodeTexts(createRecord('https://example.com/', [], 3))).toEqual(['https://example.com/']);
});

test('labels a media record with its type', () => {
  expect(decodeNdefRecords([createRecord('application/json', toBytes('{"a":1}'), 2)])).toEqual([
    { label: 'application/json record', text: '{"a":1}' },
  ]);
});

test('gives a binary payload in hexadecimal', () => {
  expect(decodeTexts(createRecord('example.com:key', [0x01, 0xfe], 4))).toEqual(['01fe']);
});

test('omits empty records', () => {
  expect(decodeTexts(createRecord('', [], 0), createRecord('T', []), createRecord('U', []))).toEqual([]);
});
