import { zipSync } from "fflate";

import { expect, test } from "./support/app.ts";
import { bytesOf, expectNames, importFiles, row, sheet } from "./support/files.ts";

const script = Buffer.from("puts 'é'\r\n");

test("an archive extracts into a new folder at the top of the list", async ({ app, page }) => {
  const contents = { "app-main/lib/a.rb": script, "app-main/.gitignore": script };
  const others = Object.fromEntries([..."bcdefghijklmnop"].map((name) => [`${name}.rb`, ""]));
  await importFiles(app, { "app-main.zip": zipSync(contents), ...others });
  await row(app, "app-main.zip").click();
  await app.button("Extract").click();
  await expect(app.text(/^Extracted 2 files into app-main\..* _gitignore$/)).toBeVisible();
  await expect(row(app, "app-main")).toBeInViewport({ ratio: 1 });

  await page.reload();
  await row(app, "app-main").click();
  await expectNames(app, ["lib", "_gitignore"]);
  await row(app, "lib").click();
  expect(await bytesOf(app, "a.rb")).toEqual(script);
});

test("an unsafe or damaged archive says so and leaves nothing", async ({ app, page }) => {
  const flipped = Buffer.from(zipSync({ "a.rb": script, "b.rb": script }, { level: 0 }));
  flipped[flipped.lastIndexOf("puts")] ^= 1;
  await importFiles(app, {
    "flipped.zip": flipped,
    "unsafe.zip": zipSync({ "a.rb": script, "../b.rb": script }),
  });
  for (const [name, reason] of [
    ["flipped.zip", "damaged"],
    ["unsafe.zip", "../b.rb points outside its folder"],
  ]) {
    await row(app, name).click();
    await app.button("Extract").click();
    await expect(sheet(app).getByRole("alert")).toContainText(reason);
    await app.button("Close").click();
  }
  await page.reload();
  await expectNames(app, ["flipped.zip", "unsafe.zip"]);
});

test("extraction shows progress and can be cancelled", async ({ app, page }) => {
  await importFiles(app, { "slow.zip": zipSync({ "a.rb": script }) });
  await row(app, "slow.zip").click();
  // Holds every read of the archive until the test lets go.
  const release = await page.evaluateHandle(() => {
    const { promise, resolve } = Promise.withResolvers<void>();
    const read = Blob.prototype.arrayBuffer;
    Blob.prototype.arrayBuffer = function () {
      return promise.then(() => read.call(this));
    };
    return resolve;
  });
  await app.button("Extract").click();
  await expect(page.getByRole("progressbar", { name: "Extracting" })).toBeVisible();
  await app.button("Cancel").click();
  await release.evaluate((resolve) => resolve());
  await expect(app.text("Extraction cancelled")).toBeVisible();

  // The name is still free, so the cancelled one made no folder.
  await row(app, "slow.zip").click();
  await app.button("Extract").click();
  await expect(app.text("Extracted 1 file into slow")).toBeVisible();
  await expectNames(app, ["slow", "slow.zip"]);
});
