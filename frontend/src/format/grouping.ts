export interface Group<Item> {
  key: string;
  items: Item[];
}

/** Groups `items` under headings, keeping their order. */
export function groupItems<Item>(items: readonly Item[], getKey: (item: Item) => string): Group<Item>[] {
  const groups = new Map<string, Group<Item>>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key) ?? { key, items: [] };
    group.items.push(item);
    groups.set(key, group);
  }
  return [...groups.values()];
}
