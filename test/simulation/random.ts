/** The run's only source of choices: the Mulberry32 generator. */
export function createRandom(seed: number) {
  let state = seed;

  function drawFraction() {
    state = (state + 0x6d2b79f5) | 0;
    let bits = Math.imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32;
  }

  /** Both bounds are inclusive. */
  const drawInteger = (min: number, max: number) => min + Math.floor(drawFraction() * (max - min + 1));
  const drawBoolean = (probability: number) => drawFraction() < probability;

  return {
    drawInteger,
    drawBoolean,
    /** Returns undefined when `items` is empty. */
    pickItem: <Item>(items: readonly Item[]) => items[drawInteger(0, items.length - 1)] as Item,
    /** Keeps the order of `items`. */
    pickSubset: <Item>(items: readonly Item[], probability: number) => items.filter(() => drawBoolean(probability)),
  };
}

export type Random = ReturnType<typeof createRandom>;
