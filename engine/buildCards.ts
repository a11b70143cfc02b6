/**
 * Builds the card tree by mutual recursion: `buildCardsForValue` finds the matches for a value, `readMatch` makes
 * a card of each, and `buildNestedCards` starts again for each value inside a match.
 */
import type { Notice } from '@/types/notice';
import type { Card } from './card';
import { Confidence } from './confidence';
import { createCard } from './createCard';
import type { Detector, InputValue, NestedValue } from './detector';
import { embeddedValuesDetector } from './detectors/text/embeddedValues';
import { hiddenUnicodeDetector } from './detectors/text/hiddenUnicode';
import { plainTextDetector } from './detectors/text/plainText';
import { MAX_CHAIN_LENGTH } from './limits';
import {
  getDecodedConfidence,
  listCardsWithRole,
  listChildCards,
  listLimitNotices,
  type NestedReading,
} from './nestedReadings';
import { consumeBudget, type CountedValue, createSecretNotices, mergeRepeatedValues } from './nestedValues';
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
  /** Whether the whole value is a secret, as a password and what it decodes to are. */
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

function isSecretValue({ isSecret, role }: NestedValue, parentScope: Scope): boolean {
  return isSecret === true || (parentScope.isSecret && role === 'decoded');
}

/** Returns the text to mask for `match`. The content field of a binary format, such as CBOR, repeats its value. */
function listSecrets({ value, detection }: Match, nestedValues: NestedValue[], scope: Scope): string[] {
  const nestedSecrets = nestedValues
    .filter((nestedValue) => isSecretValue(nestedValue, scope))
    .flatMap((nestedValue) => listDisplayedForms(nestedValue.value));
  if (!scope.isSecret) return nestedSecrets;
  const contentValues = detection.fields.filter((field) => field.isContent).map((field) => field.value);
  return [...(typeof value === 'string' ? [value] : contentValues), ...nestedSecrets];
}

/** Reads one value inside `parent`, unless it exceeds the budget or the depth limit. */
function readNestedValue(nestedValue: CountedValue, parent: Match, scope: Scope): NestedReading {
  if (!consumeBudget(nestedValue, scope.state)) return { nestedValue, cards: [], limitNotice: BUDGET_NOTICE };
  if (scope.depth === MAX_CHAIN_LENGTH) {
    const isCutShort = nestedValue.role !== 'companion' && hasFurtherLayer(nestedValue, scope.state);
    return { nestedValue, cards: [], limitNotice: isCutShort ? DEPTH_LIMIT_NOTICE : undefined };
  }
  const cards = buildNestedCards(nestedValue, {
    ...scope,
    depth: scope.depth + 1,
    parentKind: parent.detector.kind,
    isSecret: isSecretValue(nestedValue, scope),
  });
  return { nestedValue, cards };
}

/** Builds the card for `match`, with the cards of its nested values as children. */
function readMatch(match: Match, scope: Scope): Reading {
  const isTopLevel = scope.depth === 1;
  const nestedValues = mergeRepeatedValues(match.detection.nestedValues ?? [], match.value);
  const readings = nestedValues.map((nestedValue) => readNestedValue(nestedValue, match, scope));
  const card = createCard(match, {
    children: readings.flatMap((reading) => listChildCards(reading, isTopLevel)),
    decodedConfidence: getDecodedConfidence(readings),
    secrets: listSecrets(match, nestedValues, scope),
    notices: [...createSecretNotices(nestedValues), ...listLimitNotices(readings)],
  });
  const companions = isTopLevel ? listCardsWithRole(readings, 'companion') : [];
  // The host of a URL is as certain as the URL, even if the name alone could be a file name.
  return {
    card,
    value: match.value,
    companions: companions.map((companion) => ({ ...companion, confidence: card.confidence })),
  };
}

function applyDetectors(detectors: readonly Detector[], value: InputValue, scope: Scope): Card[] {
  return runDetectors(detectors, value, scope.state).map((match) => readMatch(match, scope).card);
}

/** Returns the best cards for `value` as a whole, followed by their companions. */
function buildWholeValueCards(value: InputValue, scope: Scope): Card[] {
  const readings = selectBestReadings(
    findMatches(value, scope.state).map((match) => readMatch(match, scope)),
  );
  const companions = readings.find((reading) => reading.companions.length > 0)?.companions ?? [];
  return [...readings.map(({ card }) => card), ...companions];
}

/** Returns the card for `value` as free text, or null if it holds no recognized value and no secret. */
function buildFreeTextCard(value: InputValue, scope: Scope): Card | null {
  // A value that was found in free text has been searched already.
  if (scope.parentKind === embeddedValuesDetector.kind) return null;
  const [card] = applyDetectors([embeddedValuesDetector], value, scope);
  if (!card) return null;
  const holdsSecret = card.secrets.length > 0 && !scope.isSecret;
  return card.children.length > 0 || holdsSecret ? card : null;
}

/** Reads `value` as a whole or, failing that, as free text. */
function buildContentCards(value: InputValue, scope: Scope): Card[] {
  const cards = buildWholeValueCards(value, scope);
  const isRecognized = cards.some((card) => card.confidence >= Confidence.likely);
  const freeTextCard = isRecognized ? null : buildFreeTextCard(value, scope);
  return freeTextCard ? [freeTextCard] : cards;
}

/** Reads `value`, and reports hidden characters in it unless a card for the enclosing text does. */
function buildCardsForValue(value: InputValue, scope: Scope): Card[] {
  if (scope.areHiddenCharactersReported) return buildContentCards(value, scope);
  const hiddenCards = applyDetectors([hiddenUnicodeDetector], value, scope);
  const contentCards = buildContentCards(value, {
    ...scope,
    areHiddenCharactersReported: hiddenCards.length > 0,
  });
  // The card for hidden characters repeats the text, and with it any secret that the other cards found.
  const secrets = contentCards.flatMap((card) => card.secrets);
  return [
    ...contentCards,
    ...hiddenCards.map((card) => ({ ...card, secrets: [...card.secrets, ...secrets] })),
  ];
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
  return buildCardsForValue(value, scope).filter((card) => card.confidence >= minConfidence);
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
  const cards = buildCardsForValue(text, scope);
  const recognizedCards = cards.filter((card) => card.confidence >= Confidence.possible);
  if (recognizedCards.length > 0) return recognizedCards;
  const unlikelyCards = cards.filter((card) => card.confidence === Confidence.unlikely);
  return [...applyDetectors([plainTextDetector], text, scope), ...unlikelyCards];
}
