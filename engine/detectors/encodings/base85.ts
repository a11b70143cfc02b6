import { Confidence } from '@/engine/confidence';
import type { Detection, DetectOptions, Detector, InputValue } from '@/engine/detector';
import { describeDecodedBytes } from '@/engine/shared/decodedOutput';
import { createField } from '@/engine/shared/fields';
import { createWarning } from '@/engine/shared/notices';
import { decodeReadableText, removePartialCharacter } from '@/engine/shared/readableText';
import { compact } from '@/utils/compact';
import { ASCII85, BASE85_ALPHABETS, type Base85Alphabet, decodeBase85 } from './decodeBase85';
import { isWordLike } from './outputEvidence';

const BARE_START = /^[!-~]{10}/;
const PROBE_LENGTH = 30;
const MIN_ARBITRARY_TEXT_LENGTH = 20;
/** A repetitive input, such as a row of dashes, gives a repetitive output that can be readable by chance. */
const MIN_DISTINCT_CHARACTER_COUNT = 6;
const ZERO_GROUP_SIZE = 4;

function describeBase85(bytes: Uint8Array, alphabet: Base85Alphabet): Omit<Detection, 'confidence'> {
  const description = describeDecodedBytes(bytes);
  return { ...description, fields: compact([...description.fields, createField('Alphabet', alphabet.name)]) };
}

function detectDelimitedAscii85(value: string, maxOutputBytes: number): Detection | null {
  const isTerminated = value.endsWith('~>');
  const text = value.slice(value.startsWith('<~') ? 2 : 0, isTerminated ? -2 : undefined).replace(/\s+/g, '');
  // A `z` abbreviates four zero bytes, so the output can be larger than the input.
  const zeroGroupCount = text.length - text.replaceAll('z', '').length;
  if (zeroGroupCount * ZERO_GROUP_SIZE > maxOutputBytes) return null;
  const bytes = decodeBase85(text.replaceAll('z', '!!!!!'), ASCII85);
  if (!bytes?.length) return null;

  const description = describeBase85(bytes, ASCII85);
  if (value.startsWith('<~') && isTerminated) return { ...description, confidence: Confidence.certain };
  return {
    ...description,
    confidence: startsWithText(text, ASCII85) ? Confidence.likely : Confidence.none,
    notices: isTerminated ? [] : [createWarning('Cut off: the closing ~> is missing')],
  };
}

function startsWithText(text: string, alphabet: Base85Alphabet): boolean {
  const bytes = decodeBase85(
    text
      .slice(0, 2 * PROBE_LENGTH)
      .replaceAll('\n', '')
      .slice(0, PROBE_LENGTH),
    alphabet,
  );
  if (!bytes || bytes.some((byte) => byte < 0x09 || byte > 0xf4)) return false;
  const output = decodeReadableText(text.length > PROBE_LENGTH ? removePartialCharacter(bytes) : bytes)?.text;
  if (output === undefined || new Set(output).size < MIN_DISTINCT_CHARACTER_COUNT) return false;
  return output.length >= MIN_ARBITRARY_TEXT_LENGTH || output.startsWith('{"') || isWordLike(output);
}

function detectBase85(value: InputValue, { maxOutputBytes }: DetectOptions): Detection | null {
  if (typeof value !== 'string') return null;
  if (value.startsWith('<~') || value.endsWith('~>')) return detectDelimitedAscii85(value, maxOutputBytes);
  if (!BARE_START.test(value)) return null;

  const alphabet = BASE85_ALPHABETS.find((candidate) => startsWithText(value, candidate));
  const bytes = alphabet && decodeBase85(value.replace(/\s+/g, ''), alphabet);
  if (!alphabet || !bytes) return null;
  return {
    ...describeBase85(bytes, alphabet),
    confidence: value.length > PROBE_LENGTH ? Confidence.certain : Confidence.likely,
  };
}

export const base85Detector: Detector<'base85'> = { kind: 'base85', label: 'Base85', detect: detectBase85 };
