/** Like `Map.groupBy`, which Node 20 lacks. */
export function groupBy<Item, Key>(
  items: Iterable<Item>,
  getKey: (item: Item) => Key
): Map<Key, [Item, ...Item[]]> {
  const groups = new Map<Key, [Item, ...Item[]]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Keeps the first item of each key. */
export function deduplicateBy<Item>(
  items: Iterable<Item>,
  getKey: (item: Item) => unknown
): Item[] {
  return [...groupBy(items, getKey).values()].map(([first]) => first);
}

export function findMinimum<Item>(
  items: Iterable<Item>,
  getValue: (item: Item) => number
): Item | undefined {
  let minimumItem: Item | undefined;
  let minimumValue = Infinity;
  for (const item of items) {
    const value = getValue(item);
    if (value < minimumValue) {
      minimumItem = item;
      minimumValue = value;
    }
  }
  return minimumItem;
}

/** The index of the first item that is not less than `value`, or the length if there is none. */
export function findLowerBound<Item extends number | string>(
  sortedItems: Item[],
  value: Item
): number {
  let low = 0;
  let high = sortedItems.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if ((sortedItems[middle] as Item) < value) low = middle + 1;
    else high = middle;
  }
  return low;
}
