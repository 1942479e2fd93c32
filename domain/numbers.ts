export const sumOf = <Item>(items: readonly Item[], amount: (item: Item, index: number) => number): number =>
  items.reduce((sum, item, index) => sum + amount(item, index), 0);

export const clamp = (value: number, min: number, max: number): number => Math.min(max, Math.max(min, value));
