import type { Page } from "@playwright/test";
import jsQR from "jsqr";

/** The text of the QR code in a PNG, or `null` where a decoder finds none. */
export async function decodeQr(page: Page, png: Buffer): Promise<string | null> {
  const { width, height, grey } = await page.evaluate(async (base64) => {
    const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
    const image = await createImageBitmap(new Blob([bytes]));
    const canvas = new OffscreenCanvas(image.width, image.height).getContext("2d")!;
    canvas.drawImage(image, 0, 0);
    const { data } = canvas.getImageData(0, 0, image.width, image.height);
    let grey = "";
    for (let at = 0; at < data.length; at += 4) grey += String.fromCharCode(data[at]);
    return { width: image.width, height: image.height, grey: btoa(grey) };
  }, png.toString("base64"));
  const shades = Buffer.from(grey, "base64");
  const pixels = new Uint8ClampedArray(shades.length * 4).map((_, at) => shades[at >> 2]);
  const code = jsQR(pixels, width, height, { inversionAttempts: "dontInvert" });
  return code && new TextDecoder().decode(Uint8Array.from(code.binaryData));
}

/** Scans the code that is drawn on screen, from a screenshot. */
export async function scanQr(page: Page): Promise<string | null> {
  return decodeQr(page, await page.getByTestId("qr-code").filter({ visible: true }).screenshot());
}
