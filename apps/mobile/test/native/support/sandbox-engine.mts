// A child process that holds the real sandbox page in Chromium, and passes its messages on.
import { once } from "node:events";
import { join } from "node:path";
import { pathToFileURL } from "node:url";

import { DIST } from "../../../../../packages/ruby-runtime/build/dist.ts";
import { launchEngine } from "../../../../../packages/ruby-runtime/node/sandbox.ts";

const testEnded = once(process, "disconnect");
const engine = await launchEngine("chromium", {
  onMessage: (text) => process.connected && process.send?.(text),
  onLost: () => process.exit(1),
});
process.on("message", (text) => engine.post(String(text)));
await engine.open(pathToFileURL(join(DIST, "sandbox.html")).href);
await testEnded;
await engine.close();
