import { Confidence } from '@/engine/confidence';
import type { DetectOptions, Detection, Detector, InputValue } from '@/engine/detector';
import { createField } from '@/engine/shared/fields';
import { createTimeField } from '@/engine/shared/time/timeField';
import { summarizeTime } from '@/engine/shared/time/timeSummary';
import { compact } from '@/utils/compact';
import { findCreationTime } from './creationTime';

const BARE_PATTERN = /^[\da-f]{24}$/i;
const CONSTRUCTOR_PATTERN = /^(?:new )?ObjectId\(['"]?([\da-f]{24})['"]?\)$/i;
/** The hex of lower-case ASCII text starts with the same bytes as a recent time. */
const PRINTABLE_ASCII_PATTERN = /^(?:[2-7][\da-f]){12}$/i;
const FIRST_YEAR = 2009;

function detectObjectId(value: InputValue, options: DetectOptions): Detection | null {
  if (typeof value !== 'string') return null;
  const isBare = BARE_PATTERN.test(value);
  const hex = (isBare ? value : CONSTRUCTOR_PATTERN.exec(value)?.[1])?.toLowerCase();
  if (hex === undefined) return null;
  const date = new Date(parseInt(hex.slice(0, 8), 16) * 1000);
  if (isBare && PRINTABLE_ASCII_PATTERN.test(hex)) return null;
  if (isBare && findCreationTime(date.getTime(), FIRST_YEAR, options.now) === null) return null;

  return {
    confidence: isBare ? Confidence.likely : Confidence.certain,
    ...summarizeTime(date, options),
    fields: compact([
      createField('ObjectId', hex),
      createTimeField('Created', date, options),
      createField('Machine and process', hex.slice(8, 18)),
      createField('Counter', parseInt(hex.slice(18), 16)),
    ]),
  };
}

export const objectIdDetector: Detector<'object-id'> = {
  kind: 'object-id',
  label: 'MongoDB ObjectId',
  detect: detectObjectId,
};
