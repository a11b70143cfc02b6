import { fromBase32, fromBase32crockford, fromBase32hex } from '@exodus/bytes/base32.js';
import { Confidence } from '@/engine/confidence';
import type { Detection, Detector, InputValue } from '@/engine/detector';
import { describeDecodedBytes } from '@/engine/shared/decodedOutput';
import { createField } from '@/engine/shared/fields';
import { compact } from '@/utils/compact';
import { isMixedCase, raiseConfidence, rateOutput } from './outputEvidence';

/** Eight characters of one case, which may be padded or in groups of four. */
const BASE32_START = /^(?:[A-Z\d]{4}[ -]?[A-Z\d=]{4}|[a-z\d]{4}[ -]?[a-z\d=]{4}|[A-Za-z\d]{2}={6})/;
const FOREIGN_CHARACTER = /[^a-z\d=\s-]/i;
const SHORT_IDENTIFIER = /^[a-z\d-]{8,15}$/;
const MIN_PADDED_RANDOM_LENGTH = 16;

const ALPHABETS = [
  { name: 'Standard', foreignCharacter: /[^A-Z2-7=]/, decode: fromBase32 },
  { name: 'Extended hex', foreignCharacter: /[^\dA-V=]/, decode: fromBase32hex },
  { name: 'Crockford', foreignCharacter: /[^\dA-HJKMNP-TV-Z]/, decode: fromBase32crockford },
];

function decodeWithAlphabet(text: string, alphabet: (typeof ALPHABETS)[number]): Detection | null {
  if (alphabet.foreignCharacter.test(text)) return null;
  let bytes: Uint8Array;
  try {
    bytes = alphabet.decode(text);
  } catch {
    // The strict decoder throws on an impossible length, wrong padding and non-zero trailing bits.
    return null;
  }
  const { output, fields, ...description } = describeDecodedBytes(bytes);
  const hasPaddingEvidence =
    text.endsWith('=') && (typeof output === 'string' || text.length >= MIN_PADDED_RANDOM_LENGTH);
  return {
    ...description,
    confidence: raiseConfidence(
      rateOutput(output),
      hasPaddingEvidence ? Confidence.possible : Confidence.none,
    ),
    fields: compact([...fields, createField('Alphabet', alphabet.name)]),
  };
}

function detectBase32(value: InputValue): Detection | null {
  if (typeof value !== 'string' || !BASE32_START.test(value) || FOREIGN_CHARACTER.test(value)) return null;

  const isHex = !/[g-z=]/i.test(value);
  // Nearly all Base32 has a digit or padding, and few words do.
  if (isHex || !/[\d=]/.test(value) || isMixedCase(value) || SHORT_IDENTIFIER.test(value)) return null;

  const text = value.replace(/[\s-]+/g, '').toUpperCase();
  const detections = compact(ALPHABETS.map((alphabet) => decodeWithAlphabet(text, alphabet)));
  return detections.sort((left, right) => right.confidence - left.confidence)[0] ?? null;
}

export const base32Detector: Detector<'base32'> = { kind: 'base32', label: 'Base32', detect: detectBase32 };
