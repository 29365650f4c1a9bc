import { fileURLToPath } from "node:url";

import { type Browser, chromium, type Page, webkit } from "playwright-core";

import { chromiumOptions } from "../../../scripts/browsers.ts";
import { type Engine, type EngineOptions, environmentWith } from "./engine.ts";

/** Playwright's WebKit lets no page read other files, so it gets them from this made-up origin. */
const FILES_ORIGIN = "http://files.invalid";

const BRIDGE = `{
  let postedAt = 0;
  addEventListener("message", () => (postedAt = performance.now()), { capture: true });
  window.ReactNativeWebView = { postMessage: (text) => tellDriver(text, performance.now() - postedAt) };
}`;

const launchOptions = (timeZone?: string) => ({
  handleSIGINT: false,
  handleSIGTERM: false,
  env: environmentWith(timeZone),
});

const dispatch = (target: "document" | "window", data: string) =>
  `${target}.dispatchEvent(new MessageEvent("message", ${JSON.stringify({ data })}))`;

/** A page that is going away takes no messages, as in a WebView. */
const ignoreClosedPage = () => {};

async function bridgedPage(browser: Browser, { onMessage, onLost }: EngineOptions): Promise<Page> {
  const page = await browser.newPage();
  page.on("crash", () => onLost());
  await page.exposeFunction("tellDriver", onMessage);
  await page.addInitScript(BRIDGE);
  return page;
}

/** Chromium, with the bridge of an Android WebView. */
export async function launchChromium(options: EngineOptions): Promise<Engine> {
  const compilers = options.baselineOnly ? ["--js-flags=--liftoff-only"] : [];
  const browser = await chromium.launch({
    ...chromiumOptions("--allow-file-access-from-files", ...compilers),
    ...launchOptions(options.timeZone),
  });
  const page = await bridgedPage(browser, options);
  const protocol = await page.context().newCDPSession(page);
  return {
    open: async (url) => void (await page.goto(url)),
    post(data) {
      const expression = dispatch("document", data);
      protocol.send("Runtime.evaluate", { expression }).catch(ignoreClosedPage);
    },
    close: () => browser.close(),
  };
}

/** Playwright's own WebKit, with the bridge of an iOS WebView, for systems without WebKitGTK. */
export async function launchWebKit(options: EngineOptions): Promise<Engine> {
  const browser = await webkit.launch(launchOptions(options.timeZone));
  const page = await bridgedPage(browser, options);
  await page.route(`${FILES_ORIGIN}/**`, (route) =>
    route.fulfill({ path: fileURLToPath(route.request().url().replace(FILES_ORIGIN, "file://")) }),
  );
  return {
    open: async (url) => void (await page.goto(url.replace("file://", FILES_ORIGIN))),
    post: (data) => void page.evaluate(dispatch("window", data)).catch(ignoreClosedPage),
    close: () => browser.close(),
  };
}
