import {
  caretRow,
  colourRuns,
  indentationFor,
  tokenize,
  type ColourRun,
  type EditorState,
} from "@workbench/ruby-editor";

/** The coloured and indented lines of `text`, which goes on from the unfinished lines `before`. */
export function echoLines(before: string, text: string): ColourRun[][] {
  const lines = tokenize(before + text);
  const echoed = lines.map((line, row): ColourRun[] => {
    const above = lines[row - 1]?.end;
    const needsIndent = above && !above.frame?.literal && /^\S/.test(line.text);
    const indent = " ".repeat(needsIndent ? indentationFor(above, line.text) : 0);
    const sign = row === 0 ? ">> " : ".. ";
    return [{ kind: "comment", text: sign + indent }, ...colourRuns(line.text, line.tokens)];
  });
  return echoed.slice(before.split("\n").length - 1);
}

/** A comma, block parameters, or the brace of a block: `[]`, `()` and `= {}` are complete. */
const AWAITS_MORE = /([,|]|[\w)?!] *\{)\s*$/;

/** Return breaks the line above an entry's last line, and inside a pair that awaits more, as in `[1,▏]`. */
export function returnSendsEntry(state: EditorState): boolean {
  const { document, selection } = state;
  if (caretRow(state) < document.lineCount - 1) return false;
  const closerFollows = /^\s*[)\]}]/.test(document.slice(selection.head, document.length));
  return !(closerFollows && AWAITS_MORE.test(document.slice(0, selection.head)));
}
