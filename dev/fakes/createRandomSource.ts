interface RandomSource {
  /** Returns an integer from 0 to `count` - 1. */
  drawInteger: (count: number) => number;
  drawItem: <Item>(items: readonly Item[]) => Item;
  /** Returns a number from -`maxOffset` to `maxOffset`. */
  drawOffset: (maxOffset: number) => number;
}

/** The Park–Miller generator: one positive `seed` always gives the same sequence. */
export function createRandomSource(seed: number): RandomSource {
  let state = seed;
  function drawInteger(count: number): number {
    state = (state * 48_271) % 2_147_483_647;
    return state % count;
  }

  return {
    drawInteger,
    drawItem: <Item>(items: readonly Item[]) => items[drawInteger(items.length)] as Item,
    drawOffset: (maxOffset) => (drawInteger(200_001) / 100_000 - 1) * maxOffset,
  };
}
