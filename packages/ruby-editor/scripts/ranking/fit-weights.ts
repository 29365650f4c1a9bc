/** One choice: the features of each candidate, and which candidate was written. */
export interface Example {
  features: [name: string, value: number][][];
  wanted: number;
}

const PASSES = 6;
const RATE = 0.15;
/** Examples come file by file. Stepping through them by a prime mixes the projects. */
const STRIDE = 7919;

/** The weights under which a softmax over the candidates best predicts the wanted one, by AdaGrad. */
export function fitWeights(examples: readonly Example[]): Record<string, number> {
  const weights = new Map<string, number>();
  const squares = new Map<string, number>();
  for (let step = 0; step < PASSES * examples.length; step++) {
    const { features, wanted } = examples[(step * STRIDE) % examples.length];
    const odds = features.map((pairs) =>
      Math.exp(pairs.reduce((score, [name, value]) => score + (weights.get(name) ?? 0) * value, 0)),
    );
    const total = odds.reduce((sum, value) => sum + value);
    const gradient = new Map<string, number>();
    for (const [index, pairs] of features.entries()) {
      const error = Number(index === wanted) - odds[index] / total;
      for (const [name, value] of pairs)
        gradient.set(name, (gradient.get(name) ?? 0) + error * value);
    }
    for (const [name, slope] of gradient) {
      const square = (squares.get(name) ?? 1) + slope ** 2;
      squares.set(name, square);
      weights.set(name, (weights.get(name) ?? 0) + (RATE * slope) / Math.sqrt(square));
    }
  }
  return Object.fromEntries(
    [...weights].map(([name, weight]) => [name, Number(weight.toFixed(2))]),
  );
}
