import { createField, createInspectableField } from '@/engine/shared/fields';
import type { Field } from '@/types/field';
import { compact } from '@/utils/compact';
import { decodeOid, type DerElement, readDerChildren } from './der';
import { SIGNATURE_ALGORITHM_NAMES } from './oidNames';
import type { DistinguishedName } from './x509Parts';

/** The headline and first fields of a certificate or request: whom it is for. */
export function describeSubject(
  subject: DistinguishedName | null,
  alternativeNames: string[] = [],
): { headline: string; fields: Field[] } {
  return {
    headline: subject?.commonName || alternativeNames[0] || subject?.text || 'Unknown subject',
    fields: compact([
      createInspectableField('Common name', subject?.commonName),
      createInspectableField('Alternative names', alternativeNames.join('\n')),
      createField('Subject', subject?.text),
    ]),
  };
}

export function readSignatureAlgorithm(identifier: DerElement | undefined): string {
  const oid = decodeOid(readDerChildren(identifier)[0]);
  return SIGNATURE_ALGORITHM_NAMES[oid] ?? oid;
}
