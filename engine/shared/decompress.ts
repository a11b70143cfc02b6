import { latin1toString } from '@exodus/bytes/single-byte.js';
import { concatBytes } from '@noble/hashes/utils.js';
import type { Gunzip, Inflate } from 'fflate';
import type { DetectOptions } from '@/engine/detector';
import { encodeAdler32, encodeCrc32 } from './compressionChecksums';

export type CompressionFormat = 'gzip' | 'zlib' | 'deflate';

export type DecompressionStatus = 'complete' | 'truncated' | 'corrupt' | 'checksumMismatch' | 'limitReached';

/** Unless `status` is `complete`, `bytes` holds what could be read before the fault or the limit. */
export type DecompressionResult = { bytes: Uint8Array; status: DecompressionStatus };

type Stream = Gunzip | Inflate;

/** fflate discards the output of a chunk that holds a fault, so chunks start small. */
const MIN_CHUNK_SIZE = 32;
/** DEFLATE expands by at most 1032:1, so one chunk exceeds the limit by about 1 MB at most. */
const MAX_CHUNK_SIZE = 1024;
/** Only a stored block, of at most 64 KB, legitimately consumes much input before it gives output. */
const MAX_UNPRODUCTIVE_SIZE = 66 * 1024;
const ZLIB_HEADER_SIZE = 2;
const TRAILER_SEARCH_SIZE = 16;
const COST_PER_OUTPUT_BYTE = 0.15;

/** Pushes `chunk` and returns false if fflate rejects the data. */
function pushChunk(stream: Stream, chunk: Uint8Array, isFinal: boolean): boolean {
  try {
    stream.push(chunk, isFinal);
    return true;
  } catch {
    return false;
  }
}

/** fflate does not report the end of a stream, but only a finished stream ignores one more byte. */
function isStreamFinished(stream: Stream): boolean {
  let hasOutput = false;
  stream.ondata = (chunk) => {
    hasOutput ||= chunk.length > 0;
  };
  return pushChunk(stream, new Uint8Array(1), true) && !hasOutput;
}

function feedStream(
  stream: Stream,
  input: Uint8Array,
  maxOutputBytes: number,
  chunks: Uint8Array[],
): DecompressionStatus {
  let outputSize = 0;
  stream.ondata = (chunk) => {
    chunks.push(chunk);
    outputSize += chunk.length;
  };
  for (let offset = 0; offset < input.length;) {
    if (offset - 2 * outputSize > MAX_UNPRODUCTIVE_SIZE) return 'corrupt';
    const chunkSize = Math.min(MIN_CHUNK_SIZE + (offset >> 3), MAX_CHUNK_SIZE);
    if (!pushChunk(stream, input.subarray(offset, offset + chunkSize), false)) return 'corrupt';
    if (outputSize > maxOutputBytes) return 'limitReached';
    offset += chunkSize;
  }
  return isStreamFinished(stream) ? 'complete' : 'truncated';
}

/** The checksum is searched for, because a line break or zero padding may follow the trailer. */
function hasTrailerChecksum(input: Uint8Array, checksum: Uint8Array): boolean {
  let end = input.length;
  while (input[end - 1] === 0) end -= 1;
  const trailer = input.subarray(Math.max(end - TRAILER_SEARCH_SIZE, 0), end + checksum.length);
  return latin1toString(trailer).includes(latin1toString(checksum));
}

/** Decompresses `input` in time and memory that are bounded by its size and `maxOutputBytes`. Never throws. */
export function decompressBytes(
  input: Uint8Array,
  format: CompressionFormat,
  { maxOutputBytes, workBudget }: Pick<DetectOptions, 'maxOutputBytes' | 'workBudget'>,
): DecompressionResult {
  const fflate = require('fflate') as typeof import('fflate');
  const stream = format === 'gzip' ? new fflate.Gunzip() : new fflate.Inflate();
  const chunks: Uint8Array[] = [];
  let lastMemberChunkIndex = 0;
  if (stream instanceof fflate.Gunzip) {
    stream.onmember = () => {
      lastMemberChunkIndex = chunks.length;
    };
  }
  const streamInput = format === 'zlib' ? input.subarray(ZLIB_HEADER_SIZE) : input;
  const status = feedStream(stream, streamInput, maxOutputBytes, chunks);
  const bytes = concatBytes(...chunks).subarray(0, maxOutputBytes);
  workBudget.charge(bytes.length * COST_PER_OUTPUT_BYTE);
  if (format === 'deflate' || status === 'limitReached') return { bytes, status };

  // fflate verifies no checksum, and it takes the padding after a gzip trailer for a corrupt member.
  const lastMember = concatBytes(...chunks.slice(lastMemberChunkIndex));
  if (status !== 'complete' && lastMember.length === 0) return { bytes, status };
  const checksum = format === 'gzip' ? encodeCrc32(lastMember) : encodeAdler32(lastMember);
  if (hasTrailerChecksum(input, checksum)) return { bytes, status: 'complete' };
  return { bytes, status: status === 'complete' ? 'checksumMismatch' : status };
}
