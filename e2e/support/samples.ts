import type { Page } from "@playwright/test";

/** Silence, as 8-bit mono WAV. */
export function wav(seconds: number): Buffer {
  const rate = 8000;
  const bytes = Buffer.alloc(44 + rate * seconds, 128);
  bytes.write("RIFF....WAVEfmt ");
  const fields = { 4: bytes.length - 8, 16: 16, 20: 0x10001, 24: rate, 28: rate, 32: 0x80001 };
  for (const [at, value] of Object.entries(fields)) bytes.writeUInt32LE(value, Number(at));
  bytes.write("data", 36);
  bytes.writeUInt32LE(bytes.length - 44, 40);
  return bytes;
}

export const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="300" height="200"><rect width="300" height="200" fill="#c33"/></svg>`;

/** A PNG, a PDF and a short video, all made by the browser. */
export async function browserSamples(page: Page) {
  const maker = await page.context().newPage();
  await maker.setContent(`<h1>Ruby notes</h1>${svg}`);
  const png = await maker.locator("svg").screenshot();
  const pdf = await maker.pdf();
  const webm = await maker.evaluate(async () => {
    const canvas = document.body.appendChild(document.createElement("canvas"));
    const paint = setInterval(() => canvas.getContext("2d")!.fillRect(0, 0, 99, 99), 20);
    const recorder = new MediaRecorder(canvas.captureStream(), { mimeType: "video/webm" });
    const parts: Blob[] = [];
    await new Promise<void>((resolve) => {
      recorder.ondataavailable = ({ data }) => data.size > 0 && parts.push(data) > 2 && resolve();
      recorder.start(100);
    });
    clearInterval(paint);
    await new Promise((resolve) => ((recorder.onstop = resolve), recorder.stop()));
    return [...new Uint8Array(await new Blob(parts).arrayBuffer())];
  });
  await maker.close();
  return { png, pdf, webm: Buffer.from(webm) };
}
