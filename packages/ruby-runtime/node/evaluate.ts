import type { RubyRunner, RunEvent } from "../src/index.ts";

export type EntryResult = Extract<RunEvent, { type: "answer" }> & { output: string };

/** Runs an entry at the prompt of a run that has paused, or has ended with `canPrompt`. */
export function evaluateEntry(runner: RubyRunner, code: string): Promise<EntryResult> {
  let output = "";
  return new Promise((resolve) => {
    runner.evaluate(code);
    const unsubscribe = runner.subscribe((event) => {
      if (event.type === "out" || event.type === "err") output += event.text;
      if (event.type !== "answer") return;
      unsubscribe();
      resolve({ ...event, output });
    });
  });
}
