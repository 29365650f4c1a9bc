import type { AddFeature } from "../ranking/features.ts";
import { vocabularyKey, type NgramKeys } from "./ngram-context.ts";
import type { Followers, NgramSource } from "./ngram-counts.ts";

/** Before a letter is typed, a follower that is less likely than this is not worth scoring. */
const LEAST_SHARE = 0.02;

/** The counts for ever narrower contexts, interpolated as Witten and Bell do. */
class Backoff {
  private readonly levels: Followers[] = [];
  /** The probability that one count at each level stands for. */
  private readonly weights: number[] = [];
  /** The probability of a follower that no level has seen. */
  readonly unseen: number;

  constructor(source: NgramSource, keys: readonly number[]) {
    for (let at = 0; at < keys.length; at++) {
      const followers = source.followersOf(keys[at]);
      if (!followers) break;
      this.levels.push(followers);
      this.weights.push(0);
    }
    let left = 1;
    for (let at = this.levels.length - 1; at >= 0; at--) {
      const { total, counts } = this.levels[at];
      this.weights[at] = left / (total + counts.size + 1);
      left -= this.weights[at] * total;
    }
    this.unseen = left;
  }

  probabilityOf(text: string): number {
    let probability = 0;
    for (let at = 0; at < this.levels.length; at++) {
      const count = this.levels[at].counts.get(text);
      if (!count) break;
      probability += count * this.weights[at];
    }
    return probability;
  }

  /** Adds each level's `limit` commonest followers that start with `prefix`. */
  collect(into: Set<string>, prefix: string, limit: number): void {
    for (let at = this.levels.length - 1; at >= 0; at--) {
      const { counts } = this.levels[at];
      const texts = this.levels[at].commonestFirst(prefix[0]);
      const leastCount = prefix === "" ? LEAST_SHARE / this.weights[at] : 0;
      for (let index = 0, taken = 0; index < texts.length && taken < limit; index++) {
        const text = texts[index];
        if (!text.startsWith(prefix)) continue;
        if ((counts.get(text) ?? 0) < leastCount) break;
        into.add(text);
        taken++;
      }
    }
  }
}

const featureNames = (source: string) => ({
  exact: `${source}Exact`,
  exactLog: `${source}ExactLog`,
  looseLog: `${source}LooseLog`,
  shapeLog: `${source}ShapeLog`,
  wordCount: `${source}WordCount`,
  unseen: `${source}Unseen`,
});

const FEATURES = {
  recent: featureNames("recent"),
  file: featureNames("file"),
  project: featureNames("project"),
  corpus: featureNames("corpus"),
};

export type SourceName = keyof typeof FEATURES;
export type Sources = Readonly<Record<SourceName, NgramSource>>;

/** 0 for a probability of 0, and like its logarithm above about 1 in 500. */
export const softLog = (probability: number) => Math.log1p(probability * 500) / 4;

/** What one source of counts says about the lexeme that follows a context. */
export class Evidence {
  private readonly names: (typeof FEATURES)[SourceName];
  private readonly exact: Backoff;
  private readonly loose: Backoff;
  private readonly shape: Backoff;
  private readonly words: Backoff;

  constructor(
    name: SourceName,
    source: NgramSource,
    keys: NgramKeys,
    prefix: string,
    inText: boolean,
  ) {
    this.names = FEATURES[name];
    this.exact = new Backoff(source, keys.exact);
    this.loose = new Backoff(source, keys.loose);
    this.shape = new Backoff(source, keys.shape);
    this.words = new Backoff(source, prefix ? [vocabularyKey(prefix, inText)] : []);
  }

  collect(into: Set<string>, prefix: string, limit: number): void {
    this.exact.collect(into, prefix, limit);
    this.loose.collect(into, prefix, limit);
    this.words.collect(into, prefix, limit + 2);
  }

  /** Reports a lexeme's features, and returns how likely this source alone finds it. */
  describe(text: string, shape: string, add: AddFeature): number {
    const { names } = this;
    const exact = this.exact.probabilityOf(text);
    const loose = this.loose.probabilityOf(text);
    const word = this.words.probabilityOf(text);
    if (exact > 0) {
      add(names.exact, exact);
      add(names.exactLog, softLog(exact));
    }
    if (loose > 0) add(names.looseLog, softLog(loose));
    if (word > 0) add(names.wordCount, softLog(word));
    this.describeShape(shape, add);
    return exact + loose / 2 + word / 100;
  }

  /** Reports the features of a word of this shape that is not among the candidates. */
  describeOther(shape: string, add: AddFeature): void {
    add(this.names.unseen, this.exact.unseen);
    this.describeShape(shape, add);
  }

  private describeShape(shape: string, add: AddFeature): void {
    const probability = this.shape.probabilityOf(shape);
    if (probability > 0) add(this.names.shapeLog, softLog(probability / 4));
  }
}
