import { fromHex } from '@exodus/bytes/hex.js';
import {
  decodeOid,
  type DerElement,
  DerTag,
  encodeDerElement,
  readDerChildren,
  readDerElement,
  startsWithTags,
} from './der';
import { countBits, type KeyInfo } from './keyInfo';
import { CIPHER_NAMES, CURVE_NAMES, KEY_ALGORITHM_NAMES } from './oidNames';

/** `key` is null if the encryption hides it. `cipher` is set only for an encrypted key. */
export type DerPrivateKey = { format: string; key: KeyInfo | null; cipher?: string };

const { integer, bitString, octetString, sequence, context0, context1 } = DerTag;

const RSA_ALGORITHM_IDENTIFIER = fromHex('300d06092a864886f70d0101010500');
const EC_ALGORITHM_OID = fromHex('06072a8648ce3d0201');
const PASSWORD_ENCRYPTION_OID = /^1\.2\.840\.113549\.1\.(?:5|12\.1)\.\d+$/;
const DSA_INTEGER_COUNT = 6;

function countIntegerBits(element: DerElement | undefined): number | undefined {
  return element?.tag === integer && !element.isTruncated ? countBits(element.content) : undefined;
}

function readCurve(parameters: DerElement | undefined): string | undefined {
  const oid = decodeOid(parameters);
  return CURVE_NAMES[oid] ?? (oid || undefined);
}

/** Reads an AlgorithmIdentifier. An unknown algorithm is named by its object identifier. */
function readAlgorithm(identifier: DerElement | undefined): KeyInfo | null {
  const [oidElement, parameters] = readDerChildren(identifier);
  const oid = decodeOid(oidElement);
  if (oid === '') return null;
  const algorithm = KEY_ALGORITHM_NAMES[oid] ?? oid;
  const hasPrime = algorithm === 'DSA' || algorithm === 'DH';
  return {
    algorithm,
    curve: readCurve(parameters),
    bitCount: hasPrime ? countIntegerBits(readDerChildren(parameters)[0]) : undefined,
  };
}

/** Reads the `modulus` and `exponent` of a PKCS #1 public or private key. */
export function readRsaKey(
  [modulus, exponent]: DerElement[],
  identifier: Uint8Array = RSA_ALGORITHM_IDENTIFIER,
): KeyInfo {
  const key = { algorithm: 'RSA', bitCount: countIntegerBits(modulus) };
  if (!modulus || !exponent || exponent.isTruncated) return key;
  const publicKey = encodeDerElement(sequence, modulus.bytes, exponent.bytes);
  const publicKeyBits = encodeDerElement(bitString, Uint8Array.of(0), publicKey);
  return { ...key, spki: encodeDerElement(sequence, identifier, publicKeyBits) };
}

/** Reads the members of a SEC 1 private key. Inside PKCS #8, the curve is in the outer `parameters`. */
function readEcKey(members: DerElement[], parameters?: DerElement): KeyInfo {
  const [curve = parameters] = readDerChildren(members.find(({ tag }) => tag === context0));
  const [publicKeyBits] = readDerChildren(members.find(({ tag }) => tag === context1));
  const key = { algorithm: 'EC', curve: readCurve(curve) };
  if (!curve || !publicKeyBits || publicKeyBits.isTruncated) return key;
  const identifier = encodeDerElement(sequence, EC_ALGORITHM_OID, curve.bytes);
  return { ...key, spki: encodeDerElement(sequence, identifier, publicKeyBits.bytes) };
}

/** Reads a SubjectPublicKeyInfo (RFC 5280). Returns null if `spki` has another structure. */
export function readSubjectPublicKey(spki: DerElement | undefined): KeyInfo | null {
  const members = readDerChildren(spki);
  const [identifier, publicKeyBits] = members;
  const key = startsWithTags(members, [sequence, bitString]) ? readAlgorithm(identifier) : null;
  if (!key || !publicKeyBits || !spki || spki.isTruncated) return key;
  if (!key.algorithm.startsWith('RSA')) return { ...key, spki: spki.bytes };
  const [modulus] = readDerChildren(readDerElement(publicKeyBits.content.subarray(1)));
  return { ...key, bitCount: countIntegerBits(modulus), spki: spki.bytes };
}

function readPkcs8Key([, identifier, privateKey]: DerElement[]): DerPrivateKey | null {
  const key = readAlgorithm(identifier);
  if (!key || !identifier || !privateKey) return null;
  const members = readDerChildren(readDerElement(privateKey.content));
  const format = 'PKCS #8';
  if (key.algorithm === 'EC') return { format, key: readEcKey(members, readDerChildren(identifier)[1]) };
  if (!key.algorithm.startsWith('RSA')) return { format, key };
  return { format, key: { ...readRsaKey(members.slice(1), identifier.bytes), algorithm: key.algorithm } };
}

function readEncryptedPkcs8Key([identifier]: DerElement[]): DerPrivateKey | null {
  const [scheme, parameters] = readDerChildren(identifier);
  if (!PASSWORD_ENCRYPTION_OID.test(decodeOid(scheme))) return null;
  // PBES2 names the cipher in its parameters, and each older scheme implies one.
  const [, pbes2Cipher] = readDerChildren(parameters);
  const oid = decodeOid(pbes2Cipher?.tag === sequence ? readDerChildren(pbes2Cipher)[0] : scheme);
  return { format: 'PKCS #8', key: null, cipher: CIPHER_NAMES[oid] ?? oid };
}

/** Reads a PKCS #8, PKCS #1, SEC 1 or OpenSSL DSA private key. Returns null for any other structure. */
export function readDerPrivateKey(root: DerElement): DerPrivateKey | null {
  const members = root.tag === sequence ? readDerChildren(root) : [];
  if (startsWithTags(members, [sequence, octetString])) return readEncryptedPkcs8Key(members);
  const [version, ...keyMembers] = members;
  if (version?.tag !== integer || version.content.length !== 1 || countBits(version.content) > 1) return null;

  if (startsWithTags(keyMembers, [sequence, octetString])) return readPkcs8Key(members);
  if (startsWithTags(keyMembers, [octetString])) return { format: 'SEC 1', key: readEcKey(members) };
  if (!startsWithTags(keyMembers, [integer])) return null;
  return members.length === DSA_INTEGER_COUNT && !root.isTruncated
    ? { format: 'OpenSSL', key: { algorithm: 'DSA', bitCount: countIntegerBits(keyMembers[0]) } }
    : { format: 'PKCS #1', key: readRsaKey(keyMembers) };
}
