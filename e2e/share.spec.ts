import { expect, test } from "./support/app.ts";
import { act, downloadFrom, importFiles } from "./support/files.ts";
import { decodeQr, scanQr } from "./support/qr.ts";

const lines = (bytes: number) =>
  Array.from({ length: bytes }, (_, n) => `puts ${n ** 3} # LINE ${n}\n`)
    .join("")
    .slice(0, bytes);

test("a decoder reads the drawn code and its image back exactly", async ({ app, page }) => {
  const scripts = {
    "ascii.rb": lines(200),
    "emoji.rb": 'puts "Zoë 👩‍👩‍👧 日本語"\n',
    "full.rb": lines(2000),
    "full emoji.rb": "😀".repeat(500),
  };
  await importFiles(app, scripts);
  for (const [name, text] of Object.entries(scripts)) {
    await act(app, name, "QR");
    await expect.poll(() => scanQr(page)).toBe(text);
    const image = await downloadFrom(app, name === "ascii.rb" ? "Share" : "Save image");
    expect(image.name).toBe(name.replace(".rb", " QR.png"));
    expect(await decodeQr(page, image.bytes)).toBe(text);
    await app.button("Back").click();
  }
});

test("one byte more is never encoded, and goes as a file", async ({ app, page }) => {
  const text = `${"é".repeat(1000)}!`;
  await importFiles(app, { "long.rb": text, "empty.rb": "" });
  await act(app, "long.rb", "QR");
  const tooLong = app.text("Too long for a QR code — share as file");
  await expect(tooLong).toBeVisible();
  await expect(page).toHaveURL(/\/qr\?/);
  await page.reload();
  await expect(tooLong).toBeVisible();
  await expect(app.part("qr-code")).toHaveCount(0);
  expect(await downloadFrom(app, "Share file")).toEqual({
    name: "long.rb",
    bytes: Buffer.from(text),
  });
  await app.button("Back").click();
  await act(app, "empty.rb", "QR");
  await expect(app.text("Nothing to put in a QR code")).toBeVisible();
});

test("a script goes as text and by e-mail, and stays text", async ({ app, page, context }) => {
  const text = 'puts "1 + 1 &cc=x #é"\n';
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  await importFiles(app, { "a&b.rb": text });
  await act(app, "a&b.rb", "Share");
  await app.button(/^Share as text/).click();
  await expect(app.text("Copied to the clipboard")).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(text);

  await page.evaluate(
    () => void (window.open = (url) => ((document.body.dataset.opened = `${url}`), null)),
  );
  await act(app, "a&b.rb", "Share");
  await app.button("E-mail").click();
  await expect(page.locator("body")).toHaveAttribute("data-opened", /^mailto:/);
  const mail = new URL((await page.locator("body").getAttribute("data-opened"))!);
  expect(Object.fromEntries(mail.searchParams)).toEqual({ subject: "a&b.rb", body: text });
});
