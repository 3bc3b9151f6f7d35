export interface Random {
  /** Returns a number in [0, 1). */
  nextFraction(): number;
  /** Returns an integer from `min` to `max`, both inclusive. */
  nextInteger(min: number, max: number): number;
  pickItem<Item>(items: readonly Item[]): Item;
}

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48271;

/** A Park-Miller generator: one positive `seed` gives one sequence. */
export function createRandom(seed: number): Random {
  let state = seed;
  const random: Random = {
    nextFraction() {
      state = (state * MULTIPLIER) % MODULUS;
      return state / MODULUS;
    },
    nextInteger: (min, max) =>
      min + Math.floor(random.nextFraction() * (max - min + 1)),
    pickItem: items => items[random.nextInteger(0, items.length - 1)],
  };
  return random;
}
