import { createHash } from "node:crypto";
import { join } from "node:path";

import { build, type Rolldown } from "vite";
import { viteSingleFile } from "vite-plugin-singlefile";

const SHARED = {
  root: join(import.meta.dirname, "../sandbox"),
  configFile: false,
  logLevel: "silent",
} as const;
const TARGET = ["chrome97", "safari16"];

/** The sandbox page as one file, with a policy that allows only its own script. */
export async function buildPage(): Promise<string> {
  const { output } = (await build({
    ...SHARED,
    plugins: [viteSingleFile()],
    build: { write: false, modulePreload: false, target: TARGET },
  })) as Rolldown.RolldownOutput;
  const page = output.find((file) => file.fileName === "index.html");
  const html = page?.type === "asset" ? String(page.source) : "";
  const script = /<script[^>]*>(.*)<\/script>/s.exec(html)?.[1];
  if (!script) throw new Error("Vite did not produce a page with an inline script");
  const parser = `<script type="text/plain" id="parser">${await buildParser()}</script>`;
  return html
    .replace("SCRIPT_HASH", createHash("sha256").update(script).digest("base64"))
    .replace(/<\/head>(?=\s*<\/html>\s*$)/, (headEnd) => parser + headEnd);
}

/** The script of the parser's worker, with Prism's wasm inside it. */
async function buildParser(): Promise<string> {
  const [{ output }] = (await build({
    ...SHARED,
    build: {
      write: false,
      // With TARGET, Vite turns private fields into WeakMaps, and Prism is several times slower.
      target: "es2022",
      lib: { entry: "parser/main.ts", formats: ["iife"], name: "parser" },
    },
  })) as Rolldown.RolldownOutput[];
  const { code } = output[0];
  if (/<\/script|<!--/i.test(code)) throw new Error("The parser's script cannot stand in a page");
  return code;
}
