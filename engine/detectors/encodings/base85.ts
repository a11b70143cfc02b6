import { Confidence } from '@/engine/confidence';
import type { Detection, DetectOptions, Detector, InputValue } from '@/engine/detector';
import { describeDecodedBytes } from '@/engine/shared/decodedOutput';
import { createField } from '@/engine/shared/fields';
import { createWarning } from '@/engine/shared/notices';
import { decodeReadableText, removePartialCharacter } from '@/engine/shared/readableText';
import { compact } from '@/utils/compact';
import { ASCII85, BASE85_ALPHABETS, type Base85Alphabet, decodeBase85 } from './decodeBase85';
import { isWordLike } from './outputEvidence';

const BARE_START = /^[!-~]{9}/;
/** Symbols that other encodings, identifiers and paths lack. */
const RARE_SYMBOL = /[!#$%&()*;<>?@^`{|}~]/g;
const PROBE_LENGTH = 30;
const MIN_RARE_SYMBOL_COUNT = 2;
const MIN_BINARY_LENGTH = 20;
const MIN_ARBITRARY_TEXT_LENGTH = 20;
/** A repetitive input, such as a row of dashes, gives a repetitive output that can be readable by chance. */
const MIN_DISTINCT_CHARACTER_COUNT = 6;
const ZERO_GROUP_SIZE = 4;

function decodeValue(value: string, alphabet: Base85Alphabet, maxOutputBytes: number): Uint8Array | null {
  const text = value.replace(/\s+/g, '');
  if (alphabet !== ASCII85) return decodeBase85(text, alphabet);
  // A `z` abbreviates four zero bytes, so the output can be larger than the input.
  const zeroGroupCount = text.length - text.replaceAll('z', '').length;
  if (zeroGroupCount * ZERO_GROUP_SIZE > maxOutputBytes) return null;
  return decodeBase85(text.replaceAll('z', '!!!!!'), alphabet);
}

function describeBase85(bytes: Uint8Array, alphabet: Base85Alphabet): Omit<Detection, 'confidence'> {
  const description = describeDecodedBytes(bytes);
  return { ...description, fields: compact([...description.fields, createField('Alphabet', alphabet.name)]) };
}

/** The first characters of `value`, which tell whether decoding all of it is worthwhile. */
function readProbe(value: string): string {
  return value
    .slice(0, 2 * PROBE_LENGTH)
    .replaceAll('\n', '')
    .slice(0, PROBE_LENGTH);
}

function decodeProbeText(probe: string, alphabet: Base85Alphabet): string | undefined {
  const bytes = decodeBase85(probe, alphabet);
  // The exception of a strict text decoder is slow, so bytes that UTF-8 text never has are rejected first.
  if (!bytes || bytes.some((byte) => byte < 0x09 || byte > 0xf4)) return undefined;
  return decodeReadableText(probe.length === PROBE_LENGTH ? removePartialCharacter(bytes) : bytes)?.text;
}

function isImprobableText(text: string | undefined): boolean {
  if (text === undefined || new Set(text).size < MIN_DISTINCT_CHARACTER_COUNT) return false;
  return text.length >= MIN_ARBITRARY_TEXT_LENGTH || text.startsWith('{"') || isWordLike(text);
}

/** Whether `probe` looks like the Base85 of binary data, rather than a URL, a document or code. */
function isRandomBase85(probe: string): boolean {
  if (probe.length < MIN_BINARY_LENGTH || /\s|[a-z]{5}/.test(probe)) return false;
  return new Set(probe.match(RARE_SYMBOL)).size >= MIN_RARE_SYMBOL_COUNT;
}

function detectDelimitedAscii85(value: string, maxOutputBytes: number): Detection | null {
  const isTerminated = value.endsWith('~>');
  const text = value.slice(value.startsWith('<~') ? 2 : 0, isTerminated ? -2 : undefined);
  const bytes = decodeValue(text, ASCII85, maxOutputBytes);
  if (!bytes?.length) return null;

  const description = describeBase85(bytes, ASCII85);
  if (value.startsWith('<~') && isTerminated) return { ...description, confidence: Confidence.certain };
  const isText = isImprobableText(decodeProbeText(readProbe(text.trim()), ASCII85));
  return {
    ...description,
    confidence: isText ? Confidence.likely : Confidence.none,
    notices: isTerminated ? [] : [createWarning('Cut off: the closing ~> is missing')],
  };
}

function detectBareBase85(value: string, maxOutputBytes: number): Detection | null {
  const probe = readProbe(value);
  const textAlphabet = BASE85_ALPHABETS.find((alphabet) => decodeProbeText(probe, alphabet) !== undefined);
  if (!textAlphabet && !isRandomBase85(probe)) return null;

  const textConfidence = value.length > PROBE_LENGTH ? Confidence.certain : Confidence.likely;
  for (const alphabet of textAlphabet ? [textAlphabet] : BASE85_ALPHABETS) {
    const bytes = decodeValue(value, alphabet, maxOutputBytes);
    if (!bytes) continue;
    const hasEvidence = isImprobableText(decodeProbeText(probe, alphabet));
    return { ...describeBase85(bytes, alphabet), confidence: hasEvidence ? textConfidence : Confidence.none };
  }
  return null;
}

function detectBase85(value: InputValue, { maxOutputBytes }: DetectOptions): Detection | null {
  if (typeof value !== 'string') return null;
  if (value.startsWith('<~') || value.endsWith('~>')) return detectDelimitedAscii85(value, maxOutputBytes);
  return BARE_START.test(value) ? detectBareBase85(value, maxOutputBytes) : null;
}

export const base85Detector: Detector<'base85'> = { kind: 'base85', label: 'Base85', detect: detectBase85 };
