import { utf8toStringLoose } from '@exodus/bytes/utf8.js';
import type { DetectOptions } from '@/engine/detector';
import { decodeTruncatedBase64 } from '@/engine/shared/base64';
import { describeDecodedBytes } from '@/engine/shared/decodedOutput';
import { decompressBytes } from '@/engine/shared/decompress';
import { createInspectableField } from '@/engine/shared/fields';
import type { JsonDocument } from '@/engine/shared/json/jsonDocument';
import { scanJson } from '@/engine/shared/json/jsonScanner';
import { createJsonMembers } from '@/engine/shared/members/jsonMembers';
import { describeNamedValues, type NamedValueParts } from '@/engine/shared/members/namedValues';
import { createError, createWarning } from '@/engine/shared/notices';
import { createDate, createTimeField } from '@/engine/shared/time/timeField';
import type { ValidityPeriod } from '@/engine/shared/time/validity';
import type { Field } from '@/types/field';
import type { Notice } from '@/types/notice';
import { compact } from '@/utils/compact';
import { CLAIM_NAMES, formatJoseLabel, TIME_CLAIM_NAMES } from './joseNames';
import { decodeJoseSegment } from './joseSegment';

/** `fields` has one field for each claim, and `contentFields` shows the payload as a whole. */
type JwtPayload = Omit<NamedValueParts, 'secrets'> & { contentFields: Field[]; period: ValidityPeriod };

/** Some issuers quote the number, so it is matched as text. */
const NUMERIC_DATE = /^-?\d+(?:\.\d+)?(?:e\+?\d+)?$/i;
/** The year 2001 in milliseconds, or the year 33658 in seconds. */
const MIN_MILLISECOND_TIME = 1e12;
/** Far more than fits in a header or cookie. A longer payload can take over a second to read on Hermes. */
const MAX_SEGMENT_LENGTH = 256 * 1024;
const VALIDITY_CLAIMS = ['exp', 'nbf', 'iat'];

const EMPTY_PAYLOAD: JwtPayload = {
  fields: [],
  contentFields: [],
  nestedValues: [],
  notices: [],
  period: {},
};

function parseNumericDate(value: unknown): Date | null {
  const isNumeric = typeof value === 'number' || (typeof value === 'string' && NUMERIC_DATE.test(value));
  return isNumeric ? createDate(Number(value) * 1000) : null;
}

function checkTimeClaim(key: string, value: unknown): Notice | null {
  if (value === undefined) return null;
  if (!parseNumericDate(value)) return createWarning(`${key} is not a Unix time`);
  const isMilliseconds = Number(value) >= MIN_MILLISECOND_TIME;
  return isMilliseconds ? createWarning(`${key} looks like milliseconds, but must be seconds`) : null;
}

/** Gives the field of a claim the claim's registered name and, for a time, a readable value. */
function createClaimField(field: Field, options: DetectOptions): Field {
  const label = formatJoseLabel(field.label, CLAIM_NAMES);
  const date = TIME_CLAIM_NAMES.has(field.label) ? parseNumericDate(field.value) : null;
  return createTimeField(label, date, options) ?? { ...field, label };
}

function describeClaims(segment: string, document: JsonDocument, options: DetectOptions): JwtPayload {
  const { leaves, prettyText, error } = document;
  // A truncated number is still a number, and would give a wrong expiry.
  const endsInNumber = error !== null && /\d$/.test(prettyText) && document.members.at(-1)?.type === 'number';
  const members = endsInNumber ? document.members.slice(0, -1) : document.members;
  const entries = members.map(({ key, value }) => ({ name: key, value }));
  const { fields, notices } = describeNamedValues(entries, 'claims');
  const valuesByKey = new Map(members.map(({ key, value }) => [key, value]));
  // The scanner supplies the claims of a truncated, compressed or very long payload.
  const claims = decodeJoseSegment(segment) ?? Object.fromEntries(valuesByKey);
  return {
    fields: fields.map((field) => createClaimField(field, options)),
    contentFields: compact([
      createInspectableField('Payload', prettyText, { format: 'json', isContent: true }),
    ]),
    nestedValues: createJsonMembers(leaves.filter(({ path }) => !TIME_CLAIM_NAMES.has(path))),
    notices: compact([
      error && createError(`Payload is not valid JSON. ${error.cause}`),
      valuesByKey.size < members.length && createWarning('A claim appears twice. The last one counts.'),
      ...VALIDITY_CLAIMS.map((key) => checkTimeClaim(key, claims[key])),
      ...notices,
    ]),
    period: {
      issuedAt: parseNumericDate(claims.iat),
      notBefore: parseNumericDate(claims.nbf),
      expiresAt: parseNumericDate(claims.exp),
    },
  };
}

/** Reads the second `segment` of a token: a set of claims or, as JWS allows, any other content. */
export function readJwtPayload(segment: string, isDeflated: boolean, options: DetectOptions): JwtPayload {
  if (segment === '') return EMPTY_PAYLOAD;
  if (segment.length > MAX_SEGMENT_LENGTH) {
    return {
      ...EMPTY_PAYLOAD,
      contentFields: compact([createInspectableField('Encoded payload', segment)]),
      notices: [createWarning('The payload is over 256 KB. Use “Inspect this” on it to read the claims.')],
    };
  }
  const encodedBytes = decodeTruncatedBase64(segment);
  if (!encodedBytes) return { ...EMPTY_PAYLOAD, notices: [createError('Payload is not valid Base64')] };

  const bytes = isDeflated ? decompressBytes(encodedBytes, 'deflate', options).bytes : encodedBytes;
  const document = scanJson(utf8toStringLoose(bytes), options.workBudget);
  if (document.type === 'object') return describeClaims(segment, document, options);

  const { fields, nestedValues } = describeDecodedBytes(bytes.length > 0 ? bytes : encodedBytes);
  return { ...EMPTY_PAYLOAD, contentFields: fields, nestedValues };
}
