import { Confidence } from '@/engine/confidence';
import type { DetectOptions, Detection, Detector, InputValue } from '@/engine/detector';
import { createBytesField, createField, createInspectableField } from '@/engine/shared/fields';
import { decodePercentEncoding } from '@/engine/shared/percentEncoding';
import { createTimeField } from '@/engine/shared/timeField';
import { describeValidity } from '@/engine/shared/validity';
import type { Field } from '@/types/field';
import { compact } from '@/utils/compact';
import { formatRelativeTime } from '@/utils/time';
import { parseSignedCookie } from './signedCookieFormats';

const MIN_LENGTH = 30;
/** Browsers keep 4 KB, but Django also stores sessions in this format in its database. */
const MAX_LENGTH = 64 * 1024;

function createPayloadField(payload: InputValue | null): Field | null {
  if (payload === null) return createField('Payload', 'Encrypted: only the server’s key can read it');
  return typeof payload === 'string'
    ? createInspectableField('Payload', payload)
    : createBytesField('Payload (Ruby Marshal)', payload, { isContent: true });
}

function detectSignedCookie(value: InputValue, options: DetectOptions): Detection | null {
  if (typeof value !== 'string' || value.length < MIN_LENGTH || value.length > MAX_LENGTH) return null;
  const cookie = parseSignedCookie(decodePercentEncoding(value), options);
  if (!cookie) return null;

  const { framework, payload, signature, isCompressed, signedAt, expiresAt } = cookie;
  return {
    confidence: Confidence.certain,
    ...describeValidity({ expiresAt }, options.now),
    headline: framework,
    details: compact([
      signedAt && `signed ${formatRelativeTime(signedAt, options.now)}`,
      payload === null ? 'encrypted' : 'unverified',
    ]),
    fields: compact([
      createField('Framework', framework),
      createPayloadField(payload),
      createTimeField('Signed', signedAt, options),
      createTimeField('Expires', expiresAt, options),
      isCompressed && createField('Compression', 'zlib'),
      createField('Signature (unverified)', signature),
    ]),
    nestedValues: typeof payload === 'string' ? [{ role: 'decoded', value: payload }] : [],
  };
}

export const signedCookieDetector: Detector<'signed-cookie'> = {
  kind: 'signed-cookie',
  label: 'Signed cookie',
  supersedes: ['url-encoding', 'base64'],
  detect: detectSignedCookie,
};
