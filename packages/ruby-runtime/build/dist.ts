import { createHash } from "node:crypto";
import { existsSync, globSync, mkdirSync, readFileSync, renameSync, writeFileSync } from "node:fs";
import { join } from "node:path";

const PACKAGE = join(import.meta.dirname, "..");
export const DIST = join(PACKAGE, "dist");

const SHARED_SOURCES = ["package.json", "src/limits.ts", "sandbox/host-calls.ts"];
const OUTPUTS = [
  {
    name: "ruby.wasm",
    sources: ["build/wasm/**/*.{ts,wat}", "sandbox/worker/vm.ts", "sandbox/ruby/**/*.rb"],
    make: async () => (await import("./wasm/index.ts")).buildWasm(),
  },
  {
    name: "sandbox.html",
    sources: ["build/page.ts", "src/**/*.ts", "sandbox/**/*.{ts,rb,html}"],
    make: async () => (await import("./page.ts")).buildPage(),
  },
];

/** Brings dist/ up to date. Builds may overlap: each publishes a whole file by renaming. */
export async function buildDist(): Promise<void> {
  mkdirSync(DIST, { recursive: true });
  for (const { name, sources, make } of OUTPUTS) {
    const paths = globSync([...SHARED_SOURCES, ...sources], { cwd: PACKAGE }).sort();
    const stamp = hash(paths.flatMap((path) => [path, readFileSync(join(PACKAGE, path))]));
    const stampName = `.${name}.stamp`;
    const built = [name, stampName, "version.json"].every((file) => existsSync(join(DIST, file)));
    if (built && read(stampName).toString() === stamp) continue;
    publish(name, await make());
    const present = OUTPUTS.filter((output) => existsSync(join(DIST, output.name)));
    const version = hash(present.map((output) => read(output.name)));
    publish("version.json", `${JSON.stringify({ version })}\n`);
    publish(stampName, stamp);
  }
}

const read = (name: string) => readFileSync(join(DIST, name));

function hash(parts: (string | Buffer)[]): string {
  const digest = createHash("sha256");
  for (const part of parts) digest.update(part);
  return digest.digest("hex").slice(0, 16);
}

function publish(name: string, contents: string | Buffer): void {
  const draft = join(DIST, `.${name}.${process.pid}.draft`);
  writeFileSync(draft, contents);
  renameSync(draft, join(DIST, name));
}
