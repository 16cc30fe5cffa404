import { createHash } from 'node:crypto';

/** The same `seed` gives the same sequence. */
export function createRandom(seed: string) {
  let drawCount = 0;

  /** Both bounds are inclusive. */
  function drawInteger(min: number, max: number) {
    const digest = createHash('sha256').update(`${seed}:${drawCount++}`).digest();
    return min + (digest.readUInt32BE() % (max - min + 1));
  }

  return { drawInteger, drawItem: <Item>(items: readonly Item[]) => items[drawInteger(0, items.length - 1)]! };
}
