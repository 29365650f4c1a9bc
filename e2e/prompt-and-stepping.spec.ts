import { expect, test } from "./support/app.ts";

test("the prompt in Files waits for a block's rest, takes gets, recalls and outlives Back", async ({
  app,
  page,
}) => {
  const output = app.part("console-output");
  await app.button("Prompt").click();
  await expect(app.part("console-input")).toBeFocused();
  await page.keyboard.type("def twice(n)\nn * 2\nend\nx = twice(gets.to_i)\n");
  await app.enter("21");
  await expect(output).toHaveText(
    ">> def twice(n) .. n * 2 .. end => :twice >> x = twice(gets.to_i) 21 => 42",
  );
  await app.expectState("Ready");
  await page.keyboard.press("ArrowUp");
  await expect(app.part("console-input")).toHaveValue("x = twice(gets.to_i)");

  await app.button("Back").click();
  await app.button("Prompt").click();
  await app.part("console-input").fill("x + 1");
  await app.button("Send").click();
  await expect(output).toContainText("=> 43");
});

test("binding.irb pauses until Continue, and the prompt after an error has its locals", async ({
  app,
  page,
}) => {
  const output = app.part("console-output");
  await app.run("a.rb", "def share(cake) = cake / 0\nsize = 7\nbinding.irb\nshare(size)");
  await app.expectState("Paused");
  await page.keyboard.type("size += 1\n");
  await expect(output).toContainText("=> 8");
  await app.button("Continue").click();
  await app.expectState("Error");
  await app.button("Prompt").click();
  await page.keyboard.type("cake * 10\n");
  await expect(output).toContainText("=> 80");
});

test("Step through moves both ways, follows the run into another file and ends at an edit", async ({
  app,
  page,
}) => {
  await app.saveFile("helper.rb", "def half(n)\n  n / 2\nend");
  await app.newFile("a.rb", 'total = gets.to_i\nputs "got it"\nload "helper.rb"\np half(total)');
  await app.button("Step through").click();
  await app.enter("10");
  await app.button("Next step").dblclick();
  await expect(app.part("step-values")).toHaveText("total = 10");
  await expect(app.part("console-output")).toHaveText("10 got it");
  await app.button("Previous step").click();
  await expect(app.part("console-output")).toHaveText("10");

  await page.getByRole("slider", { name: "Step" }).fill("5");
  await expect(app.part("step-place")).toHaveText(/^helper.rb line 2, in .*half/);
  await expect(app.part("editor-input")).toHaveValue(/^def half/);
  await app.part("editor-input").press("x");
  await expect(app.button("Next step")).toBeHidden();
});
