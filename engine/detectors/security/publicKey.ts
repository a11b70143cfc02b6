import type { DetectOptions, Detection, Detector, InputValue } from '@/engine/detector';
import { createField } from '@/engine/shared/fields';
import { compact } from '@/utils/compact';
import { type DerElement, DerTag, readDerChildren, readDerElement, startsWithTags } from './der';
import { readRsaKey, readSubjectPublicKey } from './derKeys';
import type { Description } from './description';
import { TRUNCATED_NOTICE } from './faults';
import { checkKeySize, createKeyFields, formatKey, type KeyInfo } from './keyInfo';
import { readOpenPgpKey } from './openPgpKey';
import { detectPemOrDer, PEM_SUPERSEDED_KINDS } from './pemOrDer';

const PEM_TYPE = {
  kind: 'public-key',
  name: 'Key',
  labelPattern: /^(?:(?:RSA |EC )?PUBLIC KEY|PGP PUBLIC KEY BLOCK)$/,
} as const;

/** An ECDSA signature is also two integers, but they are smaller than this and of about equal size. */
const MIN_MODULUS_SIZE = 64;
const MAX_EXPONENT_SIZE = 8;

function readPkcs1Key(root: DerElement): KeyInfo | null {
  const members = readDerChildren(root);
  const [modulus, exponent] = members;
  if (!modulus || !exponent || !startsWithTags(members, [DerTag.integer, DerTag.integer])) return null;
  const isRsaKey = modulus.content.length >= MIN_MODULUS_SIZE && exponent.content.length <= MAX_EXPONENT_SIZE;
  return isRsaKey && members.length === 2 ? readRsaKey(members) : null;
}

function describeKey(key: KeyInfo, format: string, isTruncated: boolean): Description {
  return {
    headline: formatKey(key),
    notices: compact([isTruncated && TRUNCATED_NOTICE, checkKeySize(key)]),
    fields: compact([...createKeyFields(key), createField('Format', format)]),
  };
}

function describeDerKey(bytes: Uint8Array): Description | null {
  const root = readDerElement(bytes);
  const subjectPublicKey = readSubjectPublicKey(root);
  const key = subjectPublicKey ?? readPkcs1Key(root);
  return key && describeKey(key, subjectPublicKey ? 'SubjectPublicKeyInfo' : 'PKCS #1', root.isTruncated);
}

function describeOpenPgpKey(bytes: Uint8Array, options: DetectOptions): Description | null {
  const openPgpKey = readOpenPgpKey(bytes, options);
  if (!openPgpKey) return null;
  const description = describeKey(openPgpKey.key, 'OpenPGP', openPgpKey.isTruncated);
  return {
    ...description,
    details: compact(['OpenPGP', openPgpKey.userId]),
    fields: [...openPgpKey.fields, ...description.fields],
  };
}

function detectPublicKey(value: InputValue, options: DetectOptions): Detection | null {
  return detectPemOrDer(value, PEM_TYPE, (bytes, label) =>
    label?.startsWith('PGP') ? describeOpenPgpKey(bytes, options) : describeDerKey(bytes),
  );
}

export const publicKeyDetector: Detector<'public-key'> = {
  kind: 'public-key',
  label: 'Public key',
  supersedes: PEM_SUPERSEDED_KINDS,
  detect: detectPublicKey,
};
