import { serveWeb } from "../../scripts/serve.ts";

/** Serves the browser build for the tests, unless APP_URL names a server that runs already. */
export default async function serveApp() {
  if (process.env.APP_URL) return;
  const { url, close } = await serveWeb();
  process.env.APP_URL = url;
  return close;
}
