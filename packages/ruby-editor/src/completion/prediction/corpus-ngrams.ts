import { Followers, type NgramSource } from "./ngram-counts.ts";

/**
 * Counts from other people's programs. A row is `key total lexeme count lexeme count…` in base 36,
 * where a key is a context's hash and a lexeme is an index into the vocabulary. Rows are spread
 * over buckets by their keys, each after a "|".
 */
export interface PackedNgrams {
  readonly vocabulary: readonly string[];
  readonly buckets: readonly string[];
}

export const RADIX = 36;

/** Unpacks each row when it is first asked for, so that loading the table costs nothing. */
export function corpusNgrams({ vocabulary, buckets }: PackedNgrams): NgramSource {
  const unpacked = new Map<number, Followers>();
  function unpack(key: number): Followers | undefined {
    const bucket = buckets[key % buckets.length];
    const start = bucket.indexOf(`|${Math.floor(key / buckets.length).toString(RADIX)} `);
    if (start < 0) return undefined;
    const end = bucket.indexOf("|", start + 1);
    const fields = bucket.slice(start, end < 0 ? undefined : end).split(" ");
    const followers = new Followers();
    for (let at = 2; at < fields.length; at += 2) {
      followers.add(vocabulary[parseInt(fields[at], RADIX)], parseInt(fields[at + 1], RADIX));
    }
    followers.total = parseInt(fields[1], RADIX);
    unpacked.set(key, followers);
    return followers;
  }
  return { followersOf: (key) => unpacked.get(key) ?? unpack(key) };
}
