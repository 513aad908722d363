/** Returns numbers from 0 inclusive to 1 exclusive. */
export type Random = () => number;

/** A 32-bit linear congruential generator, so that every generated page is reproducible. */
export function createRandom(seed: number): Random {
  let state = Math.imul(seed + 1, 0x9e3779b1);
  return () => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return state / 2 ** 32;
  };
}

export function pickNumber(random: Random, min: number, max: number): number {
  return min + random() * (max - min);
}

export function pickItem<T>(random: Random, items: readonly T[]): T {
  return items[Math.floor(random() * items.length)];
}

export function shuffleItems<T>(random: Random, items: readonly T[]): T[] {
  return items
    .map((item) => ({ item, key: random() }))
    .sort((first, second) => first.key - second.key)
    .map(({ item }) => item);
}
