import type { App } from "./support/app.ts";
import { heading } from "./support/settings.ts";
import { expect, shownPage, tapInPage, test } from "./support/site.ts";

async function openLesson(app: App, title: string) {
  await app.tab("Learn").click();
  await app.part("lesson-row").filter({ hasText: title }).click();
  await expect(shownPage(app).getByRole("heading", { level: 1 })).toHaveText(title);
}

const tap = (app: App, name: string, example = 0) =>
  tapInPage(shownPage(app).getByRole("button", { name, exact: true }).nth(example));

test("an example runs and reads input", async ({ app }) => {
  await openLesson(app, "Asking questions");
  await tap(app, "Run", 1);
  await app.enter("50");
  await app.expectState("Finished");
  await expect(app.part("console-output")).toContainText(/5050\s*100/);
  await expect(shownPage(app).locator("pre").nth(1)).toBeInViewport();
});

test("Copy to new file opens the code in the Editor, and never replaces a file", async ({
  app,
}) => {
  await openLesson(app, "Hello, Ruby");
  for (const name of ["hello.rb", "hello 2.rb"]) {
    await tap(app, "Copy to new file");
    await expect(heading(app, name)).toBeVisible();
    await expect(app.part("editor-input")).toHaveValue('puts "Hello, world!"\n');
    await app.button("Back").click();
  }
});

test("a lesson opens offline, in the code colours and the bundled font", async ({ app }) => {
  // The browser build needs its server until Ruby has loaded.
  await app.newFile("a.rb", undefined, "Hello world");
  await app.button("Run").click();
  await app.expectState("Finished");
  await app.button("Back").click();
  await app.page.context().setOffline(true);
  await openLesson(app, "Hello, Ruby");
  await tap(app, "Run");
  await expect(app.part("console-output")).toHaveText("Hello, world!");
  const string = shownPage(app).locator(".string").first();
  await expect(string).toHaveCSS("color", "rgb(147, 225, 182)");
  const fonts = await string.evaluate(async () =>
    [...(await document.fonts.ready)].map((font) => font.status),
  );
  expect(fonts).toEqual(["loaded"]);
});

test("Next lesson leads through the whole course, and no code is wider than a small phone", async ({
  app,
}) => {
  await app.page.setViewportSize({ width: 360, height: 640 });
  await app.tab("Learn").click();
  await expect(app.part("lesson-row").first()).toBeVisible();
  const titles = (await app.part("lesson-row").allInnerTexts()).map((row) => row.split("\n")[0]);
  await app.part("lesson-row").first().click();
  for (const title of titles) {
    await expect(shownPage(app).getByRole("heading", { level: 1 })).toHaveText(title);
    const tooWide = await shownPage(app)
      .locator("html, pre")
      .evaluateAll((boxes) => boxes.filter((box) => box.scrollWidth > box.clientWidth).length);
    expect(tooWide, title).toBe(0);
    if (title !== titles.at(-1)) await app.button(/^Next lesson/).click();
  }
  await expect(app.button(/^Next lesson/)).toBeHidden();
  await app.button("Back").click();
  await expect(app.part("lesson-row").last()).toContainText("Last read");
});

test("a lesson can be shared, also as a QR code", async ({ app }) => {
  await openLesson(app, "A to-do list");
  await app.button("QR").click();
  await expect(app.part("qr-code")).toBeVisible();
  await app.button("Back").click();
  await app.button("Share").click();
  await expect(app.text("Share to-do-list.md")).toBeVisible();
});

test("an unknown lesson or page says so", async ({ app }) => {
  await app.page.goto("/lesson?id=none");
  await expect(app.text("There is no such lesson")).toBeVisible();
  await app.page.goto("/page?id=none");
  await expect(app.text("This is no longer here")).toBeVisible();
});
