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

test("Back leaves a script waiting under a bar, and closing its console ends the input", async ({
  app,
}) => {
  await app.run("a.rb", 'File.write("got.txt", [gets, gets].inspect)');
  await app.expectState("Waiting for input");
  await app.button("Save").click();
  await app.button("Back").click();
  await app.tab("Settings").click();
  await app.button("Show console: a.rb, Waiting for input").click();
  await app.part("console-input").fill("one");
  await app.button("Send").dblclick();
  await app.expectState("Waiting for input");
  await app.button("Close console").click();
  await app.button("Back").click();
  await app.tab("Files").click();
  await app.text("got.txt").click();
  await expect(app.part("editor-input")).toHaveValue('["one\\n", nil]');
});

test("an error in another file is two taps from running again, and a deletion asks first", async ({
  app,
  page,
}) => {
  await app.saveFile("old.txt", "keep me");
  await app.saveFile("helper.rb", "def boom\n  1 / 0\nend\n");
  await app.run("a.rb", 'require_relative "helper"\nFile.delete(*Dir["*.txt"])\np boom');
  await expect(app.text("The script deleted old.txt")).toBeVisible();
  await app.answer("Delete");
  await app.button("Expand console").click();
  await app.button("helper.rb line 2").click();
  await expect(app.part("editor-input")).toHaveValue(/^def boom/);
  await expect(app.button("Expand console")).toBeVisible();
  await expect(app.part("console-output")).toContainText("divided by 0");

  await page.setViewportSize({ width: 390, height: 508 });
  await app.part("editor-input").fill("def boom = 42");
  await expect(app.part("console-output")).toBeHidden();
  await app.button("Run again").click();
  await expect(app.part("console-output")).toHaveText("42");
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

test("long output is drawn in part, and each question comes into view", async ({ app, page }) => {
  await app.run(
    "a.rb",
    `20_000.times { puts "row #{it}" }
gets
500.times { puts "more #{it}" }
warn "Second?"; gets
system("clear"); 40.times { puts it }
warn "Third?"; gets`,
  );
  const output = app.part("console-output");
  await expect(output).toContainText("row 19999");
  // Which earlier rows the list keeps for reuse depends on timing, so only their number counts.
  expect((await output.textContent())!.match(/row/g)!.length).toBeLessThan(2000);
  await output.hover();
  await page.mouse.wheel(0, -3000);
  await expect(output.getByText("row 19840")).toBeInViewport();
  await app.enter("");
  await expect(output.getByText("Second?", { exact: true })).toBeInViewport();
  await app.enter("");
  await expect(output.getByText("Third?", { exact: true })).toBeInViewport();
});

test("a flood is cut at 1 MB, a later question shows, and a double tap stops it once", async ({
  app,
}) => {
  await app.run(
    "a.rb",
    '20.times { puts ["x" * 60] * 1000 }\nprint "\\e[1mName? "; gets\nloop { puts 1 }',
  );
  const output = app.part("console-output");
  await expect(output).toContainText("truncated at 1 MB");
  await expect(output.getByText("Name?", { exact: true })).toBeInViewport();
  await app.enter("Ada");
  await app.button("Stop").dblclick({ delay: 150 });
  await app.expectState("Stopped");
});

test("a terminal game takes hidden input and single keys, and its board can be unwrapped", async ({
  app,
  page,
}) => {
  await app.run(
    "a.rb",
    `require "io/console"
columns = IO.console.winsize[1]
p STDIN.noecho(&:gets).size
3.times { p STDIN.getch }
warn "=" * columns
print "#" * (columns + 1)`,
  );
  await expect(app.part("console-input")).toHaveAttribute("type", "password");
  await app.enter("secret");
  await app.button("Escape").click();
  await page.keyboard.press("w");
  await app.button("Return").click();
  const output = app.part("console-output");
  await expect(output).toHaveText(/^7\s"\\e"\s"w"\s"\\r"\s=+\s#+$/);
  const heightOf = async (row: RegExp) => (await output.getByText(row).boundingBox())!.height;
  expect(await heightOf(/^#+$/)).toBeGreaterThan(await heightOf(/^=+\s*$/));
  await app.button("Unwrap lines").click();
  await expect.poll(() => heightOf(/^#+$/)).toBe(await heightOf(/^=+\s*$/));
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
