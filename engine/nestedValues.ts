import type { Notice } from '@/types/notice';
import { truncateText } from '@/utils/format';
import type { InputValue, NestedValue } from './detector';
import { canAffordValue, type InspectionState } from './runDetectors';

export type CountedValue = NestedValue & { occurrenceCount: number };

const MAX_NAMED_SECRET_COUNT = 3;
const MAX_ORIGIN_LENGTH = 80;

/** Merges equal nested values into their first occurrence, and drops empty values and copies of `parentValue`. */
export function mergeRepeatedValues(nestedValues: NestedValue[], parentValue: InputValue): CountedValue[] {
  const countedValues = new Map<InputValue, CountedValue>();
  for (const nestedValue of nestedValues) {
    const { value, expectedKind, isSecret, origin } = nestedValue;
    if (value.length === 0 || (value === parentValue && expectedKind === undefined)) continue;
    const firstOccurrence = countedValues.get(value);
    if (firstOccurrence) {
      firstOccurrence.occurrenceCount += 1;
      firstOccurrence.isSecret ||= isSecret;
    } else {
      countedValues.set(value, {
        ...nestedValue,
        origin: origin && truncateText(origin, MAX_ORIGIN_LENGTH),
        occurrenceCount: 1,
      });
    }
  }
  return [...countedValues.values()];
}

/** Counts `nestedValue` against the limits in `state`. Returns false, counting nothing, if it does not fit. */
export function consumeBudget({ role, value }: NestedValue, state: InspectionState): boolean {
  const memberCount = role === 'member' ? 1 : 0;
  if (memberCount > state.remainingMemberCount || !canAffordValue(value, state)) return false;
  state.remainingMemberCount -= memberCount;
  return true;
}

/** Names the members that a container marked as secret. */
export function createSecretNotices(nestedValues: NestedValue[]): Notice[] {
  const origins = nestedValues.flatMap(({ isSecret, origin }) => (isSecret && origin ? [origin] : []));
  if (origins.length === 0) return [];
  const otherCount = origins.length - MAX_NAMED_SECRET_COUNT;
  const names =
    origins.slice(0, MAX_NAMED_SECRET_COUNT).join(', ') + (otherCount > 0 ? ` and ${otherCount} more` : '');
  return [
    { severity: 'warning', message: `Contains ${origins.length === 1 ? 'a secret' : 'secrets'}: ${names}` },
  ];
}
