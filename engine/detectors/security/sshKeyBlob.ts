import { toBase64 } from '@exodus/bytes/base64.js';
import { fromBigInt, toBigInt } from '@exodus/bytes/bigint.js';
import { utf8fromStringLoose, utf8toStringLoose } from '@exodus/bytes/utf8.js';
import { concatBytes } from '@noble/hashes/utils.js';
import { createDate } from '@/engine/shared/time/timeField';
import type { ValidityPeriod } from '@/engine/shared/time/validity';
import { ByteReader } from './byteReader';
import { calculateSha256 } from './digests';
import { countBits, type KeyInfo } from './keyInfo';

export type SshCertificate = {
  serialNumber: bigint;
  role: 'User' | 'Host';
  keyId: string;
  principals: string[];
  period: ValidityPeriod;
  authorityBlob: Uint8Array;
};

/** `plainBlob` is the encoded key without any certificate, which is what fingerprints cover. */
export type SshKeyBlob = {
  key: KeyInfo;
  plainBlob: Uint8Array;
  certificate: SshCertificate | null;
  isTruncated: boolean;
};

/** `stringCount` strings follow the type name. The one at `modulusIndex` determines the key size. */
type KeyType = { key: KeyInfo; stringCount: number; modulusIndex?: number };

const KEY_TYPES = new Map<string, KeyType>([
  ['ssh-rsa', { key: { algorithm: 'RSA' }, stringCount: 2, modulusIndex: 1 }],
  ['ssh-dss', { key: { algorithm: 'DSA' }, stringCount: 4, modulusIndex: 0 }],
  ['ssh-ed25519', { key: { algorithm: 'Ed25519' }, stringCount: 1 }],
  ['ssh-ed448', { key: { algorithm: 'Ed448' }, stringCount: 1 }],
  ['ecdsa-sha2-nistp256', { key: { algorithm: 'ECDSA', curve: 'P-256' }, stringCount: 2 }],
  ['ecdsa-sha2-nistp384', { key: { algorithm: 'ECDSA', curve: 'P-384' }, stringCount: 2 }],
  ['ecdsa-sha2-nistp521', { key: { algorithm: 'ECDSA', curve: 'P-521' }, stringCount: 2 }],
  ['sk-ssh-ed25519@openssh.com', { key: { algorithm: 'Ed25519-SK' }, stringCount: 2 }],
  ['sk-ecdsa-sha2-nistp256@openssh.com', { key: { algorithm: 'ECDSA-SK', curve: 'P-256' }, stringCount: 3 }],
]);

const CERTIFICATE_SUFFIX = '-cert-v01@openssh.com';
const USER_CERTIFICATE = 1;
const MAX_PRINCIPAL_COUNT = 256;

export function readSshText(reader: ByteReader): string {
  return utf8toStringLoose(reader.readPrefixedBytes());
}

function encodeString(bytes: Uint8Array): Uint8Array {
  return concatBytes(fromBigInt(BigInt(bytes.length), { length: 4 }), bytes);
}

function readPrincipals(bytes: Uint8Array): string[] {
  const reader = new ByteReader(bytes);
  const principals: string[] = [];
  while (reader.hasMore && principals.length < MAX_PRINCIPAL_COUNT) principals.push(readSshText(reader));
  return principals;
}

/** Zero means "always" as a start, and 2^64 − 1, which no `Date` can hold, means "forever" as an end. */
function readTime(reader: ByteReader): Date | null {
  const seconds = reader.readUnsigned(8);
  return seconds === 0 || reader.isTruncated ? null : createDate(seconds * 1000);
}

/** Reads the part of an OpenSSH certificate that follows the key (PROTOCOL.certkeys). */
function readCertificate(reader: ByteReader): SshCertificate {
  const serialNumber = toBigInt(reader.readBytes(8));
  const role = reader.readUnsigned(4) === USER_CERTIFICATE ? 'User' : 'Host';
  const keyId = readSshText(reader);
  const principals = readPrincipals(reader.readPrefixedBytes());
  const period = { notBefore: readTime(reader), expiresAt: readTime(reader) };
  // Critical options, extensions, a reserved string, the authority's key and the signature.
  const [, , , authorityBlob = new Uint8Array(0)] = Array.from({ length: 5 }, () =>
    reader.readPrefixedBytes(),
  );
  return { serialNumber, role, keyId, principals, period, authorityBlob };
}

/** Reads a public key in the SSH wire format (RFC 4253, section 6.6). Returns null for an unknown type. */
export function readSshKeyBlob(blob: Uint8Array): SshKeyBlob | null {
  const reader = new ByteReader(blob);
  const typeName = readSshText(reader);
  const plainTypeName = typeName.replace(
    CERTIFICATE_SUFFIX,
    typeName.startsWith('sk-') ? '@openssh.com' : '',
  );
  const keyType = KEY_TYPES.get(plainTypeName);
  if (!keyType) return null;

  const isCertificate = typeName !== plainTypeName;
  // A certificate has a nonce before its key.
  if (isCertificate) reader.readPrefixedBytes();
  const strings = Array.from({ length: keyType.stringCount }, () => reader.readPrefixedBytes());
  const modulus = reader.isTruncated ? undefined : strings[keyType.modulusIndex ?? -1];
  const certificate = isCertificate && !reader.isTruncated ? readCertificate(reader) : null;
  return {
    key: { ...keyType.key, bitCount: modulus && countBits(modulus) },
    plainBlob: concatBytes(...[utf8fromStringLoose(plainTypeName), ...strings].map(encodeString)),
    certificate,
    isTruncated: reader.isTruncated,
  };
}

/** "SHA256:…", as `ssh-keygen -l` prints it. */
export function formatSshFingerprint(blob: Uint8Array): string {
  return `SHA256:${toBase64(calculateSha256(blob), { padding: false })}`;
}
