import { Confidence } from '@/engine/confidence';
import type { DetectOptions, Detection, Detector, InputValue } from '@/engine/detector';
import { createField } from '@/engine/shared/fields';
import { summarizeTime } from '@/engine/shared/time/timeSummary';
import { compact } from '@/utils/compact';
import { createInstant, createInstantFields, isPlausibleTime } from './instant';

const MAX_LENGTH = 40;
const SECONDS_DIGIT_COUNT = 10;
const MILLISECONDS_DIGIT_COUNT = 13;
const UNITS_BY_DIGIT_COUNT: Record<number, string> = {
  10: 'Seconds',
  13: 'Milliseconds',
  16: 'Microseconds',
  19: 'Nanoseconds',
};

/** Also with GNU date's `@`, the suffix of a Java long or a BigInt, or the offset that Git appends. */
const NUMBER_PATTERN = /^@?([1-9]\d{9,18})(?:\.(\d{1,9}))?(?:[Ln]| [+-]\d{4})?$/;
/** The JSON date of ASP.NET. Its number is in UTC whatever the offset. */
const DOTNET_PATTERN = /^\\?\/Date\((\d{13})(?:[+-]\d{4})?\)\\?\/$/;
/** The time and serial number of a Linux audit record. */
const AUDIT_PATTERN = /^audit\((\d{10})\.(\d{3}):\d+\):?$/;
/** Seconds as Prometheus and Go print a float: 1.6957262e+09. */
const EXPONENT_PATTERN = /^([1-9])\.(\d{5,18})e\+?0?9$/i;

function expandExponent(text: string): string {
  return text.replace(EXPONENT_PATTERN, (_match, leadingDigit: string, decimals: string) => {
    const digits = (leadingDigit + decimals).padEnd(SECONDS_DIGIT_COUNT + 1, '0');
    return `${digits.slice(0, SECONDS_DIGIT_COUNT)}.${digits.slice(SECONDS_DIGIT_COUNT)}`;
  });
}

function detectUnixTimestamp(value: InputValue, options: DetectOptions): Detection | null {
  if (typeof value !== 'string' || value.length < SECONDS_DIGIT_COUNT || value.length > MAX_LENGTH)
    return null;
  const text = expandExponent(value);
  const [, digits = '', decimals = ''] =
    NUMBER_PATTERN.exec(text) ?? DOTNET_PATTERN.exec(text) ?? AUDIT_PATTERN.exec(text) ?? [];
  const unit = UNITS_BY_DIGIT_COUNT[digits.length];
  if (unit === undefined) return null;

  const seconds = Number(digits.slice(0, SECONDS_DIGIT_COUNT));
  const instant = createInstant(seconds, digits.slice(SECONDS_DIGIT_COUNT) + decimals);
  const isPlausible = isPlausibleTime(instant.date, options.now);
  if (!isPlausible && digits.length > MILLISECONDS_DIGIT_COUNT) return null;
  return {
    confidence: isPlausible ? Confidence.likely : Confidence.possible,
    ...summarizeTime(instant.date, options),
    fields: compact([...createInstantFields(instant, options), createField('Unit', unit)]),
  };
}

export const unixTimestampDetector: Detector<'unix-timestamp'> = {
  kind: 'unix-timestamp',
  label: 'Unix timestamp',
  supersedes: ['integer'],
  detect: detectUnixTimestamp,
};
