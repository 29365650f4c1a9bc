import { addTo } from "../groups.ts";
import { isWord, shapeOf } from "./lexemes.ts";
import { vocabularyKey, type Ngram } from "./ngram-context.ts";

/** What has followed one context, and how often. */
export class Followers {
  readonly counts = new Map<string, number>();
  /** In the shipped table this includes rare followers that were left out. */
  total = 0;
  /** By first character, and all of them under "". */
  private sorted: Map<string, string[]> | undefined;

  add(text: string, count: number): void {
    const sum = (this.counts.get(text) ?? 0) + count;
    if (sum > 0) this.counts.set(text, sum);
    else this.counts.delete(text);
    this.total += count;
    this.sorted = undefined;
  }

  /** Those that start with the character `first`, or all. */
  commonestFirst(first = ""): readonly string[] {
    this.sorted ??= new Map();
    const texts = this.sorted.get(first) ?? this.sort(first);
    this.sorted.set(first, texts);
    return texts;
  }

  /** Most followers share a few small counts, so grouping them is far quicker than comparing. */
  private sort(first: string): string[] {
    const byCount = new Map<number, string[]>();
    this.counts.forEach((count, text) => {
      if (first === "" || text[0] === first) addTo(byCount, count, text);
    });
    return [...byCount].sort((a, b) => b[0] - a[0]).flatMap((group) => group[1].sort());
  }
}

export interface NgramSource {
  followersOf(key: number): Followers | undefined;
}

/** A map copies itself whole as it grows, which for one large map would take more than a frame. */
const SHARDS = 31;

/** Counts that lines can be added to and removed from. */
export class NgramCounts implements NgramSource {
  /** Most contexts occur once. To save memory, those hold just their follower until they are asked for. */
  private readonly shards = Array.from(
    { length: SHARDS },
    () => new Map<number, Followers | string>(),
  );

  followersOf(key: number): Followers | undefined {
    const entry = this.shards[key % SHARDS].get(key);
    if (typeof entry !== "string") return entry;
    const followers = new Followers();
    followers.add(entry, 1);
    this.shards[key % SHARDS].set(key, followers);
    return followers;
  }

  keys(): Iterable<number> {
    return this.shards.flatMap((shard) => [...shard.keys()]);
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
    if (followers?.total === 0) this.shards[key % SHARDS].delete(key);
    else this.shards[key % SHARDS].set(key, followers ?? text);
  }
}
