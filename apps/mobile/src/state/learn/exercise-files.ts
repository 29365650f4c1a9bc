import { z } from "zod";

import type { FileEntry } from "@/lib/files/entry";
import { ROOT } from "@/lib/files/paths";
import { scriptNameOf } from "@/lib/lessons/course";
import type { Lesson } from "@/lib/lessons/lesson";

import { createFolder, importFile } from "../files/file-actions";
import { fileAt, fileById } from "../files/file-index";
import { stored } from "../stored";

const FOLDER_NAME = "Exercises";

/** By lesson id. A file keeps its id, so the learner may rename or move it. */
const fileIds$ = stored("exercise-files", z.record(z.string(), z.string()).catch({}));

/** The file with the learner's work on a lesson's task. Tracked inside a Legend selector. */
export const exerciseFileOf = (lesson: Lesson): FileEntry | undefined =>
  fileById(fileIds$.get()[lesson.id] ?? "");

/** Makes the file if there is none, also after it was deleted. Never replaces another file. */
export async function ensureExerciseFile(lesson: Lesson): Promise<void> {
  if (exerciseFileOf(lesson)) return;
  const folder = fileAt(FOLDER_NAME) ?? (await createFolder(ROOT, FOLDER_NAME));
  const file = await importFile(folder.kind === "folder" ? folder.path : ROOT, {
    name: scriptNameOf(lesson),
    text: lesson.exercise.start,
  });
  fileIds$.set((ids) => ({ ...ids, [lesson.id]: file.id }));
}
