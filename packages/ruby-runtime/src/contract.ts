/** A file in the script's folder. `path` is relative to that folder, with `/` between names. */
export type ScriptFile = { path: string; bytes: Uint8Array };

/**
 * What a run did to its copy of the folder, also when it was stopped or timed out. Folders come
 * before what they hold. `deleted` lists every file and folder that is gone.
 */
export type FolderChanges = { written: ScriptFile[]; createdFolders: string[]; deleted: string[] };

export type RunOptions = {
  /** The name that `$0` and error messages use. The default is `main.rb`. */
  fileName?: string;
  /** The line of the file on which the code starts, for a selection. The default is 1. */
  firstLine?: number;
  /** The files and subfolders beside the script. The default is an empty folder. */
  files?: ScriptFile[];
  folders?: string[];
  /** Prints `=> value` when the code itself prints nothing. */
  showValue?: boolean;
};

export type RunFailure = {
  cause: "exception" | "syntax" | "exit" | "timeout" | "crash" | "unavailable";
  /** One line for the console's footer. Ruby's own report has already come as `err`. */
  message: string;
  /** The exit status that `ruby FILE` would have. */
  status: number;
  /** The user's own frames, innermost first. Paths are relative to the script's folder. */
  places: { path: string; line: number }[];
  /** One plain sentence for a mistake that beginners often make. */
  help?: string;
};

/** A run ends with exactly one `done` or `error`. */
export type RunEvent =
  | { type: "started" }
  | { type: "out" | "err"; text: string }
  | { type: "needInput" }
  /** The script gave up waiting for a line, as in `Timeout.timeout(5) { gets }`, and runs on. */
  | { type: "inputCancelled" }
  | { type: "done"; stopped: boolean; changes: FolderChanges }
  | { type: "error"; failure: RunFailure; changes: FolderChanges };

export interface RubyRunner {
  /** Throws while another run is active. `started` follows once Ruby has loaded. */
  run(code: string, options?: RunOptions): void;
  /** Answers `needInput` with a line, without its newline. `null` is end of input, for the rest of the run. */
  sendInput(line: string | null): void;
  stop(): void;
  subscribe(listener: (event: RunEvent) => void): () => void;
}

/** The WebView or iframe that holds the sandbox page. */
export interface SandboxFrame {
  post(message: string): void;
  /** Throws the page away and loads it again. */
  reload(): void;
}
