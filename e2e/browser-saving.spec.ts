import scripts from "../apps/mobile/src/generated/page-scripts.generated.json" with { type: "json" };
import { svg } from "./support/samples.ts";
import { expect, test, type Site } from "./support/site.ts";

const css = (body: string, headers = {}) => ({
  body,
  headers: { "content-type": "text/css", ...headers },
});

/** Each `pre` gets the ground rgb(0, 0, n) in a way of its own, where n is its text. */
function serveStyledPage(site: Site): string {
  site.serve(
    "/css/main.css",
    css(`/* @import "no.css"; */ @import "parts/a.css" screen;
    @import url(print.css) print; #picture { background: url( '../dark (1).svg' ) }
    :not(:defined) { display: none } #n9 { --n: #000009; background: var(--n); background-size: cover }`),
  );
  site.serve("/css/parts/a.css", css('@import "../main.css"; #n1 { background: #000001 }'));
  site.serve("/css/print.css", css("pre { display: none }"));
  site.serve("/dark%20(1).svg", {
    body: svg.padEnd(60_000),
    headers: { "content-type": "image/svg+xml" },
  });
  site.serve("/shadow.css", css("pre { background: #000003 }"));
  site.serve("/page.js", {
    headers: { "content-type": "text/javascript" },
    body: `document.querySelector("style").sheet.insertRule("#n2 { background: #000002 }");
      const open = document.querySelector("code-box").attachShadow({ mode: "open" });
      open.innerHTML = '<link rel="stylesheet" href="shadow.css"><pre>3</pre><div></div>';
      const closed = open.querySelector("div").attachShadow({ mode: "closed" });
      closed.innerHTML = "<pre>4</pre>";
      closed.adoptedStyleSheets = [new CSSStyleSheet()];
      closed.adoptedStyleSheets[0].replaceSync("pre { background: #000004 }");`,
  });
  return `<link rel="stylesheet" href="css/main.css"><style></style>
    <pre id="n1">1</pre><pre id="n2">2</pre><code-box></code-box><pre id="n9">9</pre>
    <p id="picture">Words</p><img src="dark (1).svg"><script src="page.js"></script>`;
}

test("in a top-level page, as on a phone, the copy needs no network to look the same", async ({
  page,
  site,
}) => {
  async function answerTo(wants: string): Promise<string> {
    const message = await page.evaluate<string>(`new Promise((postMessage) => {
      window.ReactNativeWebView = { postMessage };
      (${scripts.answerRequest})({ id: "1", wants: "${wants}" });
    })`);
    return JSON.parse(message).text;
  }
  async function showCopyOffline(address: string) {
    await page.context().setOffline(false);
    await page.goto(address, { waitUntil: "networkidle" });
    await page.locator("#n1").selectText();
    expect(await answerTo("selection")).toBe("1");
    const copy = await answerTo("html");
    expect(copy).not.toContain("<script");
    expect(copy.split("\n").filter((line) => line.length > 2000)).toEqual([]);
    await page.goto("about:blank");
    await page.context().setOffline(true);
    await page.setContent(copy);
  }
  async function expectGrounds(...numbers: number[]) {
    for (const n of numbers) {
      const code = page.getByText(`${n}`, { exact: true }).filter({ visible: true });
      await expect(code).toHaveCSS("background-color", `rgb(0, 0, ${n})`);
    }
  }
  await page.addInitScript(`(${scripts.noteShadowRoots})()`);
  const body = serveStyledPage(site);
  await showCopyOffline(site.serve("/", body));
  await expectGrounds(1, 2, 3, 4, 9);
  await expect(page.locator("#picture")).toHaveCSS("background-image", /^url\("data:image\/svg/);
  await expect(page.locator("img")).toHaveJSProperty("naturalWidth", 300);
  expect(site.requests).not.toContain("/css/no.css");

  const mayNotFetch = { "content-security-policy": "connect-src 'none'" };
  const whiteWords = `${body}<style>p { color: white }</style>`;
  await showCopyOffline(site.serve("/", { body: whiteWords, headers: mayNotFetch }));
  await expectGrounds(1, 2, 3, 4);
  await expect(page.locator("#picture")).toHaveCSS("background-color", "rgb(34, 34, 34)");

  const unshared = css("#n5 { background: #000005 }", { "access-control-allow-origin": "" });
  const otherOrigin = site.serve("/other.css", unshared).replace("127.0.0.1", "localhost");
  const linked = `${body}<link rel="stylesheet" href="${otherOrigin}"><pre id="n5">5</pre>`;
  await showCopyOffline(site.serve("/", linked));
  await expectGrounds(1, 5);
});
