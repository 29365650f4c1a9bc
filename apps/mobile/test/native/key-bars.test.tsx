import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { createEditorState } from "@workbench/ruby-editor";

import { KeyBars } from "@/components/editor/bars/KeyBars";
import { CodeSurface } from "@/components/editor/surface/CodeSurface";
import { PLAIN_FORMAT } from "@/lib/files/text";
import { EditorSession } from "@/state/editor/session";

import { fieldText, typeKeys } from "./support/keyboard";

jest.mock("expo-router", () => ({ useIsFocused: () => true }));
jest.useFakeTimers();

const key = (name: string) => screen.getByRole("button", { name });
const settle = () => act(() => jest.advanceTimersByTime(100));
const at = (pageX: number, pageY: number) => ({ nativeEvent: { pageX, pageY } });

async function showBars() {
  const state = createEditorState("");
  const session = new EditorSession("id", state, state.document, PLAIN_FORMAT);
  await render(
    <>
      <CodeSurface session={session} />
      <KeyBars session={session} merged={false} />
    </>,
  );
  await settle();
}

test("a flick types a corner, and a screen reader has the corners as actions", async () => {
  await showBars();
  await fireEvent(key("_"), "responderGrant", at(100, 400));
  await fireEvent(key("_"), "responderRelease", at(80, 420));
  const actions: { name: string; label: string }[] = key(".").props.accessibilityActions;
  expect(actions.map(({ label }) => label).join("")).toBe(".12?!");
  for (const { name } of actions) {
    await fireEvent(key("."), "accessibilityAction", { nativeEvent: { actionName: name } });
  }
  expect(fieldText()).toBe("@.12?!‸");
});

test("a space typed after a chip's own is taken back out of the phone's field", async () => {
  await showBars();
  await typeKeys("pu");
  await settle();
  await fireEvent.press(key("puts"));
  await typeKeys(" 1");
  expect(fieldText()).toBe("puts 1‸");
});
