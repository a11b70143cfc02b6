import { AsnConvert } from '@peculiar/asn1-schema';
import * as x509 from '@peculiar/asn1-x509';
import { createField, createInspectableField } from '@/engine/shared/fields';
import type { ValidityPeriod } from '@/engine/shared/validity';
import type { Field } from '@/types/field';
import { compact } from '@/utils/compact';
import type { DerElement } from './der';
import { formatColonHex } from './digests';
import { KEY_PURPOSE_NAMES, NAME_ATTRIBUTE_NAMES } from './oidNames';

export type DistinguishedName = { text: string; commonName?: string; organization?: string };

export type X509Extensions = { alternativeNames: string[]; isAuthority: boolean; fields: Field[] };

const ACCESS_METHOD_LABELS: Record<string, string> = {
  [x509.id_ad_ocsp]: 'OCSP responder',
  [x509.id_ad_caIssuers]: 'Issuer’s certificate',
};

/** Each part is parsed on its own, so that one faulty part does not hide the others. */
function parsePart<Part>(bytes: Uint8Array | ArrayBuffer | undefined, schema: new () => Part): Part | null {
  try {
    return bytes ? AsnConvert.parse(bytes, schema) : null;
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

function createKeyIdField(label: string, identifier: x509.KeyIdentifier | null | undefined): Field | null {
  return createField(label, identifier && formatColonHex(new Uint8Array(identifier.buffer)));
}

/** Reads the Extensions sequence of a certificate or request. Returns null if it is malformed. */
export function readExtensions(element: DerElement | undefined): X509Extensions | null {
  const extensions = element ? parsePart(element.bytes, x509.Extensions) : [];
  if (!extensions) return null;
  const valuesByOid = new Map([...extensions].map(({ extnID, extnValue }) => [extnID, extnValue.buffer]));
  function parseExtension<Part>(oid: string, schema: new () => Part): Part | null {
    return parsePart(valuesByOid.get(oid), schema);
  }

  const names = [...(parseExtension(x509.id_ce_subjectAltName, x509.SubjectAlternativeName) ?? [])];
  const constraints = parseExtension(x509.id_ce_basicConstraints, x509.BasicConstraints);
  const purposes = [...(parseExtension(x509.id_ce_extKeyUsage, x509.ExtendedKeyUsage) ?? [])];
  const accesses = [
    ...(parseExtension(x509.id_pe_authorityInfoAccess, x509.AuthorityInfoAccessSyntax) ?? []),
  ];
  const [revocationList] = parseExtension(x509.id_ce_cRLDistributionPoints, x509.CRLDistributionPoints) ?? [];
  const authorityKey = parseExtension(x509.id_ce_authorityKeyIdentifier, x509.AuthorityKeyIdentifier);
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
      createKeyIdField(
        'Subject key ID',
        parseExtension(x509.id_ce_subjectKeyIdentifier, x509.SubjectKeyIdentifier),
      ),
      createKeyIdField('Authority key ID', authorityKey?.keyIdentifier),
    ]),
  };
}
