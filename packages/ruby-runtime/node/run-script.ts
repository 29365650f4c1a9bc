import type { FolderChanges, RubyRunner, RunFailure, RunOptions } from "../src/index.ts";

export type ScriptOptions = RunOptions & {
  /** The answers to `gets`, without newlines. End of input follows the last. */
  input?: Iterable<string> | AsyncIterable<string>;
  onOutput?(stream: "out" | "err", text: string): void;
};

export type ScriptResult = {
  state: "finished" | "error" | "stopped";
  stdout: string;
  stderr: string;
  failure?: RunFailure;
  changes: FolderChanges;
};

/** Runs a script to its end. */
export function runScript(
  runner: RubyRunner,
  code: string,
  { input = [], onOutput, ...options }: ScriptOptions = {},
): Promise<ScriptResult> {
  const lines = (async function* () {
    yield* input;
  })();
  const text = { out: "", err: "" };
  let reading = false;

  async function answer(): Promise<void> {
    if (reading) return;
    reading = true;
    const { value } = await lines.next();
    reading = false;
    runner.sendInput(value ?? null);
  }

  return new Promise((resolve, reject) => {
    const unsubscribe = runner.subscribe((event) => {
      if (event.type === "out" || event.type === "err") {
        text[event.type] += event.text;
        onOutput?.(event.type, event.text);
      } else if (event.type === "needInput") answer().catch(reject);
      else if (event.type === "done" || event.type === "error") {
        unsubscribe();
        const result = { stdout: text.out, stderr: text.err, changes: event.changes };
        if (event.type === "error") resolve({ ...result, state: "error", failure: event.failure });
        else resolve({ ...result, state: event.stopped ? "stopped" : "finished" });
      }
    });
    runner.run(code, options);
  });
}
