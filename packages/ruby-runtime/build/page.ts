import { createHash } from "node:crypto";
import { join } from "node:path";

import { build, type Rolldown } from "vite";
import { viteSingleFile } from "vite-plugin-singlefile";

/** The sandbox page as one file, with a policy that allows only its own script. */
export async function buildPage(): Promise<string> {
  const { output } = (await build({
    root: join(import.meta.dirname, "../sandbox"),
    configFile: false,
    logLevel: "silent",
    plugins: [viteSingleFile()],
    build: { write: false, modulePreload: false, target: ["chrome90", "safari16"] },
  })) as Rolldown.RolldownOutput;
  const page = output.find((file) => file.fileName === "index.html");
  const html = page?.type === "asset" ? String(page.source) : "";
  const script = /<script[^>]*>(.*)<\/script>/s.exec(html)?.[1];
  if (!script) throw new Error("Vite did not produce a page with an inline script");
  return html.replace("SCRIPT_HASH", createHash("sha256").update(script).digest("base64"));
}
