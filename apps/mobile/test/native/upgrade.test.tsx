import "./support/keyboard";
import { Directory, File, Paths } from "expo-file-system";
import { act, renderRouter, screen } from "expo-router/testing-library";

import { disk } from "@/lib/disk";
import { sessionOf } from "@/state/editor/open-files";
import { showFile } from "@/state/editor/show-file";
import { fileOrder$ } from "@/state/files/file-browsing";
import { allFiles, fileAt } from "@/state/files/file-index";
import { lessonToDo } from "@/state/learn/progress";
import { counter$ } from "@/state/settings/counter";
import { settings$ } from "@/state/settings/settings";

import version1 from "../stored/version-1.json";
import { fieldText } from "./support/keyboard";

// In a browser MMKV puts the store's name and a backslash before each key.
jest.mock("react-native-mmkv", () => {
  const store = jest.requireActual("react-native-mmkv").createMMKV();
  for (const [key, value] of Object.entries(require("../stored/version-1.json").localStorage)) {
    store.set(key.replace("records\\", ""), value);
  }
  return { createMMKV: ({ id }: { id: string }) => id === "records" && store };
});

const recordsOf = (prefix: string) =>
  Object.entries(version1.localStorage)
    .filter(([key]) => key.startsWith(`records\\${prefix}`))
    .map(([, record]) => JSON.parse(record).value);

test("what format 1 stored opens whole: files, marks, a draft, settings and the last lesson", async () => {
  for (const { path, text } of [{ path: "", text: undefined }, ...version1.files]) {
    const uri = `${new Directory(Paths.document, "files").uri.replace(/\/?$/, "/")}${encodeURI(path)}`;
    if (text === undefined) new Directory(uri).create({ intermediates: true });
    else await new File(uri).write(new TextEncoder().encode(text));
  }
  await renderRouter("./src/app");
  expect(await screen.findAllByRole("tab")).toHaveLength(3);

  expect(allFiles()).toHaveLength(version1.files.length);
  for (const { id, path, isTemplate, onWatch, createdAt } of recordsOf("file/")) {
    expect(fileAt(path)).toMatchObject({ id, isTemplate, onWatch, createdAt });
  }
  for (const { path, text } of version1.files.filter(({ isFolder }) => !isFolder)) {
    expect(Buffer.from(await disk.read(path)).toString()).toBe(text);
  }
  expect(settings$.peek()).toMatchObject(recordsOf("settings")[0]);
  expect(counter$.peek()).toEqual({ value: -3 });
  expect(fileOrder$.peek()).toBe("date");
  expect(lessonToDo()?.id).toBe("hashes");

  const { id } = fileAt("draft.rb")!;
  await act(async () => showFile(id));
  await screen.findByTestId("editor-input");
  expect(fieldText()).toBe("puts 1\nputs 2 # not saved‸");
  expect(sessionOf(id)?.view).toMatchObject({ dirty: true, conflict: false });
});
