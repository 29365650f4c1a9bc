import type { Locator, Page } from "@playwright/test";
import axe from "axe-core";

import { expect, test } from "./support/app.ts";
import { act, row } from "./support/files.ts";

// Text is measured at its final colour, so nothing may still be fading in.
test.use({ contextOptions: { reducedMotion: "reduce" } });

async function expectNothingSerious(page: Page, screen: string, landmark: Locator) {
  await expect(landmark.first(), screen).toBeInViewport();
  const { violations } = await page.evaluate<axe.AxeResults>("axe.run({ iframes: false })");
  const serious = violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
  expect.soft(serious, screen).toEqual([]);
}

test("axe finds nothing serious on any screen", async ({ app, page }) => {
  await page.evaluate(axe.source);
  const check = (screen: string, landmark: Locator) => expectNothingSerious(page, screen, landmark);
  for (const [tab, landmark] of [
    ["Learn", app.part("lesson-row")],
    ["Browser", app.part("address-input")],
    ["Settings", app.button("Increase counter")],
    ["Files", app.button("New file")],
  ] as const) {
    await app.tab(tab).click();
    await landmark.first().hover();
    await check(tab, landmark);
  }
  await app.button("New file").click();
  await check("Template picker", app.button("Close"));
  await app.button("Close").click();
  await expect(page.getByRole("dialog")).toHaveCount(0);
  await app.newFile("a.rb", 'name = gets\nputs "Hi " + 1');
  await app.button("Search").click();
  await check("Editor", app.part("search-input"));
  await app.button("Run").click();
  await app.expectState("Waiting for input");
  await check("Console", app.part("console-input"));
  await app.enter("Ada");
  await app.expectState("Error");
  await check("Console with an error", app.part("console-report"));
  await app.button("Back").click();
  await check("Question", page.getByRole("alertdialog"));
  await app.answer("Save");
  await check("Files with a file", row(app, "a.rb"));
  await act(app, "a.rb", "QR");
  await check("QR", app.part("qr-code"));
  await app.button("Back").click();
  await app.tab("Learn").click();
  await app.part("lesson-row").first().click();
  await check("Lesson", app.button(/^Next lesson/));
});
