import { RADIX, type PackedNgrams } from "../../src/completion/prediction/corpus-ngrams.ts";
import { Followers, type NgramCounts } from "../../src/completion/prediction/ngram-counts.ts";

/** A follower is kept only if this many projects have it there, which leaves out any one author's lines. */
const LEAST_PROJECTS = 5;
/** The same for a context. This sets the table's size. */
const LEAST_PROJECTS_PER_CONTEXT = 13;
const BUCKETS = 2048;

/** An author's hundredth use of a phrase says less about other people than the first. */
const damped = (count: number) => count ** 0.7;

interface Row {
  key: number;
  total: number;
  followers: [text: string, count: number][];
}

function rowOf(key: number, projects: readonly NgramCounts[]): Row {
  const counts = new Followers();
  const users = new Followers();
  for (const project of projects) {
    const followers = project.followersOf(key);
    followers?.counts.forEach((count, text) => {
      counts.add(text, (damped(followers.total) * count) / followers.total);
      users.add(text, 1);
    });
  }
  const followers = [...counts.counts].filter(
    ([text]) => (users.counts.get(text) ?? 0) >= LEAST_PROJECTS,
  );
  return { key, total: counts.total, followers };
}

/** Sums the projects' counts into the table that ships. */
export function packNgrams(projects: readonly NgramCounts[]): PackedNgrams {
  const users = new Map<number, number>();
  for (const project of projects)
    for (const key of project.keys()) users.set(key, (users.get(key) ?? 0) + 1);
  const rows = [...users]
    .filter(([, count]) => count >= LEAST_PROJECTS_PER_CONTEXT)
    .map(([key]) => rowOf(key, projects))
    .filter(({ followers }) => followers.length > 0)
    .sort((a, b) => a.key - b.key);

  const mentions = new Followers();
  for (const { followers } of rows) for (const [text] of followers) mentions.add(text, 1);
  const vocabulary = mentions.commonestFirst();
  const indexes = new Map(vocabulary.map((text, index) => [text, index]));

  const buckets = Array.from({ length: BUCKETS }, () => "");
  for (const { key, total, followers } of rows) {
    const pairs = followers.flatMap(([text, count]) => [
      indexes.get(text) ?? 0,
      Math.max(1, Math.round(count)),
    ]);
    const fields = [Math.floor(key / BUCKETS), Math.ceil(total), ...pairs];
    buckets[key % BUCKETS] += `|${fields.map((field) => field.toString(RADIX)).join(" ")}`;
  }
  return { vocabulary, buckets };
}
