/** Estimates for `WorkBudget`, from `npm run benchmark`. `length` counts bytes or UTF-16 code units. */
import { MAX_STRUCTURE_SIZE } from './detectors/binary/dataNode';
import type { Kind } from './registry';

const MATCH_COST = 300;

/** The part of a URL that goes through the URL parser is slow, and the rest of a long query is not. */
function estimateUrlCost(length: number): number {
  return 0.15 * length + 2 * Math.min(length, 16_384);
}

/** Only the start of a larger binary structure is parsed. */
function estimateStructureCost(length: number): number {
  return 2 * Math.min(length, MAX_STRUCTURE_SIZE);
}

/**
 * Kinds whose cost differs from that of a simple decoder. A detector whose cost depends on more than the length
 * charges `DetectOptions.workBudget` itself.
 */
const COST_FUNCTIONS: Partial<Record<Kind, (length: number) => number>> = {
  url: estimateUrlCost,
  'wrapped-url': estimateUrlCost,
  'signed-url': estimateUrlCost,
  'x509-certificate': () => 1600,
  'certificate-request': () => 1600,
  cron: () => 2000,
  base58: (length) => 0.0005 * length ** 2,
  protobuf: estimateStructureCost,
  cbor: estimateStructureCost,
  msgpack: estimateStructureCost,
  morse: (length) => 0.5 * length,
  'query-string': (length) => 0.5 * length,
  'key-value': (length) => 0.7 * length,
  'html-entities': (length) => 0.4 * length,
  'escaped-string': (length) => 0.35 * length,
  'embedded-values': () => 0,
};

/** The cost of the guards of all detectors on one value. */
export function estimateGuardCost(length: number): number {
  return 100 + 0.08 * length;
}

/** The cost of reading a value as `kind` and of building its card. */
export function estimateMatchCost(kind: Kind, length: number): number {
  return MATCH_COST + (COST_FUNCTIONS[kind]?.(length) ?? 0.15 * length);
}

/** The cost of a value with one match of a simple decoder. A value is read only if this fits the budget. */
export function estimateValueCost(length: number): number {
  return estimateGuardCost(length) + estimateMatchCost('base64', length);
}
