export function sortBy<T>(items: readonly T[], getKey: (item: T) => number): T[] {
  return items.slice().sort((first, second) => getKey(first) - getKey(second));
}

/** The first item with the lowest key. */
export function findMinimum<T>(items: readonly T[], getKey: (item: T) => number): T | undefined {
  let minimumItem: T | undefined;
  let minimumKey = Infinity;
  for (const item of items) {
    const key = getKey(item);
    if (key < minimumKey) {
      minimumItem = item;
      minimumKey = key;
    }
  }
  return minimumItem;
}

/** 0 for no values. */
export function getQuantile(values: readonly number[], fraction: number): number {
  return sortBy(values, (value) => value)[Math.floor((values.length - 1) * fraction)] ?? 0;
}

export function getMedian(values: readonly number[]): number {
  return getQuantile(values, 0.5);
}

/** The fraction of `items` that satisfy `predicate`; 0 for no items. */
export function getShare<T>(items: readonly T[], predicate: (item: T) => boolean): number {
  return items.length === 0 ? 0 : items.filter(predicate).length / items.length;
}

export function groupBy<T, Key>(items: readonly T[], getKey: (item: T) => Key): Map<Key, T[]> {
  const groups = new Map<Key, T[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Splits `items` into consecutive groups, starting one wherever `startsGroup` is true. */
export function splitWhere<T>(
  items: readonly T[],
  startsGroup: (item: T, previous: T, group: readonly T[]) => boolean,
): T[][] {
  const groups: T[][] = [];
  for (const item of items) {
    const group = groups[groups.length - 1];
    const previous = group?.[group.length - 1];
    if (group && previous !== undefined && !startsGroup(item, previous, group)) group.push(item);
    else groups.push([item]);
  }
  return groups;
}

/** At most `maxCount` items, evenly spaced. */
export function sampleEvenly<T>(items: readonly T[], maxCount: number): readonly T[] {
  if (items.length <= maxCount) return items;
  return Array.from(
    { length: maxCount },
    (_, index) => items[Math.floor((index * items.length) / maxCount)]!,
  );
}

/** The items before the first one that fails `predicate`. */
export function takeWhile<T>(items: readonly T[], predicate: (item: T) => boolean): T[] {
  const endIndex = items.findIndex((item) => !predicate(item));
  return items.slice(0, endIndex === -1 ? items.length : endIndex);
}
