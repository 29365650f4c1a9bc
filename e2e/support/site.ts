import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";

import type { Locator } from "@playwright/test";

import { expect, test as base, type App } from "./app.ts";

type Reply = string | { body?: string | Buffer; status?: number; headers?: Record<string, string> };

/** A web site on loopback. Its port makes it another origin than the app's. */
export class Site {
  /** The path and query of every request so far. */
  readonly requests: string[] = [];
  private readonly replies = new Map<string, Reply>();
  private readonly server = createServer((request, response) => {
    this.requests.push(request.url!);
    const reply = this.replies.get(request.url!.split("?")[0]) ?? { status: 404 };
    const { body, status = 200, headers } = typeof reply === "string" ? { body: reply } : reply;
    const usual = {
      "content-type": "text/html; charset=utf-8",
      "access-control-allow-origin": "*",
    };
    response.writeHead(status, { ...usual, "cache-control": "no-store", ...headers }).end(body);
  });

  start = () => once(this.server.listen(0, "127.0.0.1"), "listening");
  stop = () => this.server.close().closeAllConnections();

  /** Serves HTML that any origin may read, unless `headers` say otherwise. Returns its address. */
  serve(path: string, reply: Reply): string {
    this.replies.set(path, reply);
    return `http://127.0.0.1:${(this.server.address() as AddressInfo).port}${path}`;
  }
}

/** The `app` fixture, and a `site` beside it. */
export const test = base.extend<{ site: Site }>({
  // oxlint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  site: async ({}, provide) => {
    const site = new Site();
    await site.start();
    await provide(site);
    site.stop();
  },
});

/** The web page, saved page or lesson on screen. */
export const shownPage = (app: App) => app.page.locator("iframe:visible").contentFrame();

/** Opens the Browser tab and goes to an address. */
export async function browseTo(app: App, address: string): Promise<void> {
  await app.tab("Browser").click();
  await app.part("address-input").fill(address);
  await app.button("Go").click();
}

/** Selects all the text of an element of the page on screen. */
export const selectInPage = (app: App, selector: string) =>
  shownPage(app).locator(selector).selectText();

/** Chromium sends no input to a frame of another origin until that frame has been drawn. */
export async function tapInPage(target: Locator): Promise<void> {
  await expect(async () => {
    await target.hover();
    expect(await target.evaluate((element) => element.matches(":hover"))).toBe(true);
  }).toPass();
  await target.click();
}

export { expect };
