import type { Page } from "@playwright/test";

import { expect, test, type App } from "./support/app.ts";
import { act } from "./support/files.ts";
import {
  choose,
  choosePhoto,
  cornerColour,
  heading,
  setColour,
  unreadableText,
} from "./support/settings.ts";

const CHARCOAL = [25, 25, 25];

const expectCorner = (page: Page, colour: number[]) =>
  expect.poll(() => cornerColour(page)).toEqual(colour);

/** How many animations are running, on any screen. */
const moving = (page: Page) =>
  page.evaluate(
    () => document.getAnimations().filter((each) => each.playState === "running").length,
  );

test.beforeEach(({ app }) => app.tab("Settings").click());

test("colours and shadow reach other screens, last, and reset", async ({ app, page }) => {
  await setColour(app, "Background", "#0F1C33");
  await setColour(app, "Text", "#FFD98A");
  await app.toggle("Text shadow").click();

  await page.goto("/");
  await expectCorner(page, [15, 28, 51]);
  await app.newFile("a.rb");
  await expectCorner(page, [15, 28, 51]);
  await expect(heading(app, "a.rb")).toHaveCSS("color", "rgb(255, 217, 138)");
  await expect(heading(app, "a.rb")).toHaveCSS("text-shadow", /1px 2px/);

  await page.goto("/settings");
  await app.button("Reset appearance").click();
  await app.answer("Reset");
  await expectCorner(page, CHARCOAL);
  await expect(heading(app, "Settings")).toHaveCSS("color", "rgb(242, 242, 242)");
  await expect(heading(app, "Settings")).toHaveCSS("text-shadow", "none");
});

test("a photo is kept in Files, and the colour returns when it is deleted", async ({
  app,
  page,
}) => {
  const redShows = async () => (await cornerColour(page))[0] > 90;
  await choosePhoto(app, "red.svg", "red");
  await expect.poll(redShows).toBe(true);
  await app.button(/^Background image/).click();
  await app.button("No image").click();
  await expectCorner(page, CHARCOAL);
  await app.button(/^Background image/).click();
  await page.getByRole("dialog").getByRole("button", { name: "red.svg" }).click();
  await expect(page.getByRole("dialog")).toHaveCount(0);

  await page.goto("/");
  await expect.poll(redShows).toBe(true);
  await act(app, "red.svg", "Delete");
  await app.answer("Delete");
  await expectCorner(page, CHARCOAL);
});

for (const [animation, shape, count] of [
  ["Bubbles", "bubble", 10],
  ["Waves", "wave", 4],
] as const) {
  test(`${animation} move only on the screen in view, and not while typing`, async ({
    app,
    page,
  }) => {
    await choose(app, "Background animation", animation);
    const place = () => app.part(shape).last().boundingBox();
    await expect.poll(place).not.toEqual(await place());

    await app.tab("Files").click();
    await expect.poll(() => moving(page)).toBe(count);
    await app.newFile("a.rb");
    await expect(page.getByTestId(shape)).toHaveCount(3 * count);
    await app.part("editor-input").focus();
    await expect.poll(() => moving(page)).toBe(0);
    await app.part("editor-input").blur();
    await expect.poll(() => moving(page)).toBe(count);

    await page.evaluate(() => {
      Object.defineProperty(document, "visibilityState", { value: "hidden" });
      document.dispatchEvent(new Event("visibilitychange"));
    });
    await expect.poll(() => moving(page)).toBe(0);
  });
}

test("under Reduce Motion the bubbles show but stand still", async ({ app, page }) => {
  await page.emulateMedia({ reducedMotion: "reduce" });
  await page.reload();
  await choose(app, "Background animation", "Bubbles");
  await expect(app.part("bubble")).toHaveCount(10);
  expect(await moving(page)).toBe(0);
});

/**
 * What happens to the screen with this title in its first frames, when `action` brings it up.
 * Script animations get a clock that moves a fixed step per frame, and CSS ones are looked at
 * halfway, so that a busy machine cannot skip either.
 */
async function entranceOf(app: App, title: string, action: () => Promise<void>) {
  const watching = await app.page.evaluateHandle((name) => {
    const effects = { slid: false, faded: false };
    const look = (element: Element) => {
      for (const animation of element.getAnimations()) {
        animation.currentTime = Number(animation.effect!.getTiming().duration) / 2;
        animation.pause();
      }
      const { opacity, transform } = getComputedStyle(element);
      effects.faded ||= Number(opacity) > 0 && Number(opacity) < 1;
      effects.slid ||= new DOMMatrix(transform).e !== 0;
      for (const animation of element.getAnimations()) animation.finish();
      if (element.parentElement) look(element.parentElement);
    };
    async function watch() {
      const realNow = Date.now;
      let now = realNow();
      Date.now = () => now;
      for (let frames = 0; frames < 15; now += 40) {
        await new Promise(requestAnimationFrame);
        const shown = [...document.querySelectorAll("[role=heading]")].find(
          (each) => each.textContent === name && !each.closest("[inert]") && each.checkVisibility(),
        );
        if (!shown) continue;
        look(shown);
        frames++;
      }
      Date.now = realNow;
      return effects;
    }
    return { effects: watch() };
  }, title);
  await action();
  const { slid, faded } = await watching.evaluate(({ effects }) => effects);
  return slid ? "Slide" : faded ? "Fade" : "None";
}

for (const transition of ["None", "Slide", "Fade"]) {
  test(`${transition} is how tabs and stacked screens switch`, async ({ app }) => {
    await choose(app, "Screen-switch animation", transition);
    expect({
      tab: await entranceOf(app, "Files", () => app.tab("Files").click()),
      forward: await entranceOf(app, "a.rb", () => app.newFile("a.rb")),
      back: await entranceOf(app, "Files", () => app.button("Back").click()),
    }).toEqual({ tab: transition, forward: transition, back: transition });
  });
}

for (const [name, background, text, photo] of [
  ["white on white over a black photo", "#FFFFFF", "#FFFFFF", "black"],
  ["black on black over a white photo", "#000000", "#000000", "white"],
  ["grey on grey", "#777777", "#777777", null],
] as const) {
  test(`${name} leaves every screen readable`, async ({ app, page }) => {
    const expectReadable = () => expect.poll(() => unreadableText(page)).toEqual([]);
    await setColour(app, "Background", background);
    await setColour(app, "Text", text);
    if (photo) await choosePhoto(app, "flat.svg", photo);
    await expectReadable();
    for (const tab of ["Learn", "Browser", "Files"]) {
      await app.tab(tab).click();
      await expectReadable();
    }
    await app.newFile("a.rb", "# Asks\nname = gets\nputs name / 2\n");
    await expectReadable();
    await app.button("Run").click();
    await app.enter("Ann");
    await app.expectState("Error");
    await expectReadable();
  });
}
