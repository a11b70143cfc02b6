import { Confidence } from '@/engine/confidence';
import type { Detection, Detector, InputValue } from '@/engine/detector';
import { createField } from '@/engine/shared/fields';
import { createError, createWarning } from '@/engine/shared/notices';
import { compact } from '@/utils/compact';
import { formatCount } from '@/utils/format';
import { readJoseHeader } from './joseHeader';

/** RFC 7516, section 7.1: header, encrypted key, initialization vector, ciphertext and tag. */
const JWE_PATTERN = /^(?:e[wy]|[CDI])[\w-]{10,65536}={0,2}(?:\.[\w=-]*){1,4}$/;
const SEGMENT_COUNT = 5;

function formatDecodedSize(segment: string | undefined): string | null {
  return segment ? formatCount(Math.floor((segment.replaceAll('=', '').length * 3) / 4), 'byte') : null;
}

function detectJwe(value: InputValue): Detection | null {
  if (typeof value !== 'string' || !JWE_PATTERN.test(value)) return null;
  const segments = value.split('.');
  const [headerSegment = '', encryptedKey, initializationVector, ciphertext, tag] = segments;
  const header = readJoseHeader(headerSegment);
  if (header?.encryption === undefined) return null;

  return {
    confidence: Confidence.certain,
    headline: 'Encrypted token',
    details: [header.algorithm, header.encryption],
    notices: compact([
      segments.length < SEGMENT_COUNT &&
        createError(`Cut short: ${segments.length} of ${SEGMENT_COUNT} parts are here`),
      header.algorithm === 'RSA1_5' && createWarning('RSA1_5 is open to padding oracle attacks'),
    ]),
    fields: compact([
      createField('Key management (alg)', header.algorithm),
      createField('Content encryption (enc)', header.encryption),
      ...header.parameterFields,
      header.jsonField,
      createField('Content', 'Encrypted: only the recipient’s key can read it'),
      createField('Encrypted key', formatDecodedSize(encryptedKey)),
      createField('Initialisation vector', formatDecodedSize(initializationVector)),
      createField('Ciphertext', formatDecodedSize(ciphertext)),
      createField('Authentication tag', formatDecodedSize(tag)),
    ]),
    nestedValues: header.nestedValues,
  };
}

export const jweDetector: Detector<'jwe'> = { kind: 'jwe', label: 'JWE', detect: detectJwe };
