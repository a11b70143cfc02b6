import { deflateRawSync, deflateSync, gzipSync } from 'node:zlib';
import { decompressBytes } from '@/engine/shared/decompress';
import { WorkBudget } from '@/engine/workBudget';
import { LONG_TEXT } from '@/test/engine/support/decodedOutput';

const MAX_OUTPUT_BYTES = 100_000;
const OPTIONS = { maxOutputBytes: MAX_OUTPUT_BYTES, workBudget: new WorkBudget(Infinity) };

describe.each([
  ['gzip', gzipSync],
  ['zlib', deflateSync],
  ['deflate', deflateRawSync],
] as const)('%s', (format, compress) => {
  test('reports a whole stream as complete', () => {
    expect(decompressBytes(compress(LONG_TEXT), format, OPTIONS).status).toBe('complete');
  });

  test('returns the start of a truncated stream', () => {
    const { bytes } = decompressBytes(compress(LONG_TEXT).subarray(0, 300), format, OPTIONS);

    expect(Buffer.from(bytes).toString()).toContain(LONG_TEXT.slice(0, 100));
  });

  test('returns at most maxOutputBytes', () => {
    const result = decompressBytes(compress(Buffer.alloc(10_000_000)), format, OPTIONS);

    expect(result).toMatchObject({ status: 'limitReached', bytes: { length: MAX_OUTPUT_BYTES } });
  });
});

test('joins the members of a gzip file', () => {
  const input = Buffer.concat([gzipSync('one '), gzipSync('two')]);

  expect(decompressBytes(input, 'gzip', OPTIONS)).toEqual({
    status: 'complete',
    bytes: Uint8Array.from(Buffer.from('one two')),
  });
});

test('reports a reserved block type as corrupt', () => {
  expect(decompressBytes(Uint8Array.of(0x07, 0x00), 'deflate', OPTIONS).status).toBe('corrupt');
});

test('stops at a long run of blocks without output', () => {
  const input = Buffer.from('000000ffff'.repeat(20_000), 'hex');

  expect(decompressBytes(input, 'deflate', OPTIONS).status).toBe('corrupt');
});

test('ignores zero padding after a gzip file', () => {
  const input = Buffer.concat([gzipSync(LONG_TEXT), Buffer.alloc(512)]);

  expect(decompressBytes(input, 'gzip', OPTIONS).status).toBe('complete');
});
