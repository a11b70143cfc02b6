import { latin1toString } from '@exodus/bytes/single-byte.js';
import { Confidence } from '@/engine/confidence';
import type { DetectOptions, Detection, Detector, InputValue } from '@/engine/detector';
import { createBytesField, createField, createInspectableField } from '@/engine/shared/fields';
import { decodePercentEncoding } from '@/engine/shared/percentEncoding';
import { createTimeField } from '@/engine/shared/time/timeField';
import { describeValidity } from '@/engine/shared/time/validity';
import type { Field } from '@/types/field';
import { compact } from '@/utils/compact';
import { formatRelativeTime } from '@/utils/time';
import { parseSignedCookie, type SignedCookie } from './signedCookieFormats';

const PRINTABLE_RUN = /[ -~]{4,}/g;
const MIN_LENGTH = 30;
/** Browsers keep 4 KB, but Django also stores sessions in this format in its database. */
const MAX_LENGTH = 64 * 1024;

function createPayloadFields(payload: InputValue | null): (Field | null)[] {
  if (payload === null) return [createField('Payload', 'Encrypted: only the server’s key can read it')];
  if (typeof payload === 'string') return [createInspectableField('Payload', payload)];
  const strings = latin1toString(payload).match(PRINTABLE_RUN);
  return [
    createField('Text in the payload', strings?.join('\n'), { isContent: true }),
    createBytesField('Payload (Ruby Marshal)', payload),
  ];
}

function listDetails({ payload, signedAt, expiresAt }: SignedCookie, now: Date): string[] {
  if (payload === null) return ['Encrypted'];
  if (signedAt) return [`Signed ${formatRelativeTime(signedAt, now)}`, 'unverified'];
  return [expiresAt ? 'unverified' : 'Signature unverified'];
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
    details: listDetails(cookie, options.now),
    fields: compact([
      createField('Framework', framework),
      ...createPayloadFields(payload),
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
