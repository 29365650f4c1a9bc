import { expect, test, type App } from "./support/app.ts";

const ABOVE_KEYBOARD = { width: 390, height: 508 };

const chip = (app: App, label: string) => app.part("completion-chip").and(app.button(label));
const symbolKey = (app: App, middle: string) =>
  app.page
    .getByRole("toolbar", { name: "Symbols" })
    .getByRole("button", { name: middle, exact: true })
    .first();

/** A real touch that comes down on a five-way key, moves and lifts. */
async function flick(app: App, middle: string, dx: number, dy: number) {
  const box = await symbolKey(app, middle).evaluate((key) => key.getBoundingClientRect().toJSON());
  const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
  const browser = await app.page.context().newCDPSession(app.page);
  await browser.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints: [{ x, y }] });
  await browser.send("Input.dispatchTouchEvent", {
    type: "touchMove",
    touchPoints: [{ x: x + dx, y: y + dy }],
  });
  await browser.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
}

test.use({ viewport: ABOVE_KEYBOARD });

test("a symbol is a tap, a flick or a hold away, and the bars leave room for code", async ({
  app,
  page,
}) => {
  await app.newFile("a.rb");
  const input = app.part("editor-input");
  await symbolKey(app, "[").tap();
  await flick(app, ".", 16, -16);
  await flick(app, "=", -16, 16);
  await expect(input).toHaveValue("[2*]");

  const choices = page.getByRole("group", { name: "Choices" }).getByRole("button");
  await symbolKey(app, "_").hover();
  await page.mouse.down();
  await expect(choices).toHaveText(["7", "@", "_", "8", "$"]);
  await page.mouse.up();
  await app.button("8").click();
  await expect(input).toBeFocused();
  // A keyboard or a screen reader reaches the same choices.
  await symbolKey(app, ":").press("Enter");
  await app.button("0").press("Enter");
  await expect(input).toHaveValue("[2*80]");
  await expect(choices).toHaveCount(0);

  await input.fill(Array.from({ length: 14 }, (_, row) => `${row + 1}`).join("\n"));
  for (const [width, height, lines] of [
    [390, 508, 14],
    [320, 508, 14],
    [844, 200, 4],
  ]) {
    await page.setViewportSize({ width, height });
    await input.press("Control+Home");
    for (const line of [0, lines - 1])
      await expect(app.part("code-row").nth(line)).toBeInViewport({ ratio: 0.99 });
    for (const key of ["Cursor left", "Cursor right", "Undo", "#", "|", "["])
      await expect(app.button(key)).toBeInViewport({ ratio: 1 });
  }
});

test("chips know the project's classes, and keep still under a finger", async ({ app, page }) => {
  await app.saveFile("game.rb", "class Game\n  def play(rounds) = rounds\nend");
  await app.newFile("main.rb");
  await app.part("editor-input").pressSequentially('require_relative "');
  await chip(app, "game").tap();
  await page.keyboard.type("\nturns = 3\npu");
  await chip(app, "puts").tap();
  await page.keyboard.type(" Game.new.");
  await chip(app, "play()").tap();
  await expect(app.part("editor-hint")).toHaveText("play(rounds)");

  await page.keyboard.type("t");
  await expect(chip(app, "true")).toBeVisible();
  await chip(app, "turns").hover();
  await page.mouse.down();
  await page.keyboard.type("ur");
  await page.evaluate(
    () => new Promise((done) => requestAnimationFrame(() => setTimeout(done, 50))),
  );
  await expect(chip(app, "true")).toBeVisible();
  await page.mouse.up();
  await expect(app.part("editor-input")).toHaveValue(
    'require_relative "game"\nturns = 3\nputs Game.new.play(turns)',
  );
});
