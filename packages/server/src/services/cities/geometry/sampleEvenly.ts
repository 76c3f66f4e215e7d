/** Returns at most `maxCount` evenly spaced items, starting with the first. */
export function sampleEvenly<Item>(items: Item[], maxCount: number): Item[] {
  const step = Math.ceil(items.length / maxCount);
  return items.filter((_item, index) => index % step === 0);
}
