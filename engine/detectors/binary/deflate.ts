import { Confidence } from '@/engine/confidence';
import type { Detection, DetectOptions, Detector, InputValue } from '@/engine/detector';
import { decompressBytes } from '@/engine/shared/decompress';
import { describeDecompression } from './describeDecompression';

const MIN_STREAM_SIZE = 6;
const BLOCK_TYPE_MASK = 0b110;
/** Random bytes can start with a short valid stream, but not with one of this size. */
const MIN_LONG_STREAM_SIZE = 32;
const MIN_OUTPUT_RATIO = 0.7;
/** Random bytes that inflate to text repeat a few characters through back-references. */
const MIN_DISTINCT_COUNTS = { complete: 5, partial: 14 };
const SAMPLE_LENGTH = 1024;

function hasReservedBlockType(bytes: Uint8Array): boolean {
  return ((bytes[0] ?? 0) & BLOCK_TYPE_MASK) === BLOCK_TYPE_MASK;
}

/** Whether the stream needs the last bytes of the input, rather than ending by chance before them. */
function endsWithInput(bytes: Uint8Array, outputSize: number, options: DetectOptions): boolean {
  // The end-of-block code can be all zero bits, so a stream without its last byte can still seem complete.
  const shortened = decompressBytes(bytes.subarray(0, -2), 'deflate', options);
  return shortened.status !== 'complete' || shortened.bytes.length < outputSize;
}

/** Raw DEFLATE (RFC 1951) has no signature or checksum, so its only evidence is the output. */
function detectDeflate(value: InputValue, options: DetectOptions): Detection | null {
  if (typeof value === 'string' || value.length < MIN_STREAM_SIZE || hasReservedBlockType(value)) return null;
  const result = decompressBytes(value, 'deflate', options);
  if (result.status === 'corrupt' || result.bytes.length < MIN_OUTPUT_RATIO * value.length) return null;

  const { output, ...description } = describeDecompression(value, result);
  const isComplete = result.status === 'complete';
  const distinctCount = typeof output === 'string' ? new Set(output.slice(0, SAMPLE_LENGTH)).size : 0;
  if (distinctCount < MIN_DISTINCT_COUNTS[isComplete ? 'complete' : 'partial'])
    return isComplete ? { ...description, confidence: Confidence.none } : null;

  const isLong = value.length >= MIN_LONG_STREAM_SIZE;
  if (isComplete && !isLong && !endsWithInput(value, result.bytes.length, options)) return null;
  return { ...description, confidence: isComplete && isLong ? Confidence.certain : Confidence.likely };
}

export const deflateDetector: Detector<'deflate'> = {
  kind: 'deflate',
  label: 'Deflate',
  detect: detectDeflate,
};
