import { expect, test } from "./support/app.ts";
import { controlsUnderInsets, holdPhone, NOTCHED } from "./support/notch.ts";

for (const [orientation, phone] of Object.entries(NOTCHED)) {
  test(`every control keeps clear of the notch and the home bar in ${orientation}`, async ({
    app,
    page,
  }) => {
    const expectClear = () => expect.poll(() => controlsUnderInsets(page, phone)).toEqual([]);
    await holdPhone(page, phone);
    for (const tab of ["Settings", "Browser", "Learn"]) {
      await app.tab(tab).click();
      await expectClear();
    }
    await app.part("lesson-row").first().click();
    await expect(app.button("QR")).toBeVisible();
    await expectClear();
    await app.button("Back").click();

    await app.tab("Files").click();
    await app.button("New folder").click();
    await expect(app.part("file-name-input")).toBeVisible();
    await expectClear();
    await app.button("Close").click();

    await app.run("a.rb", "n = gets.to_i; puts n * 2");
    await app.expectState("Waiting for input");
    await expectClear();
    await app.enter("21");
    await expect(app.part("console-output")).toContainText("42");
    await expectClear();
  });
}
