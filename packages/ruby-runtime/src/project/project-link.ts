import { filesLeftOut } from "./choose-files.ts";
import type {
  EntryChange,
  Gem,
  Project,
  ProjectEntry,
  ProjectEvent,
  ProjectOptions,
} from "./contract.ts";
import { PROJECT_LIMIT_BYTES, PROJECT_LIMIT_FILES } from "./limits.ts";
import { HELD_FILES, HELD_GEMS } from "./messages.ts";
import type { HeldEntry, ProjectFromPage, ProjectRequest, ProjectToPage } from "./messages.ts";
import { foldersAbove, isInside, normalize, parentOf } from "./paths.ts";
import { PieceJoiner } from "./pieces.ts";
import { defaultWorkingFolder } from "./test-files.ts";
import { TreeSender, type WantedEntry } from "./tree-sender.ts";

const DEFAULT_FILE_NAME = "main.rb";

type Ends = { post(message: ProjectToPage): void; emit(event: ProjectEvent): void };
type RunFiles = { project?: Project; gems?: readonly Gem[]; scriptFolder: string };

/** The runner's end of a run's files: it sends them to the page, and hears what became of them. */
export class ProjectLink {
  private readonly emit: Ends["emit"];
  private readonly sender: TreeSender;
  private readonly joiner = new PieceJoiner();
  /** The changes that have come so far of a set that is not complete, and the run that made them. */
  private changes: EntryChange[] = [];
  private changesRun?: number;
  /** The latest transfer. `arrival` is set for as long as it is under way. */
  private transfer?: RunFiles & { arrival?: Promise<void> };

  constructor({ post, emit }: Ends) {
    this.emit = emit;
    this.sender = new TreeSender(post);
  }

  /** Gives the run's request once the page holds its files: at once, if it does already. */
  send(options: ProjectOptions & { firstLine?: number }): ProjectRequest | Promise<ProjectRequest> {
    const { fileName = DEFAULT_FILE_NAME, project, gems } = options;
    const request: ProjectRequest = {
      heldFolder: project && heldFolderOf(project),
      fileName,
      isSelection: options.firstLine !== undefined,
      workingFolder: options.workingFolder ?? defaultWorkingFolder(fileName),
      args: options.args ?? [],
      runSkipped: options.runSkipped ?? false,
      gemPaths: (gems ?? []).flatMap(({ fullName, requirePaths }) =>
        requirePaths.map((path) => normalize(`${fullName}/${normalize(path)}`)),
      ),
    };
    const arrival = this.deliver({ project, gems, scriptFolder: parentOf(fileName) });
    return arrival ? arrival.then(() => request) : request;
  }

  /** The page was replaced, and holds nothing. */
  pageReset(): void {
    this.sender.held.clear();
    this.transfer = undefined;
  }

  receive(message: ProjectFromPage): void {
    if (message.run !== this.changesRun) this.changes = [];
    this.changesRun = message.run;
    if (message.type === "changesPiece") this.changes.push(...this.joiner.add(message.piece));
    else if (message.type !== "changesComplete") this.emit(message);
    else this.emit({ type: "filesChanged", changes: this.changes.splice(0) });
  }

  /** Takes the place of any other transfer that is under way. */
  private deliver(files: RunFiles): Promise<void> | undefined {
    if (this.transfer && isSame(this.transfer, files)) return this.transfer.arrival;
    const transfer: typeof this.transfer = (this.transfer = { ...files });
    const wanted = [...(files.gems ?? []).map(gemEntry), ...projectEntries(files)];
    this.sender.drop(this.unwanted(wanted, files.project));
    const missing = this.sender.missing(wanted);
    if (missing.length === 0) return undefined;
    const isCancelled = () => this.transfer !== transfer;
    transfer.arrival = this.sender.send(missing, isCancelled).then(() => {
      transfer.arrival = undefined;
      // A file that could not be read gets another try with the next run.
      if (!isCancelled() && this.sender.missing(missing).length > 0) this.transfer = undefined;
    });
    return transfer.arrival;
  }

  /** What has gone from the project or the gems, and other projects' files once room runs short. */
  private unwanted(wanted: WantedEntry[], project: Project | undefined): string[] {
    const folder = project && heldFolderOf(project);
    const kept = new Set(wanted.map(({ entry }) => entry.path));
    if (folder) for (const path of [folder, ...foldersAbove(folder)]) kept.add(path);
    const spare = [...this.sender.held.values()].filter(({ entry }) => !kept.has(entry.path));
    const sparePaths = spare.map(({ entry }) => entry.path);
    if (spare.length > 0 && !fitsLimits([...wanted, ...spare])) return sparePaths;
    return sparePaths.filter(
      (path) => isInside(path, HELD_GEMS) || (folder && isInside(path, folder)),
    );
  }
}

const isSame = (a: RunFiles, b: RunFiles) =>
  a.project === b.project && a.gems === b.gems && a.scriptFolder === b.scriptFolder;

const heldFolderOf = ({ location }: Project) => normalize(`${HELD_FILES}/${location}`);

function fitsLimits(entries: WantedEntry[]): boolean {
  const files = entries.filter(({ entry }) => entry.kind === "file");
  const bytes = files.reduce((sum, { entry }) => sum + entry.sizeBytes, 0);
  return files.length <= PROJECT_LIMIT_FILES && bytes <= PROJECT_LIMIT_BYTES;
}

function gemEntry({ fullName, archive }: Gem): WantedEntry {
  const path = `${HELD_GEMS}/${fullName}`;
  return {
    entry: { path, kind: "archive", sizeBytes: archive.sizeBytes, modifiedAt: 0 },
    stamp: archive.revision,
    contents: archive,
  };
}

function projectEntry(source: ProjectEntry, folder: string, kind: HeldEntry["kind"]): WantedEntry {
  const { alias } = source;
  const file = source.kind === "file" ? source : undefined;
  const { sizeBytes = 0, modifiedAt = 0, revision = "" } = file ?? {};
  return {
    entry: { path: `${folder}/${source.path}`, kind, alias, sizeBytes, modifiedAt },
    stamp: `${kind}/${alias}/${revision}`,
    contents: kind === "file" ? file : undefined,
  };
}

/** After an edit, nearly all of a project's entries are the same objects as before. */
const entryCache = new WeakMap<ProjectEntry, { folder: string; wanted: WantedEntry }>();

function projectEntries({ project, scriptFolder }: RunFiles): WantedEntry[] {
  if (!project) return [];
  const folder = heldFolderOf(project);
  const leftOut = filesLeftOut(project.entries, scriptFolder);
  return project.entries.map((source) => {
    if (leftOut.has(source)) return projectEntry(source, folder, "leftOut");
    const cached = entryCache.get(source);
    if (cached?.folder === folder) return cached.wanted;
    const wanted = projectEntry(source, folder, source.kind);
    entryCache.set(source, { folder, wanted });
    return wanted;
  });
}
