import { BINARY_DETECTORS } from './detectors/binary';
import { COMMERCE_DETECTORS } from './detectors/commerce';
import { ENCODING_DETECTORS } from './detectors/encodings';
import { GENERAL_DETECTORS } from './detectors/general';
import { IDENTIFIER_DETECTORS } from './detectors/identifiers';
import { NETWORK_DETECTORS } from './detectors/network';
import { SECURITY_DETECTORS } from './detectors/security';
import { STRUCTURED_DETECTORS } from './detectors/structured';
import { embeddedValuesDetector } from './detectors/text/embeddedValues';
import { hiddenUnicodeDetector } from './detectors/text/hiddenUnicode';
import { plainTextDetector } from './detectors/text/plainText';
import { TIME_DETECTORS } from './detectors/time';

/** Detectors that read a whole value, most specific first. The order breaks ties in confidence. */
export const VALUE_DETECTORS = [
  ...SECURITY_DETECTORS,
  ...NETWORK_DETECTORS,
  ...TIME_DETECTORS,
  ...COMMERCE_DETECTORS,
  ...GENERAL_DETECTORS,
  ...IDENTIFIER_DETECTORS,
  ...STRUCTURED_DETECTORS,
  ...BINARY_DETECTORS,
  ...ENCODING_DETECTORS,
] as const;

/** Every detector. The last three describe free text, and `buildCards` decides when each one runs. */
export const DETECTORS = [
  ...VALUE_DETECTORS,
  hiddenUnicodeDetector,
  embeddedValuesDetector,
  plainTextDetector,
] as const;

export type Kind = (typeof DETECTORS)[number]['kind'];

const LABELS_BY_KIND = new Map<string, string>(DETECTORS.map(({ kind, label }) => [kind, label]));

/** Returns the label of `kind`, or `kind` itself for a stored kind that this version does not know. */
export function getKindLabel(kind: string): string {
  return LABELS_BY_KIND.get(kind) ?? kind;
}
