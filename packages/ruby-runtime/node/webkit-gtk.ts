import { spawn } from "node:child_process";
import { once } from "node:events";
import { type AddressInfo, createServer } from "node:net";
import { setTimeout as delay } from "node:timers/promises";

import { type Engine, type EngineOptions, environmentWith } from "./engine.ts";

const BROWSER_ARGUMENTS = ["--automation", "--allow-file-access-from-file-urls=true"];
const START_LIMIT_MS = 30_000;

/** WebDriver runs one command at a time, so each call delivers messages and briefly collects some. */
const EXCHANGE = `
  const [incoming, reply] = arguments;
  const box = (window.driverBox ??= { messages: [], postedAt: 0 });
  window.ReactNativeWebView ??= {
    postMessage(text) { box.messages.push([text, performance.now() - box.postedAt]); box.send?.(); },
  };
  if (incoming.length > 0) box.postedAt = performance.now();
  for (const data of incoming) window.dispatchEvent(new MessageEvent("message", { data }));
  const timer = setTimeout(() => box.send(), 10);
  box.send = () => { clearTimeout(timer); box.send = null; reply(box.messages.splice(0)); };
  if (box.messages.length > 0) box.send();`;

/** WebKitGTK, with the bridge of an iOS WebView. */
export async function launchWebKitGtk({
  onMessage,
  onLost,
  timeZone,
  baselineOnly,
}: EngineOptions): Promise<Engine> {
  const port = await freePort();
  const driver = spawn("xvfb-run", ["-a", "WebKitWebDriver", `--port=${port}`], {
    detached: true,
    stdio: "ignore",
    env: { ...environmentWith(timeZone), ...(baselineOnly && { JSC_useOMGJIT: "0" }) },
  });
  await once(driver, "spawn");
  const killDriver = () => {
    process.off("exit", killDriver);
    if (driver.exitCode === null) process.kill(-driver.pid!);
  };
  process.on("exit", killDriver);

  async function command<Value>(path: string, body?: object, method = "POST"): Promise<Value> {
    const url = `http://127.0.0.1:${port}${path}`;
    const response = await fetch(url, { method, body: JSON.stringify(body) });
    const { value } = await response.json();
    if (!response.ok) throw new Error(`WebKitWebDriver: ${value.error} ${value.message}`);
    return value;
  }

  const deadline = Date.now() + START_LIMIT_MS;
  while (!(await command("/status", undefined, "GET").catch(() => false))) {
    if (driver.exitCode !== null || Date.now() > deadline)
      throw new Error("WebKitWebDriver did not start");
    await delay(50);
  }
  const { sessionId } = await command<{ sessionId: string }>("/session", {
    capabilities: { alwaysMatch: { "webkitgtk:browserOptions": { args: BROWSER_ARGUMENTS } } },
  });
  const session = `/session/${sessionId}`;

  const outgoing: string[] = [];
  let exchanging = Promise.resolve();
  let connected = false;

  async function exchange(): Promise<void> {
    while (connected) {
      const args = [outgoing.splice(0)];
      const messages = await command<[text: string, pageMs: number][]>(`${session}/execute/async`, {
        script: EXCHANGE,
        args,
      });
      for (const message of messages) onMessage(...message);
    }
  }

  /** A script sent while the blank page is still being replaced fails, or goes to that page. */
  async function untilLoaded(): Promise<void> {
    const script = 'return location.protocol === "file:" && document.readyState === "complete"';
    const limit = Date.now() + START_LIMIT_MS;
    while (!(await command(`${session}/execute/sync`, { script, args: [] }).catch(() => false))) {
      if (Date.now() > limit) throw new Error("WebKit did not load the page");
      await delay(50);
    }
  }

  async function disconnect(): Promise<void> {
    connected = false;
    await exchanging;
    outgoing.length = 0;
  }

  return {
    async open(url) {
      await disconnect();
      await command(`${session}/url`, { url });
      await untilLoaded();
      connected = true;
      exchanging = exchange().catch((error: Error) => {
        console.error(error.message);
        onLost();
      });
      // WebDriver cannot add the bridge before the page's script runs, so its greeting was missed.
      onMessage(JSON.stringify({ type: "loaded" }), 0);
    },
    post: (text) => void outgoing.push(text),
    async close() {
      await disconnect();
      await command(session, undefined, "DELETE").finally(killDriver);
    },
  };
}

async function freePort(): Promise<number> {
  const server = createServer().listen(0, "127.0.0.1");
  await once(server, "listening");
  const { port } = server.address() as AddressInfo;
  await once(server.close(), "close");
  return port;
}
