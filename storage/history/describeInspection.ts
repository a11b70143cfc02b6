import type { Card } from '@/engine';
import { createMaskedExcerpt } from '@/utils/secrets';
import type { EntryDescription } from './entry';

const MAX_PREVIEW_LENGTH = 160;

function listLayerKinds(card: Card | undefined): string[] {
  if (card === undefined) return [];
  return [card.kind, ...listLayerKinds(card.children.find((child) => child.isDecodedLayer))];
}

function createMaskedPreview(input: string, cards: Card[], parentCards: Card[]): string | null {
  // A password that is inspected on its own is plain text, and only its parent marks it as a secret.
  const inheritedSecrets = parentCards
    .flatMap((card) => card.secrets)
    .filter((secret) => input.includes(secret));
  const ownSecrets = cards.flatMap((card) => card.secrets);
  const secrets = [...ownSecrets, ...inheritedSecrets];
  if (secrets.length === 0) return null;

  const text = ownSecrets.length > 0 ? (cards[0]?.summary ?? '') : input;
  return createMaskedExcerpt(text, secrets, MAX_PREVIEW_LENGTH);
}

/** Derives what a list row shows from `cards`, so that lists never run the engine. */
export function describeInspection(input: string, cards: Card[], parentCards: Card[] = []): EntryDescription {
  return {
    layerKinds: listLayerKinds(cards[0]),
    maskedPreview: createMaskedPreview(input, cards, parentCards),
  };
}
