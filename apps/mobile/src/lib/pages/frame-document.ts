// For the browser build, where a script can be put only into a page whose HTML the app holds.
import scripts from "@/generated/page-scripts.generated.json";

const BRIDGE = `
window.ReactNativeWebView = { postMessage: (message) => parent.postMessage(message, "*") };
addEventListener("message", (event) => {
  if (event.source === parent) (${scripts.answerRequest})(event.data);
});
(${scripts.noteShadowRoots})();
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
