import { expect, LANDSCAPE, test } from "./support/app.ts";

test("a prompt shows before the wait, and the three streams differ", async ({ app }) => {
  await app.run("a.rb", 'print "Name? "\nname = gets.chomp\nwarn "careful"\nputs "Hi #{name}"');
  await app.expectState("Waiting for input");
  await expect(app.part("console-output")).toHaveText("Name?");
  await expect(app.part("console-input")).toBeFocused();
  await app.enter("Zoë");
  await app.expectState("Finished");
  await expect(app.part("console-output")).toHaveText("Name? Zoë careful Hi Zoë");
  const colourOf = (text: string) =>
    app
      .part("console-output")
      .getByText(text, { exact: true })
      .evaluate((span) => getComputedStyle(span).color);
  const colours = await Promise.all(["Name?", "Zoë", "careful"].map(colourOf));
  expect(new Set(colours).size).toBe(3);
});

test("lines typed ahead are read in order, and End input gives nil", async ({ app, page }) => {
  await app.run("a.rb", "gets\nsleep 1\np [gets, gets, gets]");
  await app.enter("go");
  await page.keyboard.type("a\nb\n");
  await expect(app.part("console-output")).toHaveText("go a b");
  await app.button("End input").click();
  await expect(app.part("console-output")).toContainText('["a\\n", "b\\n", nil]');
});

test("End input loses no line that was typed ahead", async ({ app, page }) => {
  await app.run("a.rb", "gets\nsleep 3\np [gets, gets]");
  await app.enter("go");
  await page.keyboard.type("a\n");
  await app.button("End input").click();
  await expect(app.part("console-output")).toHaveText('go a ["a\\n", nil]');
});

test("closing the console ends the input, and what the script wrote is in Files", async ({
  app,
}) => {
  await app.run("a.rb", 'File.write("got.txt", gets.inspect)');
  await app.expectState("Waiting for input");
  await app.button("Close console").click();
  await app.button("Save").click();
  await app.button("Back").click();
  await app.text("got.txt").click();
  await expect(app.part("editor-input")).toHaveValue("nil");
});

test("an error in a sibling file opens that file, and a deletion asks first", async ({ app }) => {
  await app.saveFile("old.txt", "keep me");
  await app.saveFile("helper.rb", "def boom\n  1 / 0\nend\n");
  await app.run("a.rb", 'require_relative "helper"\nFile.delete("old.txt")\nboom');
  await expect(app.text("The script deleted old.txt")).toBeVisible();
  await app.answer("Keep");
  await expect(app.part("console-output")).toContainText("divided by 0");
  await app.button("helper.rb line 2").click();
  await expect(app.part("editor-input")).toHaveValue(/^def boom/);
});

test("Run during a run asks before it replaces it", async ({ app }) => {
  await app.run("a.rb", 'puts "first"; gets');
  await app.expectState("Waiting for input");
  await app.part("editor-input").fill('puts "second"');
  await app.button("Run").click();
  await app.answer("Cancel");
  await expect(app.part("console-output")).toHaveText("first");
  await app.button("Run").click();
  await app.answer("Stop and run");
  await expect(app.part("console-output")).toHaveText("second");
});

test("the console follows the tail until the user scrolls up", async ({ app, page }) => {
  await app.run("a.rb", '500.times { puts "row #{it}" }\ngets\n500.times { puts "more #{it}" }');
  const output = app.part("console-output");
  const distanceFromEnd = () =>
    output.evaluate((box) => {
      const list = [...box.querySelectorAll("div")].find(
        (div) => getComputedStyle(div).overflowY === "auto",
      )!;
      return list.scrollHeight - list.clientHeight - list.scrollTop;
    });
  await expect(output).toContainText("row 499");
  await expect.poll(distanceFromEnd).toBeLessThan(20);
  await output.hover();
  await page.mouse.wheel(0, -3000);
  await expect.poll(distanceFromEnd).toBeGreaterThan(2500);
  await app.enter("");
  await app.expectState("Finished");
  await expect.poll(distanceFromEnd).toBeGreaterThan(9000);
  await expect(output).not.toContainText("more 499");
});

test("long output is drawn only in part", async ({ app }) => {
  await app.run("a.rb", '20_000.times { puts "row #{it}" }');
  const output = app.part("console-output");
  await expect(output).toContainText("row 19999");
  // Which earlier rows the list keeps for reuse depends on timing, so only their number counts.
  expect((await output.textContent())!.match(/row/g)!.length).toBeLessThan(2000);
});

test("a flood is cut at 1 MB with a notice, and still stops", async ({ app }) => {
  await app.run("a.rb", 'loop { puts "x" * 60 }');
  await expect(app.part("console-output")).toContainText("truncated at 1 MB");
  await app.button("Stop").click();
  await app.expectState("Stopped");
});

test("a run in landscape shows beside the code, and its output can be copied", async ({
  app,
  page,
  context,
}) => {
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  await page.setViewportSize(LANDSCAPE);
  await app.run("a.rb", 'puts "old"; system("clear"); puts "\\e[31mnew\\e[0m"');
  await app.expectState("Finished");
  expect((await app.part("console-output").boundingBox())?.x).toBeGreaterThan(LANDSCAPE.width / 2);
  await app.button("Copy output").click();
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe("new\n");
});

test("Ruby that cannot load says so, and Retry loads it", async ({ app, page, context }) => {
  await context.route("**/*.wasm", (route) => route.abort());
  await page.reload();
  await app.run("a.rb", "puts 6 * 7");
  await app.expectState("Error");
  await expect(app.part("console-report")).toContainText("Runtime unavailable");
  await context.unrouteAll();
  await app.button("Retry").click();
  await expect(app.part("console-output")).toHaveText("42");
});
