import { expect, test } from "./support/app.ts";
import { bytesOf, importFiles, row } from "./support/files.ts";

test("a failed save says so, and the text stays unsaved until one works", async ({ app, page }) => {
  await app.newFile("a.rb", "puts 1");
  await page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = () => {
      IDBObjectStore.prototype.put = put;
      throw new DOMException("The disk is full", "QuotaExceededError");
    };
  });
  await app.button("Save").click();
  await expect(app.text("Could not save")).toBeVisible();
  await expect(app.text(/· unsaved$/)).toBeVisible();
  await app.button("Back").click();
  await app.answer("Save");
  expect(String(await bytesOf(app, "a.rb"))).toBe("puts 1");
});

test("a file over 2 MB is refused with the reason", async ({ app }) => {
  await importFiles(app, { "big.rb": "puts 1\n".repeat(300_000) });
  await row(app, "big.rb").click();
  await expect(app.text(/over 2 MB/)).toBeVisible();
  await expect(app.part("editor-input")).toHaveCount(0);
});

test("a selection runs alone, shows its value, and its error names the file's own line", async ({
  app,
}) => {
  await app.newFile("a.rb", 'puts "not this"\n6 * 7\n1 / 0\n');
  const tapLineNumber = (line: number) =>
    app.part("editor-scroll").tap({ position: { x: 10, y: line * 18 } });
  await app.button("Run selection").click();
  await expect(app.text("Select code first")).toBeVisible();
  await tapLineNumber(2);
  await app.button("Run selection").click();
  await expect(app.part("console-output")).toHaveText("=> 42");
  await tapLineNumber(3);
  await app.button("Run selection").click();
  await app.button("Line 3").click();
  await expect(app.part("editor-place")).toHaveText("Ln 3, Col 1");
});

test("a missing end leads to its block, not only to the foot of the file", async ({ app }) => {
  await app.run("a.rb", "def a\n  if 1\n    2\nend\n\nputs a\nputs a\n");
  await app.button("Check if on line 2").click();
  await expect(app.part("editor-place")).toHaveText("Ln 2, Col 3");
  await expect(app.button("Line 7")).toBeVisible();
});

test("curly quotes that break a run are mended from the console", async ({ app }) => {
  await importFiles(app, { "a.rb": "puts “Hi there”" });
  await row(app, "a.rb").click();
  await app.button("Run").click();
  await app.button("Fix pasted code").click();
  await app.button("Run again").click();
  await expect(app.part("console-output")).toHaveText("Hi there");
});

test("tabs keep each file's caret and history, and leave room for code", async ({ app, page }) => {
  await importFiles(app, { "a.rb": "one", "b.rb": 'File.write("a.rb", "two")' });
  await row(app, "b.rb").click();
  await app.button("Back").click();
  await row(app, "a.rb").click();
  await app.part("editor-input").pressSequentially("x ");
  await app.tab("b.rb").click();
  await expect(app.part("editor-input")).toHaveValue(/^File/);
  await expect(app.part("editor-input")).toBeFocused();
  for (const [width, height, lines] of [
    [844, 200, 4],
    [390, 508, 14],
  ]) {
    await page.setViewportSize({ width, height });
    await expect
      .poll(async () => (await app.part("editor-scroll").boundingBox())!.height)
      .toBeGreaterThan(lines * 18);
  }

  await app.button("Run").click();
  await app.expectState("Finished");
  await app.tab("a.rb").click();
  await expect(app.text(/^This file changed/)).toBeVisible();
  await app.expectState("Finished");
  await app.part("editor-input").pressSequentially("y");
  await expect(app.part("editor-input")).toHaveValue("x yone");
  await page.keyboard.press("Control+z");
  await app.button("Close a.rb").click();
  await app.answer("Save");
  await app.answer("Keep both");
  await expect(app.tab("b.rb")).toHaveCount(0);
  await app.button("Back").click();
  expect(String(await bytesOf(app, "a.rb"))).toBe("x one");
  expect(String(await bytesOf(app, "a 2.rb"))).toBe("two");
});
