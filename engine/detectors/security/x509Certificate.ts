import { toHex } from '@exodus/bytes/hex.js';
import type { DetectOptions, Detection, Detector, InputValue } from '@/engine/detector';
import { createField } from '@/engine/shared/fields';
import { createWarning } from '@/engine/shared/notices';
import { createTimeField } from '@/engine/shared/time/timeField';
import { describeValidity } from '@/engine/shared/time/validity';
import type { Field } from '@/types/field';
import { compact } from '@/utils/compact';
import { type DerElement, DerTag, readDerChildren, readDerElement, startsWithTags } from './der';
import { readSubjectPublicKey } from './derKeys';
import type { Description } from './description';
import { calculateLegacyDigest, calculateSha256, formatColonHex } from './digests';
import { CORRUPT_NOTICE, TRUNCATED_NOTICE } from './faults';
import { checkKeySize, createKeyFields } from './keyInfo';
import { detectPemOrDer, PEM_SUPERSEDED_KINDS } from './pemOrDer';
import type { DistinguishedName } from './x509Parts';
import { describeSubject, readSignatureAlgorithm } from './x509Subject';

const PEM_TYPE = {
  kind: 'x509-certificate',
  name: 'Certificate',
  labelPattern: /^(?:X509 |TRUSTED )?CERTIFICATE$/,
} as const;

const WEAK_DIGEST = /MD5|SHA-1/;

/** Returns the members of TBSCertificate (RFC 5280) from the serial number on, or null for another structure. */
function readSignedMembers(root: DerElement): DerElement[] | null {
  const members = readDerChildren(readDerChildren(root)[0]);
  const signedMembers = members[0]?.tag === DerTag.context0 ? members.slice(1) : members;
  const [, algorithm, , validity] = signedMembers;
  // A revocation list starts in the same way, but has a time in place of the validity sequence.
  const isCertificate =
    startsWithTags(signedMembers, [DerTag.integer, DerTag.sequence, DerTag.sequence]) &&
    readSignatureAlgorithm(algorithm) !== '' &&
    (validity ? validity.tag === DerTag.sequence : root.isTruncated);
  return isCertificate ? signedMembers : null;
}

function describeIssuer(issuer: DistinguishedName, isSelfSigned: boolean, isAuthority: boolean): string {
  if (isSelfSigned) return isAuthority ? 'self-signed CA' : 'self-signed';
  return `${isAuthority ? 'CA ' : ''}from ${issuer.organization ?? issuer.commonName ?? issuer.text}`;
}

function createFingerprintFields(bytes: Uint8Array): Field[] {
  return compact([
    createField('SHA-256 fingerprint', formatColonHex(calculateSha256(bytes))),
    createField('SHA-1 thumbprint', toHex(calculateLegacyDigest('sha1', bytes)).toUpperCase()),
  ]);
}

/** DER adds a zero byte to a number whose first bit is set. Tools print the number without it. */
function formatSerialNumber({ content }: DerElement): string {
  return formatColonHex(content.length > 1 && content[0] === 0 ? content.subarray(1) : content);
}

function describeCertificate(bytes: Uint8Array, options: DetectOptions): Description | null {
  const root = readDerElement(bytes);
  const members = readSignedMembers(root);
  if (!members) return null;

  const { readExtensions, readName, readValidity } = require('./x509Parts') as typeof import('./x509Parts');
  const [serialNumber, algorithm, issuerElement, validity, subjectElement, spki] = members;
  const issuer = readName(issuerElement);
  const period = readValidity(validity);
  const subject = readName(subjectElement);
  const key = readSubjectPublicKey(spki);
  const extensions = readExtensions(readDerChildren(members.find(({ tag }) => tag === DerTag.context3))[0]);
  const signatureAlgorithm = readSignatureAlgorithm(algorithm);
  const isSelfSigned = issuer?.text === subject?.text;
  const isComplete = issuer && period && subject && key && extensions;
  const { headline, fields } = describeSubject(subject, extensions?.alternativeNames);

  return {
    ...describeValidity(period ?? {}, options.now),
    headline,
    details: issuer ? [describeIssuer(issuer, isSelfSigned, extensions?.isAuthority ?? false)] : [],
    notices: compact([
      root.isTruncated ? TRUNCATED_NOTICE : !isComplete && CORRUPT_NOTICE,
      key && checkKeySize(key),
      // No client relies on the signature of a self-signed certificate.
      !isSelfSigned &&
        WEAK_DIGEST.test(signatureAlgorithm) &&
        createWarning(`Weak signature: ${signatureAlgorithm}`),
    ]),
    fields: compact([
      ...fields,
      createField('Issuer', issuer?.text),
      createTimeField('Valid from', period?.notBefore, options),
      createTimeField('Expires', period?.expiresAt, options),
      ...(root.isTruncated ? [] : createFingerprintFields(root.bytes)),
      createField('Serial number', serialNumber && formatSerialNumber(serialNumber)),
      ...(key ? createKeyFields(key) : []),
      createField('Signature algorithm', signatureAlgorithm),
      ...(extensions?.fields ?? []),
      createField('Verification', 'Signature, trust and revocation unverified'),
    ]),
  };
}

function detectCertificate(value: InputValue, options: DetectOptions): Detection | null {
  return detectPemOrDer(value, PEM_TYPE, (bytes) => describeCertificate(bytes, options));
}

export const x509CertificateDetector: Detector<'x509-certificate'> = {
  kind: 'x509-certificate',
  label: 'Certificate',
  supersedes: PEM_SUPERSEDED_KINDS,
  detect: detectCertificate,
};
