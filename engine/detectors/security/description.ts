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
const MAX_TOTAL_LENGTH = 256 * 1024;

/** Returns the leading `items` that fit both limits, beside the first item of the list. */
function selectItems(items: string[]): string[] {
  let totalLength = 0;
  return items.slice(0, MAX_ITEM_COUNT - 1).filter((item) => {
    totalLength += item.length;
    return totalLength <= MAX_TOTAL_LENGTH;
  });
}

/** Adds `otherItems` to the description of the first item of a list, as children with their own cards. */
export function appendItems(first: Description, otherItems: string[], { kind, name }: ItemType): Description {
  if (otherItems.length === 0) return first;
  const itemCount = formatInteger(otherItems.length + 1);
  const members = selectItems(otherItems).map((value, index): NestedValue => ({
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
      members.length < otherItems.length &&
        createWarning(`Read the first ${members.length + 1} of ${itemCount}`),
    ]),
    nestedValues: members,
  };
}
