import { fork } from "node:child_process";
import { once } from "node:events";
import { join } from "node:path";

import { screen } from "@testing-library/react-native";

import { webViewCommands } from "./web-view";

/** Puts real Ruby behind the app's hidden WebView. Resolves to the function that ends it. */
export async function connectRealRuby(): Promise<() => Promise<unknown>> {
  const webView = await screen.findByTestId("sandbox", { includeHiddenElements: true });
  const page = fork(join(__dirname, "sandbox-engine.mts"), { execArgv: [] });
  page.on("message", (data) => webView.props.onMessage({ nativeEvent: { data } }));
  webViewCommands.postMessage.mockImplementation((text) => page.connected && page.send(text));
  return () => {
    page.disconnect();
    return once(page, "exit");
  };
}
