import { zipSync } from "fflate";

import { packGems } from "../../packages/ruby-runtime/test/packed-gems.ts";
import { expect, type App } from "./app.ts";
import { importFiles, row } from "./files.ts";

/** Imports the files as a ZIP, and extracts it into a folder of that name. */
export async function importProject(app: App, name: string, texts: Record<string, string>) {
  const files = Object.entries(texts).map(([path, text]) => [path, Buffer.from(text)]);
  await importFiles(app, { [`${name}.zip`]: zipSync(Object.fromEntries(files)) });
  await row(app, `${name}.zip`).click();
  await app.button("Extract").click();
  await row(app, name).waitFor();
}

/** Taps each name of a path in Files. */
export async function openPath(app: App, path: string) {
  for (const name of path.split("/")) await row(app, name).click();
}

/** Each gem must come after those that it needs. */
export async function installGems(app: App, names: string[]) {
  const gems = packGems(names).map(({ fullName, bytes }) => [`${fullName}.gem`, bytes] as const);
  await importFiles(app, Object.fromEntries(gems));
  for (const [fileName] of gems) {
    await row(app, fileName).click();
    await app.button("Install").click();
    await expect(app.page.getByRole("dialog")).toHaveCount(0);
  }
}
