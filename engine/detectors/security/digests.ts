import { toHex } from '@exodus/bytes/hex.js';

export function calculateSha256(bytes: Uint8Array): Uint8Array {
  const { sha256 } = require('@noble/hashes/sha2.js') as typeof import('@noble/hashes/sha2.js');
  return sha256(bytes);
}

/** SHA-1 and MD5 serve only for the fingerprints that older tools still print. */
export function calculateLegacyDigest(algorithm: 'sha1' | 'md5', bytes: Uint8Array): Uint8Array {
  const digests = require('@noble/hashes/legacy.js') as typeof import('@noble/hashes/legacy.js');
  return digests[algorithm](bytes);
}

/** "0A:1B:2C", as OpenSSL prints fingerprints and serial numbers. */
export function formatColonHex(bytes: Uint8Array): string {
  return (toHex(bytes).toUpperCase().match(/../g) ?? []).join(':');
}
