import type { XmlElement } from '@rgrove/parse-xml';
import type { NamedValue } from '@/engine/shared/members/namedValues';
import { createDate } from '@/engine/shared/time/timeField';
import { compact } from '@/utils/compact';
import { getChildElements, getLocalName } from './xmlDocument';

/** The facts in a SAML 1.1 or 2.0 message, or in metadata. */
export type SamlMessage = {
  issuer: string | undefined;
  subject: string | undefined;
  audiences: string[];
  destination: string | undefined;
  replyUrl: string | undefined;
  /** The most specific status code, without its namespace: "Success", "AuthnFailed". */
  status: string | undefined;
  statusMessage: string | undefined;
  issuedAt: Date | null;
  notBefore: Date | null;
  expiresAt: Date | null;
  sessionEndsAt: Date | null;
  attributes: NamedValue[];
  certificates: string[];
  assertionCount: number;
  isEncrypted: boolean;
  /** Undefined if the message has no signature. */
  signatureAlgorithm: string | undefined;
};

/** Groups `root` and its descendants by local name, in document order. */
function indexElements(root: XmlElement): Map<string, XmlElement[]> {
  const elementsByName = new Map<string, XmlElement[]>();
  const stack = [root];
  for (let element = stack.pop(); element; element = stack.pop()) {
    const elements = elementsByName.get(getLocalName(element)) ?? [];
    elements.push(element);
    elementsByName.set(getLocalName(element), elements);
    for (const child of getChildElements(element).reverse()) stack.push(child);
  }
  return elementsByName;
}

/** SAML times are UTC, also when they have no zone designator. */
function parseTime(text: string | undefined): Date | null {
  if (text === undefined) return null;
  return createDate(Date.parse(/(?:Z|[+-]\d\d:\d\d)$/.test(text) ? text : `${text}Z`));
}

/** The last segment of a URI or URN. */
function getShortName(uri: string | undefined): string | undefined {
  return uri?.split(/[/#:]/).at(-1);
}

function readAttribute(element: XmlElement): NamedValue {
  const { FriendlyName, Name, AttributeName } = element.attributes;
  const name = FriendlyName ?? getShortName(Name ?? AttributeName) ?? 'Attribute';
  const values = getChildElements(element).map((child) => child.text.trim());
  return { name, value: values.join('\n') };
}

export function readSamlMessage(root: XmlElement): SamlMessage {
  const elementsByName = indexElements(root);
  function findAll(name: string): XmlElement[] {
    return elementsByName.get(name) ?? [];
  }
  function findTexts(name: string): string[] {
    return findAll(name).map((element) => element.text.trim());
  }
  function findAttribute(elementName: string, attributeName: string): string | undefined {
    return findAll(elementName)[0]?.attributes[attributeName];
  }
  // Both limits apply, so the earlier one ends the validity.
  const [expiresAt = null] = compact([
    parseTime(findAttribute('Conditions', 'NotOnOrAfter')),
    parseTime(findAttribute('SubjectConfirmationData', 'NotOnOrAfter')),
    parseTime(root.attributes.NotOnOrAfter ?? root.attributes.validUntil),
  ]).sort((left, right) => left.getTime() - right.getTime());

  return {
    issuer: findTexts('Issuer')[0] ?? root.attributes.entityID ?? findAttribute('Assertion', 'Issuer'),
    subject: findTexts('NameID')[0] ?? findTexts('NameIdentifier')[0],
    audiences: findTexts('Audience'),
    destination:
      root.attributes.Destination ??
      findAttribute('SubjectConfirmationData', 'Recipient') ??
      findAttribute('SingleSignOnService', 'Location'),
    replyUrl:
      root.attributes.AssertionConsumerServiceURL ?? findAttribute('AssertionConsumerService', 'Location'),
    status: getShortName(findAll('StatusCode').at(-1)?.attributes.Value),
    statusMessage: findTexts('StatusMessage')[0],
    issuedAt: parseTime(root.attributes.IssueInstant),
    notBefore: parseTime(findAttribute('Conditions', 'NotBefore')),
    expiresAt,
    sessionEndsAt: parseTime(findAttribute('AuthnStatement', 'SessionNotOnOrAfter')),
    attributes: findAll('Attribute').map(readAttribute),
    certificates: findTexts('X509Certificate').map((text) => text.replace(/\s/g, '')),
    assertionCount: findAll('Assertion').length,
    isEncrypted: findAll('EncryptedAssertion').length > 0,
    signatureAlgorithm: getShortName(findAttribute('SignatureMethod', 'Algorithm')),
  };
}
