import { zipSync } from "fflate";

import { expectNames, importFiles, row } from "./support/files.ts";
import { browseTo, expect, shownPage, test } from "./support/site.ts";

test("a double tap on Send answers once, and on Stop does not run again", async ({ app }) => {
  await app.run("a.rb", 'p gets\np gets\nputs "looping"\nloop {}');
  await app.expectState("Waiting for input");
  await app.part("console-input").fill("one");
  await app.button("Send").dblclick({ delay: 100 });
  await expect(app.part("console-output")).toContainText('"one\\n"');
  await app.enter("two");
  await expect(app.part("console-output")).toContainText('"two\\n" looping');

  await app.button("Stop").dblclick({ delay: 100 });
  await app.expectState("Stopped");
});

test("a double tap extracts once, opens one folder and saves one page", async ({ app, site }) => {
  await importFiles(app, {
    "z.zip": zipSync({ "a/b/c.rb": Buffer.from(""), "d.rb": Buffer.from("") }),
  });
  await row(app, "z.zip").click();
  await app.button("Extract").dblclick();
  await expectNames(app, ["z", "z.zip"]);
  await row(app, "z").dblclick({ delay: 100 });
  await expectNames(app, ["a", "d.rb"]);

  await browseTo(app, site.serve("/page", "<title>Notes</title><p>Hello</p>"));
  await expect(shownPage(app).getByText("Hello")).toBeVisible();
  await app.button("Save page").dblclick({ delay: 100 });
  await app.tab("Learn").click();
  await expect(app.text(/^Notes.*\.html$/)).toHaveText(["Notes.html"]);
});

test("a double tap on Next lesson skips none, and a stepper counts both taps", async ({ app }) => {
  await app.tab("Settings").click();
  await app.button("Increase counter").dblclick();
  await expect(app.part("counter-value")).toHaveText("2");

  await app.tab("Learn").click();
  await app.part("lesson-row").first().click();
  await app.button(/^Next lesson/).dblclick({ delay: 100 });
  await expect(app.text("Lesson 2")).toBeVisible();
});
