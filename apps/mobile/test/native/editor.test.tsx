import { fireEvent, render, screen } from "@testing-library/react-native";
import { createEditorState } from "@workbench/ruby-editor";
import { StyleSheet } from "react-native";

import { CodeSurface } from "@/components/editor/surface/CodeSurface";
import { adapter } from "@/components/editor/surface/input-adapter";
import { PLAIN_FORMAT } from "@/lib/files/text";
import { EditorSession } from "@/state/editor/session";

jest.mock("expo-router", () => ({ useIsFocused: () => true }));

test("the phone's input is set up for code, and a correction sets its text and caret", async () => {
  const write = jest.spyOn(adapter, "write").mockImplementation(() => {});
  const state = createEditorState("");
  await render(
    <CodeSurface session={new EditorSession("id", state, state.document, PLAIN_FORMAT)} />,
  );
  const input = () => screen.getByTestId("editor-input");
  expect(input().props).toMatchObject({
    multiline: true,
    allowFontScaling: false,
    autoCapitalize: "none",
    autoComplete: "off",
    autoCorrect: false,
    spellCheck: false,
    smartInsertDelete: false,
    importantForAutofill: "no",
    disableFullscreenUI: true,
    submitBehavior: "newline",
    scrollEnabled: false,
  });
  for (const prop of ["children", "selection", "maxLength"])
    expect(input().props[prop]).toBeUndefined();
  const { color, height, lineHeight } = StyleSheet.flatten(input().props.style);
  expect(color).toBe("#FFFFFF00");
  expect(height).toBeGreaterThan(4 * lineHeight);

  await fireEvent(input(), "keyPress", { nativeEvent: { key: "(" } });
  await fireEvent(input(), "change", {
    nativeEvent: { text: "(", selection: { start: 1, end: 1 } },
  });
  expect(input().props.value).toBe("()");
  expect(write.mock.lastCall?.[1].selection).toEqual({ from: 1, to: 1 });
});
