import { readFile } from "node:fs/promises";

import { expect, type App } from "./app.ts";

export const sheet = (app: App) => app.page.getByRole("dialog").last();

export const row = (app: App, name: string) =>
  app.part("file-row").filter({ has: app.page.getByText(name, { exact: true }) });

/** The names in the list, from the top. The list recycles its rows, so their place decides. */
const listedNames = (app: App) =>
  app.part("file-row").evaluateAll((rows) =>
    rows
      .map((row) => ({
        top: row.getBoundingClientRect().top,
        text: (row as HTMLElement).innerText,
      }))
      .filter(({ top }) => top > 0)
      .sort((a, b) => a.top - b.top)
      .map(({ text }) => text.split("\n")[0]),
  );

export const expectNames = (app: App, names: string[]) =>
  expect.poll(() => listedNames(app)).toEqual(names);

/** Imports through the document picker into the folder that Files shows. */
export async function importFiles(app: App, files: Record<string, string | Uint8Array>) {
  await app.button("Import").click();
  const chooser = app.page.waitForEvent("filechooser");
  await app.button("Choose files").click();
  await (
    await chooser
  ).setFiles(
    Object.entries(files).map(([name, bytes]) => ({
      name,
      mimeType: "",
      buffer: Buffer.from(bytes),
    })),
  );
  await expect(app.text(/^Imported /)).toBeVisible();
}

/** Chooses from a file's actions. */
export async function act(app: App, name: string, action: string) {
  await app.button(`Actions for ${name}`).click();
  await sheet(app).getByRole("button", { name: action, exact: true }).click();
}

/** Types into the open sheet's name field and submits it. */
export async function submitName(app: App, name: string) {
  await app.part("file-name-input").fill(name);
  await app.part("file-name-input").press("Enter");
}

export async function newFolder(app: App, name: string) {
  await app.button("New folder").click();
  await submitName(app, name);
  await expect(app.page.getByRole("dialog")).toHaveCount(0);
}

/** What the browser downloads when this button is pressed. */
export async function downloadFrom(app: App, button: string) {
  const started = app.page.waitForEvent("download");
  await app.button(button).click();
  const download = await started;
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

/** A listed file's bytes, by sharing it. */
export async function bytesOf(app: App, name: string): Promise<Buffer> {
  await act(app, name, "Share");
  return (await downloadFrom(app, "Share file")).bytes;
}
