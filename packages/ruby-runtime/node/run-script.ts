import type { RubyRunner, RunFailure, RunOptions, RunResult } from "../src/index.ts";
import type { EntryChange, Suggestion, TestReport } from "../src/project/index.ts";
import {
  folderChanges,
  type FolderChanges,
  memoryProject,
  type ScriptFile,
} from "./memory-project.ts";

export type ScriptOptions = RunOptions & {
  /** The project, in place of `project`. */
  files?: ScriptFile[];
  folders?: string[];
  /** The answers to `gets`, without newlines. End of input follows the last. */
  input?: Iterable<string> | AsyncIterable<string>;
  onOutput?(stream: "out" | "err", text: string): void;
};

export type ScriptResult = RunResult & {
  state: "finished" | "error" | "stopped";
  stdout: string;
  stderr: string;
  failure?: RunFailure;
  changes: FolderChanges;
  notes: string[];
  tests?: TestReport;
  suggestion?: Suggestion;
};

/** Runs a script to its end. */
export async function runScript(
  runner: RubyRunner,
  code: string,
  { input = [], onOutput, files, folders, ...options }: ScriptOptions = {},
): Promise<ScriptResult> {
  const lines = (async function* () {
    yield* input;
  })();
  const project = options.project ?? memoryProject(files, folders);
  const changes: EntryChange[] = [];
  const result: Omit<ScriptResult, "changes"> = {
    state: "finished",
    stdout: "",
    stderr: "",
    notes: [],
  };
  let reading = false;

  async function answer(): Promise<void> {
    if (reading) return;
    reading = true;
    const { value } = await lines.next();
    reading = false;
    runner.sendInput(value ?? null);
  }

  await new Promise<void>((resolve, reject) => {
    // This comes first, so that the end of a run that was being stopped is not taken for this one's.
    runner.run(code, { ...options, project });
    const unsubscribe = runner.subscribe((event) => {
      switch (event.type) {
        case "out":
        case "err":
          result[`std${event.type}`] += event.text;
          return onOutput?.(event.type, event.text);
        case "needInput":
          return void answer().catch(reject);
        case "filesChanged":
          return void changes.push(...event.changes);
        case "fileNote":
          return void result.notes.push(event.text);
        case "tests":
          result.tests = event.report;
          return;
        case "suggestion":
          result.suggestion = event.suggestion;
          return;
        case "done":
        case "error":
          result.canPrompt = event.canPrompt;
          result.recording = event.recording;
          if (event.type === "error") [result.state, result.failure] = ["error", event.failure];
          else if (event.stopped) result.state = "stopped";
          unsubscribe();
          resolve();
      }
    });
  });
  return { ...result, changes: await folderChanges(project, changes) };
}
