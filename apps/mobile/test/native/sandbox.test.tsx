import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Asset } from "expo-asset";
import { Directory, File, Paths } from "expo-file-system";

import { SandboxHost } from "@/components/sandbox/SandboxHost";
import { installSandbox } from "@/lib/sandbox/install";
import { startRun, stopRun } from "@/state/run/run";

import { webViewCommands } from "./support/web-view";

const download = jest.fn();
const webView = () => screen.findByTestId("sandbox", { includeHiddenElements: true });
const pageSays = async (message: object) =>
  fireEvent(await webView(), "message", { nativeEvent: { data: JSON.stringify(message) } });
const run = () => act(() => startRun({ owner: "test", code: "puts 1" }));

beforeEach(async () => {
  const bundled = new File(Paths.cache, "bundled");
  await bundled.write("asset");
  const installed = new Directory(Paths.cache, "ruby");
  if (installed.exists) installed.delete();
  download.mockReset().mockResolvedValue({ localUri: bundled.uri });
  jest.spyOn(Asset, "fromModule").mockReturnValue({ downloadAsync: download } as unknown as Asset);
});
afterEach(() => act(stopRun));

test("the page and Ruby are copied once, and older versions go", async () => {
  const old = new Directory(Paths.cache, "ruby", "old");
  old.create({ intermediates: true });
  const { folderUri } = await installSandbox();
  await installSandbox();
  expect(download).toHaveBeenCalledTimes(2);
  expect(
    new Directory(folderUri)
      .list()
      .map(({ name }) => name)
      .sort(),
  ).toEqual(["ruby.wasm", "sandbox.html"]);
  expect(old.exists).toBe(false);
});

test("the WebView may read the sandbox's folder and has no universal access", async () => {
  await render(<SandboxHost />);
  const { props } = await webView();
  const { folderUri, pageUri } = await installSandbox();
  expect(props).toMatchObject({
    source: { uri: pageUri },
    allowingReadAccessToURL: folderUri,
    allowFileAccess: true,
    allowFileAccessFromFileURLs: true,
  });
  expect(props.allowUniversalAccessFromFileURLs).toBeUndefined();
});

test.each(["contentProcessDidTerminate", "renderProcessGone"])(
  "%s ends the run as Error, and the next run gets a new page",
  async (death) => {
    await render(<SandboxHost />);
    const session = await run();
    await pageSays({ type: "loaded" });
    const first = await webView();
    await fireEvent(first, death);
    expect((await session?.result)?.state).toBe("error");

    webViewCommands.postMessage.mockClear();
    await run();
    expect(await webView()).not.toBe(first);
    await pageSays({ type: "loaded" });
    expect(JSON.parse(webViewCommands.postMessage.mock.calls[0][0])).toMatchObject({
      code: "puts 1",
    });
  },
);

test("a full disk at the first launch gives Runtime unavailable", async () => {
  download.mockRejectedValue(new Error("ENOSPC"));
  await render(<SandboxHost />);
  const session = await run();
  expect((await session?.result)?.failure?.message).toContain("Runtime unavailable");
});
