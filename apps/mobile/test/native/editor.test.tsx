import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { createEditorState, goToRow } from "@workbench/ruby-editor";
import { Platform, processColor, StyleSheet } from "react-native";
import { KeyboardController } from "react-native-keyboard-controller";

import { CodeField } from "@/components/editor/CodeField";
import { CodeSurface } from "@/components/editor/surface/CodeSurface";
import { PLAIN_FORMAT } from "@/lib/files/text";
import { metrics$ } from "@/state/editor/font";
import { EditorSession, scratchSession } from "@/state/editor/session";
import { settings$ } from "@/state/settings/settings";

import { deliverEvents, fieldText, nativeInput, typeKeys } from "./support/keyboard";

jest.mock("expo-router", () => ({ useIsFocused: () => true }));
jest.useFakeTimers();
beforeEach(() => settings$.assign({ codeKeyboardOn: false, wrapLinesOn: true }));

const WIDTH = 390;
const HIDDEN = { includeHiddenElements: true };
const input = () => screen.getByTestId("editor-input");
const inputStyle = () => StyleSheet.flatten(input().props.style);
const wait = (ms: number) => act(() => jest.advanceTimersByTime(ms));

async function show(text = "") {
  const state = createEditorState(text);
  const session = new EditorSession("id", state, state.document, PLAIN_FORMAT);
  await render(<CodeSurface session={session} />);
  const scroller = screen.getByTestId("editor-scroll");
  await fireEvent(scroller, "layout", { nativeEvent: { layout: { width: WIDTH, height: 300 } } });
  await fireEvent(scroller, "contentSizeChange", WIDTH, 300);
  return session;
}

test("the input is set up for code, and its text has a colour that Android will not draw", async () => {
  await show();
  expect(input().props).toMatchObject({
    autoCapitalize: "none",
    autoCorrect: false,
    disableFullscreenUI: true,
    submitBehavior: "newline",
  });
  const colour = Number(processColor(inputStyle().color));
  expect({ alpha: colour >>> 24, isSet: colour !== 0 }).toEqual({ alpha: 0, isSet: true });
});

test.each([
  ["p(", "p(‸)"],
  ["p(1)", "p(1)‸"],
  ["p(\b", "p‸"],
  ["if a\n1\nelse\n2\nend", "if a\n  1\nelse\n  2\nend‸"],
  ["def x\nending", "def x\n  ending‸"],
])("typing %j leaves %j in the native field", async (keys, expected) => {
  await show();
  await typeKeys(keys);
  expect(fieldText()).toBe(expected);
});

test("keys that overtake their corrections come out as if typed slowly", async () => {
  await show();
  const { field } = nativeInput();
  for (const key of "def x(a)\n[1") field.press(key);
  await deliverEvents();
  expect(field.droppedWrites).toBeGreaterThan(0);
  expect(fieldText()).toBe("def x(a)\n  [1‸]");
});

test("a key of ours brings back a keyboard that Android's Back has hidden", async () => {
  const session = await show("ab");
  jest.mocked(KeyboardController.isVisible).mockReturnValue(false);
  await act(() => session.pressArrow("right"));
  await act(() => session.pressArrow("right"));
  expect(fieldText()).toBe("ab‸");
  expect(nativeInput().focusCommands).toBe(1);
  expect(KeyboardController.setFocusTo).toHaveBeenCalledTimes(Platform.OS === "android" ? 1 : 0);
});

test("the code keyboard keeps Android's text class, and comes with a new input", async () => {
  await show();
  await typeKeys("p(");
  const before = nativeInput();
  await act(() => settings$.codeKeyboardOn.set(true));
  expect(input().props.keyboardType).toBe(
    Platform.OS === "ios" ? "ascii-capable" : "email-address",
  );
  expect(nativeInput()).not.toBe(before);
  await typeKeys("1");
  expect(fieldText()).toBe("p(1‸)");
});

test("a field offers its text on Return, and breaks the line if that is declined", async () => {
  const onSubmit = jest.fn((text: string) => text.endsWith("end"));
  await render(
    <CodeField session={scratchSession()} label="Ruby" testID="editor-input" onSubmit={onSubmit} />,
  );
  await typeKeys("if a\nend\n");
  expect(onSubmit.mock.calls).toEqual([["if a"], ["if a\nend"]]);
  expect(fieldText()).toBe("‸");
});

test("a jump far into a file draws the text at once, and its colours soon after", async () => {
  const session = await show(`${"a\n".repeat(3000)}p :last`);
  let now = 0;
  const clock = jest.spyOn(performance, "now").mockImplementation(() => now++);
  await act(() => session.dispatch((state) => goToRow(state, 3000)));
  expect(screen.getByText("p :last", HIDDEN)).toBeTruthy();
  expect(screen.queryByText(":last", HIDDEN)).toBeNull();
  await wait(100);
  expect(screen.getByText(":last", HIDDEN)).toBeTruthy();
  clock.mockRestore();
});

describe("wrapping", () => {
  const PIECES = ["a = [111111, ", "222222222222222222222, ", "333333333333333333]"];
  const wraps = () => inputStyle().width < WIDTH;

  /** Shows a line that the platform's Text breaks into three rows, and one more line. */
  async function showWrapped() {
    const session = await show(`${PIECES.join("")}\nb`);
    await wait(100);
    const lines = PIECES.map((text) => ({ text }));
    await fireEvent(screen.getByTestId("line-ruler", HIDDEN), "textLayout", {
      nativeEvent: { lines },
    });
    return session;
  }
  function reportRows(rows: number) {
    const contentSize = { width: WIDTH, height: rows * metrics$.peek().pitch };
    return fireEvent(input(), "contentSizeChange", { nativeEvent: { contentSize } });
  }

  test("line numbers and arrows follow the platform's breaks, and an input that agrees stays wrapped", async () => {
    const session = await showWrapped();
    await reportRows(4);
    await wait(2000);
    expect(wraps()).toBe(true);
    expect(screen.getByText("1\n\n\n2", { ...HIDDEN, normalizer: (text) => text })).toBeTruthy();
    await act(() => session.pressArrow("down"));
    expect(fieldText()).toContain(`${PIECES[0]}‸`);
  });

  test.each([3, 5])(
    "an input that takes %d rows for 4 unwraps the text, until the switch is used",
    async (rows) => {
      await showWrapped();
      await reportRows(rows);
      await wait(2000);
      expect(wraps()).toBe(false);
      await typeKeys("x");
      expect(fieldText()).toMatch(/^x‸a =/);
      for (const on of [false, true]) await act(() => settings$.wrapLinesOn.set(on));
      expect(wraps()).toBe(true);
    },
  );

  test("the plain editor shows the input's own text, and makes room if that is taller", async () => {
    const session = await showWrapped();
    await act(() => session.set({ plainChosen: true }));
    const { height } = inputStyle();
    await reportRows(6);
    await wait(2000);
    expect([wraps(), inputStyle().color]).toEqual([true, settings$.theme.plain.peek()]);
    expect(inputStyle().height).toBeGreaterThanOrEqual(height + 2 * metrics$.peek().pitch);
  });

  test("a stale report is asked for again by resizing the input", async () => {
    await showWrapped();
    const { height } = inputStyle();
    await reportRows(3);
    await wait(500);
    expect(inputStyle().height).not.toBe(height);
    await reportRows(4);
    await wait(2000);
    expect(wraps()).toBe(true);
  });
});
