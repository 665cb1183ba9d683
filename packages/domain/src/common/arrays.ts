import { normalizeSearchText } from './text';

export function sumBy<Item>(
  items: readonly Item[],
  getValue: (item: Item) => number,
): number {
  return items.reduce((total, item) => total + getValue(item), 0);
}

export function groupBy<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export function indexById<Item extends { id: string }>(
  items: readonly Item[],
): Map<string, Item> {
  return new Map(items.map((item) => [item.id, item]));
}

/** Returns a stably sorted copy, ascending by each key in turn. */
export function sortBy<Item>(
  items: readonly Item[],
  ...keyGetters: ((item: Item) => string | number)[]
): Item[] {
  return [...items].sort((first, second) => {
    for (const getKey of keyGetters) {
      const [firstKey, secondKey] = [getKey(first), getKey(second)];
      if (firstKey !== secondKey) return firstKey < secondKey ? -1 : 1;
    }
    return 0;
  });
}

/** Returns a stably sorted copy, ignoring letter case and diacritics. */
export function sortByName<Item>(
  items: readonly Item[],
  getName: (item: Item) => string,
): Item[] {
  const keyedItems = items.map((item) => ({
    item,
    key: normalizeSearchText(getName(item)),
  }));
  return sortBy(keyedItems, ({ key }) => key).map(({ item }) => item);
}

export function removeDuplicates<Item>(items: readonly Item[]): Item[] {
  return [...new Set(items)];
}

export function splitIntoChunks<Item>(
  items: readonly Item[],
  chunkSize: number,
): Item[][] {
  return Array.from(
    { length: Math.ceil(items.length / chunkSize) },
    (_, index) => items.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}
