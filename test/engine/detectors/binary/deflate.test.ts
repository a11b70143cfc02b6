import { deflateRawSync } from 'node:zlib';
import { encodeBase64 } from '@/test/engine/support/base64';
import { getDecodedText, findNoticeMessages, LONG_TEXT, SENTENCE } from '@/test/engine/support/decodedOutput';
import { getKindChain } from '@/test/engine/support/inspect';

test('decompresses text', () => {
  expect(getDecodedText(encodeBase64(deflateRawSync(SENTENCE)), 'deflate')).toBe(SENTENCE);
});

test('warns about a truncated stream', () => {
  expect(findNoticeMessages(encodeBase64(deflateRawSync(LONG_TEXT).subarray(0, 200)), 'deflate')).toEqual([
    'Truncated: the end of the data is missing',
  ]);
});

test('reads a short stream', () => {
  expect(getKindChain(encodeBase64(deflateRawSync('{"a":1}')))).toEqual(['base64', 'deflate', 'json']);
});

test('rejects a short stream that leaves input unread', () => {
  expect(
    getKindChain(
      Buffer.concat([deflateRawSync('release notes'), Buffer.from('ffffff', 'hex')]).toString('hex'),
    ),
  ).toEqual(['hex']);
});

test('reads a short stream whose last code is mostly zero bits', () => {
  expect(getDecodedText(encodeBase64(deflateRawSync('done ✅ 🚀')), 'deflate')).toBe('done ✅ 🚀');
});

test('reads repetitive output that is recognized', () => {
  expect(getKindChain(encodeBase64(deflateRawSync('1700000000')))).toEqual([
    'base64',
    'deflate',
    'unix-timestamp',
  ]);
});
