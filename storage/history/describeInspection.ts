import type { Card } from '@/engine';
import { createMaskedExcerpt, SECRET_MASK } from '@/utils/secrets';
import type { EntryDescription } from './entry';

type ParentInspection = { cards: Card[]; entry?: EntryDescription };

const MAX_PREVIEW_LENGTH = 160;

function listLayerKinds(card: Card | undefined): string[] {
  if (card === undefined) return [];
  return [card.kind, ...listLayerKinds(card.children.find((child) => child.isDecodedLayer))];
}

/** A password that is inspected on its own is plain text, and only its parent marks it as a secret. */
function listInheritedSecrets(input: string, parent: ParentInspection): string[] {
  const isParentSecret = parent.entry?.maskedPreview === SECRET_MASK;
  if (isParentSecret) return [input];
  return parent.cards.flatMap((card) => card.secrets).filter((secret) => input.includes(secret));
}

function createMaskedPreview(input: string, cards: Card[], inheritedSecrets: string[]): string | null {
  if (inheritedSecrets.includes(input)) return SECRET_MASK;
  const ownSecrets = cards.flatMap((card) => card.secrets);
  const secrets = [...ownSecrets, ...inheritedSecrets];
  if (secrets.length === 0) return null;

  const text = ownSecrets.length > 0 ? (cards[0]?.summary ?? '') : input;
  return createMaskedExcerpt(text, secrets, MAX_PREVIEW_LENGTH);
}

/** Derives what a list row shows from `cards`, so that lists never run the engine. */
export function describeInspection(
  input: string,
  cards: Card[],
  parent?: ParentInspection,
): EntryDescription {
  const inheritedSecrets = parent ? listInheritedSecrets(input, parent) : [];
  return {
    layerKinds: listLayerKinds(cards[0]),
    maskedPreview: createMaskedPreview(input, cards, inheritedSecrets),
  };
}
