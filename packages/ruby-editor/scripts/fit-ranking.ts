// Writes the completion ranking: node packages/ruby-editor/scripts/fit-ranking.ts PROJECT_FOLDER…
import { writeFileSync } from "node:fs";
import { join } from "node:path";

import { candidatesAt } from "../src/completion/ranking/candidates.ts";
import { PREFIX } from "../src/completion/ranking/match.ts";
import { usageTable } from "../src/completion/ranking/usage-counts.ts";
import { countUsage } from "./ranking/count-usage.ts";
import { featuresOf, fitSituations, type Example } from "./ranking/fit-weights.ts";
import { readProjects } from "./ranking/projects.ts";
import { contextOf, wordsOf } from "./ranking/words.ts";
import { sample } from "./sample.ts";

const EXAMPLES_PER_FILE = 25;

const projects = readProjects(process.argv.slice(2)).map((scripts) => [...scripts.values()]);

// Each project's examples are weighed with the usage of the others, as a user's code will be.
const { pack } = countUsage(projects);
const examples: [string, Example][] = [];
for (const [project, texts] of projects.entries()) {
  const usageFor = usageTable(pack(project));
  for (const [seed, text] of texts.entries()) {
    for (const [nth, word] of sample(wordsOf(text), EXAMPLES_PER_FILE, seed).entries()) {
      const context = contextOf(text, word, word.afterDot ? nth % 2 : nth % 8 === 0 ? 0 : 1);
      if (!context || context.slot === "text") continue;
      const { entries, situation, extractFeatures } = candidatesAt(context, usageFor);
      const candidates = entries
        .filter(({ quality }) => quality === PREFIX)
        .map(({ candidate }) => candidate);
      const wanted = candidates.findIndex(({ label }) => label === word.text);
      if (wanted < 0) continue;
      const features = candidates.map((each) => featuresOf((add) => extractFeatures(each, add)));
      examples.push([situation, { features, wanted }]);
    }
  }
}

const usage = JSON.stringify(pack(), null, "\t").replaceAll("\t", "");
writeFileSync(
  join(import.meta.dirname, "../src/completion/ranking/model.generated.ts"),
  `// Written by scripts/fit-ranking.ts.
export const WEIGHTS: Record<string, Record<string, number>> = ${fitSituations(examples)};
export const USAGE_COUNTS: Record<string, string> = ${usage};\n`,
);
