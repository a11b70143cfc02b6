import { Confidence } from '@/engine/confidence';
import type { DetectOptions, Detection, Detector, InputValue, NestedValue } from '@/engine/detector';
import { MAX_MEMBER_COUNT } from '@/engine/limits';
import { createField } from '@/engine/shared/fields';
import { createWarning } from '@/engine/shared/notices';
import { describeValidity } from '@/engine/shared/time/validity';
import type { Notice } from '@/types/notice';
import { compact } from '@/utils/compact';
import { readJoseHeader } from './joseHeader';
import { readJwtPayload } from './jwtPayload';

/**
 * Base64 of `{` starts with `ey` or `ew`, and that of leading white space with `C`, `D` or `I`. Some issuers
 * pad, logs truncate a token with an ellipsis, and an SD-JWT appends its disclosures after tildes.
 */
const JWT_PATTERN =
  /^((?:e[wy]|[CDI])[\w+/=-]{10,65536})\.([\w+/=-]*)(?:\.([\w+/=-]*))?(?:~([\w~.-]*)|\.{3}|…)?$/;

/** The unpadded Base64 length of the signature, for each algorithm that fixes it (RFC 7518). */
const SIGNATURE_LENGTHS = new Map([
  ['HS256', 43],
  ['HS384', 64],
  ['HS512', 86],
  ['ES256', 86],
  ['ES384', 128],
  ['ES512', 176],
]);

function isUnsigned(algorithm: string): boolean {
  return algorithm.toLowerCase() === 'none';
}

function checkSignature(algorithm: string, signature: string): Notice | null {
  if (isUnsigned(algorithm)) return createWarning('Unsigned (alg: none): anyone can forge this token');
  if (signature === '') return createWarning('The signature is missing');
  const isTruncated = signature.length < (SIGNATURE_LENGTHS.get(algorithm) ?? 0);
  return isTruncated ? createWarning(`The signature is too short for ${algorithm}`) : null;
}

function createDisclosureMembers(disclosures: string): NestedValue[] {
  return disclosures
    .split('~', MAX_MEMBER_COUNT)
    .map((value, index) => ({ role: 'member', origin: `disclosure ${index + 1}`, value }));
}

function detectJwt(value: InputValue, options: DetectOptions): Detection | null {
  const match = typeof value === 'string' ? JWT_PATTERN.exec(value) : null;
  if (!match) return null;
  const [, headerSegment = '', payloadSegment = '', signature = '', disclosures = ''] = match;
  const header = readJoseHeader(headerSegment);
  if (!header || header.encryption !== undefined) return null;

  const { algorithm } = header;
  const payload = readJwtPayload(payloadSegment, header.isDeflated, options);
  const validity = describeValidity(payload.period, options.now);
  return {
    confidence: Confidence.certain,
    ...validity,
    headline: isUnsigned(algorithm) ? 'No signature' : algorithm,
    details: [validity.verdict || isUnsigned(algorithm) ? 'unverified' : 'Signature unverified'],
    notices: compact([...payload.notices, checkSignature(algorithm, signature)]),
    fields: compact([
      createField('Algorithm (alg)', algorithm),
      ...payload.fields,
      ...payload.contentFields,
      ...header.parameterFields,
      header.jsonField,
      createField('Signature', signature),
      createField('Verification', 'Signature unverified: Legible only reads the token'),
    ]),
    nestedValues: [...payload.nestedValues, ...header.nestedValues, ...createDisclosureMembers(disclosures)],
  };
}

export const jwtDetector: Detector<'jwt'> = { kind: 'jwt', label: 'JWT', detect: detectJwt };
