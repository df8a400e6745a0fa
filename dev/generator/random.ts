export interface Random {
  /** Uniform in [0, 1). */
  nextFloat: () => number;
  /** Uniform in [0, limit). */
  nextInteger: (limit: number) => number;
  /** Prefers low indexes, as a notebook has a few common species and many rare ones. */
  pickSkewed: <Item>(items: readonly Item[]) => Item;
}

const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

/** The Park–Miller generator: the same `seed` gives the same sequence. */
export function createRandom(seed: number): Random {
  let state = (Math.abs(seed) % (MODULUS - 1)) + 1;

  function nextFloat(): number {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }

  return {
    nextFloat,
    nextInteger: (limit) => Math.floor(nextFloat() * limit),
    pickSkewed: (items) => {
      const item = items[Math.floor(nextFloat() ** 2 * items.length)];
      if (item === undefined) throw new RangeError('items is empty.');
      return item;
    },
  };
}
