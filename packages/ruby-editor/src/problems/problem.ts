import type { Change, Span } from "../text/change.ts";

/** An error or warning from Prism. `type` is Prism's name for its kind. */
export interface Diagnostic extends Span {
  readonly type: string;
  readonly message: string;
}

/** Ruby's parser, which this package cannot hold since it needs WebAssembly. */
export type Parse = (source: string) => {
  errors: Diagnostic[];
  warnings: Diagnostic[];
};

/** A mistake as it is shown: the text to underline, and what is wrong in plain words. */
export interface Problem extends Span {
  /** Ruby refuses code with an error. With a warning it runs, but not as it was meant to. */
  readonly severity: "error" | "warning";
  readonly message: string;
  /** Given only where the mend is certain. */
  readonly fix?: Change;
}

/** A possible cause of the parser's errors. It is believed if its mend makes them go. */
export interface Suspect extends Span {
  readonly message: string;
  readonly mend: Change;
  /** Whether the mend is the only sensible one, and so may be offered as a fix. */
  readonly certain?: boolean;
  /** A guess is believed only if its mend leaves no error at all. */
  readonly isGuess?: boolean;
  /** The whole block or list. While the user types in it, it is unfinished rather than wrong. */
  readonly extent?: Span;
}

/** Where the user is typing. `shownAt` is the start of the problem already on screen, if any. */
export interface Typing {
  readonly caret: number;
  readonly shownAt?: number;
}
