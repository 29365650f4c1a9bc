import { test as base, expect, type Locator, type Page } from "@playwright/test";

export const PORTRAIT = { width: 390, height: 844 };
export const LANDSCAPE = { width: 844, height: 390 };

/** The app as a user drives it. */
export class App {
  readonly page: Page;

  constructor(page: Page) {
    this.page = page;
  }

  /** Screens under the present one stay mounted, so only what shows counts. */
  private shown = (locator: Locator) => locator.filter({ visible: true });

  button = (name: string | RegExp) =>
    this.shown(this.page.getByRole("button", { name, exact: true }));
  tab = (name: string) => this.page.getByRole("tab", { name, exact: true });
  text = (text: string | RegExp) => this.shown(this.page.getByText(text, { exact: true }));
  part = (testId: string) => this.shown(this.page.getByTestId(testId));
  toggle = (name: string) => this.shown(this.page.getByRole("switch", { name, exact: true }));

  /** Chooses in the dialog that is open. */
  answer = (name: string) =>
    this.page.getByRole("alertdialog").getByRole("button", { name, exact: true }).click();

  /** From Files to the Editor on a new file. `code` replaces its text, as a paste would. */
  async newFile(name: string, code?: string, template = "Blank") {
    await this.button("New file").click();
    await this.text(template).click();
    await this.part("file-name-input").fill(name);
    await this.button("Create").click();
    await expect(this.part("editor-input")).toBeVisible();
    if (code !== undefined) await this.part("editor-input").fill(code);
  }

  /** Makes a file and comes back to Files. */
  async saveFile(name: string, code: string) {
    await this.newFile(name, code);
    await this.button("Save").click();
    await this.button("Back").click();
  }

  async run(name: string, code: string) {
    await this.newFile(name, code);
    await this.button("Run").click();
  }

  async enter(line: string) {
    await this.expectState("Waiting for input");
    await this.part("console-input").fill(line);
    await this.part("console-input").press("Enter");
  }

  expectState = (state: string, timeout?: number) =>
    expect(this.part("console-state")).toHaveText(state, { timeout });
}

/**
 * Gives clicks a person's pace, whatever the machine's: each is dated a second after the last, and
 * the second half of a `dblclick` 150 ms after the first.
 */
export const paceClicks = (page: Page) =>
  page.addInitScript(() => {
    let time = 0;
    const setTime = (click: MouseEvent) => {
      time += click.detail === 2 ? 150 : 1000;
      Object.defineProperty(click, "timeStamp", { value: time });
    };
    addEventListener("click", setTime, { capture: true });
  });

/** Holds back the download of Ruby until the first run, which half of the tests never reach. */
const loadRubyAtFirstRun = (page: Page) =>
  page.addInitScript(() => {
    if (!location.hash.startsWith("#wasm=")) return;
    const firstRun = new Promise<void>((resolve) =>
      addEventListener("message", ({ data }) => JSON.parse(data).type === "run" && resolve()),
    );
    const realFetch = fetch;
    window.fetch = (...request) => firstRun.then(() => realFetch(...request));
  });

/** Opens a fresh install, and fails the test on any uncaught error in the page. */
export const test = base.extend<{ app: App; rubyLoads: "at launch" | "at the first run" }>({
  rubyLoads: ["at the first run", { option: true }],
  app: async ({ page, rubyLoads }, provide) => {
    const errors: Error[] = [];
    page.on("pageerror", (error) => errors.push(error));
    await paceClicks(page);
    if (rubyLoads === "at the first run") await loadRubyAtFirstRun(page);
    await page.goto("/");
    await provide(new App(page));
    expect(errors).toEqual([]);
  },
});

export { expect };
