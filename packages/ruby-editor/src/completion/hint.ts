import type { EditorState } from "../commands/state.ts";
import { acceptSuggestion } from "./chips/accept.ts";
import type { Suggestion } from "./chips/suggestion.ts";
import type { Caret } from "./context.ts";
import { asReceiver, describeType, readType } from "./core/ruby-type.ts";
import { callAround, callAt, type ResolvedCall } from "./inference/call-around.ts";
import { placeAt, rowOf, type Outline } from "./outline/outline.ts";
import type { CompletionSession } from "./session.ts";
import { finish } from "./task.ts";

/** A keyword or method that the user can ask about. */
export interface Subject {
  readonly name: string;
  /** The type that the method is called on, such as "String" or "File.", if it is known. */
  readonly receiver?: string;
  /** Where the user defines it. Without a path, that is in the open file. */
  readonly definition?: { readonly path?: string; readonly row: number };
}

export interface Hint extends Subject {
  /** Such as `split([separator]) → Array of String`. */
  readonly signature: string;
}

function describe({ call, signature: { parameters, core } }: ResolvedCall): string {
  const head = call.name + (parameters && `(${parameters})`);
  if (!core) return head;
  const { block } = core;
  const notation = (block && core.resultWithBlock) || core.result || core.resultWithArguments;
  const self = call.receiver ? asReceiver(call.receiver) : undefined;
  const result = readType(notation, (variable) =>
    variable === "self" ? self : self?.parts[Number(variable.slice(1))],
  );
  return (
    head +
    (block && ` { ${block.trim() && `|${block}| `}… }`) +
    (result ? ` → ${describeType(result)}` : "")
  );
}

function subjectOfCall(outline: Outline, { call, signature }: ResolvedCall): Subject {
  const { name, receiver } = call;
  if (!signature.definition)
    return { name, receiver: receiver ? asReceiver(receiver).name : undefined };
  const { place } = signature.definition;
  const { path, first } = outline.fileAt(place);
  return { name, definition: { path, row: path ? rowOf(place) - first : rowOf(place) } };
}

/** The call whose name or arguments are being typed. */
export function hintAt(caret: Caret): Hint | undefined {
  const { syntax, selection } = caret.state;
  if (syntax.tokenBefore(selection.head)?.kind === "comment") return undefined;
  const found = callAround(caret);
  return found && { ...subjectOfCall(caret.outline, found), signature: describe(found) };
}

/** The first keyword or method that a chip would write. */
export function subjectOf(
  state: EditorState,
  suggestion: Suggestion,
  session: CompletionSession,
): Subject | undefined {
  const { column: start } = state.document.positionAt(
    state.selection.head - suggestion.replaces.before,
  );
  const { outline, row, column } = finish(
    session.read(acceptSuggestion(state, { ...suggestion, block: undefined })),
  );
  const words: readonly string[] = suggestion.label.match(/\w+[?!]?/g) ?? [];
  for (const [index, { kind, role, text, from }] of outline.line(row).tokens.entries()) {
    if (from >= column || !words.includes(text)) continue;
    if (kind === "keyword") return { name: text };
    if (from + text.length < start || (role !== "call" && role !== "name")) continue;
    const found = callAt(outline, placeAt(row, index));
    if (found) return subjectOfCall(outline, found);
  }
  return undefined;
}
