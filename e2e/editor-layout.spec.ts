import { expect, LANDSCAPE, PORTRAIT, test, type App } from "./support/app.ts";
import { importFiles, row } from "./support/files.ts";

const input = (app: App) => app.part("editor-input");
const codeRow = (app: App, text: string) => app.part("code-row").filter({ hasText: text });
const scrollLeft = (app: App) => app.part("editor-scroll-x").evaluate((view) => view.scrollLeft);

async function open(app: App, name: string, text: string) {
  await importFiles(app, { [name]: text });
  await row(app, name).click();
}

async function withOptions(app: App, change: () => Promise<void>) {
  await app.button("Editor options").click();
  await change();
  await app.button("Close").click();
  await expect(app.page.getByRole("dialog")).toHaveCount(0);
}

/** The input itself says which of its text lies over the last four characters of a drawn row. */
const inputOver = (app: App, text: string) =>
  codeRow(app, text).evaluate((line) => {
    const last = line.lastChild as Text;
    const range = new Range();
    range.setStart(last, last.length - 4);
    range.setEnd(last, last.length - 3);
    const { left, top, height } = range.getBoundingClientRect();
    const caret = document.caretPositionFromPoint(left + 1, top + height / 2);
    return (caret?.offsetNode as HTMLTextAreaElement | undefined)?.value?.substr(caret!.offset, 4);
  });

/** Lines that a browser breaks at hyphens, tabs and wide glyphs, where no estimate would. */
const awkward = (count: number) =>
  Array.from(
    { length: count },
    (_, n) => `\tputs "😀 日本語 ${"well-known-".repeat(n % 9)}", n${n + 1}_`,
  ).join("\n");

test("rows, caret and numbers line up in 2,000 wrapped lines, at every size and after turning", async ({
  app,
  page,
}) => {
  await open(app, "a.rb", awkward(2000));
  await input(app).press("Control+End");
  const linesUp = async () => {
    await expect.poll(() => inputOver(app, "n2000_")).toBe("000_");
    const topOf = async (part: typeof number) => (await part.boundingBox())!.y;
    const number = app.text("2000");
    await expect
      .poll(async () => (await topOf(number)) - (await topOf(codeRow(app, "n2000_"))))
      .toBe(0);
  };
  let size = 14;
  for (const wanted of [10, 32]) {
    await withOptions(app, async () => {
      const step = app.button(`${wanted > size ? "Increase" : "Decrease"} font size`);
      await step.click({ clickCount: Math.abs(wanted - size) });
      size = wanted;
    });
    await linesUp();
  }
  await page.setViewportSize(LANDSCAPE);
  await linesUp();
  await expect(input(app)).toHaveCSS("font-size", "32px");
  expect(await scrollLeft(app)).toBe(0);
  expect(await app.part("code-row").count()).toBeLessThan(120);
  expect((await input(app).inputValue()).split("\n").length).toBeLessThan(250);
});

test("a tap far from the caret edits there, and the place outlasts a restart", async ({
  app,
  page,
}) => {
  await open(
    app,
    "a.rb",
    Array.from({ length: 2000 }, (_, n) => `${"word ".repeat(9)}n${n + 1}_`).join("\n"),
  );
  await app.part("editor-scroll").evaluate((view) => (view.scrollTop = 36_000));
  const box = (await codeRow(app, "n1006_").boundingBox())!;
  await page.touchscreen.tap(box.x + 250, box.y + box.height - 8);
  await page.keyboard.type("x");
  await app.button("Cursor up").click();
  await expect(app.part("editor-place")).toHaveText(/^Ln 1006, Col 1\d$/);
  await page.reload();
  await expect.poll(() => codeRow(app, "n1006_x").boundingBox()).toEqual(box);
});

test("an input that wraps differently is unwrapped, and the work stays in view", async ({
  app,
  page,
}) => {
  await open(app, "a.rb", `total_price = 1\n\nputs ${"1 + ".repeat(30)}total_price`);
  await page.addStyleTag({ content: "textarea { padding-right: 150px !important }" });
  await input(app).press("Control+End");
  await expect.poll(() => scrollLeft(app)).toBeGreaterThan(PORTRAIT.width);
  await page.keyboard.press("Enter");
  await expect.poll(() => scrollLeft(app)).toBe(0);

  await app.button("Search").click();
  await app.part("search-input").fill("total_price");
  for (const match of [1, 0, 1]) {
    await app.button("Next match").click();
    await expect(
      app.part("code-row").getByText("total_price", { exact: true }).nth(match),
    ).toBeInViewport({ ratio: 1 });
  }
  for (const line of [3, 2])
    await app.part("editor-scroll").tap({ position: { x: 10, y: line * 18 - 4 } });
  await expect.poll(() => scrollLeft(app)).toBe(0);
  await app.button("Close search").click();
  await expect(app.part("editor-place")).toHaveText("2 lines selected");
});

test("long paragraphs need no plain editor, and its search shows the match", async ({ app }) => {
  await open(app, "a.txt", `${`${"some words ".repeat(300)}\n`.repeat(20)}needle`);
  await input(app).focus();
  await app.page.keyboard.insertText("word ".repeat(200_000));
  await expect(app.text("A line can have up to 50,000 characters.")).toBeVisible();
  await expect(app.text("21 lines · saved")).toBeVisible();
  await withOptions(app, () => app.toggle("Plain editor").click());
  await app.button("Search").click();
  await app.part("search-input").fill("needle");
  const match = codeRow(app, "needle").locator("span");
  await expect(match).toBeInViewport();
  await expect(match).not.toHaveCSS("background-color", "rgba(0, 0, 0, 0)");
});

test("above the keyboard in landscape, the console, a hint and a task leave room for the code", async ({
  app,
  page,
}) => {
  await app.tab("Learn").click();
  await app.part("lesson-row").first().click();
  await app.button("Try it").click();
  await input(app).fill("if true\n  puts 1\nputs 2\nputs 3");
  await app.button("Run").click();
  await app.expectState("Error");
  await input(app).press("Control+End");

  for (const width of [568, LANDSCAPE.width]) {
    await page.setViewportSize({ width, height: 200 });
    for (const line of ["puts 1", "puts 2", "puts 3"]) {
      await expect(codeRow(app, line)).toBeInViewport({ ratio: 0.9 });
    }
    const hint = await app.part("problem").boundingBox();
    expect(hint?.y).toBeLessThan(44);
  }

  await input(app).blur();
  await app.expectState("Error");
  await expect(app.button("Check")).toBeVisible();
});
