export const idsOf = (rows: { id: string }[]) => rows.map(({ id }) => id);

/** The items of each key, in their order. Node 20 has no `Map.groupBy`. */
export function groupsOf<Item>(items: Item[], keyOf: (item: Item) => string) {
  const groups = new Map<string, [Item, ...Item[]]>();
  for (const item of items) {
    const key = keyOf(item);
    if (!groups.get(key)?.push(item)) groups.set(key, [item]);
  }
  return [...groups.values()];
}

export const soonestFirst = <Timed extends { startAt: Date }>(items: Timed[]) =>
  items.toSorted((a, b) => a.startAt.getTime() - b.startAt.getTime());
