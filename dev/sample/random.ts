/** Returns a number in [0, 1). */
export type Random = () => number;

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** A Lehmer generator: the same `seed` gives the same sequence. */
export function createRandom(seed: number): Random {
  let state = ((Math.abs(seed) + 1) * MULTIPLIER) % MODULUS;
  return () => {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
}

export function pickInteger(random: Random, min: number, max: number): number {
  return min + Math.floor(random() * (max - min + 1));
}

export function pickItem<Item>(random: Random, items: readonly [Item, ...Item[]]): Item {
  return items[pickInteger(random, 0, items.length - 1)] ?? items[0];
}
