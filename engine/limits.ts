/** The most cards in one chain of `children`. */
export const MAX_CHAIN_LENGTH = 8;

/** The most container members that one inspection reads, over all layers. */
export const MAX_MEMBER_COUNT = 400;

/** The most nested data that one inspection reads, over all layers, in bytes or UTF-16 code units. */
export const MAX_NESTED_SIZE = 2 * 1024 * 1024;

export const MAX_HEADLINE_LENGTH = 160;
