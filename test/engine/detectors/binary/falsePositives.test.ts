import { createHash } from 'node:crypto';
import { Confidence } from '@/engine/confidence';
import { BINARY_DETECTORS } from '@/engine/detectors/binary';
import { WorkBudget } from '@/engine/workBudget';

const SAMPLE_COUNT = 2000;
const MAX_FALSE_POSITIVE_RATE = 0.001;
const OPTIONS = {
  now: new Date(0),
  timeZone: 'utc',
  maxOutputBytes: 1_048_576,
  workBudget: new WorkBudget(Infinity),
} as const;

function createPseudorandomBytes(seed: number, size: number) {
  return Uint8Array.from(createHash('sha512').update(`${size}:${seed}`).digest().subarray(0, size));
}

function isRecognized(bytes: Uint8Array) {
  return BINARY_DETECTORS.some(
    (detector) => (detector.detect(bytes, OPTIONS)?.confidence ?? 0) >= Confidence.likely,
  );
}

test.each([8, 16, 32, 64])('recognizes under 0.1%% of random %i-byte values', (size) => {
  const samples = Array.from({ length: SAMPLE_COUNT }, (_, seed) => createPseudorandomBytes(seed, size));

  expect(samples.filter(isRecognized).length / SAMPLE_COUNT).toBeLessThan(MAX_FALSE_POSITIVE_RATE);
});
