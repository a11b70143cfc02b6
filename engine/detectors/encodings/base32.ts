import { fromBase32, fromBase32crockford, fromBase32hex } from '@exodus/bytes/base32.js';
import { Confidence } from '@/engine/confidence';
import type { Detection, Detector, InputValue } from '@/engine/detector';
import { describeDecodedBytes } from '@/engine/shared/decodedOutput';
import { createField } from '@/engine/shared/fields';
import { compact } from '@/utils/compact';
import { isMixedCase, raiseConfidence, rateOutput } from './outputEvidence';
import { describeTruncatedBytes } from './truncation';

/** Eight characters of one case, which may be padded or in groups of four. */
const BASE32_START = /^(?:[A-Z\d]{4}[ -]?[A-Z\d=]{4}|[a-z\d]{4}[ -]?[a-z\d=]{4}|[A-Za-z\d]{2}={6})/;
const FOREIGN_CHARACTER = /[^a-z\d=\s-]/i;
const SHORT_IDENTIFIER = /^[a-z\d-]{8,15}$/;
const MIN_PADDED_RANDOM_LENGTH = 16;
const MIN_LONG_LENGTH = 32;
const GROUP_LENGTH = 8;

const ALPHABETS = [
  { name: 'Standard', foreignCharacter: /[^A-Z2-7=]/, decode: fromBase32 },
  { name: 'Extended hex', foreignCharacter: /[^\dA-V=]/, decode: fromBase32hex },
  { name: 'Crockford', foreignCharacter: /[^\dA-HJKMNP-TV-Z]/, decode: fromBase32crockford },
];

type Base32Alphabet = (typeof ALPHABETS)[number];

function decodeBase32(text: string, alphabet: Base32Alphabet): Uint8Array | null {
  try {
    return alphabet.decode(text);
  } catch {
    // The strict decoder throws on an impossible length, wrong padding and non-zero trailing bits.
    return null;
  }
}

function detectTruncatedBase32(text: string, alphabet: Base32Alphabet): Detection | null {
  if (text.length < MIN_LONG_LENGTH) return null;
  const bytes = decodeBase32(text.slice(0, text.length - (text.length % GROUP_LENGTH)), alphabet);
  return bytes && describeTruncatedBytes(bytes);
}

function detectWithAlphabet(text: string, alphabet: Base32Alphabet): Detection | null {
  if (alphabet.foreignCharacter.test(text)) return null;
  const bytes = decodeBase32(text, alphabet);
  if (!bytes) return detectTruncatedBase32(text, alphabet);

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
  const isWord = !/[\d=]/.test(value) && (value.length < MIN_LONG_LENGTH || /[ -]/.test(value));
  if (isHex || isWord || isMixedCase(value) || SHORT_IDENTIFIER.test(value)) return null;

  const text = value.replace(/[\s-]+/g, '').toUpperCase();
  const detections = compact(ALPHABETS.map((alphabet) => detectWithAlphabet(text, alphabet)));
  return detections.sort((left, right) => right.confidence - left.confidence)[0] ?? null;
}

export const base32Detector: Detector<'base32'> = { kind: 'base32', label: 'Base32', detect: detectBase32 };
