import { toBase64url } from '@exodus/bytes/base64.js';
import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import { Confidence } from '@/engine/confidence';
import type { Detection, Detector, InputValue, NestedValue } from '@/engine/detector';
import { decodeBase64 } from '@/engine/shared/base64';
import { createField } from '@/engine/shared/fields';
import { scanJson } from '@/engine/shared/json/jsonScanner';
import { createJsonMembers } from '@/engine/shared/members/jsonMembers';
import { createError, createWarning } from '@/engine/shared/notices';
import { compact } from '@/utils/compact';
import { formatCount } from '@/utils/format';
import type { Description } from './description';
import { calculateSha256 } from './digests';
import { checkKeySize, countBits, createKeyFields, formatKey, type KeyInfo } from './keyInfo';

/** The string members of a key, by name. */
type Jwk = Map<string, string>;

/** The required members of each key type, in the order of a thumbprint (RFC 7638, RFC 8037). */
const REQUIRED_MEMBERS = new Map([
  ['RSA', ['e', 'kty', 'n']],
  ['EC', ['crv', 'kty', 'x', 'y']],
  ['OKP', ['crv', 'kty', 'x']],
  ['oct', ['k', 'kty']],
]);

const PRIVATE_MEMBERS = ['d', 'p', 'q', 'dp', 'dq', 'qi', 'k'];
const PRIVATE_MEMBER_NAME = new RegExp(`"(?:${PRIVATE_MEMBERS.join('|')})"\\s*:`);
const USE_NAMES = new Map([
  ['sig', 'Signing'],
  ['enc', 'Encryption'],
]);

/** A larger document is left to the JSON detector. */
const MAX_TEXT_LENGTH = 256 * 1024;

function readKeyInfo(jwk: Jwk, keyType: string): KeyInfo {
  const curve = jwk.get('crv');
  if (keyType === 'EC') return { algorithm: keyType, curve };
  if (keyType === 'OKP') return { algorithm: curve ?? keyType };
  const bytes = decodeBase64(jwk.get(keyType === 'RSA' ? 'n' : 'k') ?? '') ?? new Uint8Array(0);
  return keyType === 'RSA'
    ? { algorithm: keyType, bitCount: countBits(bytes) }
    : { algorithm: 'Symmetric', bitCount: bytes.length * 8 };
}

function calculateThumbprint(jwk: Jwk, requiredMembers: string[]): string {
  const canonicalJson = JSON.stringify(
    Object.fromEntries(requiredMembers.map((name) => [name, jwk.get(name)])),
  );
  return toBase64url(calculateSha256(utf8fromStringLoose(canonicalJson)));
}

function describeKey(text: string): Description | null {
  const { members, leaves, prettyText, error } = scanJson(text);
  const jwk: Jwk = new Map(
    members.filter(({ type }) => type === 'string').map(({ key, value }) => [key, value]),
  );
  const keyType = jwk.get('kty') ?? '';
  const requiredMembers = REQUIRED_MEMBERS.get(keyType);
  if (!requiredMembers) return null;

  const key = readKeyInfo(jwk, keyType);
  const missingMembers = requiredMembers.filter((name) => !jwk.has(name));
  const secrets = compact(PRIVATE_MEMBERS.map((name) => jwk.get(name)));
  // The scanner omits a member whose value is truncated, so the name in `text` decides.
  const isSecret = PRIVATE_MEMBER_NAME.test(text);
  // Faulty JSON gets a JSON card, unless that would show private material.
  if (error && !isSecret) return null;
  const use = jwk.get('use') ?? '';
  return {
    headline: formatKey(key),
    details: compact([isSecret ? 'Private key' : 'Public key', jwk.get('kid')]),
    notices: compact([
      isSecret && createWarning('Contains private key material. Never publish it.'),
      error && createError(`Not valid JSON. ${error.cause}`),
      missingMembers.length > 0 && createError(`Incomplete key: no ${missingMembers.join(', ')}`),
      checkKeySize(key),
    ]),
    fields: compact([
      ...createKeyFields(key),
      createField('Key ID (kid)', jwk.get('kid')),
      createField('Algorithm (alg)', jwk.get('alg')),
      createField('Use', USE_NAMES.get(use) ?? use),
      missingMembers.length === 0 &&
        createField('SHA-256 thumbprint', calculateThumbprint(jwk, requiredMembers)),
      createField('Key', error ? text : prettyText, { format: 'json', isSecret }),
    ]),
    nestedValues: createJsonMembers(leaves.filter(({ path }) => /^x5[cu]\b/.test(path))),
    secrets,
  };
}

/** Describes `{"keys": [...]}` or a bare array of keys. Each key becomes a child card. */
function describeKeySet(text: string): Description | null {
  const { members, prettyText, error } = scanJson(text);
  if (error) return null;
  const keys: unknown = JSON.parse(members.find(({ key }) => key === 'keys')?.text ?? text);
  if (!Array.isArray(keys) || keys.length === 0 || !keys.every((key) => key?.kty)) return null;
  return {
    headline: `Set of ${formatCount(keys.length, 'key')}`,
    fields: compact([
      createField('Keys', keys.length),
      createField('Key set', prettyText, { format: 'json' }),
    ]),
    nestedValues: keys.map((key, index): NestedValue => ({
      role: 'member',
      origin: `keys[${index}]`,
      value: JSON.stringify(key),
      expectedKind: 'jwk',
    })),
  };
}

function detectJwk(value: InputValue): Detection | null {
  if (typeof value !== 'string' || value.length > MAX_TEXT_LENGTH) return null;
  if (!/^[[{]/.test(value) || !value.includes('"kty"')) return null;
  const description = describeKey(value) ?? describeKeySet(value);
  return description && { confidence: Confidence.certain, ...description };
}

export const jwkDetector: Detector<'jwk'> = {
  kind: 'jwk',
  label: 'JSON Web Key',
  supersedes: ['json', 'yaml'],
  detect: detectJwk,
};
