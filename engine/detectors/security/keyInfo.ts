import { toBase64 } from '@exodus/bytes/base64.js';
import { toHex } from '@exodus/bytes/hex.js';
import { createField } from '@/engine/shared/fields';
import { createWarning } from '@/engine/shared/notices';
import type { Field } from '@/types/field';
import type { Notice } from '@/types/notice';
import { compact } from '@/utils/compact';
import { calculateSha256 } from './digests';

/** The public facts about a key. `spki` is its DER SubjectPublicKeyInfo, where that can be derived. */
export type KeyInfo = { algorithm: string; bitCount?: number; curve?: string; spki?: Uint8Array };

/** NIST SP 800-131A disallows smaller RSA, DSA and Diffie-Hellman keys. */
const MIN_MODULUS_BIT_COUNT = 2048;
const MODULUS_ALGORITHM = /^(?:RSA|DSA|DH)/;

/** Counts the bits of the big-endian integer `bytes`, without leading zeros. */
export function countBits(bytes: Uint8Array): number {
  const start = bytes.findIndex((byte) => byte !== 0);
  return start === -1 ? 0 : (bytes.length - start) * 8 - (Math.clz32(bytes[start] ?? 0) - 24);
}

/** "RSA 2048-bit", "EC P-256" or "Ed25519". */
export function formatKey({ algorithm, bitCount, curve }: KeyInfo): string {
  // The name of an Edwards curve implies its algorithm.
  if (curve?.startsWith('Ed')) return curve;
  return compact([algorithm, curve, bitCount ? `${bitCount}-bit` : null]).join(' ');
}

export function checkKeySize({ algorithm, bitCount }: KeyInfo): Notice | null {
  if (!bitCount || bitCount >= MIN_MODULUS_BIT_COUNT || !MODULUS_ALGORITHM.test(algorithm)) return null;
  return createWarning(`Weak key: ${algorithm} needs at least ${MIN_MODULUS_BIT_COUNT} bits`);
}

/** The SHA-256 fields are equal for a private key, its public key, its request and its certificate. */
export function createKeyFields(key: KeyInfo): Field[] {
  const digest = key.spki && calculateSha256(key.spki);
  return compact([
    createField('Key type', formatKey(key)),
    digest && createField('Public key SHA-256', toHex(digest)),
    digest && createField('Public key pin', toBase64(digest)),
  ]);
}
