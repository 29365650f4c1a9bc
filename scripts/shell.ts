import { spawn } from "node:child_process";
import { existsSync } from "node:fs";
import { availableParallelism } from "node:os";
import { delimiter, join, resolve } from "node:path";

export const root = resolve(import.meta.dirname, "..");
export const app = join(root, "apps/mobile");

/** Metro and Vitest would each leave one core idle, which on two cores doubles their time. */
export const WORKERS = Math.min(availableParallelism(), 4);

export class CommandFailed extends Error {
  readonly status: number;
  /** What a quiet command printed. */
  readonly output: string;

  constructor(command: string, status: number, output: string) {
    super(`${command} failed with status ${status}`);
    this.output = output;
    this.status = status;
  }
}

export function isAlive(pid: number): boolean {
  try {
    return process.kill(pid, 0);
  } catch {
    return false;
  }
}

export function onPath(program: string): string | undefined {
  const folders = (process.env.PATH ?? "").split(delimiter);
  return folders.map((folder) => join(folder, program)).find(existsSync);
}

type Options = {
  cwd?: string;
  env?: Record<string, string>;
  /** Leaves standard input alone, and shows the output only if the command fails. */
  quiet?: boolean;
};

/** Runs a program with the workspace's tools on PATH, and rejects unless it succeeds. */
export function execute(program: string, args: string[], options: Options = {}): Promise<void> {
  const child = spawn(program, args, {
    cwd: options.cwd ?? root,
    stdio: options.quiet ? ["ignore", "pipe", "pipe"] : "inherit",
    env: {
      ...process.env,
      PATH: join(root, "node_modules/.bin") + delimiter + process.env.PATH,
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      ...options.env,
    },
  });
  const forward = (signal: NodeJS.Signals) => child.kill(signal);
  process.on("SIGINT", forward).on("SIGTERM", forward);
  child.on("exit", () => process.off("SIGINT", forward).off("SIGTERM", forward));
  let output = "";
  for (const stream of [child.stdout, child.stderr]) stream?.on("data", (text) => (output += text));
  return new Promise((succeed, fail) => {
    child.on("error", fail);
    child.on("close", (status) =>
      status === 0
        ? succeed()
        : fail(new CommandFailed([program, ...args].join(" "), status ?? 1, output)),
    );
  });
}
