export interface Random {
  /** Returns a number from `min` up to, but excluding, `max`. They default to 0 and 1. */
  pickNumber(min?: number, max?: number): number;
  /** Returns an integer from `min` to `max`, inclusive. */
  pickInteger(min: number, max: number): number;
  /** Returns one of `items`, each with the same probability. */
  pickItem<Item>(items: readonly Item[]): Item;
  /** Returns one of `items`. The first are the most frequent. */
  pickSkewedItem<Item>(items: readonly Item[]): Item;
}

/** Returns a Lehmer generator. `seed` is a positive integer. */
export function createRandom(seed: number): Random {
  const modulus = 2 ** 31 - 1;
  let state = seed;
  function pickNumber(min = 0, max = 1) {
    state = (state * 48_271) % modulus;
    return min + (state / modulus) * (max - min);
  }
  return {
    pickNumber,
    pickInteger: (min, max) => min + Math.floor(pickNumber(0, max - min + 1)),
    pickItem: (items) => items[Math.floor(pickNumber(0, items.length))]!,
    pickSkewedItem: (items) => items[Math.floor(pickNumber() ** 2 * items.length)]!,
  };
}
