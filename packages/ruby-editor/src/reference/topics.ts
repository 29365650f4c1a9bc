import { ARRAYS } from "./entries/arrays.ts";
import { COLLECTIONS } from "./entries/collections.ts";
import { FILES } from "./entries/files.ts";
import { FUNCTIONS } from "./entries/functions.ts";
import { HASHES } from "./entries/hashes.ts";
import { KEYWORDS } from "./entries/keywords.ts";
import { MATH } from "./entries/math.ts";
import { NUMBERS } from "./entries/numbers.ts";
import { OBJECTS } from "./entries/objects.ts";
import { STRINGS } from "./entries/strings.ts";
import { TIMES } from "./entries/times.ts";
import type { Entry } from "./entry.ts";

interface Topic {
  readonly title: string;
  /** The types whose methods these are. "File" is an instance, and "File." the class. */
  readonly receivers?: RegExp;
  readonly entries: readonly Entry[];
}

/** Of two topics that fit a receiver, the earlier describes it more closely. */
export const TOPICS: readonly Topic[] = [
  { title: "Keyword", entries: KEYWORDS },
  {
    title: "Method",
    receivers: /^(main|Module#body|Kernel\.|Random\.?|IO|File)$/,
    entries: FUNCTIONS,
  },
  { title: "String", receivers: /^(String|Symbol)$/, entries: STRINGS },
  { title: "Array", receivers: /^(Array|Tuple)$/, entries: ARRAYS },
  { title: "Hash", receivers: /^Hash$/, entries: HASHES },
  {
    title: "Collection",
    receivers: /^(Array|Tuple|Hash|Range|Set|Enumerable|Enumerator)$/,
    entries: COLLECTIONS,
  },
  { title: "Number", receivers: /^(Integer|Float|Numeric|Rational)$/, entries: NUMBERS },
  { title: "Math", receivers: /^Math\.$/, entries: MATH },
  { title: "File", receivers: /^(File|IO)\.?$/, entries: FILES },
  { title: "Time", receivers: /^(Time|Date|DateTime)\.?$/, entries: TIMES },
  { title: "Object", receivers: /./, entries: OBJECTS },
];

export interface Meaning {
  readonly topic: string;
  readonly entry: Entry;
}

/** What a name means for a type of receiver, or all that it can mean if the type is not known. */
export function lookUp(name: string, receiver?: string): Meaning[] {
  const topics = TOPICS.filter(({ receivers }) => !receiver || receivers?.test(receiver));
  const meanings = topics.flatMap(({ title, entries }) =>
    entries.filter(({ names }) => names.includes(name)).map((entry) => ({ topic: title, entry })),
  );
  if (receiver) return meanings.slice(0, 1);
  // An unknown receiver is more often an array than a hash.
  const isHash = ({ topic }: Meaning) => topic === "Hash";
  return [...meanings.filter((meaning) => !isHash(meaning)), ...meanings.filter(isHash)];
}
