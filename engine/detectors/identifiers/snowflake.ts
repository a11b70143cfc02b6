import { Confidence } from '@/engine/confidence';
import type { DetectOptions, Detection, Detector, InputValue } from '@/engine/detector';
import { createField } from '@/engine/shared/fields';
import { createTimeField } from '@/engine/shared/timeField';
import { SHORT_DATE_PATTERN } from '@/engine/shared/timeSummary';
import { compact } from '@/utils/compact';
import { formatInTimeZone } from '@/utils/time';
import { findCreationTime } from './creationTime';

const SNOWFLAKE_PATTERN = /^[1-9]\d{16,18}$/;
const EPOCHS = [
  { service: 'Twitter', unixMilliseconds: 1_288_834_974_657 },
  { service: 'Discord', unixMilliseconds: 1_420_070_400_000 },
];
const FIRST_YEAR = 2010;

function detectSnowflake(value: InputValue, options: DetectOptions): Detection | null {
  if (typeof value !== 'string' || !SNOWFLAKE_PATTERN.test(value)) return null;
  const id = BigInt(value);
  const readings = EPOCHS.flatMap(({ service, unixMilliseconds }) => {
    const date = findCreationTime(unixMilliseconds + Number(id >> 22n), FIRST_YEAR, options.now);
    return date ? [{ service, date }] : [];
  });
  const [headline, ...details] = readings.map(
    ({ service, date }) => `${service}: ${formatInTimeZone(date, options.timeZone, SHORT_DATE_PATTERN)}`,
  );
  if (headline === undefined) return null;

  return {
    confidence: Confidence.likely,
    headline,
    details,
    fields: compact([
      ...readings.map(({ service, date }) => createTimeField(`Created, if from ${service}`, date, options)),
      createField('Worker or data centre', (id >> 17n) & 0x1fn),
      createField('Process', (id >> 12n) & 0x1fn),
      createField('Sequence', id & 0xfffn),
    ]),
  };
}

export const snowflakeDetector: Detector<'snowflake'> = {
  kind: 'snowflake',
  label: 'Snowflake ID',
  detect: detectSnowflake,
};
