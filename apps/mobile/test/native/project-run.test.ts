import type { EntryChange, ProjectFile } from "@workbench/ruby-runtime/project";
import { File } from "expo-file-system";

import type { FileEntry } from "@/lib/files/entry";
import { closeSession, openSession, openSessions, unsavedText } from "@/state/editor/open-files";
import {
  createFile,
  createFolder,
  readText,
  renameFile,
  saveFile,
} from "@/state/files/file-actions";
import { contentsOf, fileAt } from "@/state/files/file-index";
import { answer, questions$ } from "@/state/messages/questions";
import { ProjectRun } from "@/state/project/project-run";
import { setRunOptions } from "@/state/project/run-options";

import { bytesOf, emptyFiles } from "./support/files";

const AT_START = { "a.txt": "A", "b.txt": "B", lib: null, "lib/main.rb": "puts 1" };

let script: FileEntry;
let a: FileEntry;

beforeEach(async () => {
  await emptyFiles();
  await createFile("", "outside.txt", bytesOf("private"));
  await createFolder("", "game");
  await createFolder("game", "lib");
  script = await createFile("game/lib", "main.rb", bytesOf("puts 1"));
  a = await createFile("game", "a.txt", bytesOf("A"));
  await createFile("game", "b.txt", bytesOf("B"));
});
afterEach(() => jest.restoreAllMocks());

const startRun = () => new ProjectRun({ code: "", sourceFileId: script.id });

const sentFile = (run: ProjectRun, path: string) =>
  run.options.project?.entries.find((entry) => entry.path === path) as ProjectFile;

/** The text of each file below a folder, and null for each folder. */
async function textsIn(folder = "game") {
  const texts: Record<string, string | null> = {};
  for (const entry of contentsOf(folder)) {
    const text = entry.kind === "folder" ? null : (await readText(entry)).text;
    texts[entry.path.slice(folder.length + 1)] = text;
  }
  return texts;
}

const ids: string[] = [];

/** A change to the entry that began at `first`. An entry without a dot in its name is a folder. */
function change(first: string, path: string | null, text?: string): EntryChange {
  if (!ids.includes(first)) ids.push(first);
  return {
    id: ids.indexOf(first),
    kind: first.includes(".") ? "file" : "folder",
    origin: first in AT_START ? first : undefined,
    path,
    moved: path !== null && path !== first.replace("new ", ""),
    base64: text === undefined ? undefined : btoa(text),
  };
}
const write = (path: string, text: string) => change(path, path, text);
const create = (path: string, text?: string) => change(`new ${path}`, path, text);
const remove = (first: string) => change(first, null);

async function report(run: ProjectRun, ...changes: EntryChange[]): Promise<void> {
  run.receive({ type: "filesChanged", changes });
  await run.stored();
}

/** Ends the run, and gives the title of the question that it asked, if any. */
async function finish(run: ProjectRun, choice: string | null = null) {
  let title: string | undefined;
  const stopAnswering = questions$.onChange(({ value: [question] }) => {
    if (!question) return;
    title = question.title;
    queueMicrotask(() => answer(choice));
  });
  await run.changes?.finish();
  stopAnswering();
  return title;
}

describe("a script gets", () => {
  test("the top-level folder that holds it, and starts in its own", () => {
    const { project, fileName, workingFolder } = startRun().options;
    expect(project?.entries.map(({ path }) => path).sort()).toEqual(Object.keys(AT_START));
    expect([fileName, workingFolder]).toEqual(["lib/main.rb", "lib"]);
  });

  test("a new revision only of what has changed", async () => {
    const first = startRun();
    expect(startRun().options.project).toBe(first.options.project);
    await saveFile(a.id, bytesOf("Z"));
    const second = startRun();
    expect(sentFile(second, "a.txt").revision).not.toBe(sentFile(first, "a.txt").revision);
    expect(sentFile(second, "b.txt").revision).toBe(sentFile(first, "b.txt").revision);
  });

  test("the unsaved text of an open file", async () => {
    startRun();
    (await openSession(a)).replaceText("typed");
    await new Promise(requestAnimationFrame);
    expect(atob(await sentFile(startRun(), "a.txt").readBase64())).toBe("typed");
    closeSession(a.id);
    expect(atob(await sentFile(startRun(), "a.txt").readBase64())).toBe("A");
  });

  test("its run options, also after its folder is renamed", async () => {
    const game = fileAt("game")!;
    setRunOptions(script.id, { folderId: game.id, args: `a "b c" d\\ e '' * $HOME ~` });
    await renameFile(game.id, "renamed");
    expect(startRun().options).toMatchObject({
      workingFolder: "",
      args: ["a", "b c", "d e", "", "*", "$HOME", "~"],
    });
    setRunOptions(script.id, { args: "“it’s — so” ‘a b’ —all" });
    expect(startRun().options.args).toEqual(["it's — so", "a b", "--all"]);
    setRunOptions(script.id, { args: "don't" });
    expect(startRun).toThrow("not closed");
  });
});

describe("Files follows, without a question,", () => {
  const { "a.txt": _a, ...withoutA } = AT_START;
  test.each<[string, () => EntryChange[][], object]>([
    [
      "writes, in new folders too",
      () => [
        [create("x/y/c.txt", "C"), create("x/y"), create("x")],
        [write("a.txt", "1")],
        [write("a.txt", "2")],
      ],
      { ...AT_START, "a.txt": "2", x: null, "x/y": null, "x/y/c.txt": "C" },
    ],
    [
      "a swap",
      () => [[change("a.txt", "b.txt"), change("b.txt", "a.txt")]],
      { ...AT_START, "a.txt": "B", "b.txt": "A" },
    ],
    [
      "a log that is rotated onto an older one",
      () => [[create("a.txt", "fresh"), change("a.txt", "b.txt"), remove("b.txt")]],
      { ...AT_START, "a.txt": "fresh", "b.txt": "A" },
    ],
    [
      "a folder that moves into a new one of its own name",
      () => [[create("lib"), change("lib", "lib/old"), change("lib/main.rb", "lib/old/main.rb")]],
      { "a.txt": "A", "b.txt": "B", lib: null, "lib/old": null, "lib/old/main.rb": "puts 1" },
    ],
    ["a change of letter case", () => [[change("a.txt", "A.txt")]], { ...withoutA, "A.txt": "A" }],
    [
      "the deletion of the script's own file",
      () => [[create("t.tmp", "T")], [remove("new t.tmp")]],
      AT_START,
    ],
  ])("%s", async (_name, sets, expected) => {
    const run = startRun();
    for (const changes of sets()) await report(run, ...changes);
    expect(await textsIn()).toEqual(expected);
    expect([await finish(run), run.notes$.peek()]).toEqual([undefined, []]);
  });

  test.each<[string, () => EntryChange[][]]>([
    ["deleted and written again", () => [[remove("a.txt")], [create("a.txt", "new")]]],
    [
      "replaced by a temporary one",
      () => [[create("t.tmp", "new")], [change("new t.tmp", "a.txt"), remove("a.txt")]],
    ],
  ])("a file that is %s, which stays the same file", async (_name, sets) => {
    const run = startRun();
    for (const changes of sets()) await report(run, ...changes);
    expect(await textsIn()).toEqual({ ...AT_START, "a.txt": "new" });
    expect([await finish(run), fileAt("game/a.txt")?.id]).toEqual([undefined, a.id]);
  });
});

test("a name that Files cannot hold is adjusted, and later runs find the file by it", async () => {
  const run = startRun();
  await report(
    run,
    change("a.txt", "a 12:30.txt"),
    create("x:y.txt", "1"),
    create("x\\y.txt", "2"),
  );
  expect(await finish(run)).toBeUndefined();
  expect(fileAt("game/a 12-30.txt")?.id).toBe(a.id);
  expect(await textsIn()).toMatchObject({ "x-y.txt": "1", "x-y 2.txt": "2" });
  expect(run.notes$.peek()).toEqual([
    expect.stringContaining("a 12:30.txt was saved as a 12-30.txt"),
  ]);
  expect(sentFile(startRun(), "a 12-30.txt").alias).toBe("a 12:30.txt");
});

test("what the user saves or renames during a run is kept", async () => {
  const run = startRun();
  await saveFile(a.id, bytesOf("mine"));
  await renameFile(fileAt("game")!.id, "renamed");
  await report(run, write("a.txt", "first"));
  await report(run, write("a.txt", "second"));
  expect(await textsIn("renamed")).toEqual({ ...AT_START, "a.txt": "mine", "a 2.txt": "second" });
  expect(run.notes$.peek()).toEqual(["The script's a.txt was saved as a 2.txt."]);
  expect(run.fileAt("a.txt")?.id).toBe(a.id);
});

describe("a file with unsaved text", () => {
  async function typeIn(file: FileEntry, text: string) {
    const session = await openSession(file);
    session.replaceText(text);
    await new Promise(requestAnimationFrame);
    return session;
  }
  afterEach(() => openSessions().forEach(({ fileId }) => closeSession(fileId)));

  test.each([
    ["typed", "typed, appended", false],
    ["typed", "rewritten", true],
    ["", "A, appended", true],
  ])("%j, which a script writes as %j, is in conflict: %s", async (typed, written, conflict) => {
    const session = await typeIn(a, typed);
    await report(startRun(), write("a.txt", written));
    await session.diskWork;
    expect(session.view).toMatchObject({ conflict, dirty: conflict });
    expect(session.view.state.document.toString()).toBe(conflict ? typed : written);
  });

  test("keeps what one run wrote from the next, which is not given it", async () => {
    const session = await typeIn(a, "typed");
    await report(startRun(), write("a.txt", "first"));
    await session.diskWork;
    await report(startRun(), write("a.txt", "second"));
    expect(await textsIn()).toEqual({ ...AT_START, "a.txt": "first", "a 2.txt": "second" });
  });

  test("is not replaced by a rename without a question", async () => {
    await typeIn(a, "typed");
    const run = startRun();
    await report(run, change("b.txt", "a.txt"), remove("a.txt"));
    expect(await finish(run)).toBe("The script deleted a 2.txt");
    expect([(await textsIn())["a.txt"], unsavedText(a.id)]).toEqual(["B", "typed"]);
  });

  test("is not deleted without a question by the script that made it", async () => {
    const run = startRun();
    await report(run, create("made.txt", "M"));
    await typeIn(fileAt("game/made.txt")!, "typed");
    await report(run, remove("new made.txt"));
    expect(await finish(run)).toBe("The script deleted made.txt");
  });
});

test.each([
  [null, AT_START],
  ["Delete", { "a.txt": "A", "b.txt": "B" }],
])("deletions wait for the answer %s", async (choice, left) => {
  const run = startRun();
  await report(run, remove("lib"), remove("lib/main.rb"));
  expect(await finish(run, choice)).toBe("The script deleted lib, main.rb");
  expect(await textsIn()).toEqual(left);
});

test("a deleted folder makes way for a file of its name", async () => {
  const run = startRun();
  await report(run, remove("lib"), remove("lib/main.rb"), { ...create("lib", "L"), kind: "file" });
  await finish(run, "Delete");
  expect(await textsIn()).toEqual({ "a.txt": "A", "b.txt": "B", lib: "L" });
});

test("no deletion is offered until a failed write has succeeded", async () => {
  const run = startRun();
  const fullDisk = jest.spyOn(File.prototype, "write").mockRejectedValue(new Error("ENOSPC"));
  await report(run, create("copy.txt", "A"), remove("a.txt"));
  expect(await finish(run, "Delete")).toBeUndefined();
  expect(run.notes$.peek()).toEqual([
    expect.stringMatching(/^Could not save copy.txt.*Nothing was deleted/),
  ]);
  fullDisk.mockRestore();
  expect(await finish(run)).toBe("The script deleted a.txt");
  expect([await textsIn(), run.notes$.peek()]).toEqual([{ ...AT_START, "copy.txt": "A" }, []]);
});

test("many files are stored with progress", async () => {
  const run = startRun();
  const shown: (number | undefined)[] = [];
  run.changes?.progress$.onChange(({ value }) => shown.push(value?.done));
  await report(run, ...Array.from({ length: 250 }, (_, index) => create(`lib/${index}.txt`, "x")));
  expect(shown).toEqual([100, 200, 250, undefined]);
  expect(contentsOf("game/lib")).toHaveLength(251);
});
