import { isWord, shapeOf } from "./lexemes.ts";
import { vocabularyKey, type Ngram } from "./ngram-context.ts";

/** What has followed one context, and how often. */
export class Followers {
  readonly counts = new Map<string, number>();
  /** In the shipped table this includes rare followers that were left out. */
  total = 0;
  private sorted: string[] | undefined;

  add(text: string, count: number): void {
    const sum = (this.counts.get(text) ?? 0) + count;
    if (sum > 0) this.counts.set(text, sum);
    else this.counts.delete(text);
    this.total += count;
    this.sorted = undefined;
  }

  commonestFirst(): readonly string[] {
    if (this.sorted) return this.sorted;
    // Most followers share a few small counts, so grouping is far quicker than comparing.
    const byCount = new Map<number, string[]>();
    this.counts.forEach((count, text) => {
      const group = byCount.get(count);
      if (group) group.push(text);
      else byCount.set(count, [text]);
    });
    this.sorted = [...byCount].sort((a, b) => b[0] - a[0]).flatMap((group) => group[1].sort());
    return this.sorted;
  }
}

export interface NgramSource {
  followersOf(key: number): Followers | undefined;
}

/** Counts that lines can be added to and removed from. */
export class NgramCounts implements NgramSource {
  /** Most contexts occur once. To save memory, those hold just their follower. */
  private readonly table = new Map<number, Followers | string>();

  followersOf(key: number): Followers | undefined {
    const entry = this.table.get(key);
    if (typeof entry !== "string") return entry;
    const followers = new Followers();
    followers.add(entry, 1);
    return followers;
  }

  keys(): Iterable<number> {
    return this.table.keys();
  }

  /** A `change` of -1 removes n-grams that were added before. */
  count(ngrams: readonly Ngram[], change: 1 | -1): void {
    for (const { exact, loose, shape, text, inText } of ngrams) {
      const textShape = shapeOf(text, inText);
      for (let at = 0; at < exact.length; at++) this.countOne(exact[at], text, change);
      for (let at = 0; at < loose.length; at++) this.countOne(loose[at], text, change);
      for (let at = 0; at < shape.length; at++) this.countOne(shape[at], textShape, change);
      if (isWord(text)) this.countOne(vocabularyKey(text, inText), text, change);
    }
  }

  private countOne(key: number, text: string, change: 1 | -1): void {
    const followers = this.followersOf(key);
    followers?.add(text, change);
    if (followers?.total === 0) this.table.delete(key);
    else this.table.set(key, followers ?? text);
  }
}
