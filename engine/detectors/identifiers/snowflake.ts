import { Confidence } from '@/engine/confidence';
import type { DetectOptions, Detection, Detector, InputValue } from '@/engine/detector';
import { createField } from '@/engine/shared/fields';
import { createTimeField } from '@/engine/shared/time/timeField';
import { SHORT_DATE_PATTERN } from '@/engine/shared/time/timeSummary';
import { compact } from '@/utils/compact';
import { formatInTimeZone } from '@/utils/time';
import { findCreationTime } from './creationTime';

const SNOWFLAKE_PATTERN = /^[1-9]\d{16,18}$/;
/** A user, role or channel in the source of a Discord message. */
const MENTION_PATTERN = /^<(?:@[!&]?|#)([1-9]\d{16,18})>$/;
/** Trailing zeros indicate a rounded clock reading, such as a FILETIME. */
const ROUND_NUMBER_PATTERN = /0000$/;
const TWITTER_EPOCH = { service: 'Twitter', unixMilliseconds: 1_288_834_974_657 };
const DISCORD_EPOCH = { service: 'Discord', unixMilliseconds: 1_420_070_400_000 };
const FIRST_YEAR = 2010;

function detectSnowflake(value: InputValue, options: DetectOptions): Detection | null {
  if (typeof value !== 'string') return null;
  const mentionedId = MENTION_PATTERN.exec(value)?.[1];
  if (mentionedId === undefined && !SNOWFLAKE_PATTERN.test(value)) return null;
  const id = BigInt(mentionedId ?? value);
  const epochs = mentionedId === undefined ? [TWITTER_EPOCH, DISCORD_EPOCH] : [DISCORD_EPOCH];
  const readings = epochs.flatMap(({ service, unixMilliseconds }) => {
    const date = findCreationTime(unixMilliseconds + Number(id >> 22n), FIRST_YEAR, options.now);
    return date ? [{ service, date }] : [];
  });
  const [headline, ...details] = readings.map(
    ({ service, date }) => `${service}: ${formatInTimeZone(date, options.timeZone, SHORT_DATE_PATTERN)}`,
  );
  if (headline === undefined) return null;

  const bareConfidence = ROUND_NUMBER_PATTERN.test(value) ? Confidence.possible : Confidence.likely;
  return {
    confidence: mentionedId === undefined ? bareConfidence : Confidence.certain,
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
