import { MAX_INPUT_BYTES } from '@/utils/inputSize';
import { Confidence } from './confidence';
import type { DetectOptions, Detection, Detector, InputValue, InspectOptions } from './detector';
import {
  MAX_LONG_VALUE_COST,
  MAX_MEMBER_COUNT,
  MAX_SHORT_VALUE_COST,
  MAX_SHORT_VALUE_LENGTH,
} from './limits';
import { visitVariants } from './normalize';
import { VALUE_DETECTORS } from './registry';
import { WorkBudget } from './workBudget';
import { estimateGuardCost, estimateMatchCost, estimateValueCost } from './workCosts';

/** The options, remaining budgets and faults of one call to `inspectValue`. */
export type InspectionState = {
  options: InspectOptions;
  remainingMemberCount: number;
  shortValueBudget: WorkBudget;
  longValueBudget: WorkBudget;
  failedDetectors: Set<Detector>;
};

/** One detector's result for one variant of a value. */
export type Match = { detector: Detector; detection: Detection; value: InputValue };

export function createInspectionState(options: InspectOptions): InspectionState {
  return {
    options,
    remainingMemberCount: MAX_MEMBER_COUNT,
    shortValueBudget: new WorkBudget(MAX_SHORT_VALUE_COST),
    longValueBudget: new WorkBudget(MAX_LONG_VALUE_COST),
    failedDetectors: new Set(),
  };
}

function getWorkBudget(value: InputValue, state: InspectionState): WorkBudget {
  return value.length > MAX_SHORT_VALUE_LENGTH ? state.longValueBudget : state.shortValueBudget;
}

export function canAffordValue(value: InputValue, state: InspectionState): boolean {
  return getWorkBudget(value, state).canAfford(estimateValueCost(value.length));
}

/** Runs `detectors` on `value`. A detector that throws is recorded in `state` and gives no match. */
export function runDetectors(
  detectors: readonly Detector[],
  value: InputValue,
  state: InspectionState,
): Match[] {
  const { now, timeZone, onDetectorError } = state.options;
  const workBudget = getWorkBudget(value, state);
  const detectOptions: DetectOptions = { now, timeZone, maxOutputBytes: MAX_INPUT_BYTES, workBudget };
  const matches: Match[] = [];
  for (const detector of detectors) {
    try {
      const detection = detector.detect(value, detectOptions);
      if (detection === null) continue;
      matches.push({ detector, detection, value });
      workBudget.charge(estimateMatchCost(detector.kind, value.length));
    } catch (error) {
      state.failedDetectors.add(detector);
      onDetectorError?.(detector.kind, error);
    }
  }
  return matches;
}

function isCertain(match: Match): boolean {
  return match.detection.confidence === Confidence.certain;
}

/**
 * Finds the matches for `value` and, within the budget, for its cleaner variants. Certain matches end the search
 * and replace the rest.
 */
export function findMatches(value: InputValue, state: InspectionState): Match[] {
  const matches: Match[] = [];
  function matchVariant(variant: InputValue): boolean {
    getWorkBudget(variant, state).charge(estimateGuardCost(variant.length));
    matches.push(...runDetectors(VALUE_DETECTORS, variant, state));
    return matches.some(isCertain) || !canAffordValue(variant, state);
  }
  if (typeof value === 'string') visitVariants(value, matchVariant);
  else matchVariant(value);

  const candidates = matches.some(isCertain) ? matches.filter(isCertain) : matches;
  return candidates.filter((match) => !candidates.some((other) => isSuperseded(match, other)));
}

function isSuperseded(match: Match, other: Match): boolean {
  const isGeneralKind = other.detector.supersedes?.includes(match.detector.kind) ?? false;
  return isGeneralKind && other.detection.confidence >= match.detection.confidence;
}
