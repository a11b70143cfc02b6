import { type Card, flattenCards, inspectValue } from '@/engine';

export const NOW = new Date('2027-01-15T12:00:00Z');

/** Inspects `input` at `NOW` in UTC. An exception in a detector fails the test. */
export function inspectInput(input: string, options = {}) {
  return inspectValue(input, {
    now: NOW,
    timeZone: 'utc',
    onDetectorError(_kind, error) {
      throw error;
    },
    ...options,
  });
}

export function getTopLevelKinds(input: string) {
  return inspectInput(input).map((card) => card.kind);
}

/** Returns the kinds along the chain of first children. */
export function getKindChain(input: string) {
  const kinds = [];
  for (let [card] = inspectInput(input); card; [card] = card.children) kinds.push(card.kind);
  return kinds;
}

/** Returns the first card of `kind` at any depth, and throws if there is none. */
export function findCard(input: string, kind: string) {
  const cards = flattenCards(inspectInput(input));
  const card = cards.find((candidate) => candidate.kind === kind);
  if (!card) throw new Error(`no ${kind} card; found ${cards.map((other) => other.kind).join(', ')}`);
  return card;
}

/** Returns the card's fields as an object from label to value. */
export function getFieldValues(card: Card) {
  return Object.fromEntries(card.fields.map((field) => [field.label, field.value]));
}
