import { createHash } from "node:crypto";
import { cpSync, existsSync, globSync, readFileSync, statSync, writeFileSync } from "node:fs";
import { basename, join } from "node:path";

import { app, execute, root } from "./shell.ts";

export const webFolder = join(app, "dist/web");
const stamp = join(app, "dist/web.stamp");

const INPUTS = [
  "pnpm-lock.yaml",
  "apps/mobile/*.{js,ts,json}",
  "apps/mobile/{src,assets,public}/**/*",
  "packages/*/src/**/*",
  "packages/ruby-runtime/dist/version.json",
];

function hashOfInputs(): string {
  const hash = createHash("sha256");
  for (const path of globSync(INPUTS, { cwd: root, exclude: ["**/*.d.ts"] }).sort()) {
    if (statSync(join(root, path)).isFile())
      hash.update(path).update(readFileSync(join(root, path)));
  }
  return hash.digest("hex");
}

/** Exports the browser build, unless the last one was made from the same sources. */
export async function buildWeb(): Promise<void> {
  const inputs = hashOfInputs();
  if (existsSync(webFolder) && existsSync(stamp) && readFileSync(stamp, "utf8") === inputs) return;
  await execute("expo", ["export", "--platform", "web", "--output-dir", webFolder], { cwd: app });
  // A copy of the page at each route lets a reload work on a server with no single-page fallback.
  for (const route of globSync("**/[a-z]*.tsx", { cwd: join(app, "src/app") })) {
    const name = basename(route, ".tsx");
    if (name !== "index")
      cpSync(join(webFolder, "index.html"), join(webFolder, name, "index.html"));
  }
  writeFileSync(stamp, inputs);
}
