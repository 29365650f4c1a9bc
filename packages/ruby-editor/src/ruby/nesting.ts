/** The constructs that `end` closes. */
export type KeywordFrameKind =
  | "def"
  | "class"
  | "module"
  | "if"
  | "unless"
  | "while"
  | "until"
  | "for"
  | "case"
  | "begin"
  | "do";

export type FrameKind =
  | KeywordFrameKind
  | "parentheses"
  | "brackets"
  | "hash"
  /** A block in braces. */
  | "block"
  /** A block's parameters. */
  | "pipes"
  | "interpolation"
  | "string"
  | "symbol"
  | "regexp"
  /** `%w[]` and `%i[]`. */
  | "words"
  | "heredoc"
  /** `=begin` to `=end`. */
  | "comment"
  /** Everything after `__END__`. */
  | "data";

/** How to read the text inside a literal. */
export interface Literal {
  readonly colour: "string" | "symbol" | "regexp" | "comment";
  readonly interpolates: boolean;
  /** The bracket that nests inside `%q(a (b) c)`; for a heredoc, its "~" or "-"; otherwise "". */
  readonly opener: string;
}

/** What the statement being read is still waiting for. */
export type Awaiting =
  | "nothing"
  /** The optional `do` of `while`, `until` and `for`, which opens nothing. */
  | "loopBody"
  /** The `=` that makes a `def` endless. */
  | "defBody"
  /** The brace after `->`, which is a block and not a hash. */
  | "lambdaBody"
  /** The second name of `alias`. */
  | "aliasTarget";

/**
 * An open construct, and through `parent` all those around it. Frames hold no positions, so lines
 * can move without being read again. Compare them by `depth`: their identity means nothing.
 */
export interface Frame {
  readonly kind: FrameKind;
  /** The text that closes it: `end`, a bracket, a quote or a heredoc's terminator. */
  readonly closer: string;
  /** Null where the frame holds code. */
  readonly literal: Literal | null;
  readonly parent: Frame | null;
  /** 1 for the outermost frame. */
  readonly depth: number;
  /** The indentation that its closer lines up with. */
  readonly indent: number;
  /** The indentation of its latest `else`, `when` or the like; `indent` before the first. */
  readonly clauseIndent: number;
  /** The state of the statement around it, which resumes when it closes. */
  readonly outerStatement: number;
  readonly outerAwaiting: Awaiting;
  readonly outerContinuation: Continuation;
}

/** What may come next, which decides whether `/`, `%`, `<<`, `?`, `{` and `if` start something. */
export type Expecting =
  | "value"
  | "operator"
  /** After a name that may be a local or a call: `a /2` divides but `a /2/` passes a regexp. */
  | "operatorOrArgument"
  /** After a name that is surely a call. */
  | "argument"
  /** After `return`, `break` and `next`: a value, but `if` is a modifier. */
  | "optionalValue"
  | "call"
  | "definition"
  /** After `alias` and `undef`. */
  | "methodName";

/** Why the next line belongs to the same statement. */
export type Continuation = "none" | "operator" | "comma";

/** Everything that one line passes to the next. */
export interface LineState {
  /** The innermost open construct; null at the top level. */
  readonly frame: Frame | null;
  readonly expecting: Expecting;
  readonly awaiting: Awaiting;
  readonly continuation: Continuation;
  /** The indentation of the frame's latest statement, or -1 before its first. */
  readonly statement: number;
  /** The indentation of that statement's latest continuation line, or -1 if it has none. */
  readonly hanging: number;
}

export const initialState: LineState = {
  frame: null,
  expecting: "value",
  awaiting: "nothing",
  continuation: "none",
  statement: -1,
  hanging: -1,
};

export function depthOf(state: LineState): number {
  return state.frame ? state.frame.depth : 0;
}

export function sameState(a: LineState, b: LineState): boolean {
  return (
    a === b ||
    (a.statement === b.statement &&
      a.hanging === b.hanging &&
      a.expecting === b.expecting &&
      a.awaiting === b.awaiting &&
      a.continuation === b.continuation &&
      sameFrames(a.frame, b.frame))
  );
}

/** Deeper stacks that share no frame are called different, which only costs reading a line again. */
const DEEPEST_COMPARISON = 32;

function sameFrames(first: Frame | null, second: Frame | null): boolean {
  let a = first;
  let b = second;
  for (let compared = 0; a !== b; compared++) {
    if (!a || !b || compared === DEEPEST_COMPARISON || !sameFrame(a, b)) return false;
    a = a.parent;
    b = b.parent;
  }
  return true;
}

function sameFrame(a: Frame, b: Frame): boolean {
  return (
    a.depth === b.depth &&
    a.kind === b.kind &&
    a.closer === b.closer &&
    a.indent === b.indent &&
    a.clauseIndent === b.clauseIndent &&
    a.outerStatement === b.outerStatement &&
    a.outerAwaiting === b.outerAwaiting &&
    a.outerContinuation === b.outerContinuation &&
    a.literal?.colour === b.literal?.colour &&
    a.literal?.interpolates === b.literal?.interpolates &&
    a.literal?.opener === b.literal?.opener
  );
}
