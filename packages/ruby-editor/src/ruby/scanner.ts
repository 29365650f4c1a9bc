import type {
  Awaiting,
  Continuation,
  Expecting,
  Frame,
  FrameKind,
  LineState,
  Literal,
} from "./nesting.ts";
import type { Token, TokenKind, TokenRole } from "./token.ts";

/** A frame opening or closing at the token that starts at `column`. */
export interface Boundary {
  readonly opens: boolean;
  readonly frame: Frame;
  readonly column: number;
}

export interface PendingHeredoc {
  readonly terminator: string;
  readonly literal: Literal;
}

/** How many unclosed frames a closer may abandon to reach its own, as `end` does in `if f(a`. */
const RECOVERY_DEPTH = 4;

/** The working state while one line is read. */
export class Scanner {
  readonly text: string;
  readonly tokens: Token[];
  at: number;
  frame: Frame | null;
  expecting: Expecting;
  awaiting: Awaiting;
  /** What the line would pass on if it ended here. */
  continuation: Continuation;
  statement: number;
  hanging: number;
  /** The indentation that a frame opened here lines up with. */
  indent: number;
  /** The same for a `do`, which belongs to the whole of `call a,⏎ b do`. */
  blockIndent: number;
  lowest: number;
  heredocs: PendingHeredoc[] | null;
  /** Collected only for callers that ask. */
  boundaries: Boundary[] | null;

  constructor(text: string, state: LineState, indent: number) {
    this.text = text;
    this.tokens = [];
    this.at = 0;
    this.frame = state.frame;
    this.expecting = state.expecting;
    this.awaiting = state.awaiting;
    this.continuation = state.continuation;
    this.statement = state.statement;
    this.hanging = state.hanging;
    this.indent = indent;
    this.blockIndent = indent;
    this.lowest = state.frame ? state.frame.depth : 0;
    this.heredocs = null;
    this.boundaries = null;
  }

  /** Takes the text up to `to` as a token that leaves the statement's state alone. */
  take(kind: TokenKind, role: TokenRole, to: number): void {
    this.tokens.push({ kind, role, from: this.at, to });
    this.at = to;
  }

  /** Takes a token at which the statement could end. */
  emit(kind: TokenKind, role: TokenRole, to: number, expecting: Expecting): void {
    this.tokens.push({ kind, role, from: this.at, to });
    this.at = to;
    this.expecting = expecting;
    this.continuation = "none";
  }

  /** Takes a token that needs something after it, even if that is on the next line. */
  emitInfix(kind: TokenKind, role: TokenRole, to: number, expecting: Expecting = "value"): void {
    this.emit(kind, role, to, expecting);
    this.continuation = "operator";
  }

  /** Call before taking the opening token. */
  open(kind: FrameKind, closer: string, literal: Literal | null = null): void {
    const parent = this.frame;
    const indent = kind === "do" ? this.blockIndent : this.indent;
    this.frame = {
      kind,
      closer,
      literal,
      parent,
      depth: parent ? parent.depth + 1 : 1,
      indent,
      clauseIndent: indent,
      outerStatement: this.statement,
      outerAwaiting: this.awaiting,
      outerContinuation: this.continuation,
    };
    this.statement = -1;
    this.hanging = -1;
    this.awaiting = "nothing";
    this.boundaries?.push({ opens: true, frame: this.frame, column: this.at });
  }

  /** Closes `frame` and any inside it. Call before taking the closing token. */
  close(frame: Frame): void {
    this.frame = frame.parent;
    if (frame.depth <= this.lowest) this.lowest = frame.depth - 1;
    this.statement = frame.outerStatement;
    this.awaiting = frame.outerAwaiting;
    this.hanging = this.statement >= 0 && frame.indent > this.statement ? frame.indent : -1;
    this.indent = frame.indent;
    if (frame.indent < this.blockIndent) this.blockIndent = frame.indent;
    this.boundaries?.push({ opens: false, frame, column: this.at });
  }

  /** Whether a literal can start here: anywhere a value can, and in `puts /a/` but not `a / b`. */
  startsValue(tight: boolean): boolean {
    const { expecting } = this;
    if (expecting === "value" || expecting === "optionalValue") return true;
    return (
      tight &&
      (expecting === "argument" || expecting === "operatorOrArgument") &&
      this.text.charCodeAt(this.at - 1) <= 32
    );
  }
}

/** The frame that `closer` would close, or null if it is stray. Never looks outside a literal. */
export function frameClosedBy(closer: string, innermost: Frame | null): Frame | null {
  let frame = innermost;
  for (let skipped = 0; frame && !frame.literal && skipped <= RECOVERY_DEPTH; skipped++) {
    if (frame.closer === closer) return frame;
    // A stray `)` or `]` is likelier than a missing `end` or `}`, so only those two recover.
    if (frame.kind === "interpolation" || closer === ")" || closer === "]") break;
    frame = frame.parent;
  }
  return null;
}
