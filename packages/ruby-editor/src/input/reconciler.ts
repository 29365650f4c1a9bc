import { select, type EditorState } from "../commands/state.ts";
import { mapOffset, type Span } from "../text/change.ts";
import { difference } from "../text/difference.ts";
import { withoutRepeat, wordAtCaret } from "./composition.ts";
import { readChange } from "./infer-edit.ts";
import { replay, wholeText } from "./replay.ts";
import { rowsToHold, sliceOfRows, type Slice } from "./slice.ts";
import { sameSpan, spanBetween, type InputPlatform, type Snapshot } from "./snapshot.ts";

/** Something the input may hold. With `state`, the model goes back to that if it turns out to. */
interface Base extends Slice {
  readonly state?: EditorState;
}

/**
 * Keeps an editor and a text input in step. A phone's input edits itself first and tells
 * JavaScript later, and drops without notice any write that a newer key has overtaken. So this
 * keeps everything the input may hold, works out which of them each event started from, and
 * replays the user's key on the model.
 *
 * Pass it the input's events, render `slice.text` as the input's `value`, and call `rendered` in a
 * layout effect of that render.
 */
export class InputReconciler {
  state: EditorState;
  /** What the input should hold. A new object whenever the input may need a write. */
  slice: Slice;
  private readonly platform: InputPlatform;
  /** The input holds all the text, whatever its size. */
  private readonly whole: boolean;
  /** What the input last reported, then each write since. */
  private bases: Base[] = [];
  private key: string | null = null;
  /** The caret of the last change, which the input is about to report a second time. */
  private echo: Span | null = null;
  /** Android: how things stood before a caret move that may not have been the user's. */
  private beforeMove: Base | null = null;
  /** The model before the last change, if that deleted one space. */
  private beforeSpaceDeleted: EditorState | null = null;

  /** Android: the word being typed, if the last correction moved it under the keyboard. */
  private movedWord: string | null = null;

  constructor(state: EditorState, platform: InputPlatform, whole = false) {
    this.platform = platform;
    this.whole = whole;
    this.state = state;
    this.slice = this.cut();
  }

  /** The input is gone, so the next `rendered` is the first write to a new one. */
  forgetInput(): void {
    this.bases = [];
    this.forgetLastChange();
  }

  /** A change that did not come from the input: a command, a completion, undo. */
  apply(state: EditorState): void {
    this.forgetLastChange();
    this.show(state);
  }

  /** A change to the state that keeps its text and selection, so the input needs no write. */
  configure(change: (state: EditorState) => EditorState): void {
    this.beforeMove = this.beforeSpaceDeleted = null;
    this.state = change(this.state);
  }

  /** Records that `slice` went to the input. Returns whether its selection must be set now. */
  rendered(slice: Slice): boolean {
    const last = this.bases.at(-1);
    if (last?.text === slice.text && sameSpan(last.selection, slice.selection)) {
      this.bases[this.bases.length - 1] = slice;
      return false;
    }
    if (this.platform === "web") this.bases = [];
    else if (this.platform === "ios" && last && last.text !== slice.text) {
      // A key can land between the text and its caret, which until then keeps its distance from the end.
      const caret = slice.text.length - (last.text.length - last.selection.from);
      this.bases.push({ ...slice, selection: spanBetween(Math.max(0, caret)) });
    }
    this.bases = [...this.bases.slice(-MOST_BASES), slice];
    return true;
  }

  keyPressed(key: string): void {
    this.key = key;
  }

  /**
   * The input's text changed. `pasted` may be left out where the platform does not say.
   * Returns the text that the user put in.
   */
  changed(after: Snapshot, pasted = this.platform === "ios" && this.key === null): string {
    const replaced = this.beforeMove && !isCaret(this.beforeMove) ? [this.beforeMove] : [];
    const bases = this.bases.length > 0 ? [...replaced, ...this.bases] : [this.slice];
    const read = readChange<Base>(bases, after, this.key === "Backspace");
    const reading = this.movedWord ? withoutRepeat(read, this.movedWord) : read;
    const { base, change } = reading;
    const before = base.state ?? this.state;

    // Android's double-space period is two events: the space is deleted, then ". " is written.
    const undone = change.insert === ". " && !pasted ? this.beforeSpaceDeleted : null;
    const next = undone
      ? replay(undone, { ...reading, change: { ...change, insert: " " } }, after, false)
      : replay(before, reading, after, pasted);
    const deletedSpace = change.insert === "" && base.text.slice(change.from, change.to) === " ";
    this.beforeSpaceDeleted = deletedSpace && before.options.language === "ruby" ? before : null;

    this.bases = [{ ...base, ...after, state: undefined }];
    this.echo = after.selection;
    this.key = this.beforeMove = null;
    this.show(next, change.insert.includes("\n"));
    const corrected = this.platform === "android" && this.slice.text !== after.text;
    this.movedWord = corrected ? wordAtCaret(this.slice) : null;
    return change.insert;
  }

  /** The input's selection changed. Android does not say in which `text`. */
  selected(selection: Span, text?: string): void {
    const { echo } = this;
    this.echo = null;
    const echoed = echo && sameSpan(echo, selection);
    if (echoed && (text === undefined || text === this.bases[0]?.text)) return;
    if (text === undefined) return this.selectedOnAndroid(selection);

    const at = this.bases.map((known) => known.text).lastIndexOf(text);
    if (at < 0) return;
    const base = this.bases[at];
    const isNews = this.bases.length > 1 || !sameSpan(base.selection, selection);
    // Writes of other text are still on their way, and will land after this.
    const later = this.bases.slice(at + 1);
    this.bases = [{ ...base, selection }, ...later];
    if (isNews) this.show(moved(this.state, base, this.slice, selection));
  }

  /** Android reports our own writes too: first wherever new text threw the caret, then our caret. */
  private selectedOnAndroid(selection: Span): void {
    const { bases, beforeMove } = this;
    const newest = bases.at(-1);
    if (!newest) return;
    const written = bases.map((base) => sameSpan(base.selection, selection)).lastIndexOf(true);
    if (written > 0) {
      // The move before this one came from our write too, so it is taken back.
      const isDetour = beforeMove !== null && written < bases.length - 1;
      this.bases = bases.slice(written, isDetour ? -1 : undefined);
      this.beforeMove = null;
      if (isDetour) this.show(beforeMove.state ?? this.state);
      return;
    }
    // While a write is on its way this may be its doing, so the slice's text is left as it is.
    const unconfirmed = bases.length > 1 && !beforeMove;
    this.beforeMove = { ...newest, state: this.state };
    this.bases = [...(unconfirmed ? bases : []), { ...newest, selection }];
    const next = moved(this.state, newest, this.slice, selection);
    if (unconfirmed && next.selection.head !== next.document.length) {
      this.state = next;
      this.slice = sliceOfRows(next, this.slice.rows);
    } else {
      this.show(next);
    }
  }

  private forgetLastChange(): void {
    this.echo = this.beforeMove = this.beforeSpaceDeleted = this.movedWord = null;
  }

  private show(state: EditorState, mayShrink = true): void {
    this.state = state;
    this.slice = this.cut(this.slice, mayShrink);
  }

  private cut(previous?: Slice, mayShrink?: boolean): Slice {
    const all = { from: 0, to: this.state.document.lineCount };
    return sliceOfRows(this.state, this.whole ? all : rowsToHold(this.state, previous, mayShrink));
  }
}

/** iOS never confirms a write, so a held arrow key would otherwise pile them up. */
const MOST_BASES = 16;

const isCaret = ({ selection }: Snapshot) => selection.from === selection.to;

/** The model with the selection that the user made in `base`. */
function moved(state: EditorState, base: Slice, shown: Slice, selection: Span): EditorState {
  if (selection.from === 0 && selection.to === base.text.length && base.text !== "") {
    return select(state, 0, state.document.length);
  }
  const missed =
    base.text === shown.text ? [] : [difference(wholeText(base), state.document.toString())];
  const from = mapOffset(base.span.from + selection.from, missed, "before");
  const to = mapOffset(base.span.from + selection.to, missed, "before");
  const startMoved = selection.to === base.selection.to && selection.from !== base.selection.from;
  return startMoved ? select(state, to, from) : select(state, from, to);
}
