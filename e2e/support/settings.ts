import type { Locator, Page } from "@playwright/test";

import { expect, type App } from "./app.ts";

export const choose = (app: App, group: string, option: string) =>
  app.page
    .getByRole("radiogroup", { name: group })
    .getByRole("radio", { name: option, exact: true })
    .click();

export async function setColour(app: App, setting: "Background" | "Text", hex: string) {
  await app.button(new RegExp(`^${setting} colour`)).click();
  await app.page.getByRole("textbox", { name: "Hex colour" }).fill(hex);
  await app.button("Close").click();
  await expect(app.page.getByRole("dialog")).toHaveCount(0);
}

/** Sets a background of one flat colour through the photo picker. */
export async function choosePhoto(app: App, name: string, fill: string) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"><rect width="9" height="9" fill="${fill}"/></svg>`;
  await app.button(/^Background image/).click();
  const chooser = app.page.waitForEvent("filechooser");
  await app.button(/^Choose a photo/).click();
  await (await chooser).setFiles({ name, mimeType: "image/svg+xml", buffer: Buffer.from(svg) });
  await expect(app.button(`Background image ${name}`)).toBeVisible();
}

export const heading = (app: App, name: string): Locator =>
  app.page.getByRole("heading", { name, exact: true }).first();

/** The colour drawn in the top left corner, where every screen shows its background. */
export async function cornerColour(page: Page): Promise<number[]> {
  const png = await page.screenshot({ clip: { x: 2, y: 2, width: 1, height: 1 } });
  return page.evaluate(
    async (bytes) => {
      const canvas = new OffscreenCanvas(1, 1).getContext("2d")!;
      canvas.drawImage(await createImageBitmap(new Blob([new Uint8Array(bytes)])), 0, 0);
      return [...canvas.getImageData(0, 0, 1, 1).data].slice(0, 3);
    },
    [...png],
  );
}

/**
 * The text on screen whose contrast is under 4.5. Each text's colour is compared with the pixel
 * that a screenshot without any text has at its middle. Disabled and covered text is left out.
 */
export async function unreadableText(page: Page): Promise<string[]> {
  const hidden =
    "* { -webkit-text-fill-color: transparent !important; text-shadow: none !important }";
  const png = await page.screenshot({ style: hidden, caret: "hide" });
  return page.evaluate(async (base64) => {
    const image = await createImageBitmap(await (await fetch(`data:;base64,${base64}`)).blob());
    const canvas = new OffscreenCanvas(image.width, image.height).getContext("2d")!;
    canvas.drawImage(image, 0, 0);
    const luminanceAt = (x: number, y: number) => {
      const [red, green, blue] = [...canvas.getImageData(x, y, 1, 1).data]
        .map((channel) => channel / 255)
        .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
      return 0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05;
    };

    const faint: string[] = [];
    let checked = 0;
    const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    while (texts.nextNode()) {
      const words = texts.currentNode.textContent!.trim();
      const element = texts.currentNode.parentElement!;
      const range = new Range();
      range.selectNode(texts.currentNode);
      const [box] = range.getClientRects();
      if (!words || !box || element.closest("[inert], [aria-disabled=true]")) continue;
      const [x, y] = [box.x + box.width / 2, box.y + box.height / 2].map(Math.floor);
      // The editor draws its coloured text beside a transparent text area.
      const top = document.elementFromPoint(x, y);
      if (!top || !(top.contains(element) || element.contains(top) || top.matches("textarea")))
        continue;

      const ground = luminanceAt(x, y);
      canvas.fillStyle = getComputedStyle(element).color;
      canvas.fillRect(x, y, 1, 1);
      const ink = luminanceAt(x, y);
      canvas.drawImage(image, x, y, 1, 1, x, y, 1, 1);
      const ratio = Math.max(ink / ground, ground / ink);
      if (ratio < 4.45) faint.push(`${words.slice(0, 40)} (${ratio.toFixed(1)})`);
      checked++;
    }
    return checked > 0 ? faint : ["no text was found"];
  }, png.toString("base64"));
}

/** What the page speaks from now on. A headless browser has no voice. */
export async function listenToSpeech(page: Page): Promise<string[]> {
  const spoken: string[] = [];
  await page.exposeFunction("hear", (words: string) => spoken.push(words));
  await page.evaluate("void (speechSynthesis.speak = (utterance) => hear(utterance.text))");
  return spoken;
}
