/** The most cards in one chain of `children`. */
export const MAX_CHAIN_LENGTH = 8;

/** The most container members that one inspection reads, over all layers. */
export const MAX_MEMBER_COUNT = 250;

/** The `WorkBudget` of one inspection for long values, over all layers. */
export const MAX_LONG_VALUE_COST = 650_000;

/** Short values have their own budget, so that the members of a large document are read however costly it was. */
export const MAX_SHORT_VALUE_COST = 350_000;

/** In bytes or UTF-16 code units. */
export const MAX_SHORT_VALUE_LENGTH = 4096;

export const MAX_HEADLINE_LENGTH = 160;
