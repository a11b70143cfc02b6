import type { Detection, NestedValue } from '@/engine/detector';
import type { Kind } from '@/engine/registry';
import { createWarning } from '@/engine/shared/notices';
import { compact } from '@/utils/compact';
import { formatInteger } from '@/utils/format';

/** A detection whose confidence depends on where the value was found. */
export type Description = Omit<Detection, 'confidence'>;

/** What a list of certificates or keys holds. `name` is singular and starts a sentence. */
export type ItemType = { kind: Kind; name: string };

/** Enough for the root stores of browsers. */
const MAX_ITEM_COUNT = 150;

/** Adds `otherItems` to the description of the first item of a list, as children with their own cards. */
export function appendItems(first: Description, otherItems: string[], { kind, name }: ItemType): Description {
  if (otherItems.length === 0) return first;
  const itemCount = formatInteger(otherItems.length + 1);
  const members = otherItems.slice(0, MAX_ITEM_COUNT - 1).map((value, index): NestedValue => ({
    role: 'member',
    value,
    origin: `${name} ${index + 2} of ${itemCount}`,
    expectedKind: kind,
  }));
  return {
    ...first,
    details: [...(first.details ?? []), `1 of ${itemCount}`],
    notices: compact([
      ...(first.notices ?? []),
      members.length < otherItems.length && createWarning(`Read the first ${MAX_ITEM_COUNT} of ${itemCount}`),
    ]),
    nestedValues: members,
  };
}
