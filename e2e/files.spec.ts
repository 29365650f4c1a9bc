import { zipSync } from "fflate";

import { expect, test } from "./support/app.ts";
import {
  act,
  bytesOf,
  expectNames,
  importFiles,
  newFolder,
  row,
  sheet,
  submitName,
} from "./support/files.ts";

test("a new file's name is checked, and gets .rb when it has no extension", async ({ app }) => {
  await importFiles(app, { "Café.rb": "" });
  await app.button("New file").click();
  for (const [name, reason] of [
    ["", "Enter a name"],
    ["a/b", "A name cannot contain / \\ or :"],
    [".a", "A name cannot start with a dot"],
    ["CAFE\u0301", "Café.rb already exists here"],
  ]) {
    await submitName(app, name);
    await expect(sheet(app).getByRole("alert")).toHaveText(reason);
    await expect(app.part("file-name-input")).toHaveValue(name);
  }
  await submitName(app, "50% #1? 😀");
  await expect(app.part("editor-input")).toBeVisible();
  await app.button("Back").click();
  await expectNames(app, ["50% #1? 😀.rb", "Café.rb"]);
});

test("a marked file is a template, through a rename, a move and a restart", async ({
  app,
  page,
}) => {
  await importFiles(app, { "start.rb": "# mine\n" });
  await newFolder(app, "Kit");
  await app.button("Actions for start.rb").click();
  await app.toggle("Template").click();
  await app.toggle("On watch").click();
  await app.button("Rename").click();
  await submitName(app, "START");
  await act(app, "START.rb", "Move");
  await sheet(app).getByRole("button", { name: "Kit" }).click();
  await app.button("Move here").click();
  await expectNames(app, ["Kit"]);

  await page.reload();
  await row(app, "Kit").click();
  await expect(row(app, "START.rb")).toContainText(/7 B · Today .*Template.*On watch/);
  await app.button("Back").click();
  await app.newFile("b.rb", undefined, "START.rb");
  await expect(app.part("editor-input")).toHaveValue("# mine\n");
});

test("a new file takes its template's extension, and Ruby's other names open in the editor", async ({
  app,
}) => {
  await importFiles(app, {
    "page.html": "<p>",
    Gemfile: "gem",
    "big.html": "\n".repeat(2.4e6),
    "wide.html": " ".repeat(60_000),
  });
  await app.button("Actions for page.html").click();
  await app.toggle("Template").click();
  await app.button("Close").click();
  await app.button("New file").click();
  await sheet(app).getByRole("button", { name: "page.html" }).click();
  await submitName(app, "page2");
  await expect(app.part("editor-input")).toHaveValue("<p>");
  await app.button("Back").click();
  await expectNames(app, ["big.html", "Gemfile", "page.html", "page2.html", "wide.html"]);
  await row(app, "Gemfile").click();
  await expect(app.part("editor-input")).toHaveValue("gem");
  for (const tooMuchToEdit of ["big.html", "wide.html"]) {
    await app.button("Back").click();
    await row(app, tooMuchToEdit).click();
    await expect(app.button("More")).toBeVisible();
    await expect(app.button("Edit")).toBeHidden();
  }
});

test("folders rename with their contents, refuse a clash, and count before deleting", async ({
  app,
  page,
}) => {
  await importFiles(app, { "a.rb": "outer" });
  await newFolder(app, "lib");
  await row(app, "lib").click();
  await expect(app.text("This folder is empty")).toBeVisible();
  await newFolder(app, "inner");
  await importFiles(app, { "A.rb": "inner", "b.rb": "" });
  await app.button("Back").click();

  await act(app, "lib", "Rename");
  await submitName(app, "Lib");
  await act(app, "a.rb", "Move");
  await sheet(app).getByRole("button", { name: "Lib" }).click();
  await app.button("Move here").click();
  await expect(sheet(app).getByRole("alert")).toHaveText("A.rb already exists here");

  await page.reload();
  await row(app, "Lib").click();
  expect(`${await bytesOf(app, "A.rb")}`).toBe("inner");
  await app.button("Back").click();
  await act(app, "Lib", "Delete");
  await expect(app.text(/^The 2 files and 1 folder inside will be deleted too/)).toBeVisible();
  await app.answer("Cancel");
  await expectNames(app, ["Lib", "a.rb"]);
  await act(app, "Lib", "Delete");
  await app.answer("Delete");
  await expectNames(app, ["a.rb"]);
  await page.reload();
  await expectNames(app, ["a.rb"]);
});

test("the list sorts by name or date, and is rebuilt when its records are lost", async ({
  app,
  page,
}) => {
  await importFiles(app, { "f2.rb": "" });
  await importFiles(app, { "f10.rb": "" });
  await expectNames(app, ["f2.rb", "f10.rb"]);
  await app.button(/Sort by date/).click();
  await page.reload();
  await expectNames(app, ["f10.rb", "f2.rb"]);
  await page.evaluate(() => localStorage.clear());
  await page.reload();
  await expectNames(app, ["f2.rb", "f10.rb"]);
});

test("import keeps the bytes, and both files on a clash", async ({ app }) => {
  const bytes = Uint8Array.from({ length: 256 }, (_, byte) => byte);
  await importFiles(app, { "data.bin": "first" });
  await importFiles(app, { "DATA.bin": bytes });
  await expectNames(app, ["DATA 2.bin", "data.bin"]);
  expect(await bytesOf(app, "DATA 2.bin")).toEqual(Buffer.from(bytes));
  expect(`${await bytesOf(app, "data.bin")}`).toBe("first");
});

test("import from the clipboard", async ({ app, page, context }) => {
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  await page.evaluate(() => navigator.clipboard.writeText(""));
  await app.button("Import").click();
  await app.button("Paste from clipboard").click();
  await expect(app.text(/^The clipboard has no text/)).toBeVisible();
  await page.evaluate(() => navigator.clipboard.writeText("puts 'é'\n"));
  await app.button("Paste from clipboard").click();
  await app.button("Create").click();
  expect(`${await bytesOf(app, "pasted.rb")}`).toBe("puts 'é'\n");
});

test("a script with a BOM, CRLF and no final newline is shared and saved as it came", async ({
  app,
  page,
}) => {
  const saved = '\uFEFFname = "Zoë"\r\nputs name.length';
  await importFiles(app, { "A.RB": saved });
  await row(app, "A.RB").click();
  await expect(app.part("editor-input")).toHaveValue('name = "Zoë"\nputs name.length');
  await app.part("editor-input").press("Control+End");
  await page.keyboard.type("*7");
  await page.goto("/files");
  await expect(row(app, "A.RB")).toContainText("Unsaved");
  expect(await bytesOf(app, "A.RB")).toEqual(Buffer.from(`${saved}*7`));
  await row(app, "A.RB").click();
  await app.button("Save").click();
  await app.button("Run").click();
  await app.expectState("Finished", 60_000);
  await expect(app.part("console-output")).toHaveText("21");
  await page.goto("/files");
  expect(await bytesOf(app, "A.RB")).toEqual(Buffer.from(`${saved}*7`));
});

test("a sheet that is left before it has slid in does not stay behind", async ({ app, page }) => {
  await importFiles(app, { "a.rb": "p 1" });
  await app.button("Actions for a.rb").evaluate((button: HTMLElement) => {
    new MutationObserver((_changes, observer) => {
      const choices = [...document.querySelectorAll<HTMLElement>("[role=dialog] button")];
      const qr = choices.find(({ textContent }) => textContent === "QR");
      if (qr) observer.disconnect();
      qr?.click();
    }).observe(document.body, { childList: true, subtree: true });
    button.click();
  });
  await expect(app.part("qr-code")).toBeVisible();
  await expect(page.getByRole("dialog")).toHaveCount(0);
});

test("among many folders the list keeps its place, and a sheet's main button stays in view", async ({
  app,
  page,
}) => {
  const folders = Array.from({ length: 40 }, (_, at) => [`f${at + 1}/`, new Uint8Array()]);
  await importFiles(app, {
    "many.zip": zipSync({ ...Object.fromEntries(folders), "z.rb": new Uint8Array() }),
  });
  await row(app, "many.zip").click();
  await app.button("Extract").click();
  await row(app, "many").click();
  await row(app, "f3").hover();
  await page.mouse.wheel(0, 5000);
  await row(app, "f38").click();
  await app.button("Back").click();
  await expect(row(app, "f38")).toBeInViewport();
  await row(app, "z.rb").click();
  await app.part("editor-input").fill("p 1");
  await app.button("Save").click();
  await app.button("Back").click();
  await expect(row(app, "z.rb")).toBeInViewport();

  await act(app, "f39", "Move");
  await sheet(app).getByRole("button", { name: "f38" }).click();
  await app.button("Up to many").click();
  await expect(sheet(app).getByRole("button", { name: "f38" })).toBeInViewport();
  await expect(app.button("Move here")).toBeInViewport({ ratio: 1 });
  await app.button("Close").click();

  await page.setViewportSize({ width: 844, height: 200 });
  await app.button("New file").click();
  await expect(app.button("Create")).toBeInViewport({ ratio: 1 });
});
