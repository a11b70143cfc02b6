import { deflateSync } from 'node:zlib';
import { encodeBase64 } from '@/test/engine/support/base64';
import { getDecodedText, findNoticeMessages, LONG_TEXT, SENTENCE } from '@/test/engine/support/decodedOutput';
import { getKindChain } from '@/test/engine/support/inspect';

test('decompresses text', () => {
  expect(getDecodedText(encodeBase64(deflateSync(SENTENCE)), 'zlib')).toBe(SENTENCE);
});

test('warns about a truncated stream', () => {
  expect(findNoticeMessages(encodeBase64(deflateSync(LONG_TEXT).subarray(0, 200)), 'zlib')).toEqual([
    'Truncated: the end of the data is missing',
  ]);
});

test('inspects the decompressed text', () => {
  expect(getKindChain(encodeBase64(deflateSync('{"a":1}')))).toEqual(['base64', 'zlib', 'json']);
});

test('does not accept a header without a stream', () => {
  expect(getKindChain('78 9c ff ff ff ff ff ff ff ff')).toEqual(['hex']);
});
