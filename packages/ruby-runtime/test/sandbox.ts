import { afterAll, beforeAll } from "vitest";

import { openSandbox, runScript } from "../node/index.ts";
import type { Sandbox, SandboxOptions, ScriptFile, ScriptOptions } from "../node/index.ts";
import type { RunEvent } from "../src/index.ts";

/** A real sandbox for the tests of the surrounding `describe`. */
export function useSandbox(options: SandboxOptions = {}) {
  let sandbox: Sandbox;
  beforeAll(async () => void (sandbox = await openSandbox({ baselineOnly: true, ...options })));
  afterAll(() => sandbox.close());
  return {
    get runner() {
      return sandbox.runner;
    },
    run: (code: string, more?: ScriptOptions) => runScript(sandbox.runner, code, more),
    next: (type: RunEvent["type"]) =>
      new Promise<RunEvent>((resolve) => {
        const unsubscribe = sandbox.runner.subscribe((event) => {
          if (event.type !== type) return;
          unsubscribe();
          resolve(event);
        });
      }),
  };
}

/** Input that neither comes nor ends, so that a test can send its own. */
export async function* noInputYet() {
  yield await new Promise<string>(() => {});
}

export const filesOf = (texts: Record<string, string> = {}): ScriptFile[] =>
  Object.entries(texts).map(([path, text]) => ({ path, bytes: new TextEncoder().encode(text) }));

export const textsOf = (files: ScriptFile[]) =>
  Object.fromEntries(files.map(({ path, bytes }) => [path, new TextDecoder().decode(bytes)]));
