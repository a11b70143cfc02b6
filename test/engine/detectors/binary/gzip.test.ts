import { gzipSync } from 'node:zlib';
import { encodeBase64 } from '@/test/engine/support/base64';
import { getDecodedText, findNoticeMessages, LONG_TEXT, SENTENCE } from '@/test/engine/support/decodedOutput';
import { findCard, getFieldValues, getKindChain } from '@/test/engine/support/inspect';

test('decompresses text', () => {
  expect(getDecodedText(encodeBase64(gzipSync(SENTENCE)), 'gzip')).toBe(SENTENCE);
});

test('warns about a truncated stream', () => {
  expect(findNoticeMessages(encodeBase64(gzipSync(LONG_TEXT).subarray(0, 200)), 'gzip')).toEqual([
    'Truncated: the end of the data is missing',
  ]);
});

test('gives both sizes in the summary', () => {
  const bytes = gzipSync(SENTENCE);

  expect(findCard(encodeBase64(bytes), 'gzip').summary).toBe(`${bytes.length} → 53 bytes`);
});

test('reads the file name and time in the header', () => {
  const header = Buffer.from('1f8b080800f153650003', 'hex');
  const bytes = Buffer.concat([header, Buffer.from('notes.txt\0'), gzipSync(SENTENCE).subarray(10)]);

  expect(getFieldValues(findCard(encodeBase64(bytes), 'gzip'))).toMatchObject({
    'File name': 'notes.txt',
    Modified: '2023-11-14T22:13:20Z',
  });
});

test('reports a wrong checksum', () => {
  const bytes = gzipSync(SENTENCE);
  bytes[bytes.length - 8] ^= 1;

  expect(findNoticeMessages(encodeBase64(bytes), 'gzip')).toEqual([
    'Checksum is wrong or missing: the data may be corrupt or truncated',
  ]);
});

test('stops a decompression bomb at the size limit', () => {
  expect(findNoticeMessages(encodeBase64(gzipSync(Buffer.alloc(20_000_000))), 'gzip')).toEqual([
    'Too large: stopped at the size limit',
  ]);
});

test('does not read another compression method as gzip', () => {
  expect(getKindChain('1f 8b 07 00 00 00 00 00 00 03 ff ff')).toEqual(['hex']);
});

test('is named in the headline of the encoding around it', () => {
  const bytes = gzipSync(LONG_TEXT.slice(0, 200));

  expect(findCard(encodeBase64(bytes), 'base64').headline).toBe(`${bytes.length} bytes of gzip data`);
});
