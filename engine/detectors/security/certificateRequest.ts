import type { Detection, Detector, InputValue } from '@/engine/detector';
import { createField } from '@/engine/shared/fields';
import { compact } from '@/utils/compact';
import { decodeOid, type DerElement, DerTag, readDerChildren, readDerElement, startsWithTags } from './der';
import { readSubjectPublicKey } from './derKeys';
import type { Description } from './description';
import { CORRUPT_NOTICE, TRUNCATED_NOTICE } from './faults';
import { checkKeySize, createKeyFields, formatKey } from './keyInfo';
import { detectPemOrDer, PEM_SUPERSEDED_KINDS } from './pemOrDer';
import { describeSubject, readSignatureAlgorithm } from './x509Subject';

const PEM_TYPE = {
  kind: 'certificate-request',
  name: 'Request',
  labelPattern: /^(?:NEW )?CERTIFICATE REQUEST$/,
} as const;

const EXTENSION_REQUEST_OID = '1.2.840.113549.1.9.14';

function findRequestedExtensions(attributes: DerElement | undefined): DerElement | undefined {
  const [, values] =
    readDerChildren(attributes)
      .map(readDerChildren)
      .find(([type]) => decodeOid(type) === EXTENSION_REQUEST_OID) ?? [];
  return readDerChildren(values)[0];
}

/** Reads a CertificationRequest (RFC 2986). Returns null if `bytes` have another structure. */
function describeRequest(bytes: Uint8Array): Description | null {
  const root = readDerElement(bytes);
  const [requestInfo, signatureAlgorithm] = readDerChildren(root);
  const members = readDerChildren(requestInfo);
  if (!startsWithTags(members, [DerTag.integer, DerTag.sequence])) return null;

  const { readExtensions, readName } = require('./x509Parts') as typeof import('./x509Parts');
  const [, subjectElement, spki, attributes] = members;
  const subject = readName(subjectElement);
  if (!subject) return null;

  const key = readSubjectPublicKey(spki);
  const extensions = readExtensions(findRequestedExtensions(attributes));
  const { headline, fields } = describeSubject(subject, extensions?.alternativeNames);
  return {
    headline,
    details: key ? [formatKey(key)] : [],
    notices: compact([
      root.isTruncated ? TRUNCATED_NOTICE : !(key && extensions) && CORRUPT_NOTICE,
      key && checkKeySize(key),
    ]),
    fields: compact([
      ...fields,
      ...(key ? createKeyFields(key) : []),
      createField('Signature algorithm', readSignatureAlgorithm(signatureAlgorithm)),
      ...(extensions?.fields ?? []),
    ]),
  };
}

function detectCertificateRequest(value: InputValue): Detection | null {
  return detectPemOrDer(value, PEM_TYPE, describeRequest);
}

export const certificateRequestDetector: Detector<'certificate-request'> = {
  kind: 'certificate-request',
  label: 'Certificate request',
  supersedes: PEM_SUPERSEDED_KINDS,
  detect: detectCertificateRequest,
};
