import { Confidence } from '@/engine/confidence';
import type { Detection, Detector, InputValue } from '@/engine/detector';
import { describeDecodedBytes } from '@/engine/shared/decodedOutput';
import { isMixedCase, isWordLike, rateOutput } from './outputEvidence';

/** The Bitcoin alphabet. The length is bounded because decoding takes quadratic time. */
const BASE58_PATTERN = /^[1-9A-HJ-NP-Za-km-z]{7,2048}$/;

function detectBase58(value: InputValue): Detection | null {
  if (typeof value !== 'string' || !BASE58_PATTERN.test(value) || !isMixedCase(value)) return null;
  const { fromBase58 } = require('@exodus/bytes/base58.js') as typeof import('@exodus/bytes/base58.js');
  const { output, ...description } = describeDecodedBytes(fromBase58(value));
  const confidence = rateOutput(output);
  // Every string in the alphabet decodes, so a short output counts only if it forms words.
  const hasEvidence =
    confidence === Confidence.certain ||
    (typeof output === 'string' && isWordLike(output) && !isWordLike(value));
  return { ...description, confidence: hasEvidence ? confidence : Confidence.none };
}

export const base58Detector: Detector<'base58'> = { kind: 'base58', label: 'Base58', detect: detectBase58 };
