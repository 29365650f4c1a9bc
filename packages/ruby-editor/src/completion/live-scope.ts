import { replaceRange } from "../commands/edit.ts";
import { createEditorState, type EditorState } from "../commands/state.ts";

/** What a running Ruby knows at its prompt. */
export interface LiveScope {
  readonly variables: readonly { readonly name: string; readonly className: string }[];
  readonly methods: readonly string[];
  /** The Ruby that precedes the entry: the script, earlier entries and any unfinished block. */
  readonly before?: string;
}

/** Writes a live scope as Ruby above the entry, so that completion reads it as it would a file. */
export class Preamble {
  /** The lines that stand for the scope, which the user did not write. */
  readonly declarations: ReadonlySet<string>;
  readonly state: EditorState;

  constructor({ variables, methods, before = "" }: LiveScope) {
    const isWritten = (method: string) => before.includes(`def ${method}`);
    const valueOf = (className: string) =>
      /^[A-Z][\w:]*$/.test(className) ? `${className}.new` : "nil";
    this.declarations = new Set([
      ...methods.filter((name) => !isWritten(name)).map((name) => `def ${name}(*) = nil`),
      ...variables.map(({ name, className }) => `${name} = ${valueOf(className)}`),
    ]);
    this.state = createEditorState([before, ...this.declarations, ""].join("\n"));
  }

  /** The entry's state, with the preamble above its text. */
  around({ document, selection, closers, options }: EditorState): EditorState {
    const shift = this.state.document.length;
    const end = { from: shift, to: shift };
    return {
      ...replaceRange(this.state, end, document.toString(), { caret: selection.head }),
      closers: closers.map((each) => ({
        ...each,
        at: each.at + shift,
        opener: each.opener + shift,
      })),
      options,
    };
  }
}
