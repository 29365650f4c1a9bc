import { createHash } from "node:crypto";
import { existsSync, globSync, readFileSync, rmSync, statSync, writeFileSync } from "node:fs";
import { basename, join } from "node:path";

import { app, execute, root, WORKERS } from "./shell.ts";
import { makeMovable, STAND_IN_PATH } from "./web-folder.ts";

export const webFolder = join(app, "dist/web");
const stamp = join(app, "dist/web.stamp");

const INPUTS = [
  "pnpm-lock.yaml",
  "scripts/web-*.ts",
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
  console.log("Building the app for a browser…");
  rmSync(stamp, { force: true });
  await execute(
    "expo",
    ["export", "--platform", "web", "--output-dir", webFolder, `--max-workers=${WORKERS}`],
    {
      cwd: app,
      env: { WEB_BASE_PATH: STAND_IN_PATH },
    },
  );
  const routes = globSync("**/[a-z]*.tsx", { cwd: join(app, "src/app") })
    .map((path) => basename(path, ".tsx"))
    .filter((name) => name !== "index");
  makeMovable(webFolder, routes);
  writeFileSync(stamp, inputs);
}
