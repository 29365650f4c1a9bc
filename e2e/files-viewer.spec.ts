import { expect, test, type App } from "./support/app.ts";
import { downloadFrom, importFiles, row } from "./support/files.ts";
import { browserSamples, svg, wav } from "./support/samples.ts";

async function view(app: App, name: string, check: () => Promise<unknown>) {
  await row(app, name).click();
  await check();
  await app.button("Back").click();
}

test("pictures, PDFs, sound and video open in the Viewer", async ({ app, page }) => {
  const { png, pdf, webm } = await browserSamples(page);
  const files = {
    "50% #1?.png": png,
    "b.svg": svg,
    "c.pdf": pdf,
    "d.webm": webm,
    "e.wav": wav(40),
  };
  await importFiles(app, files);
  for (const name of ["50% #1?.png", "b.svg"]) {
    await view(app, name, () =>
      expect(page.getByAltText(name)).toHaveJSProperty("naturalWidth", 300),
    );
  }
  // Playwright's headless shell has no PDF viewer, and then the app says so.
  const hasViewer = await page.evaluate(() => navigator.pdfViewerEnabled);
  const pdfShown = hasViewer
    ? page.getByTitle("c.pdf")
    : app.text("This browser has no PDF viewer.");
  await view(app, "c.pdf", () => expect(pdfShown).toBeVisible());
  await view(app, "d.webm", () =>
    expect(page.locator("video")).toHaveJSProperty("videoWidth", 300),
  );
  await view(app, "e.wav", async () => {
    await expect(app.text("0:40")).toBeVisible();
    await app.button("Forward 15 seconds").click();
    await expect(app.text("0:15")).toBeVisible();
    await app.button("Play").click();
    await expect(app.text(/^0:(1[6-9]|2\d)$/)).toBeVisible();
    await app.button("Pause").click();
    await expect(app.button("Play")).toBeVisible();
  });
});

test("a damaged file gets a message", async ({ app }) => {
  const names = ["a.png", "b.pdf", "c.mp4", "d.mp3"];
  const latin1 = Buffer.from("café", "latin1");
  await importFiles(app, {
    ...Object.fromEntries(names.map((name) => [name, "junk"])),
    "e.md": latin1,
  });
  for (const name of names)
    await view(app, name, () => expect(app.text(/^It is damaged/)).toBeVisible());
  await view(app, "e.md", () => expect(app.text(/^This file is not UTF-8 text/)).toBeVisible());
});

test("text is previewed as text, and what has no preview can be shared", async ({ app }) => {
  await importFiles(app, {
    "app.conf": "a = 1",
    "notes.md": "\uFEFF<b>é</b>\r\n",
    "help.chm": "ITSF",
    "essay.doc": "x",
    "tool.exe": Uint8Array.of(0x4d, 0x5a, 0, 0xff),
  });
  await view(app, "app.conf", () => expect(app.part("text-preview")).toHaveText("a = 1"));
  for (const name of ["help.chm", "essay.doc", "tool.exe"]) {
    await view(app, name, async () => {
      await expect(app.text("Preview not supported, share to open")).toBeVisible();
      expect((await downloadFrom(app, "Share file")).name).toBe(name);
    });
  }
  await row(app, "notes.md").click();
  await expect(app.part("text-preview")).toHaveText("<b>é</b>");
  await app.button("Edit").click();
  await expect(app.part("editor-input")).toHaveValue("<b>é</b>\n");
});
