const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

/** Returns a number from `min` up to `max`. */
export type DrawNumber = (min: number, max: number) => number;

/** A Park–Miller generator: the same `seed` gives the same sequence. */
export function createRandom(seed: number): DrawNumber {
  let state = (Math.abs(seed) % (MODULUS - 1)) + 1;
  return (min, max) => {
    state = (state * MULTIPLIER) % MODULUS;
    return min + (state / MODULUS) * (max - min);
  };
}
