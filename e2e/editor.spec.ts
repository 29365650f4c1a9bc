import { expect, LANDSCAPE, test, type App } from "./support/app.ts";
import { bytesOf, importFiles, row } from "./support/files.ts";

const input = (app: App) => app.part("editor-input");
const place = (app: App) => app.part("editor-place");
const codeRow = (app: App, text: string) => app.part("code-row").filter({ hasText: text });

async function open(app: App, name: string, text: string | Uint8Array) {
  await importFiles(app, { [name]: text });
  await row(app, name).click();
}

test("typing pairs, indents and completes, and no bar takes the focus", async ({ app, page }) => {
  await app.newFile("a.rb");
  await input(app).pressSequentially('def hi(a)\nputs("Hi #{a}")\nend\ngets.cho');
  await app.button("chomp").tap();
  await page.keyboard.type(".split(");
  await expect(app.part("editor-hint")).toContainText("split(");
  await app.button('""').click();
  await app.button("#").tap();
  await expect(input(app)).toBeFocused();
  await expect(input(app)).toHaveValue('def hi(a)\n  puts("Hi #{a}")\nend\ngets.chomp.split("#")');
  // A scroll of the row ends a press, so it must be over first.
  await app.button("Cursor left").hover();
  await page.evaluate(() => new Promise(requestAnimationFrame));
  await app.button("Cursor left").click({ delay: 2000 });
  await expect(place(app)).not.toHaveText(/Ln 4, Col (19|20)/);
});

test("switches inside the editor apply at once, and shortcuts work", async ({ app, page }) => {
  await app.newFile("a.rb");
  await app.button("Editor options").click();
  for (const name of ["Parentheses", "Completion"]) await app.toggle(name).click();
  await app.button("Close").click();
  await expect(page.getByRole("dialog")).toHaveCount(0);
  await input(app).pressSequentially("p([pu");
  await expect(app.part("completion-chip")).toHaveCount(0);
  for (const key of ["Control+/", "Control+z", "Home", "Tab", "Control+s"])
    await page.keyboard.press(key);
  await expect(input(app)).toHaveValue("  p([pu]");
  await expect(app.text("1 line · saved")).toBeVisible();
});

test("a paste is left alone until its repair is tapped", async ({ app }) => {
  await app.newFile("a.rb", "puts “hi”");
  await expect(input(app)).toHaveValue("puts “hi”");
  await app.button("Fix").click();
  await expect(input(app)).toHaveValue('puts "hi"');
});

test("a draft outlives the app, and leaving asks first", async ({ app, page }) => {
  page.on("dialog", (dialog) => dialog.accept());
  await open(app, "a.rb", "\uFEFFa = 1\r\nb = 2\r\n");
  await input(app).pressSequentially("#");
  await app.button("Search").click();
  await app.part("search-input").fill("B");
  await page.reload();
  await expect(input(app)).toHaveValue("#a = 1\nb = 2\n");
  await expect(app.text("1 of 1")).toBeVisible();
  await app.button("Back").click();
  await app.answer("Keep editing");
  await app.button("Back").click();
  await app.answer("Save");
  await row(app, "a.rb").click();
  await input(app).fill("lost");
  await page.goBack();
  await app.answer("Discard");
  expect(String(await bytesOf(app, "a.rb"))).toBe("\uFEFF#a = 1\r\nb = 2\r\n");
});

test("a file that is not UTF-8 is refused with the reason", async ({ app }) => {
  await open(app, "a.rb", Uint8Array.of(0x70, 0xe9, 0x0a));
  await expect(app.text(/not UTF-8/)).toBeVisible();
  await expect(input(app)).toHaveCount(0);
});

test("a very long line turns the editor plain without losing the keyboard", async ({
  app,
  page,
}) => {
  await app.newFile("a.rb", "x".repeat(1200));
  await expect(app.text("1 line · plain · unsaved")).toBeVisible();
  await page.keyboard.type(" (");
  await expect(input(app)).toHaveValue(/^x{1200} \(\)$/);
});

test("rows and caret line up on the last of 2,000 lines at every size", async ({ app, page }) => {
  await open(app, "a.rb", `${'\tputs "😀 日本語"\n'.repeat(1999)}😀\t日本 last`);
  let size = 14;
  for (const wanted of [10, 14, 24, 32]) {
    await app.button("Editor options").click();
    for (; size !== wanted; size += Math.sign(wanted - size)) {
      await app.button(`${wanted > size ? "Increase" : "Decrease"} font size`).click();
    }
    await app.button("Close").click();
    await expect(page.getByRole("dialog")).toHaveCount(0);
    await input(app).press("Control+End");
    await expect(codeRow(app, "last")).toBeInViewport();
    // The input itself says which of its characters lies over the top and foot of the drawn "s".
    const under = await codeRow(app, "last").evaluate((line) => {
      const text = line.lastChild as Text;
      const range = new Range();
      range.setStart(text, text.length - 2);
      const { left } = (range.setEnd(text, text.length - 1), range.getBoundingClientRect());
      const { top, bottom } = line.getBoundingClientRect();
      const at = (y: number) => document.caretPositionFromPoint(left + 1, y)!;
      const { length } = (at(top + 2).offsetNode as HTMLTextAreaElement).value;
      return [top + 2, bottom - 2]
        .map((y) => length - at(y).offset)
        .concat(+(at(top - 2).offset < length - 10));
    });
    expect(under).toEqual([2, 2, 1]);
  }
  expect(await app.part("code-row").count()).toBeLessThan(120);
  expect((await input(app).inputValue()).split("\n").length).toBeLessThan(250);
});

test("a tap far from the caret edits there, and rotation keeps the place", async ({
  app,
  page,
}) => {
  await open(app, "a.rb", Array.from({ length: 2000 }, (_, n) => `row_${n + 1}_`).join("\n"));
  await app.part("editor-scroll").evaluate((view) => (view.scrollTop = view.scrollHeight / 2));
  const box = (await codeRow(app, "row_1012_").boundingBox())!;
  await page.touchscreen.tap(box.x + 200, box.y + 8);
  await page.keyboard.type("x");
  await expect(codeRow(app, "row_1012_x")).toBeInViewport();
  // What a 200 pt keyboard leaves of a phone on its side.
  await page.setViewportSize({ ...LANDSCAPE, height: LANDSCAPE.height - 200 });
  await expect(app.button("Cursor left")).toBeInViewport();
  await expect(codeRow(app, "row_1012_x")).toBeInViewport();
  await page.keyboard.type(`${"y".repeat(110)} z`);
  await expect(codeRow(app, "row_1012_xy")).toContainText("y z");
  expect(await app.part("editor-scroll-x").evaluate((view) => view.scrollLeft)).toBeGreaterThan(
    150,
  );
  expect((await app.part("editor-scroll").boundingBox())!.height).toBeGreaterThan(5 * box.height);
});

test("on the smallest phone the status lines are not cut off", async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.newFile("a.rb", `${"p 1\n".repeat(119)}puts 123456`);
  for (const line of [app.text(/unsaved$/), place(app).filter({ hasText: "120" })]) {
    expect(await line.evaluate((text) => text.scrollWidth - text.clientWidth)).toBe(0);
  }
});
