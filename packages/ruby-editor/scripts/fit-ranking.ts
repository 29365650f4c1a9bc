// Writes the completion ranking: node packages/ruby-editor/scripts/fit-ranking.ts PROJECT_FOLDER…
import { globSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";

import { candidatesAt } from "../src/completion/ranking/candidates.ts";
import { PREFIX } from "../src/completion/ranking/match.ts";
import { usageTable } from "../src/completion/ranking/usage-counts.ts";
import { countUsage } from "./ranking/count-usage.ts";
import { fitWeights, type Example } from "./ranking/fit-weights.ts";
import { contextOf, wordsOf } from "./ranking/words.ts";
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

// Each project's examples are weighed with the usage of the others, as a user's code will be.
const { pack } = countUsage(projects);
const examples = new Map<string, Example[]>();
for (const [project, texts] of projects.entries()) {
  const usageFor = usageTable(pack(project));
  for (const [seed, text] of texts.entries()) {
    for (const [nth, word] of sample(wordsOf(text), EXAMPLES_PER_FILE, seed).entries()) {
      const context = contextOf(text, word, word.afterDot ? nth % 2 : nth % 8 === 0 ? 0 : 1);
      if (!context) continue;
      const { entries, situation, extractFeatures } = candidatesAt(context, usageFor);
      const candidates = entries
        .filter(({ quality }) => quality === PREFIX)
        .map(({ candidate }) => candidate);
      const wanted = candidates.findIndex(({ label }) => label === word.text);
      if (wanted < 0) continue;
      const features = candidates.map((candidate) => {
        const pairs: [string, number][] = [];
        extractFeatures(candidate, (feature, value) => pairs.push([feature, value]));
        return pairs;
      });
      if (!examples.has(situation)) examples.set(situation, []);
      examples.get(situation)?.push({ features, wanted });
    }
  }
}

const weights = Object.fromEntries(
  [...examples].map(([situation, all]) => [situation, fitWeights(all)]),
);
const lines = (table: object) =>
  Object.entries(table)
    .map(([key, value]) => `${JSON.stringify(key)}: ${JSON.stringify(value)},\n`)
    .join("");
writeFileSync(
  join(import.meta.dirname, "../src/completion/ranking/model.generated.ts"),
  `// Written by scripts/fit-ranking.ts.
export const WEIGHTS: Record<string, Record<string, number>> = {\n${lines(weights)}};
export const USAGE_COUNTS: Record<string, string> = {\n${lines(pack())}};\n`,
);
console.table([...examples].map(([situation, { length }]) => ({ situation, examples: length })));
