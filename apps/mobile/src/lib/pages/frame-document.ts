// For the browser build, where a script can be put only into a page whose HTML the app holds.
import scripts from "@/generated/page-scripts.generated.json";

import { MAX_PAGE_BYTES } from "./messages";

const BRIDGE = `
window.ReactNativeWebView = { postMessage: (message) => parent.postMessage(message, "*") };
addEventListener("message", (event) => {
  if (event.source === parent) (${scripts.answerRequest})(event.data);
});
(${scripts.watchLinks})();`;

/** The page with the scripts that phones inject. Its links resolve against `uri`, never the app. */
export function frameDocument(html: string, uri = "about:blank"): string {
  const page = new DOMParser().parseFromString(html, "text/html");
  const ownBase = page.querySelector("base[href]")?.getAttribute("href") ?? "";
  const href = URL.canParse(ownBase, uri) ? new URL(ownBase, uri).href : uri;
  page.head.prepend(
    Object.assign(page.createElement("meta"), { name: "referrer", content: "no-referrer" }),
    Object.assign(page.createElement("base"), { href }),
    Object.assign(page.createElement("script"), { textContent: BRIDGE }),
  );
  return `<!doctype html>${page.documentElement.outerHTML}`;
}

/** Null once the body passes the limit. */
async function textOf(response: Response, charset = "utf-8"): Promise<string | null> {
  const decoder = new TextDecoder(charset);
  const reader = response.body?.getReader();
  let text = "";
  let size = 0;
  for (let chunk = await reader?.read(); chunk?.value; chunk = await reader?.read()) {
    size += chunk.value.length;
    if (size > MAX_PAGE_BYTES) return reader!.cancel().then(() => null);
    text += decoder.decode(chunk.value, { stream: true });
  }
  return text + decoder.decode();
}

function preformatted(text: string): string {
  return Object.assign(document.createElement("pre"), { textContent: text }).outerHTML;
}

/** `html` is null where the site answers but may not be read as text. Rejects if it does not answer. */
export async function fetchPage(uri: string, signal: AbortSignal) {
  const options = { signal, credentials: "omit", referrerPolicy: "no-referrer" } as const;
  try {
    const response = await fetch(uri, options);
    const type = response.headers.get("content-type") ?? "text/html";
    const isText = /^text\/|html|json/i.test(type);
    const text = isText ? await textOf(response, /charset="?([\w-]+)/i.exec(type)?.[1]) : null;
    const html = text === null || /html/i.test(type) ? text : preformatted(text);
    return { uri: response.redirected ? response.url : uri, html };
  } catch {
    // A browser reports a refusal and a dead address alike. Only the first answers this.
    await fetch(uri, { ...options, mode: "no-cors", method: "HEAD" });
    return { uri, html: null };
  }
}
