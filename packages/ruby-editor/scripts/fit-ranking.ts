// Writes the completion ranking: node packages/ruby-editor/scripts/fit-ranking.ts PROJECT_FOLDER…
import { globSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";

import { fieldAt } from "../src/completion/ranking/field.ts";
import { habitReader } from "../src/completion/ranking/habits.ts";
import { PREFIX } from "../src/completion/ranking/match.ts";
import { TRAIT_COUNT } from "../src/completion/ranking/traits.ts";
import { countHabits } from "./ranking/count-habits.ts";
import { fitWeights, type Example } from "./ranking/fit-weights.ts";
import { siteOf, wordsOf } from "./ranking/words.ts";
import { sample } from "./sample.ts";

const FILES_PER_PROJECT = 450;
const LONGEST_FILE = 30_000;
const EXAMPLES_PER_FILE = 25;

const projects = process.argv.slice(2).map((folder) => {
  const texts = globSync("**/*.rb", { cwd: folder, withFileTypes: true })
    .filter((entry) => entry.isFile() && !/_(spec|test)\.rb$|^t(est|c)_/.test(entry.name))
    .map((entry) => join(entry.parentPath, entry.name))
    .sort()
    .map((path) => readFileSync(path, "utf8").replaceAll("\r\n", "\n"));
  return sample(
    [...new Set(texts)].filter((text) => text.length < LONGEST_FILE),
    FILES_PER_PROJECT,
    1,
  );
});
if (projects.length < 4)
  throw new Error("Name at least four folders, each with one project's Ruby files.");

// Each project's examples are weighed with the habits of the others, as a user's code will be.
const { pack } = countHabits(projects);
const examples = new Map<string, Example[]>();
for (const [project, texts] of projects.entries()) {
  const habitIn = habitReader(pack(project));
  for (const [seed, text] of texts.entries()) {
    for (const [nth, word] of sample(wordsOf(text), EXAMPLES_PER_FILE, seed).entries()) {
      const site = siteOf(text, word, word.afterDot ? nth % 2 : nth % 8 === 0 ? 0 : 1);
      if (!site) continue;
      const { entries, situation, readTraits } = fieldAt(site, habitIn);
      const candidates = entries
        .filter(({ quality }) => quality === PREFIX)
        .map(({ candidate }) => candidate);
      const wanted = candidates.findIndex(({ label }) => label === word.text);
      if (wanted < 0) continue;
      const traits = candidates.map((candidate) => {
        const pairs: number[] = [];
        readTraits(candidate, (trait, value) => pairs.push(trait, value));
        return pairs;
      });
      if (!examples.has(situation)) examples.set(situation, []);
      examples.get(situation)?.push({ traits, wanted });
    }
  }
}

const weights = Object.fromEntries(
  [...examples].map(([situation, all]) => [situation, fitWeights(all, TRAIT_COUNT)]),
);
const lines = (table: object) =>
  Object.entries(table)
    .map(([key, value]) => `${JSON.stringify(key)}: ${JSON.stringify(value)},\n`)
    .join("");
writeFileSync(
  join(import.meta.dirname, "../src/completion/ranking/model.generated.ts"),
  `// Written by scripts/fit-ranking.ts.
export const WEIGHTS: Record<string, readonly number[]> = {\n${lines(weights)}};
export const HABITS: Record<string, string> = {\n${lines(pack())}};\n`,
);
console.table([...examples].map(([situation, { length }]) => ({ situation, examples: length })));
