import "./support/run-device";
import { select, typeText, undo } from "@workbench/ruby-editor";
import { afterEach, expect, test, vi } from "vitest";

import { disk } from "@/lib/disk";
import { writeRecord } from "@/lib/records";
import { editorStates } from "@/state/editor/editor-states";
import { save, settleChanges } from "@/state/editor/file";
import { closeSession, openSession, sessionOf, unsavedText } from "@/state/editor/open-files";
import type { EditorSession } from "@/state/editor/session";
import { selectTab, tabSessions } from "@/state/editor/tabs";
import { createFile, deleteFile, renameFile, saveFile } from "@/state/files/file-actions";
import { allFiles, fileById } from "@/state/files/file-index";
import { answer, questions$ } from "@/state/messages/questions";

const utf8 = (text: string) => new TextEncoder().encode(text);
const onDisk = async (path: string) => Buffer.from(await disk.read(path)).toString();
const textOf = (session: EditorSession) => session.view.state.document.toString();
const type = (session: EditorSession, keys: string) =>
  session.dispatch((state) => typeText(state, keys));
const open = async (text: string, name = "r.rb") =>
  openSession(await createFile("", name, utf8(text)));
const reopen = ({ fileId }: EditorSession) => openSession(fileById(fileId)!);

async function scriptWrites(session: EditorSession, text: string) {
  await saveFile(session.fileId, utf8(text));
  await session.diskWork;
}

async function choose(label: string | null, asking: Promise<boolean>) {
  await expect.poll(() => questions$.peek().length, { interval: 1 }).toBe(1);
  answer(label);
  return asking;
}

afterEach(async () => {
  vi.useRealTimers();
  for (const { id } of allFiles()) {
    closeSession(id);
    await deleteFile(id);
  }
});

test("a file has one session, however many ask for it at once", async () => {
  const file = await createFile("", "a.rb", utf8(""));
  const [first, second] = await Promise.all([openSession(file), openSession(file)]);
  expect(second).toBe(first);
  expect(await openSession(file)).toBe(first);
});

test("a draft is stored in a pause, and within 5 s of steady typing", async () => {
  const session = await open("");
  const draft = () => editorStates.get(session.fileId)?.draft;
  vi.useFakeTimers();
  type(session, "a");
  vi.advanceTimersByTime(400);
  expect(draft()).toBe("a");
  for (let keys = 0; keys < 25; keys++) {
    type(session, "a");
    vi.advanceTimersByTime(200);
  }
  expect(draft()).toHaveLength(26);
});

test("a draft comes back with its caret and search, and undo leads to the file", async () => {
  const first = await open("a = 1\nb = 2");
  first.dispatch((state) => typeText(select(state, 6), "x"));
  first.set({ query: "B" });
  closeSession(first.fileId);
  expect(unsavedText(first.fileId)).toBe("a = 1\nxb = 2");

  const session = await reopen(first);
  expect(session.view).toMatchObject({ dirty: true, conflict: false, matches: [{ from: 7 }] });
  expect(session.view.state.selection.head).toBe(7);
  session.dispatch(undo);
  expect(session.view.dirty).toBe(false);
});

test("saved text follows the disk, a rename and a deletion", async () => {
  const session = await open("a");
  await scriptWrites(session, "a\nb");
  expect([textOf(session), session.view.dirty]).toEqual(["a\nb", false]);
  await renameFile(session.fileId, "r.txt");
  await session.diskWork;
  expect(session.view.state.options.language).toBe("text");
  await deleteFile(session.fileId);
  await session.diskWork;
  expect(sessionOf(session.fileId)).toBeUndefined();
});

test.each([
  ["Keep both", ["xa", "a\nadded"]],
  ["Keep only mine", ["xa"]],
  ["Discard mine", ["a\nadded"]],
  [null, ["a\nadded"]],
])("a script appends under a closed draft; %s leaves %j", async (choice, files) => {
  const first = await open("a");
  type(first, "x");
  closeSession(first.fileId);
  await scriptWrites(first, "a\nadded");
  // Opening and leaving again must not make the change look seen.
  closeSession((await reopen(first)).fileId);

  const session = await reopen(first);
  expect(session.view.conflict).toBe(true);
  expect(await choose(choice, save(session))).toBe(choice !== null);
  const paths = ["r.rb", "r 2.rb"].slice(0, allFiles().length);
  expect(await Promise.all(paths.map(onDisk))).toEqual(files);
  expect(session.view.conflict).toBe(choice === null);
});

test("a script's write never replaces unsaved text on screen, and Discard takes it in", async () => {
  const session = await open("a");
  type(session, "x");
  await scriptWrites(session, "new");
  expect([textOf(session), session.view.conflict]).toEqual(["xa", true]);
  await choose("Discard", settleChanges([session]));
  expect([textOf(session), session.view.dirty]).toEqual(["new", false]);
});

test("a draft of the first release opens whole", async () => {
  const file = await createFile("", "old.rb", utf8("a"));
  const place = { cursorLine: 0, cursorCol: 2, scrollY: 0, searchQuery: "" };
  writeRecord(`editor/${file.id}`, { fileId: file.id, ...place, dirty: true, draft: "ab" });
  const session = await openSession(file);
  expect([textOf(session), session.view.conflict]).toEqual(["ab", false]);
});

test.each([
  ["UTF-8 with a BOM and CRLF", "a.rb", (text: string) => Buffer.from(`\uFEFF${text}\r\n`)],
  ["UTF-16", "a.csv", (text: string) => Buffer.from(`\uFEFF${text}\r\n`, "utf16le")],
  ["Latin-1", "a.html", (text: string) => Buffer.from(`${text}<meta charset="latin1">`, "latin1")],
])("a file in %s is saved as it was", async (_encoding, name, encode) => {
  const session = await openSession(await createFile("", name, encode("café")));
  type(session, "à");
  await save(session);
  expect(Buffer.from(await disk.read(name))).toEqual(encode("àcafé"));
});

test("a line of 1 MB is refused, in a file and as a paste", async () => {
  const line = "x".repeat(1_000_000);
  await expect(open(line, "big.txt")).rejects.toThrow("very long line");
  const session = await open("a");
  session.changed({ text: `${line}a`, selection: { from: line.length, to: line.length } }, true);
  expect([textOf(session), session.view.slice.text]).toEqual(["a", "a"]);
});

test("past six tabs, the saved file that was shown longest ago is closed", async () => {
  for (const name of "abcdefgh") {
    const session = await open("", `${name}.rb`);
    if (name === "a") type(session, "x");
    selectTab(session.fileId);
  }
  expect(
    tabSessions()
      .map(({ fileId }) => fileById(fileId)?.name[0])
      .join(""),
  ).toBe("acdefgh");
});
