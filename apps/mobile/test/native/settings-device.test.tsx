import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import type { RunEvent } from "@workbench/ruby-runtime";
import { ReplayRunner } from "@workbench/ruby-runtime/testing";
import { File, Paths } from "expo-file-system";
import { Image } from "expo-image";
import { launchImageLibraryAsync } from "expo-image-picker";
import { speak } from "expo-speech";

import { BackgroundImageRow } from "@/components/settings/BackgroundImageRow";
import { VoiceRow } from "@/components/settings/VoiceRow";
import { createFile } from "@/state/files/file-actions";
import { allFiles } from "@/state/files/file-index";
import { notice$ } from "@/state/messages/notices";
import { rubyRunner } from "@/state/run/ruby-runner";
import { startRun } from "@/state/run/run";
import { settings$ } from "@/state/settings/settings";

import { bytesOf, emptyFiles } from "./support/files";

jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("expo-speech", () => ({ speak: jest.fn() }));
jest.mock("expo-image-picker", () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock("@/state/run/ruby-runner", () => ({ rubyRunner: {} }));

const press = (name: RegExp) => fireEvent.press(screen.getByRole("button", { name }));

const DONE: RunEvent = { type: "done", stopped: false };
const FAILED: RunEvent = {
  type: "error",
  failure: { cause: "exit", status: 1, places: [], message: "Exited with status 1" },
};

beforeEach(emptyFiles);

test("the voice says in English how a run ended, and only while it is on", async () => {
  async function runEndingWith(event: RunEvent) {
    Object.assign(
      Object.setPrototypeOf(rubyRunner, ReplayRunner.prototype),
      new ReplayRunner([event]),
    );
    await act(async () => void (await (await startRun({ code: "1" }))?.result));
  }
  await render(<VoiceRow />);
  await runEndingWith(DONE);
  await fireEvent.press(screen.getByRole("switch", { name: "Execution voice" }));
  await runEndingWith(DONE);
  await runEndingWith(FAILED);
  expect(jest.mocked(speak).mock.calls).toEqual([
    ["Finished", { language: "en-US" }],
    ["Error", { language: "en-US" }],
  ]);
});

test("a broken picture is refused as the background, from Files and from Photos", async () => {
  jest.spyOn(Image, "loadAsync").mockImplementation(async (source) => {
    const text = await new File((source as { uri: string }).uri).text();
    return text === "junk" ? Promise.reject(new Error("Cannot decode")) : ({} as never);
  });
  async function choosePhoto(contents: string) {
    const photo = new File(Paths.cache, "picked.jpeg");
    await photo.write(contents);
    jest
      .mocked(launchImageLibraryAsync)
      .mockResolvedValue({ assets: [{ uri: photo.uri }] } as never);
    await press(/^Choose a photo/);
  }
  await createFile("", "broken.png", bytesOf("junk"));
  await render(<BackgroundImageRow />);
  await press(/^Background image/);
  for (const choose of [() => press(/^broken\.png/), () => choosePhoto("junk")]) {
    notice$.set(null);
    await choose();
    await waitFor(() => expect(notice$.peek()?.text).toMatch(/^This picture is damaged/));
  }
  expect(settings$.backgroundImagePath.peek()).toBeNull();
  expect(allFiles()).toHaveLength(1);

  await choosePhoto("a picture");
  await waitFor(() => expect(settings$.backgroundImagePath.peek()).toBe("Background.jpeg"));
});
