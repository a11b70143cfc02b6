import { AsnConvert } from '@peculiar/asn1-schema';
import * as x509 from '@peculiar/asn1-x509';
import { createField, createInspectableField } from '@/engine/shared/fields';
import type { ValidityPeriod } from '@/engine/shared/time/validity';
import type { Field } from '@/types/field';
import { compact } from '@/utils/compact';
import { decodeOid, type DerElement, DerTag, readDerChildren, readDerElement } from './der';
import { formatColonHex } from './digests';
import { KEY_PURPOSE_NAMES, NAME_ATTRIBUTE_NAMES } from './oidNames';

export type DistinguishedName = { text: string; commonName?: string; organization?: string };

export type X509Extensions = { alternativeNames: string[]; isAuthority: boolean; fields: Field[] };

const ACCESS_METHOD_LABELS: Record<string, string> = {
  [x509.id_ad_ocsp]: 'OCSP responder',
  [x509.id_ad_caIssuers]: 'Issuer’s certificate',
};

/** Room for about a thousand alternative names. The parser needs seconds for a megabyte on Hermes. */
const MAX_PART_SIZE = 32 * 1024;
const AUTHORITY_KEY_ID_TAG = 0x80;

/** Each part is parsed on its own, so that one faulty part does not hide the others. */
function parsePart<Part>(bytes: Uint8Array | undefined, schema: new () => Part): Part | null {
  try {
    return bytes && bytes.length <= MAX_PART_SIZE ? AsnConvert.parse(bytes, schema) : null;
  } catch {
    // The parser throws if `bytes` are not DER or do not match `schema`.
    return null;
  }
}

export function readName(element: DerElement | undefined): DistinguishedName | null {
  const name = parsePart(element?.bytes, x509.Name);
  if (!name) return null;
  const attributes = [...name]
    .flatMap((relativeName) => [...relativeName])
    .map(({ type, value }) => [NAME_ATTRIBUTE_NAMES[type] ?? type, value.toString()] as const);
  const valuesByType = new Map(attributes);
  return {
    text: attributes.map(([type, value]) => `${type}=${value}`).join(', '),
    commonName: valuesByType.get('CN'),
    organization: valuesByType.get('O'),
  };
}

export function readValidity(element: DerElement | undefined): ValidityPeriod | null {
  const validity = parsePart(element?.bytes, x509.Validity);
  return validity && { notBefore: validity.notBefore.getTime(), expiresAt: validity.notAfter.getTime() };
}

function formatGeneralName(name: x509.GeneralName): string | undefined {
  return name.dNSName ?? name.iPAddress ?? name.rfc822Name ?? name.uniformResourceIdentifier;
}

function formatConstraints({ cA, pathLenConstraint }: x509.BasicConstraints): string {
  if (!cA) return 'No';
  return pathLenConstraint === undefined ? 'Yes' : `Yes, path length ${pathLenConstraint}`;
}

function createKeyIdFields(subjectKey?: Uint8Array, authorityKey?: Uint8Array): (Field | null)[] {
  const authorityKeyId = readDerChildren(authorityKey && readDerElement(authorityKey)).find(
    ({ tag }) => tag === AUTHORITY_KEY_ID_TAG,
  );
  return [
    createField('Subject key ID', subjectKey && formatColonHex(readDerElement(subjectKey).content)),
    createField('Authority key ID', authorityKeyId && formatColonHex(authorityKeyId.content)),
  ];
}

/** Returns the encoded value of each extension by OID, or null if one is malformed or over `MAX_PART_SIZE`. */
function readExtensionValues(element: DerElement | undefined): Map<string, Uint8Array> | null {
  const valuesByOid = new Map<string, Uint8Array>();
  for (const members of readDerChildren(element).map(readDerChildren)) {
    const oid = decodeOid(members[0]);
    const value = members.at(-1);
    if (oid === '' || value?.tag !== DerTag.octetString || value.content.length > MAX_PART_SIZE) return null;
    valuesByOid.set(oid, value.content);
  }
  return valuesByOid;
}

/** Reads the Extensions sequence of a certificate or request. Returns null if it is malformed. */
export function readExtensions(element: DerElement | undefined): X509Extensions | null {
  const valuesByOid = readExtensionValues(element);
  if (!valuesByOid) return null;
  function parseExtension<Part>(oid: string, schema: new () => Part): Part | null {
    return parsePart(valuesByOid?.get(oid), schema);
  }

  const names = [...(parseExtension(x509.id_ce_subjectAltName, x509.SubjectAlternativeName) ?? [])];
  const constraints = parseExtension(x509.id_ce_basicConstraints, x509.BasicConstraints);
  const purposes = [...(parseExtension(x509.id_ce_extKeyUsage, x509.ExtendedKeyUsage) ?? [])];
  const accesses = [
    ...(parseExtension(x509.id_pe_authorityInfoAccess, x509.AuthorityInfoAccessSyntax) ?? []),
  ];
  const [revocationList] = parseExtension(x509.id_ce_cRLDistributionPoints, x509.CRLDistributionPoints) ?? [];
  return {
    alternativeNames: compact(names.map(formatGeneralName)),
    isAuthority: constraints?.cA ?? false,
    fields: compact([
      createField('Certificate authority', constraints && formatConstraints(constraints)),
      createField('Purpose', purposes.map((oid) => KEY_PURPOSE_NAMES[oid] ?? oid).join(', ')),
      createField('Key usage', parseExtension(x509.id_ce_keyUsage, x509.KeyUsage)?.toJSON().join(', ')),
      ...accesses.map(({ accessMethod, accessLocation }) =>
        createInspectableField(
          ACCESS_METHOD_LABELS[accessMethod] ?? accessMethod,
          accessLocation.uniformResourceIdentifier,
        ),
      ),
      createInspectableField(
        'Revocation list',
        revocationList?.distributionPoint?.fullName?.[0]?.uniformResourceIdentifier,
      ),
      ...createKeyIdFields(
        valuesByOid.get(x509.id_ce_subjectKeyIdentifier),
        valuesByOid.get(x509.id_ce_authorityKeyIdentifier),
      ),
    ]),
  };
}
