import { fireEvent, renderRouter, screen } from "expo-router/testing-library";

import { emptyFiles } from "./support/files";

beforeEach(emptyFiles);

test("a fresh install opens on Files, and every tab draws", async () => {
  await renderRouter("./src/app");
  expect(await screen.findByText("No files yet — tap + to create your first script")).toBeTruthy();
  for (const name of ["Learn", "Browser", "Settings"]) {
    await fireEvent.press(screen.getByRole("tab", { name }));
    expect(screen.getByRole("tab", { name, selected: true })).toBeTruthy();
  }
});

test("only a drag from the edge goes back, so that a drag across code does not", async () => {
  await renderRouter("./src/app", { initialUrl: "/lesson?id=hello" });
  await screen.findByRole("button", { name: "Try it" });
  const stacked = screen.container.queryAll(({ props }) => "fullScreenSwipeEnabled" in props);
  expect(stacked.at(-1)?.props.fullScreenSwipeEnabled).toBe("false");
});
