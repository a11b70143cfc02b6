import { MAX_INPUT_BYTES } from '@/utils/inputSize';
import { Confidence } from './confidence';
import type { DetectOptions, Detection, Detector, InputValue, InspectOptions } from './detector';
import { MAX_MEMBER_COUNT, MAX_NESTED_SIZE } from './limits';
import { visitVariants } from './normalize';
import { VALUE_DETECTORS } from './registry';

/** The options, remaining budgets and faults of one call to `inspectValue`. */
export type InspectionState = {
  options: InspectOptions;
  remainingMemberCount: number;
  remainingNestedSize: number;
  failedDetectors: Set<Detector>;
};

/** One detector's result for one variant of a value. */
export type Match = { detector: Detector; detection: Detection; value: InputValue };

export function createInspectionState(options: InspectOptions): InspectionState {
  return {
    options,
    remainingMemberCount: MAX_MEMBER_COUNT,
    remainingNestedSize: MAX_NESTED_SIZE,
    failedDetectors: new Set(),
  };
}

/** Runs `detectors` on `value`. A detector that throws is recorded in `state` and gives no match. */
export function runDetectors(
  detectors: readonly Detector[],
  value: InputValue,
  state: InspectionState,
): Match[] {
  const { now, timeZone, onDetectorError } = state.options;
  const maxOutputBytes = Math.min(state.remainingNestedSize, MAX_INPUT_BYTES);
  const detectOptions: DetectOptions = { now, timeZone, maxOutputBytes };
  const matches: Match[] = [];
  for (const detector of detectors) {
    try {
      const detection = detector.detect(value, detectOptions);
      if (detection !== null) matches.push({ detector, detection, value });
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

/** Finds the matches for `value` and its cleaner variants. Certain matches end the search and replace the rest. */
export function findMatches(value: InputValue, state: InspectionState): Match[] {
  const matches: Match[] = [];
  function matchVariant(variant: InputValue): boolean {
    matches.push(...runDetectors(VALUE_DETECTORS, variant, state));
    return matches.some(isCertain);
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
