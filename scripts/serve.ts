import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";

import sirv from "sirv";

import { webFolder } from "./web-build.ts";

/** Serves the browser build on loopback, as any static server would. Port 0 takes a free one. */
export async function serveWeb(port = 0): Promise<{ url: string; close: () => void }> {
  const server = createServer(sirv(webFolder, { dev: true, etag: true }));
  await once(server.listen(port, "127.0.0.1"), "listening");
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
}
