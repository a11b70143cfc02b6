/** Drops the absent entries from a list of optional items. */
export function compact<Item>(items: (Item | null | undefined | false)[]): Item[] {
  return items.filter((item): item is Item => item !== null && item !== undefined && item !== false);
}
