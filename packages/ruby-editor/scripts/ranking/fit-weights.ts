import type { AddFeature } from "../../src/completion/ranking/features.ts";

/** A candidate's features, as the index of a name and then its value, over and over. */
type Features = number[];

/** One choice: the features of each candidate, and which candidate was written. */
export interface Example {
  features: Features[];
  wanted: number;
}

const PASSES = 8;
const RATE = 0.15;
/** Examples come file by file. Stepping through them by a prime mixes the projects. */
const STRIDE = 7919;

const featureIndexes = new Map<string, number>();

/** Collects the features that `describe` reports. */
export function featuresOf(describe: (add: AddFeature) => void): Features {
  const features: Features = [];
  describe((name, value) => {
    const index = featureIndexes.get(name) ?? featureIndexes.size;
    featureIndexes.set(name, index);
    features.push(index, value);
  });
  return features.slice();
}

/** The weights under which a softmax over the candidates best predicts the wanted one, by AdaGrad. */
function fitWeights(examples: readonly Example[]): Record<string, number> {
  const weights = new Float64Array(featureIndexes.size);
  const squares = new Float64Array(featureIndexes.size).fill(1);
  for (let step = 0; step < PASSES * examples.length; step++) {
    gradientOf(examples[(step * STRIDE) % examples.length], weights).forEach((slope, feature) => {
      squares[feature] += slope ** 2;
      weights[feature] += (RATE * slope) / Math.sqrt(squares[feature]);
    });
  }
  const rounded = [...featureIndexes].map(([name, index]) => [
    name,
    Number(weights[index].toFixed(2)),
  ]);
  return Object.fromEntries(rounded.filter(([, weight]) => weight !== 0));
}

function gradientOf({ features, wanted }: Example, weights: Float64Array): Float64Array {
  const odds = features.map((pairs) => {
    let score = 0;
    for (let at = 0; at < pairs.length; at += 2) score += weights[pairs[at]] * pairs[at + 1];
    return Math.exp(score);
  });
  const total = odds.reduce((sum, value) => sum + value);
  const gradient = new Float64Array(weights.length);
  features.forEach((pairs, candidate) => {
    const error = Number(candidate === wanted) - odds[candidate] / total;
    for (let at = 0; at < pairs.length; at += 2) gradient[pairs[at]] += error * pairs[at + 1];
  });
  return gradient;
}

/** Fits each situation's weights, and returns them as the source of an object with a line for each. */
export function fitSituations(examples: readonly [situation: string, example: Example][]): string {
  const situations = [...new Set(examples.map(([situation]) => situation))].sort();
  const lines = situations.map((situation) => {
    const own = examples.filter((each) => each[0] === situation).map((each) => each[1]);
    console.log(`${situation}: ${own.length} examples`);
    const weights = fitWeights(own);
    return `${JSON.stringify(situation)}: ${JSON.stringify(weights)},\n`;
  });
  return `{\n${lines.join("")}}`;
}
