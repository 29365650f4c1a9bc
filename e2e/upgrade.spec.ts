import version1 from "../apps/mobile/test/stored/version-1.json" with { type: "json" };
import { expect, test } from "./support/app.ts";
import { bytesOf, row } from "./support/files.ts";

/** Runs in the page, and leaves its storage as the release that wrote the data did. */
async function restore({ localStorage: records, files }: typeof version1): Promise<void> {
  const success = (request: IDBRequest) =>
    new Promise((resolve) => request.addEventListener("success", resolve));
  localStorage.clear();
  Object.assign(localStorage, records);
  await success(indexedDB.deleteDatabase("files"));
  const opening = indexedDB.open("files", 1);
  opening.addEventListener("upgradeneeded", () => {
    const items = opening.result.createObjectStore("items", { keyPath: "path" });
    const contents = opening.result.createObjectStore("contents");
    for (const { text, ...item } of files) {
      items.put(item);
      if (text !== undefined) contents.put(new Blob([text]), item.path);
    }
  });
  await success(opening);
  opening.result.close();
}

test("what format 1 stored opens whole: files, marks, a draft, settings and the last lesson", async ({
  app,
  page,
}) => {
  await page.route("/empty", (route) => route.fulfill({ contentType: "text/html", body: "" }));
  await page.goto("/empty");
  await page.evaluate(restore, version1);
  await page.goto("/");

  await expect(page.getByRole("tab")).toHaveText(["Files", "Learn", "Settings"]);
  await row(app, "draft.rb").click();
  await expect(app.part("editor-input")).toHaveValue("puts 1\nputs 2 # not saved");
  await expect(app.part("editor-input")).toHaveCSS("font-size", "18px");
  await app.button("Save").click();
  await app.button("Back").click();

  await app.button("Actions for greet.rb").click();
  for (const mark of ["Template", "On watch"]) await expect(app.toggle(mark)).toBeChecked();
  await app.button("Close").click();

  await row(app, "Spiele").click();
  const script = version1.files.find(({ path }) => path.endsWith("würfel.rb"));
  expect(String(await bytesOf(app, "würfel.rb"))).toBe(script?.text);
  await row(app, "würfel.rb").click();
  await app.button("Run").click();
  await expect(app.part("console-output")).toHaveText("Würfel: 6");
  await app.button("Back").click();

  await app.tab("Learn").click();
  await expect(row(app, "Loops.html")).toBeVisible();
  await expect(app.part("lesson-row").filter({ hasText: "Last read" })).toContainText("Hashes");
  await app.tab("Settings").click();
  for (const setting of ["Execution voice", "Automatic end", "Text shadow"]) {
    await expect(app.toggle(setting)).toBeChecked();
  }
  await expect(app.button("Background image night.svg")).toBeVisible();
  await expect(app.text(/^[-−]3$/)).toBeVisible();
});
