export const without = <Item>(items: readonly Item[], item: Item | undefined): Item[] =>
  items.filter((other) => other !== item);

export const hasRepeats = (items: readonly unknown[]): boolean => new Set(items).size < items.length;

/** Brings some items to the front. Both groups keep their order. */
export const putFirst = <Item>(items: readonly Item[], leads: (item: Item) => boolean): Item[] =>
  items.filter(leads).concat(items.filter((item) => !leads(item)));

export const chunksOf = <Item>(items: readonly Item[], size: number): Item[][] =>
  Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );

export const byId = <Item extends { id: string }>(items: readonly Item[]): Record<string, Item> =>
  Object.fromEntries(items.map((item) => [item.id, item]));

/** Gathers the items that share a key, in order of first appearance. */
export function groupsOf<Item>(items: readonly Item[], keyOf: (item: Item) => unknown): [Item, ...Item[]][] {
  const groups = new Map<unknown, [Item, ...Item[]]>();
  for (const item of items) {
    const group = groups.get(keyOf(item));
    if (group) group.push(item);
    else groups.set(keyOf(item), [item]);
  }
  return [...groups.values()];
}

/** Joins what several packs hold into one record by id. */
export const unpack = <Item>(parts: Record<string, Item>[]): Readonly<Record<string, Item>> =>
  parts.reduce((all, part) => Object.assign(all, part), {});
