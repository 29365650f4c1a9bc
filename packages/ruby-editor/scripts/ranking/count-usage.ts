import { receiverAt } from "../../src/completion/candidates/receiver.ts";
import { contextAt } from "../../src/completion/context.ts";
import { CompletionSession, finish } from "../../src/completion/index.ts";
import { usageKeysAt } from "../../src/completion/ranking/usage-counts.ts";
import { createEditorState, select } from "../../src/index.ts";
import { wordsOf } from "./words.ts";

/** A word is kept once this many projects use it there, which leaves out any one author's names. */
const LEAST_PROJECTS = 3;
const LEAST_FILES = 4;

/** Counts, for each key, the files of each project that have each word there. */
export function countUsage(projects: readonly (readonly string[])[]) {
  const counts = new Map<string, Map<string, number[]>>();
  for (const [project, texts] of projects.entries()) {
    for (const text of texts) {
      const state = createEditorState(text);
      const session = new CompletionSession();
      const pairs = new Set<string>();
      for (const word of wordsOf(text)) {
        const context = contextAt(finish(session.read(select(state, word.at + 1))));
        if (!context || context.slot === "text") continue;
        const keys = usageKeysAt(
          context,
          context.slot === "member" ? receiverAt(context) : undefined,
        );
        const isNew =
          context.slot === "statement" ? word.assigned : /parameter|definition/.test(context.slot);
        if (isNew) keys.push(`new ${context.slot}`);
        for (const key of keys) if (key) pairs.add(`${word.text} ${key}`);
      }
      for (const pair of pairs) {
        const [, word, key] = /^(\S+) ([^]*)$/.exec(pair) ?? [];
        const words = counts.get(key) ?? new Map<string, number[]>();
        const files = words.get(word) ?? projects.map(() => 0);
        files[project]++;
        counts.set(key, words.set(word, files));
      }
    }
  }

  /** The table in the form that `usageTable` takes, optionally without one project. */
  function pack(without?: number): Record<string, string> {
    const packed: Record<string, string> = {};
    for (const [key, words] of [...counts].sort(([a], [b]) => (a < b ? -1 : 1))) {
      const common = [...words].flatMap(([word, perProject]) => {
        const using = perProject.filter((files, project) => files > 0 && project !== without);
        const files = using.reduce((sum, count) => sum + count, 0);
        return using.length >= LEAST_PROJECTS && files >= LEAST_FILES ? [{ word, files }] : [];
      });
      common.sort((a, b) => b.files - a.files);
      if (common.length > 0)
        packed[key] = common.map(({ word, files }) => `${word} ${files}`).join(" ");
    }
    return packed;
  }
  return { pack };
}
