import { toBase64 } from '@exodus/bytes/base64.js';
import { toHex } from '@exodus/bytes/hex.js';
import { Confidence } from '@/engine/confidence';
import type { Detection, Detector, InputValue } from '@/engine/detector';
import { calculateEntropy } from '@/engine/shared/entropy';
import { createField } from '@/engine/shared/fields';
import { describeNamedValues } from '@/engine/shared/members/namedValues';
import { decodeReadableText } from '@/engine/shared/readableText';
import { compact } from '@/utils/compact';
import { formatCount } from '@/utils/format';
import { type Digest, parseDigest } from './hashNotations';

/** The algorithms for each digest size in bytes, most common first. */
const ALGORITHMS_BY_SIZE: Record<number, string[]> = {
  16: ['MD5', 'NTLM', 'MD4'],
  20: ['SHA-1', 'RIPEMD-160'],
  28: ['SHA-224', 'SHA3-224'],
  32: ['SHA-256', 'SHA3-256', 'Keccak-256', 'BLAKE2s', 'BLAKE3'],
  48: ['SHA-384', 'SHA3-384'],
  64: ['SHA-512', 'SHA3-512', 'BLAKE2b', 'Whirlpool'],
};

/** The MD5, SHA-1 and SHA-256 digests of zero bytes, which usually mean that something hashed nothing. */
const EMPTY_INPUT_DIGESTS = [
  'd41d8cd98f00b204e9800998ecf8427e',
  'da39a3ee5e6b4b0d3255bfef95601890afd80709',
  'e3b0c44298fc1c149afbf4c8996fb92427ae41e4649b934ca495991b7852b855',
];

const STANDARD_INPUT_NAME = '-';
const DIGEST_START = /^(?:(?:0x)?[\da-f]{32}|(?:[\da-f]{2}:){15}|md5|sha|blake|ripemd)/i;
/** Random hex of 32 digits has about 3.6 bits for each digit. Padding and placeholders have far fewer. */
const MIN_ENTROPY = 2.5;

function normalizeName(name: string): string {
  return name
    .toLowerCase()
    .replace(/^sha2-/, 'sha')
    .replace(/^(blake2[bs]).*/, '$1')
    .replaceAll('-', '');
}

/** Without a named algorithm, only bytes that look random are taken for a digest. */
function isRandomLooking(bytes: Uint8Array): boolean {
  const hex = toHex(bytes);
  return /[a-f]/.test(hex) && calculateEntropy(hex) >= MIN_ENTROPY && decodeReadableText(bytes) === null;
}

/** Returns the algorithms that could have produced `digest`, most common first. */
function findCandidates({ bytes, algorithm }: Digest): string[] {
  const candidates = ALGORITHMS_BY_SIZE[bytes.length] ?? [];
  if (algorithm === undefined) return isRandomLooking(bytes) ? candidates : [];
  return candidates.filter((name) => normalizeName(name) === normalizeName(algorithm));
}

function describeDigest(digest: Digest, [algorithm = '', ...alternatives]: string[]): Detection {
  const { bytes, fileName } = digest;
  const hex = toHex(bytes);
  const size = `${bytes.length * 8} bits`;
  const isEmptyInput = EMPTY_INPUT_DIGESTS.includes(hex);
  const isGuess = alternatives.length > 0 && !isEmptyInput;
  return {
    confidence: isGuess && fileName === undefined ? Confidence.likely : Confidence.certain,
    headline: isGuess ? `Probably ${algorithm}` : algorithm,
    details: compact([
      isEmptyInput ? 'Hash of empty input' : size,
      fileName !== STANDARD_INPUT_NAME && fileName,
    ]),
    fields: compact([
      createField(isGuess ? 'Most likely algorithm' : 'Algorithm', algorithm),
      isGuess && createField('Same length', alternatives.join(', ')),
      createField('File', fileName),
      createField('Size', size),
      createField('Hex', hex),
      createField('Base64', toBase64(bytes)),
    ]),
  };
}

/** Describes a file such as SHA256SUMS. Returns null unless every one of `lines` names a file. */
function describeChecksumList(lines: string[], algorithm: string): Detection | null {
  const entries = [];
  for (const line of lines) {
    const digest = parseDigest(line.trim());
    if (digest?.fileName === undefined) return null;
    entries.push({ name: digest.fileName, value: toHex(digest.bytes), isSecret: false });
  }
  const { fields, notices } = describeNamedValues(entries, 'files');
  const details = [formatCount(entries.length, 'file')];
  return { confidence: Confidence.certain, headline: `${algorithm} checksums`, details, fields, notices };
}

function detectHash(value: InputValue): Detection | null {
  if (typeof value !== 'string' || !DIGEST_START.test(value)) return null;
  const lines = value.split('\n');
  const digest = parseDigest(lines[0] ?? '');
  const candidates = digest ? findCandidates(digest) : [];
  if (!digest || candidates[0] === undefined) return null;
  return lines.length === 1 ? describeDigest(digest, candidates) : describeChecksumList(lines, candidates[0]);
}

export const hashDetector: Detector<'hash'> = {
  kind: 'hash',
  label: 'Hash',
  supersedes: ['key-value', 'query-string', 'yaml'],
  detect: detectHash,
};
