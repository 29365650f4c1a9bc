import { receiverAt } from "../../src/completion/candidates/receiver.ts";
import { contextsOf } from "../../src/completion/ranking/habits.ts";
import { siteAt } from "../../src/completion/site.ts";
import { createEditorState, select } from "../../src/index.ts";
import { wordsOf } from "./words.ts";

/** A word counts as a habit once this many projects use it there, which leaves out any one author's names. */
const LEAST_PROJECTS = 3;
const LEAST_FILES = 4;

/** Counts, for each context, the files of each project that have each word there. */
export function countHabits(projects: readonly (readonly string[])[]) {
  const counts = new Map<string, Map<string, number[]>>();
  for (const [project, texts] of projects.entries()) {
    for (const text of texts) {
      const state = createEditorState(text);
      const pairs = new Set<string>();
      for (const word of wordsOf(text)) {
        const site = siteAt(select(state, word.at + 1));
        if (!site) continue;
        const contexts = contextsOf(site, site.slot === "member" ? receiverAt(site) : undefined);
        const isNew =
          site.slot === "statement" ? word.assigned : /parameter|definition/.test(site.slot);
        if (isNew) contexts.push(`new ${site.slot}`);
        for (const context of contexts) if (context) pairs.add(`${word.text} ${context}`);
      }
      for (const pair of pairs) {
        const [, word, context] = /^(\S+) ([^]*)$/.exec(pair) ?? [];
        const words = counts.get(context) ?? new Map<string, number[]>();
        const files = words.get(word) ?? projects.map(() => 0);
        files[project]++;
        counts.set(context, words.set(word, files));
      }
    }
  }

  /** The table in the form that `habitReader` takes, optionally without one project. */
  function pack(without?: number): Record<string, string> {
    const packed: Record<string, string> = {};
    for (const [context, words] of [...counts].sort(([a], [b]) => (a < b ? -1 : 1))) {
      const habits = [...words].flatMap(([word, perProject]) => {
        const using = perProject.filter((files, project) => files > 0 && project !== without);
        const files = using.reduce((sum, count) => sum + count, 0);
        return using.length >= LEAST_PROJECTS && files >= LEAST_FILES ? [{ word, files }] : [];
      });
      habits.sort((a, b) => b.files - a.files);
      if (habits.length > 0)
        packed[context] = habits.map(({ word, files }) => `${word} ${files}`).join(" ");
    }
    return packed;
  }
  return { pack };
}
