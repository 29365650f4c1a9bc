import type { ProjectEvent, ProjectOptions } from "./project/contract.ts";

export type RunOptions = ProjectOptions & {
  /** For a selection: the line of the file on which the code starts. */
  firstLine?: number;
  /** Prints `=> value` when the code itself prints nothing. */
  showValue?: boolean;
  /** Stops a script that goes on asking after its input has ended, and says so in the output. */
  stopWhenInputEnds?: boolean;
  /** Lets `binding.irb` pause the script, and keeps its VM for `evaluate` after it has ended. */
  allowPrompt?: boolean;
  /** Records each line of the user's own that runs, for the `recording` of the run's last event. */
  record?: boolean;
};

export type Place = { path: string; line: number };

export type RunFailure = {
  cause: "exception" | "syntax" | "exit" | "timeout" | "crash" | "unavailable";
  /** One line for the console's footer. Ruby's own report has already come as `err`. */
  message: string;
  /** The exit status that `ruby FILE` would have. */
  status: number;
  /** The user's own frames, innermost first. Paths are relative to the project's folder. */
  places: Place[];
  /** One plain sentence for a mistake that beginners often make. */
  help?: string;
  /** The likely cause of a syntax error, if it is on another line of the first place's file. */
  suspect?: { line: number; text: string };
};

/** How the script takes input: by the line, by the line without showing it, or by the key. */
export type InputMode = "line" | "hidden" | "key";

export type ConsoleSize = { rows: number; columns: number };

/** Where the prompt stands, and the names that are alive there. */
export type PromptScope = {
  /** Absent at the top level of a script that has ended without an error. */
  place?: Place;
  /** As Ruby's backtraces name it, such as `Game#play`. Absent at the top level. */
  method?: string;
  /** Local, `@instance` and `$global` variables and the user's constants, with their values' classes. */
  variables: { name: string; className: string }[];
  /** The user's own methods that can be called here without a receiver. */
  methods: string[];
};

export type Answer =
  /** `text` is the value's `inspect`, without `=>`. */
  | { kind: "value"; text: string }
  /** Nothing ran: the entry was blank, or it is the start of a block, string or expression. */
  | { kind: "blank" | "unfinished" }
  /** The entry was `exit`, `quit` or `continue`. The caller resumes the script or closes the prompt. */
  | { kind: "exit" }
  | { kind: "stopped" }
  | { kind: "error"; failure: RunFailure };

/** The moment before a line runs. A recording's last step is the moment when the run ended. */
export type Step = {
  place: Place;
  method?: string;
  /** `changed` compares with the previous step of the same method call. */
  variables: { name: string; value: string; changed: boolean }[];
  /** The summed `text.length` of the run's `out` and `err` events so far. */
  outputLength: number;
  /** How many of the lines given to `sendInput` the script had read. */
  linesRead: number;
};

export interface Recording {
  /** The number of steps that were kept. At least 1. */
  readonly length: number;
  /** In a long run, `count` steps, or more if `isLowerBound`, were left out just before `index`. */
  readonly gap?: { index: number; count: number; isLowerBound?: boolean };
  stepAt(index: number): Step;
  /** The first step after `index` that is at the place, wrapping round. Undefined if there is none. */
  nextVisit(place: Place, index: number): number | undefined;
}

export type RunResult = {
  /** The VM was kept, so `evaluate` goes on in this run. */
  canPrompt?: boolean;
  recording?: Recording;
};

/** A run ends with exactly one `done` or `error`, and an entry at the prompt with one `answer`. */
export type RunEvent =
  | ProjectEvent
  | { type: "started" }
  | { type: "out" | "err"; text: string }
  /** Runs and entries start in "line". In "key", keys are taken also while the script is not waiting. */
  | { type: "inputMode"; mode: InputMode }
  | { type: "needInput" }
  /** The script gave up waiting for input, as in `Timeout.timeout(5) { gets }`, and runs on. */
  | { type: "inputCancelled" }
  /** The script stands at `binding.irb` until `resume`. */
  | { type: "paused"; scope: PromptScope }
  /** Without `scope`, the VM has ended and its variables are gone. */
  | { type: "answer"; answer: Answer; scope?: PromptScope }
  | ({ type: "done"; stopped: boolean } & RunResult)
  | ({ type: "error"; failure: RunFailure } & RunResult);

export interface RubyRunner {
  /**
   * `started` follows once Ruby has loaded. Throws while a run or an entry is active, unless it is
   * being stopped: then that ends at once, without its last writes. Frees the last run's VM.
   */
  run(code: string, options?: RunOptions): void;
  /** Sends the files of a run that is likely to come, so that it starts sooner. Safe at any time. */
  prepare(options: ProjectOptions): void;
  /** Answers `needInput` with a line, without its newline. `null` ends the input of this run or entry. */
  sendInput(line: string | null): void;
  /** Sends what a key sends in a terminal: a character, or one of `KEYS`. */
  sendKey(key: string): void;
  /** Interrupts the active entry, or else the run. Its last event follows within about 250 ms. */
  stop(): void;
  /** Runs an entry at the prompt, after `paused` or `canPrompt`. A blank one only fetches the scope. */
  evaluate(code: string): void;
  /** Lets a paused script go on. */
  resume(): void;
  /** Frees the VM that was kept for the prompt after its run had ended. */
  closePrompt(): void;
  /** What `winsize` gives from now on. */
  setConsoleSize(size: ConsoleSize): void;
  subscribe(listener: (event: RunEvent) => void): () => void;
}

/** The WebView or iframe that holds the sandbox page. */
export interface SandboxFrame {
  post(message: string): void;
  /** Throws the page away and loads it again. */
  reload(): void;
}
