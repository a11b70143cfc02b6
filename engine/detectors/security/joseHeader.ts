import { utf8toStringLoose } from '@exodus/bytes/utf8.js';
import type { NestedValue } from '@/engine/detector';
import { decodeBase64 } from '@/engine/shared/base64';
import { createInspectableField } from '@/engine/shared/fields';
import { scanJson } from '@/engine/shared/json/jsonScanner';
import { createJsonMembers } from '@/engine/shared/members/jsonMembers';
import { describeNamedValues } from '@/engine/shared/members/namedValues';
import type { Field } from '@/types/field';
import { formatJoseLabel, HEADER_PARAMETER_NAMES } from './joseNames';
import { decodeJoseSegment } from './joseSegment';

/** The protected header of a JWT or JWE. */
export type JoseHeader = {
  algorithm: string;
  /** The `enc` parameter, which only a JWE has. */
  encryption: string | undefined;
  isDeflated: boolean;
  /** One field for each parameter other than `alg` and `enc`. */
  parameterFields: Field[];
  jsonField: Field | null;
  nestedValues: NestedValue[];
};

/** The parameters that say where the key is. The others are opaque identifiers. */
const KEY_LOCATION_PATH = /^(?:jku|x5u|x5c)\b/;

/** Reads the first `segment` of a compact token. Returns null unless it is a JSON object with `alg`. */
export function readJoseHeader(segment: string): JoseHeader | null {
  const bytes = decodeBase64(segment);
  const { alg, enc, zip } = (bytes && decodeJoseSegment(segment)) ?? {};
  if (!bytes || typeof alg !== 'string') return null;

  const { members, leaves, prettyText } = scanJson(utf8toStringLoose(bytes));
  const parameters = members
    .filter(({ key }) => key !== 'alg' && key !== 'enc')
    .map(({ key, value }) => ({ name: formatJoseLabel(key, HEADER_PARAMETER_NAMES), value }));
  return {
    algorithm: alg,
    encryption: typeof enc === 'string' ? enc : undefined,
    isDeflated: zip === 'DEF',
    parameterFields: describeNamedValues(parameters, 'header parameters').fields,
    jsonField: createInspectableField('Header', prettyText, { format: 'json' }),
    nestedValues: createJsonMembers(leaves.filter(({ path }) => KEY_LOCATION_PATH.test(path))),
  };
}
