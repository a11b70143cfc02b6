import { Confidence } from '@/engine/confidence';
import type { Detection, DetectOptions, Detector, InputValue } from '@/engine/detector';
import { decompressBytes } from '@/engine/shared/decompress';
import { describeDecompression } from './describeDecompression';

const MIN_STREAM_SIZE = 8;
const MIN_DAMAGED_TEXT_LENGTH = 8;
const MIN_DAMAGED_BINARY_SIZE = 128;

/** RFC 1950, section 2.2: DEFLATE with a window of at most 32 KB, no dictionary, and a valid header check. */
function hasZlibHeader(bytes: Uint8Array): boolean {
  const header = ((bytes[0] ?? 0) << 8) | (bytes[1] ?? 0);
  return (header & 0x8f20) === 0x0800 && header % 31 === 0;
}

function detectZlib(value: InputValue, options: DetectOptions): Detection | null {
  if (typeof value === 'string' || value.length < MIN_STREAM_SIZE || !hasZlibHeader(value)) return null;
  const result = decompressBytes(value, 'zlib', options);
  const { output, ...description } = describeDecompression(value, result);
  if (result.status === 'complete') return { ...description, confidence: Confidence.certain };

  // One in 2,000 random values has a valid header, so a damaged stream needs evidence from its output.
  const minLength = typeof output === 'string' ? MIN_DAMAGED_TEXT_LENGTH : MIN_DAMAGED_BINARY_SIZE;
  return output.length >= minLength ? { ...description, confidence: Confidence.likely } : null;
}

export const zlibDetector: Detector<'zlib'> = { kind: 'zlib', label: 'Zlib', detect: detectZlib };
