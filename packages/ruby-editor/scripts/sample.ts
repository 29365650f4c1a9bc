/** Numbers in [0, 1) that depend only on `seed`. */
export function seededRandom(seed: number): () => number {
  return () => (seed = (Math.imul(seed, 1664525) + 1013904223) >>> 0) / 2 ** 32;
}

/** A seeded sample of at most `size` items, in their original order. */
export function sample<Item>(items: readonly Item[], size: number, seed: number): Item[] {
  const random = seededRandom(seed);
  const chosen: Item[] = [];
  for (const [index, item] of items.entries()) {
    if (random() * (items.length - index) < size - chosen.length) chosen.push(item);
  }
  return chosen;
}
