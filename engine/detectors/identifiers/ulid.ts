import { Confidence } from '@/engine/confidence';
import type { DetectOptions, Detection, Detector, InputValue } from '@/engine/detector';
import { createField } from '@/engine/shared/fields';
import { createTimeField } from '@/engine/shared/time/timeField';
import { summarizeTime } from '@/engine/shared/time/timeSummary';
import { compact } from '@/utils/compact';
import { findCreationTime } from './creationTime';
import { formatUuid, parseRadixNumber } from './encoding';

const CROCKFORD_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
/** Also after a type prefix, as in `user_01ARZ3NDEKTSV4RRFFQ69G5FAV`. */
const ULID_PATTERN = /^(?:([a-z]{1,20})_)?(0[\dA-HJKMNP-TV-Z]{25})$/i;
const TIME_LENGTH = 10;
const FIRST_YEAR = 2010;

function detectUlid(value: InputValue, options: DetectOptions): Detection | null {
  const [, prefix, text] = (typeof value === 'string' && ULID_PATTERN.exec(value)) || [];
  if (text === undefined || /^\d+$/.test(text)) return null;
  const ulid = text.toUpperCase();
  const unixMilliseconds = Number(parseRadixNumber(ulid.slice(0, TIME_LENGTH), CROCKFORD_ALPHABET));
  const date = findCreationTime(unixMilliseconds, FIRST_YEAR, options.now);
  if (date === null) return null;

  const hex = parseRadixNumber(ulid, CROCKFORD_ALPHABET).toString(16).padStart(32, '0');
  return {
    confidence: Confidence.likely,
    ...summarizeTime(date, options),
    fields: compact([
      createField('ULID', ulid),
      createField('Prefix', prefix),
      createTimeField('Created', date, options),
      createField('Random part', ulid.slice(TIME_LENGTH)),
      createField('As UUID', formatUuid(hex)),
    ]),
  };
}

export const ulidDetector: Detector<'ulid'> = { kind: 'ulid', label: 'ULID', detect: detectUlid };
