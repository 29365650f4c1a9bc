export { type EngineName, ENGINES } from "./engine.ts";
export { evaluateEntry } from "./evaluate.ts";
export type { FolderChanges, ScriptFile } from "./memory-project.ts";
export { runScript, type ScriptOptions, type ScriptResult } from "./run-script.ts";
export { openSandbox, type Sandbox, type SandboxOptions } from "./sandbox.ts";
