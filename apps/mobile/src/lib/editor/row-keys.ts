import { caretRow, type EditorState, type Span } from "@workbench/ruby-editor";

/** React keys that stay with their lines, so that lines pushed down by Return do not render again. */
export class RowKeys {
  private last = { keys: [] as number[], from: 0, lineCount: 0, caretRow: 0 };
  private nextKey = 0;

  /** Line breaks are taken to come and go at the caret. Where they did not, more rows render. */
  keysFor(state: EditorState, { from, to }: Span): number[] {
    const { last } = this;
    const { lineCount } = state.document;
    const editedRow = Math.min(caretRow(state), last.caretRow);
    const keys: number[] = [];
    for (let row = from; row < to; row++) {
      const oldRow = row <= editedRow ? row : row - (lineCount - last.lineCount);
      const isNew = row > editedRow && oldRow <= editedRow;
      keys.push((isNew ? undefined : last.keys[oldRow - last.from]) ?? this.nextKey++);
    }
    this.last = { keys, from, lineCount, caretRow: caretRow(state) };
    return keys;
  }
}
