/** Every path here is relative to the project's folder, with `/` between names. That folder is "". */
type Named = {
  path: string;
  /** A second name under which scripts find the entry, such as `.rspec` for `_rspec`. */
  alias?: string;
};

/** Contents travel as base64, which phones read and write natively, so the app never encodes them. */
export type Contents = {
  /** Changes whenever the contents do. They are read only if the sandbox lacks this revision. */
  revision: string;
  sizeBytes: number;
  readBase64(): Promise<string>;
};

export type ProjectFile = Named & Contents & { kind: "file"; modifiedAt: number };
export type ProjectEntry = ProjectFile | (Named & { kind: "folder" });

/** What a script can see. Never changed in place: the same object again means the same files. */
export type Project = {
  /** Where the project lies among the user's files. Projects that overlap are sent only once. */
  location: string;
  entries: readonly ProjectEntry[];
};

export type Gem = {
  /** Name and version, such as `rainbow-3.1.1`. */
  fullName: string;
  requirePaths: string[];
  /** A tar archive of the gem's files. */
  archive: Contents;
};

export type ProjectOptions = {
  /** The script's path, where the code takes the place of any saved text. The default is `main.rb`. */
  fileName?: string;
  /** The default is an empty folder. */
  project?: Project;
  /** The default is `defaultWorkingFolder`. */
  workingFolder?: string;
  args?: string[];
  /** Runs the tests that are marked as skipped too. */
  runSkipped?: boolean;
  gems?: readonly Gem[];
};

/** The present state of a file or folder that a script has created, written, moved or deleted. */
export type EntryChange = {
  /** The same for as long as the run lasts, wherever the entry moves. */
  id: number;
  kind: "file" | "folder";
  /** Its path when the run began. Absent if the script created it. */
  origin?: string;
  /** Null once it is deleted. */
  path: string | null;
  /** It, or a folder above it, has moved since the last change. */
  moved: boolean;
  /** Absent if the contents are as before. */
  base64?: string;
};

export type TestFailure = {
  name: string;
  message: string;
  /** The user's own frames, innermost first. */
  places: { path: string; line: number }[];
  help?: string;
};

/** `failures` describes the first `MAX_DESCRIBED_FAILURES` of those that failed. */
export type TestReport = {
  passed: number;
  failed: number;
  skipped: number;
  failures: TestFailure[];
};

/** A run option that may let the script get further. */
export type Suggestion = { option: "workingFolder"; folder: string } | { option: "args" };

export type ProjectEvent =
  /** Together, the changes bring the files to a state that the script had at one moment. */
  | { type: "filesChanged"; changes: EntryChange[] }
  /** A sentence for the user about a file that the script could not read or change. */
  | { type: "fileNote"; text: string }
  /** These two come just before the run's last event. */
  | { type: "tests"; report: TestReport }
  | { type: "suggestion"; suggestion: Suggestion };
