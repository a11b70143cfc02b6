import { isInputTooLarge, MAX_INPUT_BYTES } from '@/utils/inputSize';
import { buildCards } from './buildCards';
import type { Card } from './card';
import type { InspectOptions } from './detector';
import { createInspectionState } from './runDetectors';

export { type Card, flattenCards, hasProblem, type Preview } from './card';
export { getKindLabel, type Kind } from './registry';

export class InputTooLargeError extends Error {
  constructor() {
    super(`input exceeds ${MAX_INPUT_BYTES} bytes of UTF-8`);
    this.name = 'InputTooLargeError';
  }
}

/**
 * Identifies `input` and decodes every layer in it. Returns at least one card, best first.
 *
 * @throws InputTooLargeError if `input` exceeds `MAX_INPUT_BYTES`.
 */
export function inspectValue(input: string, options: InspectOptions): Card[] {
  if (isInputTooLarge(input)) throw new InputTooLargeError();
  const state = createInspectionState(options);
  const cards = buildCards(input, state);
  for (const { label } of state.failedDetectors) {
    cards[0]?.notices.push({
      severity: 'warning',
      message: `Legible could not check this value as ${label}`,
    });
  }
  return cards;
}
