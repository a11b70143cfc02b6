import type { Notice } from '@/types/notice';
import { compact } from '@/utils/compact';
import { type Card, hasProblem } from './card';
import { Confidence } from './confidence';
import type { NestedValue } from './detector';
import { hiddenUnicodeDetector } from './detectors/text/hiddenUnicode';
import type { CountedValue } from './nestedValues';

/** The result for one nested value. `limitNotice` is set if a limit kept it from being read. */
export type NestedReading = { nestedValue: CountedValue; cards: Card[]; limitNotice?: Notice };

/** At the top level a companion stands beside its parent. Below that it is a child, if it has a problem. */
export function listChildCards({ nestedValue, cards }: NestedReading, isTopLevel: boolean): Card[] {
  const { role, origin = null, occurrenceCount } = nestedValue;
  if (role === 'companion' && (isTopLevel || !cards.some(hasProblem))) return [];
  return cards.map((card) => ({ ...card, origin, occurrenceCount, isDecodedLayer: role === 'decoded' }));
}

export function listCardsWithRole(readings: NestedReading[], role: NestedValue['role']): Card[] {
  return readings.filter(({ nestedValue }) => nestedValue.role === role).flatMap(({ cards }) => cards);
}

/** Hidden characters are frequent in wrongly decoded bytes, so they are no evidence for a decoding. */
export function getDecodedConfidence(readings: NestedReading[]): number {
  const evidenceCards = listCardsWithRole(readings, 'decoded').filter(
    (card) => card.kind !== hiddenUnicodeDetector.kind,
  );
  return Math.max(Confidence.none, ...evidenceCards.map((card) => card.confidence));
}

export function listLimitNotices(readings: NestedReading[]): Notice[] {
  return [...new Set(compact(readings.map(({ limitNotice }) => limitNotice)))];
}
