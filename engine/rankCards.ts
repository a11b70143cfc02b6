import type { Card } from './card';
import { Confidence } from './confidence';
import type { InputValue } from './detector';
import { DETECTORS } from './registry';

/** A card with the variant of the value that it was read from, and the cards of its companion values. */
export type Reading = { card: Card; value: InputValue; companions: Card[] };

const RANKS_BY_KIND = new Map(DETECTORS.map(({ kind }, index) => [kind, index]));

function getRank(reading: Reading): number {
  const { kind, confidence, verdict } = reading.card;
  // Among weak readings, one that names a fault, such as "Invalid checksum", tells the user the most.
  if (confidence === Confidence.possible && verdict?.severity === 'error') return -1;
  return RANKS_BY_KIND.get(kind) ?? DETECTORS.length;
}

/**
 * Keeps the best reading and those of equal confidence for the same variant, most specific first. Between
 * equal readings of two variants, the earlier one wins, so cleaning never removes a part of the value.
 */
export function selectBestReadings(readings: Reading[]): Reading[] {
  const sortedReadings = [...readings].sort(
    (left, right) =>
      right.card.confidence - left.card.confidence ||
      getRank(left) - getRank(right) ||
      readings.indexOf(left) - readings.indexOf(right),
  );
  const [best] = sortedReadings;
  return sortedReadings.filter(
    ({ card, value }) => card.confidence === best?.card.confidence && value === best.value,
  );
}
