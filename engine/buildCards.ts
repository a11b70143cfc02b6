import type { Notice } from '@/types/notice';
import { type Card, hasProblem } from './card';
import { Confidence } from './confidence';
import { createCard, type NestedResult } from './createCard';
import type { Detector, InputValue, NestedValue } from './detector';
import { embeddedValuesDetector } from './detectors/text/embeddedValues';
import { hiddenUnicodeDetector } from './detectors/text/hiddenUnicode';
import { plainTextDetector } from './detectors/text/plainText';
import { MAX_CHAIN_LENGTH } from './limits';
import { consumeBudget, createSecretNotices, mergeRepeatedValues } from './nestedValues';
import { trimText } from './normalize';
import { type Reading, selectBestReadings } from './rankCards';
import { type Kind, VALUE_DETECTORS } from './registry';
import { findMatches, type InspectionState, type Match, runDetectors } from './runDetectors';
import { listDisplayedForms } from './shared/decodedOutput';

/** The position of a value in the card tree. A top-level value has `depth` 1. */
type Scope = {
  state: InspectionState;
  depth: number;
  parentKind: Kind | null;
  isSecret: boolean;
  areHiddenCharactersReported: boolean;
};

const DEPTH_LIMIT_NOTICE: Notice = {
  severity: 'warning',
  message: `Stopped after ${MAX_CHAIN_LENGTH} layers. Use “Inspect this” to go deeper.`,
};
const BUDGET_NOTICE: Notice = {
  severity: 'warning',
  message: 'Only the first values inside were decoded. Inspect a smaller part to see the rest.',
};

function normalizeValue(value: InputValue): InputValue {
  return typeof value === 'string' ? trimText(value) : value;
}

function hasFurtherLayer({ value }: NestedValue, state: InspectionState): boolean {
  return findMatches(normalizeValue(value), state).some(
    ({ detection }) => detection.confidence >= Confidence.likely,
  );
}

/** What to mask if the value of `match` is a secret. The content of a binary format, such as CBOR, repeats it. */
function listMatchSecrets({ value, detection }: Match): string[] {
  if (typeof value === 'string') return [value];
  return detection.fields.filter((field) => field.isContent).map((field) => field.value);
}

/** Builds the card for `match` and, recursively, the cards for the values nested in it. */
function readMatch(match: Match, scope: Scope): Reading {
  const { state, depth } = scope;
  const nestedValues = mergeRepeatedValues(match.detection.nestedValues ?? [], match.value);
  const nested: NestedResult = {
    children: [],
    decodedConfidence: Confidence.none,
    secrets: scope.isSecret ? listMatchSecrets(match) : [],
    notices: createSecretNotices(nestedValues),
  };
  const companions: Card[] = [];
  const limitNotices = new Set<Notice>();

  for (const nestedValue of nestedValues) {
    const { role, value, origin = null, occurrenceCount } = nestedValue;
    const isSecret = nestedValue.isSecret === true || (scope.isSecret && role === 'decoded');
    if (isSecret) nested.secrets.push(...listDisplayedForms(value));

    if (!consumeBudget(nestedValue, state)) {
      limitNotices.add(BUDGET_NOTICE);
    } else if (depth === MAX_CHAIN_LENGTH) {
      if (role !== 'companion' && hasFurtherLayer(nestedValue, state)) limitNotices.add(DEPTH_LIMIT_NOTICE);
    } else {
      const cards = buildNestedCards(nestedValue, {
        ...scope,
        depth: depth + 1,
        parentKind: match.detector.kind,
        isSecret,
      });
      if (role === 'decoded') nested.decodedConfidence = getHighestConfidence(cards);
      if (role === 'companion' && depth === 1) companions.push(...cards);
      else if (role !== 'companion' || cards.some(hasProblem)) {
        nested.children.push(
          ...cards.map((card) => ({ ...card, origin, occurrenceCount, isDecodedLayer: role === 'decoded' })),
        );
      }
    }
  }
  nested.notices.push(...limitNotices);
  const card = createCard(match, nested);
  // The host of a URL is as certain as the URL, even if the name alone could be a file name.
  return {
    card,
    value: match.value,
    companions: companions.map((companion) => ({ ...companion, confidence: card.confidence })),
  };
}

/** Hidden characters are frequent in wrongly decoded bytes, so they are no evidence for a decoding. */
function getHighestConfidence(cards: Card[]): number {
  const evidenceCards = cards.filter((card) => card.kind !== hiddenUnicodeDetector.kind);
  return Math.max(Confidence.none, ...evidenceCards.map((card) => card.confidence));
}

function applyDetectors(detectors: readonly Detector[], value: InputValue, scope: Scope): Card[] {
  return runDetectors(detectors, value, scope.state).map((match) => readMatch(match, scope).card);
}

/** Reads `value` as a whole or, failing that, as text with values in it. */
function buildValueCards(value: InputValue, scope: Scope): Card[] {
  const readings = selectBestReadings(
    findMatches(value, scope.state).map((match) => readMatch(match, scope)),
  );
  const cards = [
    ...readings.map(({ card }) => card),
    ...(readings.find(({ companions }) => companions.length > 0)?.companions ?? []),
  ];
  const isRecognized = (cards[0]?.confidence ?? Confidence.none) >= Confidence.likely;
  if (isRecognized || scope.parentKind === embeddedValuesDetector.kind) return cards;

  const embeddedCards = applyDetectors([embeddedValuesDetector], value, scope).filter(
    (card) => card.children.length > 0 || card.secrets.length > 0,
  );
  return embeddedCards.length > 0 ? embeddedCards : cards;
}

/** Reads `value`, and reports hidden characters in it unless a card for the enclosing text does. */
function buildCardsWithHiddenCharacters(value: InputValue, scope: Scope): Card[] {
  if (scope.areHiddenCharactersReported) return buildValueCards(value, scope);
  const hiddenCards = applyDetectors([hiddenUnicodeDetector], value, scope);
  const valueCards = buildValueCards(value, {
    ...scope,
    areHiddenCharactersReported: hiddenCards.length > 0,
  });
  // The card for hidden characters repeats the text, and with it any secret that the other cards found.
  const secrets = valueCards.flatMap((card) => card.secrets);
  return [...valueCards, ...hiddenCards.map((card) => ({ ...card, secrets: [...card.secrets, ...secrets] }))];
}

function buildNestedCards({ role, value: rawValue, expectedKind }: NestedValue, scope: Scope): Card[] {
  const value = normalizeValue(rawValue);
  if (value.length === 0) return [];
  if (expectedKind !== undefined) {
    const expectedCards = applyDetectors(
      VALUE_DETECTORS.filter(({ kind }) => kind === expectedKind),
      value,
      scope,
    );
    if (expectedCards.length > 0) return expectedCards;
  }
  const minConfidence = role === 'decoded' ? Confidence.possible : Confidence.likely;
  return buildCardsWithHiddenCharacters(value, scope).filter((card) => card.confidence >= minConfidence);
}

/** Builds the top-level cards for `input`. There is always at least one. */
export function buildCards(input: string, state: InspectionState): Card[] {
  const scope: Scope = {
    state,
    depth: 1,
    parentKind: null,
    isSecret: false,
    areHiddenCharactersReported: false,
  };
  const text = trimText(input);
  const cards = buildCardsWithHiddenCharacters(text, scope);
  const recognizedCards = cards.filter((card) => card.confidence >= Confidence.possible);
  if (recognizedCards.length > 0) return recognizedCards;
  const unlikelyCards = cards.filter((card) => card.confidence === Confidence.unlikely);
  return [...applyDetectors([plainTextDetector], text, scope), ...unlikelyCards];
}
