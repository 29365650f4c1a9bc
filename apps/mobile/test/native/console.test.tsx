import "./support/keyboard";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { KEYS, type RunEvent } from "@workbench/ruby-runtime";
import { ReplayRunner } from "@workbench/ruby-runtime/testing";
import { BackHandler, Platform } from "react-native";
import { KeyboardController } from "react-native-keyboard-controller";

import { WithConsole } from "@/components/console/WithConsole";
import { attachConsole, hideConsole, openConsole } from "@/state/run/console";
import { RunController } from "@/state/run/run-controller";

import { ASK, DONE } from "../unit/support/run-events";
import { nativeInput, typeKeys } from "./support/keyboard";

jest.mock("expo-router", () => ({ useIsFocused: () => true }));

const onAndroid = Platform.OS === "android";
const press = (name: string) => fireEvent.press(screen.getByRole("button", { name }));

async function show(events: RunEvent[]) {
  const runner = new ReplayRunner(events);
  const request = { owner: "screen", code: "", record: true };
  await render(<WithConsole owner="screen">{null}</WithConsole>);
  await act(async () => attachConsole((await new RunController(runner).start(request))!));
  return runner;
}

beforeEach(() => jest.clearAllMocks());

test("the next gets brings back a keyboard that Android's Back has hidden", async () => {
  await show([ASK, ASK]);
  jest.mocked(KeyboardController.isVisible).mockReturnValue(false);
  await press("Send");
  expect(nativeInput("console-input").focusCommands).toBe(1);
  expect(KeyboardController.setFocusTo).toHaveBeenCalledTimes(onAndroid ? 1 : 0);
});

test("Android's Back hides the console and leaves the script waiting", async () => {
  const listen = jest.spyOn(BackHandler, "addEventListener");
  const runner = await show([ASK]);
  await act(() => listen.mock.lastCall?.[1]({} as never));
  expect(screen.queryAllByTestId("console-state")).toHaveLength(onAndroid ? 0 : 1);
  expect(runner.inputs).toEqual([]);
});

test("getch gets each key once, also from a keyboard that composes words", async () => {
  const runner = await show([{ type: "inputMode", mode: "key" }, ASK]);
  await typeKeys("wwa\b ", "console-input");
  await press("Up");
  expect(runner.keys).toEqual(["w", "w", "a", KEYS.backspace, " ", KEYS.up]);
});

test("the prompt pairs brackets, and Return sends the entry", async () => {
  const runner = await show([{ type: "paused", scope: { variables: [], methods: [] } }]);
  await typeKeys("p(size\n", "console-input");
  expect(runner.entries).toEqual(["p(size)"]);
});

test("text that was not sent is still at the prompt after Back", async () => {
  const runner = await show([{ type: "paused", scope: { variables: [], methods: [] } }]);
  await typeKeys("total", "console-input");
  await act(() => hideConsole("screen"));
  await act(() => openConsole("screen"));
  await press("Send");
  expect(runner.entries).toEqual(["total"]);
});

test("the platform's slider moves to the nearest step", async () => {
  const stepAt = (index: number) => ({
    place: { path: "main.rb", line: 1 },
    variables: [{ name: "n", value: `${index}`, changed: true }],
    outputLength: 0,
    linesRead: 0,
  });
  await show([{ ...DONE, recording: { length: 5000, stepAt, nextVisit: () => undefined } }]);
  await fireEvent(screen.getByLabelText("Step"), "change", { nativeEvent: { value: 41.7 } });
  expect(screen.getByTestId("step-values")).toHaveTextContent("n = 42");
});
