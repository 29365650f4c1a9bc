import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { BackHandler, DeviceEventEmitter, Linking, Platform } from "react-native";
import { createOnShouldStartLoadWithRequest } from "react-native-webview/lib/WebViewShared";

import { Browser } from "@/components/browser/Browser";
import { LessonPage } from "@/components/learn/LessonPage";
import scripts from "@/generated/page-scripts.generated.json";
import { lessons } from "@/lib/lessons/course";
import { savePage } from "@/state/browser/materials";
import { createFile } from "@/state/files/file-actions";
import { allFiles } from "@/state/files/file-index";
import { startRun } from "@/state/run/run";
import { settings$ } from "@/state/settings/settings";
import { showTab } from "@/state/settings/tabs";

import { bytesOf, emptyFiles } from "./support/files";
import { webViewCommands } from "./support/web-view";

jest.mock("expo-router", () => ({ useIsFocused: () => true, router: { push: jest.fn() } }));
jest.mock("@/state/run/run", () => ({ startRun: jest.fn(), closeConsole: jest.fn() }));

const SITE = "http://127.0.0.1:1/";
const view = () => screen.getByTestId("page-view");
const press = (name: string) => fireEvent.press(screen.getByRole("button", { name }));
const post = (message: object) =>
  fireEvent(view(), "message", { nativeEvent: { data: JSON.stringify(message) } });
const arrive = (url: string, canGoBack: boolean) =>
  fireEvent(view(), "navigationStateChange", { url, canGoBack });
const connect = (isConnected: boolean) =>
  act(() =>
    DeviceEventEmitter.emit("netInfo.networkStatusDidChange", { type: "wifi", isConnected }),
  );
const paths = () =>
  allFiles()
    .map(({ path }) => path)
    .sort();

/** The request in the script that was injected last. */
function lastRequest() {
  const script: string = webViewCommands.injectJavaScript.mock.lastCall[0];
  const call = `(${scripts.answerRequest})(`;
  expect(script.startsWith(call)).toBe(true);
  return JSON.parse(script.slice(call.length, script.lastIndexOf(")")));
}

/** Asks the library's own gate, with the view's props. */
function loads(url: string): boolean {
  const decide = jest.fn();
  const { originWhitelist, onShouldStartLoadWithRequest } = view().props;
  createOnShouldStartLoadWithRequest(
    decide,
    originWhitelist,
    onShouldStartLoadWithRequest,
  )({ nativeEvent: { url } } as never);
  return decide.mock.lastCall[0];
}

async function goTo(address: string) {
  await fireEvent.changeText(screen.getByTestId("address-input"), address);
  await press("Go");
}

async function openSite() {
  await render(<Browser first={{ kind: "start" }} />);
  await goTo(SITE);
}

const fetchSpy = jest.spyOn(globalThis, "fetch").mockImplementation(() => new Promise(() => {}));

beforeEach(async () => {
  jest.clearAllMocks();
  await emptyFiles();
});

test("only the first answer to the user's own request runs or saves", async () => {
  await openSite();
  const answer = { text: "puts 1+1", title: "Sums" };
  await post({ id: "", ...answer });
  await post({ action: "run", example: 0 });
  await press("Run as Ruby");
  const { id } = lastRequest();
  await post({ id: "other", ...answer });
  expect(startRun).not.toHaveBeenCalled();
  await post({ id, ...answer });
  await post({ id, ...answer, text: "again" });
  expect(jest.mocked(startRun).mock.calls).toEqual([
    [expect.objectContaining({ code: "puts 1+1" })],
  ]);
  expect(paths()).toEqual([]);

  await press("Save page");
  await post({ id: lastRequest().id, ...answer });
  await waitFor(() => expect(paths()).toEqual(["Materials", "Materials/Sums.html"]));
  expect(startRun).toHaveBeenCalledTimes(1);
});

test("the next page cannot answer what the last one was asked", async () => {
  await openSite();
  await press("Run as Ruby");
  await arrive(`${SITE}next`, true);
  await post({ id: lastRequest().id, text: "puts 1", title: "" });
  expect(startRun).not.toHaveBeenCalled();
});

test("only http and https load, and no address goes to another app", async () => {
  const askSystem = jest.spyOn(Linking, "canOpenURL");
  await openSite();
  expect([SITE, "HTTPS://127.0.0.1:1/", "about:blank"].map(loads)).toEqual([true, true, true]);
  const others = [
    "file:///a.rb",
    "content://a",
    "tel:1",
    "intent://a",
    "data:,a",
    "rubyscriptlearning://editor",
  ];
  expect(others.filter(loads)).toEqual([]);
  await act(() => view().props.onOpenWindow({ nativeEvent: { targetUrl: "file:///a.rb" } }));
  expect(view().props.source).toEqual({ uri: SITE });
  expect(askSystem).not.toHaveBeenCalled();
  expect(view().props).toMatchObject({
    allowFileAccess: false,
    mediaCapturePermissionGrantType: "deny",
  });
});

test("going back takes the view's own history first, then leads to the start page", async () => {
  const listen = jest.spyOn(BackHandler, "addEventListener");
  const back = () =>
    Platform.OS === "android" ? act(() => listen.mock.lastCall![1]({} as never)) : press("Go back");
  await openSite();
  await goTo(`${SITE}two`);
  expect(view().props.source).toEqual({ uri: `${SITE}two` });
  await arrive(`${SITE}two`, true);
  await back();
  expect(webViewCommands.goBack).toHaveBeenCalledTimes(1);
  await arrive(SITE, false);
  expect(screen.getByTestId("address-input").props.value).toBe(SITE);
  await back();
  expect(screen.getByText("Ruby in Twenty Minutes")).toBeTruthy();
});

test.each([
  ["error", { preventDefault() {}, nativeEvent: { description: "net::ERR_FAILED" } }],
  ["renderProcessGone", {}],
  ["contentProcessDidTerminate", {}],
])("after %s the Browser says so, and Retry loads the page again", async (event, detail) => {
  await openSite();
  await arrive(`${SITE}two`, true);
  await fireEvent(view(), event, detail);
  expect(screen.getByText("Could not open this page")).toBeTruthy();
  expect(screen.getByRole("button", { name: "Save page" })).toBeDisabled();
  await press("Retry");
  expect(view().props.source).toEqual({ uri: `${SITE}two` });
});

test("an HTTP error is explained only where its page is blank", async () => {
  await openSite();
  await fireEvent(view(), "load");
  await post({ blank: true });
  await fireEvent(view(), "httpError", { nativeEvent: { statusCode: 500 } });
  await fireEvent(view(), "load");
  expect(webViewCommands.injectJavaScript.mock.calls).toEqual([
    [`(${scripts.reportBlank})();true`],
  ]);
  expect(screen.queryByText("Could not open this page")).toBeNull();
  const nativeEvent = { description: "net::ERR_HTTP_RESPONSE_CODE_FAILURE" };
  if (Platform.OS === "ios") await post({ blank: true });
  else await fireEvent(view(), "error", { preventDefault() {}, nativeEvent });
  expect(screen.getByText(/^The site answered with error 500/)).toBeTruthy();
});

test("the Browser points only to a tab that is shown", async () => {
  await render(<Browser first={{ kind: "start" }} />);
  expect(screen.getByText(/offline in Learn\.$/)).toBeTruthy();
  await act(() => showTab("learn", false));
  expect(screen.getByText(/offline in Files\.$/)).toBeTruthy();
  await connect(false);
  expect(screen.getByText("Saved pages still open in Files.")).toBeTruthy();
  await connect(true);
});

test("the connection is known without calling any address", async () => {
  await openSite();
  await connect(false);
  expect(screen.getByText("No connection")).toBeTruthy();
  await connect(true);
  expect(screen.queryByText("No connection")).toBeNull();
  expect(fetchSpy).not.toHaveBeenCalled();
});

test("an HTML file is shown from its text, offline too, and its links open in a view of their own", async () => {
  const { id } = await createFile("", "a.html", bytesOf("\uFEFF<p>é\r\n"));
  await render(<Browser first={{ kind: "file", id }} />);
  await connect(false);
  await waitFor(() => expect(view().props.source).toEqual({ html: "<p>é\n" }));
  await connect(true);
  expect(loads(SITE)).toBe(false);
  await post({ link: SITE });
  expect(view().props.source).toEqual({ uri: SITE });
});

test("a page that cannot be saved gets the reason", async () => {
  await expect(savePage("Big", "é".repeat(6e6))).rejects.toThrow("over 10 MB");
  await createFile("", "materials", bytesOf(""));
  await expect(savePage("A", "")).rejects.toThrow("rename the file materials");
});

test("a lesson takes the user's code colours, stays where it is, and runs its own examples", async () => {
  settings$.theme.string.set("#123456");
  await render(<LessonPage lesson={lessons[0]} owner="lesson" />);
  expect(view().props.source.html).toContain(".string{color:#123456}");
  expect(loads(SITE)).toBe(false);
  await post({ action: "run", example: 0 });
  expect(startRun).toHaveBeenCalledWith({
    owner: "lesson",
    name: "Hello, Ruby",
    code: 'puts "Hello, world!"\n',
  });
});
