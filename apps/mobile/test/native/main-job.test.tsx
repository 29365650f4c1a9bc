import "./support/keyboard";
import { Asset } from "expo-asset";
import { File, Paths } from "expo-file-system";
import { fireEvent, renderRouter, screen, waitFor } from "expo-router/testing-library";

import { fieldText, typeKeys } from "./support/keyboard";
import { connectRealRuby } from "./support/real-ruby";

const press = async (name: string) => fireEvent.press(await screen.findByRole("button", { name }));

const expectState = (state: string) =>
  waitFor(() => expect(screen.getByTestId("console-state")).toHaveTextContent(state), {
    timeout: 60_000,
  });

/** A phone tells each view its size. */
async function layOut(): Promise<void> {
  const layout = { x: 0, y: 0, width: 390, height: 300 };
  for (const view of screen.container.queryAll(({ props }) => props.onLayout)) {
    await fireEvent(view, "layout", { nativeEvent: { layout } });
  }
}

let endRuby: (() => Promise<unknown>) | undefined;
afterAll(() => endRuby?.());

test("a new script is typed and run, and doubles the number that it is given", async () => {
  const bundled = new File(Paths.cache, "bundled");
  await bundled.write("asset");
  const downloadAsync = async () => ({ localUri: bundled.uri });
  jest.spyOn(Asset, "fromModule").mockReturnValue({ downloadAsync } as never);
  await renderRouter("./src/app");
  jest.useRealTimers();
  endRuby = await connectRealRuby();

  await press("New file");
  await typeKeys("a.rb", "file-name-input");
  await press("Create");
  await screen.findByTestId("editor-input");
  await layOut();
  await typeKeys("n = gets.to_i; puts n * 2");
  expect(fieldText()).toBe("n = gets.to_i; puts n * 2‸");

  await press("Run");
  await expectState("Waiting for input");
  await layOut();
  await typeKeys("21", "console-input");
  await press("Send");
  await expectState("Finished");
  await waitFor(() => expect(screen.getByTestId("console-output")).toHaveTextContent(/21\s*42/));
});
