import { expect, test, type App } from "./support/app.ts";
import { importFiles, row } from "./support/files.ts";
import { heading, listenToSpeech } from "./support/settings.ts";
import { shownPage } from "./support/site.ts";

const expectTabs = (app: App, names: string[]) =>
  expect(app.page.getByRole("tab")).toHaveText(names);

test.beforeEach(({ app }) => app.tab("Settings").click());

test("a finger drags a tab, and the page does not scroll instead", async ({ app, page }) => {
  await app.button("Move Settings").scrollIntoViewIfNeeded();
  await app.button("Move Files").hover();
  const { x, y } = (await app.button("Move Files").boundingBox())!;
  const screen = await page.context().newCDPSession(page);
  const touch = (type: "touchStart" | "touchMove", down: number) =>
    screen.send("Input.dispatchTouchEvent", {
      type,
      touchPoints: [{ x: x + 20, y: y + 20 + down }],
    });
  await touch("touchStart", 0);
  for (let down = 10; down <= 70; down += 10) await touch("touchMove", down);
  await screen.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
  await expectTabs(app, ["Learn", "Files", "Browser", "Settings"]);
});

test("tabs can be ordered without dragging", async ({ app }) => {
  await app.button("Move Settings").click();
  await expect(app.button("Move down")).toBeDisabled();
  await app.button("Move up").click();
  await app.button("Move up").click();
  await app.button("Close").click();
  await expectTabs(app, ["Files", "Settings", "Learn", "Browser"]);
  await app.tab("Files").click();
  await expect(heading(app, "Files")).toBeVisible();
});

test("Settings and one other tab cannot be hidden", async ({ app }) => {
  await expect(app.toggle("Settings")).toBeDisabled();
  await app.toggle("Files").click();
  await app.toggle("Learn").click();
  await expect(app.toggle("Browser")).toBeDisabled();
  await expectTabs(app, ["Browser", "Settings"]);
});

test("an HTML file opens while Browser is hidden", async ({ app }) => {
  await app.toggle("Browser").click();
  await app.tab("Files").click();
  await importFiles(app, { "notes.html": "<h1>My notes</h1>" });
  await app.text("notes.html").click();
  await expect(shownPage(app).getByText("My notes")).toBeVisible();
});

test("the execution voice speaks only while it is on", async ({ app, page }) => {
  const spoken = await listenToSpeech(page);
  const runScript = async (name: string, code: string, state: string) => {
    await app.tab("Files").click();
    await app.saveFile(name, code);
    await row(app, name).click();
    await app.button("Run").click();
    await app.expectState(state);
    await app.button("Back").click();
  };
  await runScript("quiet.rb", "1 / 0", "Error");
  await app.tab("Settings").click();
  await app.toggle("Execution voice").click();
  await runScript("a.rb", "puts 1", "Finished");
  await runScript("b.rb", "1 / 0", "Error");
  await expect.poll(() => spoken).toEqual(["Finished", "Error"]);
});

test("the counter goes below zero, is kept, and stops at its ends", async ({ app, page }) => {
  const count = app.part("counter-value");
  await app.button("Increase counter").click();
  for (let press = 0; press < 3; press++) await app.button("Decrease counter").click();
  await page.reload();
  await expect(count).toHaveText("-2");

  for (const [from, button, end] of [
    [99_998, "Increase counter", "99,999"],
    [-99_998, "Decrease counter", "-99,999"],
  ] as const) {
    await page.evaluate((value) => {
      const key = Object.keys(localStorage).find((name) => name.endsWith("counter"))!;
      localStorage.setItem(key, JSON.stringify({ version: 1, value: { value } }));
    }, from);
    await page.reload();
    await app.button(button).click();
    await expect(count).toHaveText(end);
    await expect(app.button(button)).toBeDisabled();
  }
  await app.button("Reset counter").click();
  await expect(count).toHaveText("0");
});

test("a computer has no light and no watch, and says so", async ({ app }) => {
  await app.toggle("Light").click();
  await expect(app.text(/^Light unavailable/)).toBeVisible();
  await expect(app.toggle("Light")).not.toBeChecked();
  await expect(app.text("No watch connected")).toBeVisible();
});

test("focus in a tab that is still sliding in does not leave it off centre", async ({
  app,
  page,
}) => {
  await app.tab("Files").click();
  await page.getByRole("tablist").evaluate((bar) => bar.previousElementSibling!.scrollTo(50, 0));
  await expect.poll(async () => (await app.button("New folder").boundingBox())?.x).toBe(16);
});
