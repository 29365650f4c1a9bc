/** One choice. Each candidate's traits are index, value, index, value… */
export interface Example {
  traits: number[][];
  wanted: number;
}

const PASSES = 6;
const RATE = 0.15;
/** Examples come file by file. Stepping through them by a prime mixes the projects. */
const STRIDE = 7919;

/** The weights under which a softmax over the candidates best predicts the wanted one, by AdaGrad. */
export function fitWeights(examples: readonly Example[], traitCount: number): number[] {
  const weights = new Float64Array(traitCount);
  const squares = new Float64Array(traitCount).fill(1);
  for (let step = 0; step < PASSES * examples.length; step++) {
    const { traits, wanted } = examples[(step * STRIDE) % examples.length];
    const odds = traits.map((pairs) => {
      let score = 0;
      for (let at = 0; at < pairs.length; at += 2) score += weights[pairs[at]] * pairs[at + 1];
      return Math.exp(score);
    });
    const total = odds.reduce((sum, value) => sum + value);
    const slope = new Float64Array(traitCount);
    for (const [index, pairs] of traits.entries()) {
      const error = Number(index === wanted) - odds[index] / total;
      for (let at = 0; at < pairs.length; at += 2) slope[pairs[at]] += error * pairs[at + 1];
    }
    for (const [trait, value] of slope.entries()) {
      squares[trait] += value ** 2;
      weights[trait] += (RATE * value) / Math.sqrt(squares[trait]);
    }
  }
  return [...weights].map((weight) => Number(weight.toFixed(2)));
}
