import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";

import { expect, test } from "@playwright/test";
import sirv from "sirv";

import { webFolder } from "../scripts/web-build.ts";
import { App, paceClicks } from "./support/app.ts";

/** Serves the build below `folder`, and nothing elsewhere. Many hosts send `editor` on to `editor/`. */
async function hostIn(folder: string, addsSlash: boolean) {
  const files = sirv(webFolder, { dev: true });
  const server = createServer((request, response) => {
    const { pathname, search } = new URL(request.url!, "http://host");
    if (!pathname.startsWith(folder)) return response.writeHead(404).end();
    if (addsSlash && /\/\w+$/.test(pathname)) {
      return response.writeHead(301, { location: `${pathname}/${search}` }).end();
    }
    request.url = pathname.slice(folder.length - 1);
    files(request, response);
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}${folder}`,
    close: () => server.close().closeAllConnections(),
  };
}

for (const [folder, addsSlash] of [
  ["/my%20apps/ruby/", true],
  ["/edit/", false],
] as const) {
  test(`served from ${folder}, the build runs a script after a reload and asks for nothing elsewhere`, async ({
    page,
    context,
  }) => {
    const host = await hostIn(folder, addsSlash);
    const asked: string[] = [];
    context.on("request", (request) => asked.push(request.url()));
    await paceClicks(page);
    await page.goto(host.url);
    const app = new App(page);
    await app.newFile("a.rb", "n = gets.to_i; puts n * 2");
    await app.button("Save").click();
    await expect(app.text("1 line · saved")).toBeVisible();
    await expect(page).toHaveURL(new RegExp(`^${host.url}editor\\?id=`));
    await page.reload();
    await app.button("Run").click();
    await app.enter("21");
    await expect(app.part("console-output")).toHaveText("21 42");
    await app.button("Back").click();
    await expect(page).toHaveURL(`${host.url}files`);
    expect(asked.filter((url) => url.startsWith("http") && !url.startsWith(host.url))).toEqual([]);
    host.close();
  });
}
