import { globSync } from "node:fs";
import { join } from "node:path";

import { installChromium, installTestGems, installWebKit, installZbar } from "./install.ts";
import { serveWeb } from "./serve.ts";
import { app, execute, root, WORKERS } from "./shell.ts";
import { buildWeb } from "./web-build.ts";

const DEFAULT_PORT = 8081;

/** npm runs scripts in the root, and says here where the user was. */
const userFolder = process.env.INIT_CWD ?? process.cwd();

const expo = (...args: string[]) => execute("expo", args, { cwd: app });

async function start() {
  await buildWeb();
  // The browser keeps files per address, so the port changes only when it must.
  const wanted = Number(process.env.PORT ?? DEFAULT_PORT);
  const { url } = await serveWeb(wanted).catch(() => {
    console.log(`Port ${wanted} is in use. Files saved at that address do not show at this one.`);
    return serveWeb();
  });
  console.log(`Ruby Script Learning is at ${url}`);
}

async function installTestTools() {
  await installChromium();
  await installWebKit();
  await installZbar();
  await installTestGems();
}

async function checkSource() {
  await execute("oxlint", ["--deny-warnings"]);
  await execute("oxfmt", ["--check"]);
  const projects = "{apps/*,apps/mobile/pages,packages/*,scripts}/tsconfig.json";
  for (const project of globSync(projects, { cwd: root })) await execute("tsc", ["-p", project]);
}

async function test() {
  await checkSource();
  // Installing mostly waits for the network and the disk, so the build runs meanwhile.
  await Promise.all([installTestTools(), buildWeb()]);
  await execute("vitest", ["run", `--maxWorkers=${WORKERS}`]);
  await execute("jest", [], { cwd: app });
  await execute("playwright", ["test"]);
}

async function build() {
  await buildWeb();
  // Hermes's compiler ships for x64 only on Linux. A phone build compiles the bundle itself.
  const bytecode = process.platform === "linux" && process.arch !== "x64" ? ["--no-bytecode"] : [];
  await expo(
    "export",
    "-p",
    "ios",
    "-p",
    "android",
    "--output-dir",
    "dist/native",
    `--max-workers=${WORKERS}`,
    ...bytecode,
  );
}

async function bench(args: string[]) {
  await installChromium();
  await installWebKit();
  await build();
  const paths = globSync(["packages/*/bench/{index,console}.ts", "e2e/bench/*.ts"], {
    cwd: root,
  }).sort();
  const failed: string[] = [];
  for (const path of paths) {
    console.log(`\n# ${path}`);
    const options = path.startsWith("packages/ruby-editor") ? args : [];
    await execute("node", [join(root, path), ...options], { cwd: userFolder }).catch(() =>
      failed.push(path),
    );
  }
  if (failed.length > 0) throw new Error(`These benchmarks failed: ${failed.join(", ")}`);
}

async function ruby(args: string[]) {
  await (args.some((arg) => /^(--engine=)?webkit$/.test(arg))
    ? installWebKit()
    : installChromium());
  await execute("node", [join(root, "packages/ruby-runtime/cli/index.ts"), ...args], {
    cwd: userFolder,
  });
}

export const commands: Record<string, (args: string[]) => Promise<void>> = {
  start,
  test,
  build,
  bench,
  ruby,
  dev: (args) => expo("start", "--localhost", ...args),
  ios: (args) => expo("run:ios", ...args),
  android: (args) => expo("run:android", ...args),
};
