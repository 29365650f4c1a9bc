import { expect, test, type App } from "./support/app.ts";
import { bytesOf, importFiles, row } from "./support/files.ts";

const input = (app: App) => app.part("editor-input");
const place = (app: App) => app.part("editor-place");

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

test("on the smallest phone the status lines are not cut off", async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.newFile("a.rb", `${"p 1\n".repeat(119)}puts 123456`);
  for (const line of [app.text(/unsaved$/), place(app).filter({ hasText: "120" })]) {
    expect(await line.evaluate((text) => text.scrollWidth - text.clientWidth)).toBe(0);
  }
});

test("end and else move out under a keyboard that composes each word", async ({ app, page }) => {
  await app.newFile("a.rb");
  await input(app).focus();
  const keyboard = await page.context().newCDPSession(page);
  for (const word of "if a\nending\nelse\np(b)\nend".split(/\b/)) {
    const composed = /^\w/.test(word);
    for (let end = 1; composed && end <= word.length; end++) {
      const caret = { selectionStart: end, selectionEnd: end };
      await keyboard.send("Input.imeSetComposition", { text: word.slice(0, end), ...caret });
    }
    await (composed ? page.keyboard.insertText(word) : page.keyboard.type(word));
  }
  await expect(input(app)).toHaveValue("if a\n  ending\nelse\n  p(b)\nend");
});
