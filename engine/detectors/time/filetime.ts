import { Confidence } from '@/engine/confidence';
import type { DetectOptions, Detection, Detector, InputValue } from '@/engine/detector';
import { createField } from '@/engine/shared/fields';
import { summarizeTime } from '@/engine/shared/time/timeSummary';
import { compact } from '@/utils/compact';
import { createInstant, createInstantFields, isPlausibleTime } from './instant';

const UNIX_SECONDS_AT_1601 = -11_644_473_600;
const UNIX_SECONDS_AT_YEAR_1 = -62_135_596_800;

/** The plausible ranges of these formats do not overlap. */
const TICK_FORMATS = [
  { name: 'FILETIME', unit: '100 ns since 1601', epoch: UNIX_SECONDS_AT_1601, decimalCount: 7 },
  { name: '.NET ticks', unit: '100 ns since the year 1', epoch: UNIX_SECONDS_AT_YEAR_1, decimalCount: 7 },
  { name: 'WebKit time', unit: 'Microseconds since 1601', epoch: UNIX_SECONDS_AT_1601, decimalCount: 6 },
];

const DECIMAL_PATTERN = /^[16]\d{16,17}$/;
/** A FILETIME in hex, whole or as its high and low halves. */
const HEX_PATTERN = /^(?:0x0?|0)(1[b-e][\da-f]{5})[:`]?([\da-f]{8})$/i;

function parseTicks(text: string): string | null {
  if (DECIMAL_PATTERN.test(text)) return text;
  const [, high, low] = HEX_PATTERN.exec(text) ?? [];
  return high === undefined ? null : BigInt(`0x${high}${low}`).toString();
}

function detectFiletime(value: InputValue, options: DetectOptions): Detection | null {
  const ticks = typeof value === 'string' ? parseTicks(value) : null;
  if (ticks === null) return null;

  for (const { name, unit, epoch, decimalCount } of TICK_FORMATS) {
    const instant = createInstant(epoch + Number(ticks.slice(0, -decimalCount)), ticks.slice(-decimalCount));
    if (!isPlausibleTime(instant.date, options.now)) continue;
    const { headline, details } = summarizeTime(instant.date, options);
    return {
      confidence: Confidence.likely,
      headline,
      details: [...details, name],
      fields: compact([
        ...createInstantFields(instant, options),
        createField('Format', name),
        createField('Unit', unit),
      ]),
    };
  }
  return null;
}

export const filetimeDetector: Detector<'filetime'> = {
  kind: 'filetime',
  label: 'Tick count',
  detect: detectFiletime,
};
