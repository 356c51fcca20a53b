// Seeded random numbers, so that a simulated drive is reproducible.

/** The Park-Miller generator. */
export function createRandom(seed: number) {
  const modulus = 2 ** 31 - 1;
  let state = (Math.abs(seed) % (modulus - 1)) + 1;
  function drawUniform(min = 0, max = 1): number {
    state = (state * 48_271) % modulus;
    return min + ((max - min) * state) / modulus;
  }
  const drawNormal = (deviation: number): number =>
    deviation *
    Math.sqrt(-2 * Math.log(drawUniform())) *
    Math.cos(drawUniform(0, 2 * Math.PI));
  return { drawUniform, drawNormal };
}

export type Random = ReturnType<typeof createRandom>;
