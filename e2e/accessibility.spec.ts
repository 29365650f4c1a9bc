import type { Page } from "@playwright/test";
import axe from "axe-core";

import { expect, test } from "./support/app.ts";
import { act } from "./support/files.ts";

async function expectNothingSerious(page: Page, screen: string) {
  // Text is measured at its final colour, after the screen has slid in.
  await page.waitForTimeout(500);
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate<axe.AxeResults>("axe.run({ iframes: false })");
  const serious = violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
  expect.soft(serious, screen).toEqual([]);
}

test("axe finds nothing serious on any screen", async ({ app, page }) => {
  const check = (screen: string) => expectNothingSerious(page, screen);
  for (const tab of ["Learn", "Browser", "Settings", "Files"]) {
    await app.tab(tab).click();
    await check(tab);
  }
  await app.button("New file").click();
  await check("Template picker");
  await app.button("Close").click();
  await expect(page.getByRole("dialog")).toHaveCount(0);
  await app.newFile("a.rb", 'name = gets\nputs "Hi " + 1');
  await app.button("Search").click();
  await check("Editor");
  await app.button("Run").click();
  await app.expectState("Waiting for input");
  await check("Console");
  await app.enter("Ada");
  await app.expectState("Error");
  await check("Console with an error");
  await app.button("Back").click();
  await check("Question");
  await app.answer("Save");
  await check("Files with a file");
  await act(app, "a.rb", "QR");
  await check("QR");
  await app.button("Back").click();
  await app.tab("Learn").click();
  await app.part("lesson-row").first().click();
  await check("Lesson");
});
