import { chromium } from "playwright-core";

import { chromiumOptions } from "../../../scripts/browsers.ts";
import { type Engine, type EngineOptions, environmentWith } from "./engine.ts";

/** Chromium, with the bridge of an Android WebView. */
export async function launchChromium({
  onMessage,
  onLost,
  timeZone,
}: EngineOptions): Promise<Engine> {
  const browser = await chromium.launch({
    ...chromiumOptions("--allow-file-access-from-files"),
    handleSIGINT: false,
    handleSIGTERM: false,
    env: environmentWith(timeZone),
  });
  const page = await browser.newPage();
  page.on("crash", onLost);
  await page.exposeFunction("tellDriver", onMessage);
  await page.addInitScript(
    "window.ReactNativeWebView = { postMessage: (text) => tellDriver(text) }",
  );
  const protocol = await page.context().newCDPSession(page);
  return {
    open: async (url) => void (await page.goto(url)),
    post(data) {
      const expression = `document.dispatchEvent(new MessageEvent("message", ${JSON.stringify({ data })}))`;
      // A page that is going away takes no messages, as in a WebView.
      protocol.send("Runtime.evaluate", { expression }).catch(() => {});
    },
    close: () => browser.close(),
  };
}
