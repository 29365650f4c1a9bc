import { expect, test } from "./support/app.ts";
import { sheet } from "./support/files.ts";
import { importProject, installGems, openPath } from "./support/projects.ts";

const GAME = `require "rainbow"
words = File.read("words.txt")
File.write("log.txt", ARGV[0].upcase, mode: "a")
puts "#{words} #{File.read("log.txt")}"
$stdin.gets`;

test("a game gets its gem, folder and arguments, and keeps what it wrote before a prompt", async ({
  app,
  page,
}) => {
  await installGems(app, ["rainbow"]);
  await importProject(app, "game", { "lib/main.rb": GAME, "words.txt": "cat" });
  await openPath(app, "game/lib/main.rb");
  await app.button("Run").click();
  await app.button("Run from game").click();
  await app.button("Run options").click();
  await sheet(app).getByLabel("Arguments").fill('"a b" c');
  await sheet(app).getByLabel("Arguments").press("Enter");
  await app.expectState("Waiting for input");

  await page.reload();
  await app.button("Run").click();
  await expect(app.part("console-output")).toContainText("cat A BA B");
});

const TESTS = `require "minitest/autorun"
require "price"
class PriceTest < Minitest::Test
  def test_even = assert_equal(2, share(4, 2))
  def test_nobody = (skip; assert_equal(0, share(4, 0)))
end`;

test("a failed test leads to its line, and the fix runs before it is saved", async ({ app }) => {
  const library = "# Prices\ndef share(cents, people) = cents / people";
  await importProject(app, "shop", { "lib/price.rb": library, "test/price_test.rb": TESTS });
  await openPath(app, "shop/test/price_test.rb");
  await app.button("Run").click();
  await expect(app.part("test-summary")).toHaveText("1 of 2 pass, 1 skipped");
  await app.button("Run skipped too").click();
  await app.button("price.rb line 2").click();
  await expect(app.part("editor-input")).toHaveValue(library);
  await app.part("editor-input").fill("def share(cents, people) = people > 0 ? cents / people : 0");
  await app.button("Run again").click();
  await expect(app.part("test-summary")).toHaveText("2 of 2 pass");
});

test("1,500 files are all stored by Finished", async ({ app, page }) => {
  await app.run("many.rb", '1500.times { File.write("#{it}.txt", it) }');
  await app.expectState("Finished");
  await page.goto("/");
  await expect(app.text("1,501 items")).toBeVisible();
});
