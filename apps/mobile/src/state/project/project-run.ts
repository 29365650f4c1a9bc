import { observable, opaqueObject } from "@legendapp/state";
import type { RunEvent } from "@workbench/ruby-runtime";
import type {
  Project,
  ProjectOptions,
  Suggestion,
  TestReport,
} from "@workbench/ruby-runtime/project";

import type { FileEntry } from "@/lib/files/entry";
import { isInside, joinPath, pathFrom } from "@/lib/files/paths";

import { fileAt, fileById } from "../files/file-index";
import { ChangeQueue } from "./change-queue";
import { gemsForRuns } from "./gems";
import { folderPath, isUpToDate, projectFolderOf, snapshotProject } from "./project-files";
import { runOptionsOf, splitArguments } from "./run-options";

/** Without `sourceFileId` or `folder`, the code gets an empty folder and saves nothing. */
export type ProjectRequest = {
  code: string;
  /** The saved script that the code comes from. */
  sourceFileId?: string;
  /** For code that has no file: the path of the folder in Files where it runs. */
  folder?: string;
  /** For a selection: the line on which it starts. A selection that prints nothing shows its value. */
  selectionLine?: number;
  /** Runs the tests that are marked as skipped too. */
  runSkipped?: boolean;
};

/** Stands for code that has no file. No file in Files can have this name, and `Dir["*"]` omits it. */
const UNNAMED_SCRIPT = ".irb";

/** The user's files as one run sees and changes them. */
export class ProjectRun {
  readonly options: ProjectOptions;
  readonly scriptId?: string;
  /** What the run's end has shown. */
  readonly report$ = observable(opaqueObject<{ tests?: TestReport; suggestion?: Suggestion }>({}));
  /** What the app has to say about the run, such as files that it could not save. */
  readonly notes$ = observable<string[]>([]);
  readonly changes?: ChangeQueue;
  private readonly folderId?: string | null;
  private readonly fileNotes = new Set<string>();
  /** For code that has no file: the project as it was at the start, or after the run's own changes. */
  private seen?: Project;

  constructor({ sourceFileId, folder, runSkipped }: ProjectRequest) {
    const script = fileById(sourceFileId ?? "");
    this.scriptId = script?.id;
    this.options = { gems: gemsForRuns(), runSkipped };
    const path = folder === undefined ? script?.path : joinPath(folder, UNNAMED_SCRIPT);
    if (path === undefined) return;

    const location = projectFolderOf(path);
    const snapshot = snapshotProject(location, script?.id);
    const saved = script && runOptionsOf(script);
    this.options = {
      ...this.options,
      project: snapshot.project,
      fileName: pathFrom(location, path),
      workingFolder: saved?.folder?.path,
      args: saved && splitArguments(saved.args),
    };
    this.folderId = snapshot.folderId;
    this.seen = script ? undefined : snapshot.project;
    this.changes = new ChangeQueue(snapshot);
    this.changes.notes$.onChange(() => this.showNotes());
  }

  /** Takes every event of the run, and of the entries at its prompt. */
  receive(event: RunEvent): void {
    switch (event.type) {
      case "filesChanged":
        return void this.changeFiles(() => this.changes?.add(event.changes));
      case "fileNote":
        this.fileNotes.add(event.text);
        return this.showNotes();
      case "tests":
        return void this.report$.set(opaqueObject({ tests: event.report }));
      case "suggestion":
        return void this.report$.set(opaqueObject({ suggestion: event.suggestion }));
      case "done":
      case "error":
      case "answer":
        return void this.changeFiles(() => this.changes?.finish());
    }
  }

  /** Resolves once all that was written so far is in Files. Never rejects. */
  async stored(): Promise<void> {
    await this.changes?.stored();
  }

  /** The file that a path in a backtrace names. */
  fileAt(path: string): FileEntry | undefined {
    if (path === this.options.fileName) return fileById(this.scriptId ?? "");
    const folder = folderPath(this.folderId);
    return folder === undefined ? undefined : fileAt(joinPath(folder, path));
  }

  pathOf(fileId: string): string | undefined {
    if (fileId === this.scriptId) return this.options.fileName;
    const folder = folderPath(this.folderId);
    const path = fileById(fileId)?.path;
    if (folder === undefined || !path || !isInside(path, folder)) return undefined;
    return pathFrom(folder, path);
  }

  /** For code that has no file: whether nothing but this run has changed its project. */
  seesPresentFiles(): boolean {
    return this.seen !== undefined && isUpToDate(this.seen);
  }

  private async changeFiles(change: () => Promise<void> | void): Promise<void> {
    const seen = this.seesPresentFiles() && this.seen;
    await change();
    await this.stored();
    if (seen) this.seen = snapshotProject(seen.location).project;
  }

  private showNotes(): void {
    this.notes$.set([...this.fileNotes, ...(this.changes?.notes$.peek() ?? [])]);
  }
}
