import { Confidence } from '@/engine/confidence';
import type { Detection, Detector, InputValue } from '@/engine/detector';
import { createField } from '@/engine/shared/fields';
import { compact } from '@/utils/compact';

const SECONDS_PER_DAY = 86_400;
const SECONDS_PER_MEAN_YEAR = 365.2425 * SECONDS_PER_DAY;

/** In the order of the groups in `DURATION_PATTERN`. */
const UNITS = [
  { name: 'year', seconds: SECONDS_PER_MEAN_YEAR, isExact: false },
  { name: 'month', seconds: SECONDS_PER_MEAN_YEAR / 12, isExact: false },
  { name: 'week', seconds: 7 * SECONDS_PER_DAY, isExact: true },
  { name: 'day', seconds: SECONDS_PER_DAY, isExact: true },
  { name: 'hour', seconds: 3600, isExact: true },
  { name: 'minute', seconds: 60, isExact: true },
  { name: 'second', seconds: 1, isExact: true },
];

/** Java prints a negative duration with a sign on each amount. */
const AMOUNT = String.raw`(-?\d{1,12}(?:[.,]\d{1,9})?)`;
const DATE_PART = `(?:${AMOUNT}Y)?(?:${AMOUNT}M)?(?:${AMOUNT}W)?(?:${AMOUNT}D)?`;
const TIME_PART = String.raw`(?:T(?=-?\d)(?:${AMOUNT}H)?(?:${AMOUNT}M)?(?:${AMOUNT}S)?)?`;
const DURATION_PATTERN = new RegExp(`^(-?)P(?!$)${DATE_PART}${TIME_PART}$`);

function detectIsoDuration(value: InputValue): Detection | null {
  const match = typeof value === 'string' ? DURATION_PATTERN.exec(value) : null;
  if (match === null) return null;
  const [, sign, ...amounts] = match;
  const components = UNITS.map((unit, index) => ({
    ...unit,
    amount: Number(amounts[index]?.replace(',', '.') ?? 0),
  })).filter(({ amount }) => amount !== 0);

  const phrases = components.map(
    ({ name, amount }) => `${amount} ${name}${Math.abs(amount) === 1 ? '' : 's'}`,
  );
  const words = (sign ? 'Minus ' : '') + (phrases.join(' ') || '0 seconds');
  const totalSeconds = components.reduce((sum, { amount, seconds }) => sum + amount * seconds, 0);
  // Fifteen significant digits drop the binary rounding error of the sum.
  const signedSeconds = Number(totalSeconds.toPrecision(15)) * (sign ? -1 : 1);
  const isExact = components.every((component) => component.isExact);
  return {
    confidence: Confidence.likely,
    headline: words,
    fields: compact([
      createField('Duration', words),
      createField(isExact ? 'Seconds' : 'Seconds, with average months and years', signedSeconds),
    ]),
  };
}

export const isoDurationDetector: Detector<'iso-duration'> = {
  kind: 'iso-duration',
  label: 'Duration',
  detect: detectIsoDuration,
};
