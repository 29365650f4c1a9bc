// The specification's twelve acceptance checks, on real Ruby.
import { act, downloadFrom, row } from "./support/files.ts";
import { decodeQr, scanQr } from "./support/qr.ts";
import { listenToSpeech } from "./support/settings.ts";
import { browseTo, expect, selectInPage, test } from "./support/site.ts";

test.use({ rubyLoads: "at launch" });

const NO_FILES = "No files yet — tap + to create your first script";

test("1. a fresh install has no files", async ({ app }) => {
  await app.tab("Files").click();
  await expect(app.text(NO_FILES)).toBeVisible();
  await expect(app.part("file-row")).toHaveCount(0);
});

test("2. a new file starts as its template, and is listed, also after a restart", async ({
  app,
  page,
}) => {
  await app.newFile("a.rb", undefined, "Hello world");
  await expect(app.part("editor-input")).toHaveValue(/^puts "Hello, world!"/);
  await app.button("Back").click();
  await expect(row(app, "a.rb")).toBeVisible();
  await page.reload();
  await expect(row(app, "a.rb")).toBeVisible();
});

test("3. Return indents after def, and end dedents", async ({ app }) => {
  await app.newFile("a.rb");
  const code = app.part("editor-input");
  await code.pressSequentially("def x\n");
  await expect(code).toHaveValue("def x\n  ");
  await code.pressSequentially("end");
  await expect(code).toHaveValue("def x\nend");
});

test("4. a script reads 21 and prints 42, asking nothing of another origin", async ({
  app,
  page,
  context,
}) => {
  const origins = new Set<string>();
  context.on("request", (request) => origins.add(new URL(request.url()).origin));
  await page.reload();
  await app.newFile("a.rb");
  await app.part("editor-input").pressSequentially("n = gets.to_i; puts n * 2");
  await app.button("Run").click();
  await app.enter("21");
  await app.expectState("Finished");
  await expect(app.part("console-output")).toHaveText("21 42");
  expect([...origins]).toEqual([new URL(page.url()).origin]);
});

test("5. an endless loop can be stopped, and otherwise ends after 30 s", async ({ app }) => {
  await app.run("a.rb", "loop {}");
  await expect(app.part("console-time")).toBeVisible();
  await app.button("Stop").click();
  await app.expectState("Stopped");
  await app.button("Run again").click();
  await app.expectState("Error", 60_000);
  await expect(app.part("console-report")).toContainText(/timed out.*30 s/i);
  await expect(app.part("console-time")).toHaveText(/^3\d\.\d s$/);
});

test("6. a block shifts right, and toggling its comment twice changes nothing", async ({ app }) => {
  await app.newFile("a.rb", "a\n  b\nc");
  const code = app.part("editor-input");
  await code.press("ControlOrMeta+a");
  await app.button("Shift right").click();
  await expect(code).toHaveValue("  a\n    b\n  c");
  await app.button("Toggle comment").click();
  await expect(code).toHaveValue(/^ *# +a\n *# +b\n *# +c$/);
  await app.button("Toggle comment").click();
  await expect(code).toHaveValue("  a\n    b\n  c");
});

test("7. search ignores case and wraps around", async ({ app }) => {
  await app.newFile("a.rb", "puts 1\nputs 2\nputs 3\n");
  await app.button("Search").click();
  await app.part("search-input").fill("PUTS");
  await expect(app.text("1 of 3")).toBeVisible();
  for (const place of ["2 of 3", "3 of 3", "1 of 3"]) {
    await app.button("Next match").click();
    await expect(app.text(place)).toBeVisible();
  }
});

test("8. text selected on a web page runs as Ruby", async ({ app, site }) => {
  await browseTo(app, site.serve("/", "<p>Try this:</p><pre>puts 1+1</pre>"));
  await selectInPage(app, "pre");
  await app.button("Run as Ruby").click();
  await expect(app.part("console-output")).toHaveText("2");
});

test("9. a long script is too long for a QR code, and a short one is drawn and shared", async ({
  app,
  page,
}) => {
  const script = (bytes: number) => "puts 1234\n".repeat(bytes / 10);
  await app.newFile("a.rb", script(3000));
  await app.button("QR").click();
  await expect(app.text("Too long for a QR code — share as file")).toBeVisible();
  await app.button("Back").click();
  await app.part("editor-input").fill(script(200));
  await app.button("QR").click();
  await expect.poll(() => scanQr(page)).toBe(script(200));
  expect(await decodeQr(page, (await downloadFrom(app, "Share")).bytes)).toBe(script(200));
});

test("10. hidden and reordered tabs stay so after a restart", async ({ app, page }) => {
  await app.tab("Settings").click();
  await app.toggle("Learn").click();
  await app.button("Move Files").scrollIntoViewIfNeeded();
  await app.button("Move Browser").hover();
  const handle = (await app.button("Move Browser").boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(handle.x + 20, handle.y - 110, { steps: 12 });
  await page.mouse.up();
  await expect(page.getByRole("tab")).toHaveText(["Browser", "Files", "Settings"]);
  await expect(app.tab("Settings")).toHaveAttribute("aria-selected", "true");
  await expect(page.getByRole("dialog")).toHaveCount(0);
  await page.goto("/");
  await expect(page.getByRole("tab")).toHaveText(["Browser", "Files", "Settings"]);
  await expect(app.tab("Browser")).toHaveAttribute("aria-selected", "true");
});

test("11. font size 24 enlarges the code, and the voice says Finished", async ({ app, page }) => {
  const spoken = await listenToSpeech(page);
  await app.tab("Settings").click();
  for (let size = 14; size < 24; size++) await app.button("Increase font size").click();
  await app.toggle("Execution voice").click();
  await app.tab("Files").click();
  await app.run("a.rb", "puts 1");
  await expect(app.part("editor-input")).toHaveCSS("font-size", "24px");
  await expect.poll(() => spoken).toEqual(["Finished"]);
});

test("12. deleting the only file empties the list, and offline the Browser says so", async ({
  app,
  context,
}) => {
  await app.run("a.rb", "puts 1");
  await app.expectState("Finished");
  await app.button("Save").click();
  await app.button("Back").click();
  await act(app, "a.rb", "Delete");
  await app.answer("Delete");
  await expect(app.text(NO_FILES)).toBeVisible();
  await context.setOffline(true);
  await app.tab("Browser").click();
  await expect(app.text("No connection")).toBeVisible();
  await expect(app.button("Save page")).toBeDisabled();
});
