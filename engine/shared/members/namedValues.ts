import type { Detection } from '@/engine/detector';
import { createWarning } from '@/engine/shared/notices';
import { compact } from '@/utils/compact';
import { formatInteger, truncateText } from '@/utils/format';
import { isSecretEntry, selectMembers } from './members';

/** A parameter, header, cookie or variable. `rawValue` is `value` as the source spells it. */
export type NamedValue = { name: string; value: string; rawValue?: string; isSecret?: boolean };

export type NamedValueParts = Required<Pick<Detection, 'fields' | 'nestedValues' | 'secrets' | 'notices'>>;

const MAX_FIELD_COUNT = 100;
const MAX_READ_COUNT = 20_000;
const MAX_LABEL_LENGTH = 80;

/** Gives each of `entries` a field and a member. `pluralNoun` names them in the notice about a cut. */
export function describeNamedValues(entries: NamedValue[], pluralNoun: string): NamedValueParts {
  const markedEntries = entries.slice(0, MAX_READ_COUNT).map(({ name, value, rawValue, isSecret }) => ({
    name,
    value,
    rawValue,
    isSecret: isSecret ?? isSecretEntry(name, value),
  }));
  return {
    fields: markedEntries.slice(0, MAX_FIELD_COUNT).map(({ name, value, isSecret }) => ({
      label: truncateText(name, MAX_LABEL_LENGTH),
      value,
      inspectable: value !== '',
      ...(isSecret && { isSecret }),
      ...(value === '' && { displayText: 'Empty' }),
    })),
    nestedValues: selectMembers(
      markedEntries.map(({ name, value, isSecret }) => ({ role: 'member', origin: name, value, isSecret })),
    ),
    secrets: compact(markedEntries.map(({ rawValue, isSecret }) => isSecret && rawValue)),
    notices: compact([
      entries.length > MAX_FIELD_COUNT &&
        createWarning(`Lists the first ${MAX_FIELD_COUNT} of ${formatInteger(entries.length)} ${pluralNoun}`),
    ]),
  };
}
