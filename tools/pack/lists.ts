export function groupBy<Item, Key>(items: Item[], keyOf: (item: Item) => Key): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const group = groups.get(keyOf(item)) ?? [];
    group.push(item);
    groups.set(keyOf(item), group);
  }
  return groups;
}

/** The parts between the marks, trimmed and without empty ones. */
export const splitList = (text: string, marks: RegExp): string[] =>
  text
    .split(marks)
    .map(part => part.trim())
    .filter(Boolean);
