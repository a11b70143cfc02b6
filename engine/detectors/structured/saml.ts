import { Confidence } from '@/engine/confidence';
import type { DetectOptions, Detection, Detector, InputValue } from '@/engine/detector';
import { createField, createInspectableField } from '@/engine/shared/fields';
import { createMember } from '@/engine/shared/members/members';
import { describeNamedValues } from '@/engine/shared/members/namedValues';
import { createError, createWarning } from '@/engine/shared/notices';
import { createTimeField } from '@/engine/shared/time/timeField';
import { describeValidity } from '@/engine/shared/time/validity';
import type { Field } from '@/types/field';
import type { Notice } from '@/types/notice';
import { compact } from '@/utils/compact';
import { readSamlMessage, type SamlMessage } from './samlMessage';
import { INLINE_ENCODING_KINDS } from './supersededKinds';
import { formatXml, getLocalName, parseXmlDocument } from './xmlDocument';

const SAML_NAMESPACE = 'urn:oasis:names:tc:SAML:';
const MESSAGE_TYPES = new Map([
  ['AuthnRequest', 'Sign-in request'],
  ['Response', 'Sign-in response'],
  ['Assertion', 'Assertion'],
  ['EncryptedAssertion', 'Assertion'],
  ['LogoutRequest', 'Sign-out request'],
  ['LogoutResponse', 'Sign-out response'],
  ['AttributeQuery', 'Attribute query'],
  ['ArtifactResolve', 'Artefact request'],
  ['ArtifactResponse', 'Artefact response'],
  ['EntityDescriptor', 'Metadata'],
  ['RequestSecurityTokenResponse', 'WS-Federation response'],
]);

function createMessageFields(message: SamlMessage, options: DetectOptions): Field[] {
  const { signatureAlgorithm } = message;
  return compact([
    createInspectableField('Issuer', message.issuer),
    createInspectableField('Subject', message.subject),
    createInspectableField('Audience', message.audiences.join('\n')),
    createInspectableField('Destination', message.destination),
    createInspectableField('Reply URL', message.replyUrl),
    createField('Status', message.status),
    createField('Status message', message.statusMessage),
    createTimeField('Issued', message.issuedAt, options),
    createTimeField('Valid from', message.notBefore, options),
    createTimeField('Expires', message.expiresAt, options),
    createTimeField('Session ends', message.sessionEndsAt, options),
    createField(
      'Signature',
      signatureAlgorithm ? `${signatureAlgorithm}, unverified` : 'None in the XML, so unverified',
    ),
  ]);
}

function createAssertionNotices({ assertionCount, signatureAlgorithm }: SamlMessage): Notice[] {
  return compact([
    assertionCount > 0 && !signatureAlgorithm && createWarning('The assertion is not signed'),
    assertionCount > 1 &&
      createWarning(`Holds ${assertionCount} assertions. The subject and times are the first one’s.`),
  ]);
}

function wrapCertificate(base64: string): string {
  return `-----BEGIN CERTIFICATE-----\n${base64}\n-----END CERTIFICATE-----`;
}

function detectSaml(value: InputValue, options: DetectOptions): Detection | null {
  if (typeof value !== 'string' || !value.startsWith('<') || !value.includes(SAML_NAMESPACE)) return null;
  const result = parseXmlDocument(value, options.workBudget);
  if (result.status !== 'valid') return null;
  const { document, root } = result;
  const messageType = MESSAGE_TYPES.get(getLocalName(root));
  if (messageType === undefined) return null;

  const message = readSamlMessage(root);
  const { status = 'Success', subject, issuer } = message;
  const validity = describeValidity(message, options.now);
  const attributes = describeNamedValues(message.attributes, 'attributes');
  return {
    confidence: Confidence.certain,
    verdict: status === 'Success' ? validity.verdict : createError(`Failed: ${status}`),
    preview: validity.preview,
    headline: messageType,
    details: compact([subject ?? issuer, message.isEncrypted && 'encrypted', 'unverified']),
    fields: compact([
      createField('Message type', getLocalName(root)),
      ...createMessageFields(message, options),
      ...attributes.fields,
      createField('ID', root.attributes.ID),
      createField('In response to', root.attributes.InResponseTo),
      createField('Formatted', formatXml(document, value), { format: 'xml' }),
    ]),
    notices: [...createAssertionNotices(message), ...attributes.notices],
    nestedValues: message.certificates.map((base64) => createMember('certificate', wrapCertificate(base64))),
  };
}

export const samlDetector: Detector<'saml'> = {
  kind: 'saml',
  label: 'SAML',
  supersedes: ['xml', ...INLINE_ENCODING_KINDS],
  detect: detectSaml,
};
