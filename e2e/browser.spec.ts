import { LANDSCAPE, type App } from "./support/app.ts";
import { importFiles } from "./support/files.ts";
import { browseTo, expect, selectInPage, shownPage, tapInPage, test } from "./support/site.ts";

// Some of these run code after going offline.
test.use({ rubyLoads: "at launch" });

const heading = (app: App) => shownPage(app).getByRole("heading");

async function runSelected(app: App, selector: string) {
  await selectInPage(app, selector);
  await app.button("Run as Ruby").click();
}

test("Run as Ruby keeps line breaks and indentation", async ({ app, site }) => {
  const code = "puts &lt;&lt;TEXT.inspect\n  <b>a</b>\n    b\nTEXT";
  await browseTo(
    app,
    site.serve("/", `<pre>${code}</pre><p>x = 20<br>puts x + 1</p><textarea>6 * 7</textarea>`),
  );
  await expect(shownPage(app).locator("pre")).toBeVisible();
  await app.button("Run as Ruby").click();
  await expect(app.text("Select code first")).toBeVisible();
  await expect(app.part("console-state")).toBeHidden();

  await runSelected(app, "pre");
  await expect(app.part("console-output")).toContainText(String.raw`"  a\n    b\n"`);
  await runSelected(app, "p");
  await expect(app.part("console-output")).toHaveText("21");
  await runSelected(app, "textarea");
  await expect(app.part("console-output")).toHaveText("=> 42");
});

test("code that a page has typeset can be repaired, also after the tabs were reordered", async ({
  app,
  site,
}) => {
  await browseTo(app, site.serve("/", "<pre>irb(main):001:0> puts “hi”</pre>"));
  await expect(app.button("Run as Ruby")).toBeEnabled();
  await app.tab("Settings").click();
  await app.button("Move Browser").click();
  await app.button("Move down").click();
  await app.button("Close").click();
  await app.tab("Browser").click();
  await runSelected(app, "pre");
  await app.button("Fix pasted code").click();
  await expect(app.part("console-output")).toHaveText("hi");
});

test("links, forms, redirects, back, forward and reload", async ({ app, site }) => {
  const home = site.serve(
    "/a/",
    `<h1>One</h1><a href="#end">End</a> <a href="moved" target="_blank">Two</a>
    <div style="height: 300vh"></div><p id="end">Foot</p>`,
  );
  site.serve("/a/moved", { status: 302, headers: { location: "/two" } });
  const two = site.serve(
    "/two",
    '<h1>Two</h1><form action="find"><input name="q" value="a b"></form>',
  );
  site.serve("/find", "<h1>Found</h1>");
  await browseTo(app, home);
  await tapInPage(shownPage(app).getByText("End"));
  await expect(shownPage(app).getByText("Foot")).toBeInViewport();
  await tapInPage(shownPage(app).getByText("Two"));
  await expect(app.part("address-input")).toHaveValue(two);
  await tapInPage(shownPage(app).getByRole("textbox"));
  // The key comes up afterwards, since a frame that is being replaced may never acknowledge it.
  await app.page.keyboard.down("Enter");
  await expect(heading(app)).toHaveText("Found");
  await app.page.keyboard.up("Enter");
  await app.button("Go back").click();
  await expect(heading(app)).toHaveText("Two");
  await app.button("Go forward").click();
  await expect(heading(app)).toHaveText("Found");
  await expect(app.button("Go forward")).toBeDisabled();
  site.serve("/find", "<h1>Fresh</h1>");
  await app.button("Reload").click();
  await expect(heading(app)).toHaveText("Fresh");

  // Turning the phone does not load the page again.
  await app.page.setViewportSize(LANDSCAPE);
  await app.button("Start page").click();
  await expect(app.text("Ruby in Twenty Minutes")).toBeVisible();
  const found = "/find?q=a+b";
  expect(site.requests).toEqual(["/a/", "/a/moved", "/two", found, "/two", found, found]);
});

test("plain text stays text, and a page is read in the encoding that it or its site names", async ({
  app,
  site,
}) => {
  const body = Buffer.from('puts "<b>café</b>"', "latin1");
  await browseTo(
    app,
    site.serve("/a.rb", { body, headers: { "content-type": "text/plain; charset=iso-8859-1" } }),
  );
  await runSelected(app, "pre");
  await expect(app.part("console-output")).toHaveText("<b>café</b>");

  const page = Buffer.from('<meta charset="iso-8859-1"><h1>Grüße</h1>', "latin1");
  await browseTo(app, site.serve("/", { body: page, headers: { "content-type": "text/html" } }));
  await expect(heading(app)).toHaveText("Grüße");
  await app.button("Save page").click();
  await expect(app.text("Saved as Materials/Grüße.html")).toBeVisible();
});

test("a saved page opens offline with its styles, and can be run, edited and deleted", async ({
  app,
  site,
}) => {
  site.serve("/a.css", {
    body: "h1 { color: rgb(1, 2, 3) }",
    headers: { "content-type": "text/css" },
  });
  const html =
    '<title>Ruby: A/B</title><link rel="stylesheet" href="a.css"><h1>Café</h1><pre>puts 1+1</pre>';
  await browseTo(app, site.serve("/", html));
  await runSelected(app, "pre");
  await app.expectState("Finished");
  for (const name of ["Ruby- A-B", "Ruby- A-B 2"]) {
    await app.button("Save page").click();
    await expect(app.text(`Saved as Materials/${name}.html`)).toBeVisible();
  }

  await app.page.context().setOffline(true);
  await app.tab("Learn").click();
  await app.text("Ruby- A-B.html").click();
  await expect(heading(app)).toHaveText("Café");
  await expect(heading(app)).toHaveCSS("color", "rgb(1, 2, 3)");
  await runSelected(app, "pre");
  await expect(app.part("console-output")).toHaveText("2");

  await app.button("Edit").click();
  await app.part("editor-input").fill("<h1>Mine</h1>");
  await app.button("Save").click();
  await app.button("Back").click();
  await expect(heading(app)).toHaveText("Mine");
  await app.button("More").click();
  await app.button("Delete").click();
  await app.answer("Delete");
  await expect(app.part("file-row").filter({ hasText: ".html" })).toHaveText([/A-B 2/]);
});

test("offline shows No connection and turns Save page off, until the connection is back", async ({
  app,
  site,
}) => {
  await app.tab("Browser").click();
  await app.page.context().setOffline(true);
  await expect(app.text("No connection")).toBeVisible();
  await browseTo(app, site.serve("/", "<h1>Back</h1>"));
  await app.button("Retry").click();
  await expect(app.text("Still offline")).toBeVisible();
  await expect(app.button("Save page")).toBeDisabled();
  await app.page.context().setOffline(false);
  await expect(heading(app)).toHaveText("Back");
  await expect(app.button("Save page")).toBeEnabled();
  await app.page.context().setOffline(true);
  await expect(app.text("No connection")).toBeVisible();
  await expect(app.button("Save page")).toBeDisabled();
});

test("the Browser says when a site refuses to be read, fails or does not answer", async ({
  app,
  site,
}) => {
  const address = site.serve("/", {
    body: "<h1>Closed</h1>",
    headers: { "access-control-allow-origin": "" },
  });
  await browseTo(app, address);
  await expect(heading(app)).toHaveText("Closed");
  await expect(app.text(/does not let a web app read it/)).toBeVisible();
  await expect(app.button("Run as Ruby")).toBeDisabled();
  await expect(app.button("Save page")).toBeDisabled();
  site.serve("/", { status: 500 });
  await app.button("Reload").click();
  await expect(app.text(/^The site answered with error 500/)).toBeVisible();
  site.serve("/", { status: 404, body: "<h1>Not here</h1>" });
  await app.button("Retry").click();
  await expect(heading(app)).toHaveText("Not here");
  site.stop();
  await app.button("Reload").click();
  await expect(app.text("Could not open this page")).toBeVisible();
});

test("only http and https load", async ({ app, site }) => {
  const refusal = app.text("Only http and https addresses can open here");
  await browseTo(app, "data:text/html,hello");
  await expect(refusal).toBeVisible();
  await browseTo(app, site.serve("/", '<a href="data:text/html,hello">Link</a>'));
  await expect(refusal).toBeHidden();
  await tapInPage(shownPage(app).getByText("Link"));
  await expect(refusal).toBeVisible();
  await expect(shownPage(app).getByText("Link")).toBeVisible();
});

test("a page that posts forged messages runs and saves nothing", async ({ app, site }) => {
  const forger = `<pre>puts 1+1</pre><h1>0</h1><script>
    let seen = "";
    addEventListener("message", (event) => setTimeout(() => (seen = event.data.id), 100));
    setInterval(() => {
      const text = "puts :forged";
      for (const message of [
        { id: seen, text, title: "Forged" },
        { action: "run", example: 0 },
        { action: "copy", example: 0 },
        { type: "run", code: text },
        null,
      ]) {
        ReactNativeWebView.postMessage(JSON.stringify(message));
        parent.postMessage(message, "*");
      }
      document.querySelector("h1").textContent++;
    }, 20);
  </script>`;
  async function letItTry() {
    const rounds = async () => Number(await heading(app).textContent());
    const before = await rounds();
    await expect.poll(rounds).toBeGreaterThan(before + 25);
  }
  await browseTo(app, site.serve("/", forger));
  await letItTry();
  await expect(app.part("console-state")).toBeHidden();

  // The page has now seen a real request, and answers it again and again.
  await runSelected(app, "pre");
  await app.expectState("Finished");
  await letItTry();
  await expect(app.part("console-output")).toHaveText("2");
  await app.tab("Files").click();
  await expect(app.text(/No files yet/)).toBeVisible();
});

test("a page has no origin, no storage and no way to the app's window", async ({ app, site }) => {
  const page = `<h1></h1><script>
    const reach = [() => localStorage, () => indexedDB.open("test"), () => parent.document];
    const refused = reach.filter((get) => { try { get() } catch { return true } });
    document.querySelector("h1").textContent = origin + " " + refused.length;
  </script>`;
  await browseTo(app, site.serve("/", page));
  await expect(heading(app)).toHaveText("null 3");
});

test("the app asks for nothing by itself when the connection changes", async ({ app }) => {
  const requests: string[] = [];
  app.page.on("request", (request) => {
    if (request.resourceType() === "fetch" && !request.url().includes(".wasm"))
      requests.push(request.url());
  });
  await app.tab("Browser").click();
  await app.page.context().setOffline(true);
  await expect(app.text("No connection")).toBeVisible();
  await app.page.context().setOffline(false);
  await expect(app.text("Ruby in Twenty Minutes")).toBeVisible();
  expect(requests).toEqual([]);
});

test("an imported HTML file runs its selection, under a policy of its own too", async ({ app }) => {
  const policy = `<meta http-equiv="Content-Security-Policy" content="default-src 'none'">`;
  await importFiles(app, { "Notes.HTM": `\uFEFF${policy}<pre>x = 1\r\nputs x+1</pre><!-- ` });
  await app.text("Notes.HTM").click();
  await runSelected(app, "pre");
  await expect(app.part("console-output")).toHaveText("2");
});
