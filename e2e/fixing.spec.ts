import { expect, test, type App } from "./support/app.ts";
import { controlsUnderInsets, holdPhone, NOTCHED } from "./support/notch.ts";

const input = (app: App) => app.part("editor-input");
const inSheet = (app: App, name: string) =>
  app.page.getByRole("dialog").getByRole("button", { name, exact: true });

test("a mistake shows at its cause, and is fixed, renamed and replaced", async ({ app, page }) => {
  await app.newFile("a.rb");
  await input(app).pressSequentially('n = 1\nif n > 1\np "n"\nelse if n\np n\nend');
  await expect(app.part("problem")).toContainText("write elsif");
  await expect(app.part("code-row").getByText("else", { exact: true })).toHaveCSS(
    "text-decoration-line",
    "underline",
  );
  await app.part("problem").click();
  await expect(app.part("editor-place")).toHaveText("Ln 4, Col 1");
  await app.button("Fix").dblclick();
  await expect(app.part("problem")).toHaveCount(0);
  await expect(input(app)).toHaveValue('n = 1\nif n > 1\n  p "n"\nelsif n\n  p n\nend');

  await page.keyboard.press("Control+Home");
  await app.button("Rename").click();
  await page.getByRole("textbox", { name: "New name" }).fill("end");
  await inSheet(app, "Rename").click();
  await expect(app.text("end already means something here.")).toBeVisible();
  await page.getByRole("textbox", { name: "New name" }).fill("age");
  await inSheet(app, "Rename").click();
  await expect(input(app)).toHaveValue('age = 1\nif age > 1\n  p "n"\nelsif age\n  p age\nend');

  await expect(input(app)).toBeFocused();
  await page.keyboard.press("Shift+End");
  await app.button("Duplicate").click();
  const before = 'age = 1\nage = 1\nif age > 1\n  p "n"\nelsif age\n  p age\nend';
  await expect(input(app)).toHaveValue(before);

  await app.button("Search").click();
  await app.part("search-input").fill("1");
  await app.part("replace-input").fill("$&");
  await app.button("Replace").click();
  await expect(app.text("2 of 2")).toBeVisible();
  await app.button("Replace all").click();
  await expect(input(app)).toHaveValue(before.split("1").join("$&"));
  await app.button("Close search").click();
  for (let step = 0; step < 2; step++) await app.button("Undo").click();
  await expect(input(app)).toHaveValue(before);
});

test("the hint line and a held chip explain a name, and the bars fit beside the console", async ({
  app,
  page,
}) => {
  await app.newFile("a.rb", "def greet(name) = name\n");
  await page.keyboard.type("greet(1");
  await app.part("editor-hint").filter({ hasText: "greet(name)" }).click();
  await expect(app.part("editor-place")).toHaveText("Ln 1, Col 1");

  await page.keyboard.press("Control+End");
  await page.keyboard.type('\n"a".upc');
  await app.button("upcase").click({ delay: 900 });
  await expect(page.getByRole("dialog")).toContainText("in capital letters");
  await inSheet(app, "Run").click();
  await expect(app.part("console-output")).toContainText('=> "RUBY"');
  await expect(input(app)).toHaveValue(/\.upc$/);

  const phone = { ...NOTCHED.landscape, size: { width: 568, height: 320 } };
  await holdPhone(page, phone);
  await expect(app.button("Search")).toHaveCount(0);
  await app.button("Editor options").click();
  await inSheet(app, "Search").click();
  await expect(page.getByRole("dialog")).toHaveCount(0);
  await expect(app.part("search-input")).toBeFocused();
  for (const name of ["Back", "Save", "Run", "Next match", "Replace all", "Close search"]) {
    await expect(app.button(name)).toBeInViewport({ ratio: 0.99 });
  }
  expect((await app.part("search-input").boundingBox())?.width).toBeGreaterThan(80);
  expect(await controlsUnderInsets(page, phone)).toEqual([]);
});
