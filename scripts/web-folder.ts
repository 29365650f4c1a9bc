// Expo fixes a build's address when it exports. These edits let the page find its own at launch.
import { globSync, mkdirSync, readFileSync, writeFileSync } from "node:fs";
import { dirname, join } from "node:path";

/** The base path to export with. Nothing of it is left in the build. */
export const STAND_IN_PATH = "/__folder__";

/** With its last slash, or the router would take a folder named `l` off `/learn` too. */
const ROUTER_BASE = 'new URL(document.baseURI).pathname.replace(/^\\/$/,"")';

const BASE = '<base href="./" />';
/** Hosts differ in whether they answer `editor` as it is or send the browser on to `editor/`. */
const BASE_OF_ROUTE = `${BASE}<script>if (location.pathname.endsWith("/")) document.querySelector("base").href = "../"</script>`;

function write(path: string, text: string): void {
  if (text.includes(STAND_IN_PATH)) throw new Error(`${path} still names ${STAND_IN_PATH}`);
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, text);
}

const readRelative = (path: string) =>
  readFileSync(path, "utf8").replaceAll(`"${STAND_IN_PATH}/`, '"./');

/** Makes an export work from any folder of any static host, with a reload on each of `routes`. */
export function makeMovable(folder: string, routes: string[]): void {
  for (const script of globSync("_expo/**/*.js", { cwd: folder })) {
    const path = join(folder, script);
    const code = readRelative(path)
      .replaceAll(`"${STAND_IN_PATH}"`, ROUTER_BASE)
      // The app's config, which the bundle holds as a string of JSON.
      .replaceAll(`\\"${STAND_IN_PATH}\\"`, "null");
    write(path, code);
  }
  const page = readRelative(join(folder, "index.html"));
  const withBase = (base: string) => page.replace("<title>", `${base}<title>`);
  write(join(folder, "index.html"), withBase(BASE));
  for (const route of routes) write(join(folder, route, "index.html"), withBase(BASE_OF_ROUTE));
}
