import { expect, shownPage, test } from "./support/site.ts";

test("a lesson's task is tried, kept, checked and ticked, and leads to the next", async ({
  app,
  page,
}) => {
  const row = (title: string) => app.part("lesson-row").filter({ hasText: title });
  const editor = app.part("editor-input");
  const verdict = app.part("check-result");
  await app.tab("Learn").click();
  await row("Asking questions").click();
  await app.button("Try it").dblclick();
  await expect(app.button(/^Ask for a restaurant bill/)).toBeVisible();
  await expect(app.button("Show solution")).toBeHidden();

  await editor.fill("puts gets.to_i / gets.to_i");
  await app.button("Check").dblclick();
  await expect(verdict).toHaveText(/^Not yet\s*Input\s*50 ↵ 4\s*Expected\s*12\.5\s*Got\s*12$/);
  await app.button("Show solution").click();
  await expect(page.getByText("bill = gets.to_f")).toBeVisible();

  await page.reload();
  await expect(editor).toHaveValue("puts gets.to_i / gets.to_i");
  await editor.fill("loop {}");
  await app.button("Check").click();
  await app.button("Cancel").click();
  await editor.fill("puts gets.to_f / gets.to_i");
  await app.button("Check").click();
  await expect(verdict).toHaveText("Done");

  await app.button("Next lesson").click();
  await expect(shownPage(app).getByRole("heading", { level: 1 })).toHaveText("When it goes wrong");
  await page.goto("/learn");
  await expect(row("Asking questions").getByRole("img", { name: "Done" })).toBeVisible();
  await expect(page.getByRole("img", { name: "Done" })).toHaveCount(1);
  await app.tab("Files").click();
  await app.part("file-row").filter({ hasText: "Exercises" }).click();
  await expect(app.part("file-row")).toHaveText([/input\.rb/]);
});
