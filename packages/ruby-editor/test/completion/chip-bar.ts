import {
  acceptSuggestion,
  complete,
  CompletionSession,
  finish,
  Project,
  type LiveScope,
} from "../../src/completion/index.ts";
import type { EditorOptions, EditorState } from "../../src/index.ts";
import { press, stateOf } from "../notation.ts";

export interface Setting {
  path?: string;
  scripts?: Record<string, string>;
  live?: LiveScope;
  options?: Partial<EditorOptions>;
}

export function sessionIn({ path, scripts = {}, live }: Setting = {}): CompletionSession {
  const project = new Project();
  finish(project.update(new Map(Object.entries(scripts))));
  return new CompletionSession({ path, project, live });
}

export const completionsAt = (state: EditorState, setting?: Setting) =>
  finish(complete(state, sessionIn(setting)));

/** The labels of the chips for code in which ‸ is the caret. */
export const labels = (code: string, setting?: Setting): string[] =>
  completionsAt(stateOf(code, setting?.options), setting).suggestions.map(({ label }) => label);

/** Types `steps` into `code`. In them, «label» taps that chip. */
export function perform(code: string, steps: string, setting?: Setting): EditorState {
  return steps.split(/[«»]/).reduce(
    (state, step, index) => {
      if (index % 2 === 0) return press(state, step);
      const { suggestions } = completionsAt(state, setting);
      const chip = suggestions.find(({ label }) => label === step);
      if (!chip)
        throw new Error(
          `${step} is not among ${suggestions.map(({ label }) => label).join(" · ")}`,
        );
      return acceptSuggestion(state, chip);
    },
    stateOf(code, setting?.options),
  );
}
