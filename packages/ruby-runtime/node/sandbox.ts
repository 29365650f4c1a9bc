import { join } from "node:path";
import { pathToFileURL } from "node:url";

import { buildDist, DIST } from "../build/dist.ts";
import { SandboxRunner } from "../src/index.ts";
import type { Engine, EngineName, EngineOptions } from "./engine.ts";

export type SandboxOptions = Pick<EngineOptions, "timeZone" | "baselineOnly"> & {
  engine?: EngineName;
  /** The folder of `sandbox.html` and `ruby.wasm`. The default is dist/, built if it is stale. */
  folder?: string;
  /** Sees each raw message from the page. */
  onMessage?: EngineOptions["onMessage"];
};

export type Sandbox = { runner: SandboxRunner; close(): Promise<void> };

export async function launchEngine(name: EngineName, options: EngineOptions): Promise<Engine> {
  if (name === "webkit" && process.platform === "linux") {
    return (await import("./webkit-gtk.ts")).launchWebKitGtk(options);
  }
  const { launchChromium, launchWebKit } = await import("./playwright.ts");
  return name === "webkit" ? launchWebKit(options) : launchChromium(options);
}

/** Opens the real sandbox page from `file://`, as a phone does. Close it when done. */
export async function openSandbox(options: SandboxOptions = {}): Promise<Sandbox> {
  if (!options.folder) await buildDist();
  const url = pathToFileURL(join(options.folder ?? DIST, "sandbox.html")).href;
  const runner = new SandboxRunner({
    post: (text) => engine.post(text),
    reload: () => void engine.open(url).catch(() => runner.frameLost()),
  });
  const engine = await launchEngine(options.engine ?? "chromium", {
    timeZone: options.timeZone,
    baselineOnly: options.baselineOnly,
    onLost: () => runner.frameLost(),
    onMessage(text, pageMs) {
      options.onMessage?.(text, pageMs);
      runner.receive(text);
    },
  });
  await engine.open(url);
  return {
    runner,
    close() {
      runner.frameLost();
      return engine.close();
    },
  };
}
