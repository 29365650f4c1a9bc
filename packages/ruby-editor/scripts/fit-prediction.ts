// Writes prediction's counts and weights: node packages/ruby-editor/scripts/fit-prediction.ts PROJECT_FOLDER…
import { writeFileSync } from "node:fs";
import { join } from "node:path";

import { CompletionSession, finish, Project } from "../src/completion/index.ts";
import { corpusNgrams } from "../src/completion/prediction/corpus-ngrams.ts";
import { examplesIn } from "./prediction/examples.ts";
import { packNgrams } from "./prediction/pack-ngrams.ts";
import { fitSituations, type Example } from "./ranking/fit-weights.ts";
import { readProjects } from "./ranking/projects.ts";
import { sample } from "./sample.ts";

const FOLDS = 4;
const FILES_PER_PROJECT = 20;
const LEXEMES_PER_FILE = 60;

const projects = readProjects(process.argv.slice(2)).map((scripts, index) => {
  const project = new Project();
  finish(project.update(scripts));
  return { scripts, project, fold: index % FOLDS };
});
const tableOf = (chosen: typeof projects) =>
  packNgrams(chosen.map(({ project }) => project.ngrams));

// Each script is predicted from counts that leave its own project out, as a user's will be.
const corpora = Array.from({ length: FOLDS }, (_, left) =>
  corpusNgrams(tableOf(projects.filter(({ fold }) => fold !== left))),
);
const table = tableOf(projects);
const examples: [string, Example][] = [];
for (const { scripts, project, fold } of projects) {
  for (const [nth, [path, text]] of sample([...scripts], FILES_PER_PROJECT, 1).entries()) {
    // Every other script is typed as if it stood alone.
    const isAlone = nth % 2 === 1;
    if (!isAlone) finish(project.update(new Map([...scripts].filter(([other]) => other !== path))));
    const session = new CompletionSession({ path, project: isAlone ? undefined : project });
    examples.push(...examplesIn(text, LEXEMES_PER_FILE, session, corpora[fold]));
  }
}

function write(name: string, declaration: string): void {
  const path = join(import.meta.dirname, `../src/completion/prediction/${name}.generated.ts`);
  writeFileSync(path, `// Written by scripts/fit-prediction.ts.\nexport const ${declaration};\n`);
}

write("ngrams", `CORPUS_NGRAMS = ${JSON.stringify(table).replaceAll('","|', '",\n"|')}`);
write(
  "weights",
  `LEXEME_WEIGHTS: Record<string, Record<string, number> | undefined> = ${fitSituations(examples)}`,
);
