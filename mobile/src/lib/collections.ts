/** Returns `items` without `item` if it is present, and with it appended otherwise. */
export function toggleItem<Item>(items: readonly Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}

/** Adds up the counts of `statuses`. Returns undefined until the counts have loaded. */
export function sumStatusCounts(
  counts: Record<string, number> | undefined,
  statuses: readonly string[],
): number | undefined {
  return counts && statuses.reduce((sum, status) => sum + (counts[status] ?? 0), 0);
}

export function getKeys<Key extends string>(record: Record<Key, unknown>): Key[] {
  return Object.keys(record) as Key[];
}
