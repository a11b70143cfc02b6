import { Confidence } from '@/engine/confidence';
import type { Detection, DetectOptions, Detector, InputValue } from '@/engine/detector';
import { decompress } from '@/engine/shared/decompress';
import { describeDecompression } from './describeDecompression';

const MIN_STREAM_SIZE = 8;
const BLOCK_TYPE_MASK = 0b110;
/** A stream that ends early leaves input unread, which shows as an output much smaller than the input. */
const MIN_OUTPUT_RATIO = 0.7;
const MIN_CERTAIN_TEXT_LENGTH = 24;

/** Raw DEFLATE (RFC 1951) has no signature or checksum, so its only evidence is the output. */
function detectDeflate(value: InputValue, { maxOutputBytes }: DetectOptions): Detection | null {
  if (typeof value === 'string' || value.length < MIN_STREAM_SIZE) return null;
  const hasReservedBlockType = ((value[0] ?? 0) & BLOCK_TYPE_MASK) === BLOCK_TYPE_MASK;
  if (hasReservedBlockType) return null;
  const result = decompress(value, 'deflate', maxOutputBytes);
  if (result.status === 'corrupt' || result.bytes.length < MIN_OUTPUT_RATIO * value.length) return null;

  const { output, ...description } = describeDecompression(value, result);
  const isComplete = result.status === 'complete';
  if (typeof output !== 'string') return isComplete ? { ...description, confidence: Confidence.none } : null;
  const isLong = output.length >= MIN_CERTAIN_TEXT_LENGTH;
  if (!isComplete && !isLong) return null;
  return { ...description, confidence: isComplete && isLong ? Confidence.certain : Confidence.likely };
}

export const deflateDetector: Detector<'deflate'> = {
  kind: 'deflate',
  label: 'Deflate',
  detect: detectDeflate,
};
