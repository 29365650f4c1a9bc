import { observe } from "@legendapp/state";
import { Project, scriptsToLearn } from "@workbench/ruby-editor/completion";

import { runInSlices } from "@/lib/editor/run-in-slices";
import type { FileEntry } from "@/lib/files/entry";

import { readText } from "../files/file-actions";
import { contentsOf, fileById } from "../files/file-index";
import { projectFolderOf } from "../project/project-files";
import { unsavedText } from "./open-files";

/** What completion knows of the scripts around the file on screen. Its paths are those of Files. */
export const learnedProject = new Project();

/** An entry stands for one revision of its file. */
const savedTexts = new WeakMap<FileEntry, string>();

/** A script that cannot be read teaches nothing, and is tried again next time. */
async function textOf(script: FileEntry): Promise<string> {
  const known = unsavedText(script.id) ?? savedTexts.get(script);
  if (known !== undefined) return known;
  const read = await readText(script).catch(() => undefined);
  if (read) savedTexts.set(script, read.text);
  return read?.text ?? "";
}

/** Updates run one at a time, and only the latest request is served. */
let updates = Promise.resolve();
let wanted: readonly FileEntry[] = [];

async function learn(scripts: readonly FileEntry[]): Promise<void> {
  const texts = new Map<string, string>();
  for (const script of scripts) {
    if (scripts !== wanted) return;
    texts.set(script.path, await textOf(script));
  }
  await new Promise((resolve) => runInSlices(learnedProject.update(texts), resolve));
}

/** Keeps `learnedProject` in step with the other scripts of a file's project, until the returned function is called. */
export function followProject(fileId: string, onLearned: () => void): () => void {
  let isFollowing = true;
  const stop = observe(() => {
    const file = fileById(fileId);
    if (!file) return;
    const scripts = contentsOf(projectFolderOf(file.path)).filter(({ kind }) => kind === "ruby");
    const chosen = scriptsToLearn(file.path, scripts);
    wanted = chosen;
    updates = updates.then(async () => {
      await learn(chosen);
      if (isFollowing && chosen === wanted) onLearned();
    });
  });
  return () => {
    isFollowing = false;
    stop();
  };
}
