import { Confidence } from '@/engine/confidence';
import type { DetectOptions, Detection, Detector, InputValue } from '@/engine/detector';
import { createField } from '@/engine/shared/fields';
import { createTimeField } from '@/engine/shared/time/timeField';
import { summarizeTime } from '@/engine/shared/time/timeSummary';
import { compact } from '@/utils/compact';
import { findCreationTime } from './creationTime';
import { parseRadixNumber } from './encoding';

const BASE62_ALPHABET = '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz';
/** Also after a type prefix, as in `user_0ujtsYcgvSTl8PAuAdqWYSMnLOv`. */
const KSUID_PATTERN = /^(?:([a-z]{1,20})_)?(\d[\dA-Za-z]{26})$/;
const EPOCH_UNIX_SECONDS = 1_400_000_000;
const FIRST_YEAR = 2017;

function detectKsuid(value: InputValue, options: DetectOptions): Detection | null {
  const [, prefix, ksuid] = (typeof value === 'string' && KSUID_PATTERN.exec(value)) || [];
  if (ksuid === undefined || !/[A-Z]/.test(ksuid) || !/[a-z]/.test(ksuid)) return null;
  const hex = parseRadixNumber(ksuid, BASE62_ALPHABET).toString(16).padStart(40, '0');
  const unixSeconds = EPOCH_UNIX_SECONDS + parseInt(hex.slice(0, 8), 16);
  const date = findCreationTime(unixSeconds * 1000, FIRST_YEAR, options.now);
  if (date === null) return null;

  return {
    confidence: Confidence.likely,
    ...summarizeTime(date, options),
    fields: compact([
      createField('KSUID', ksuid),
      createField('Prefix', prefix),
      createTimeField('Created', date, options),
      createField('Random part', hex.slice(8)),
    ]),
  };
}

export const ksuidDetector: Detector<'ksuid'> = { kind: 'ksuid', label: 'KSUID', detect: detectKsuid };
