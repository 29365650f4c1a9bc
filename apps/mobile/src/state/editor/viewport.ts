import { observable, opaqueObject } from "@legendapp/state";
import { caretRow } from "@workbench/ruby-editor";
import {
  boxToReveal,
  LineLayout,
  LineWrapper,
  reveal,
  wrapWidthIn,
  type Breaks,
} from "@workbench/ruby-editor/input";

import { hasLongLine } from "@/lib/editor/long-lines";

import { settings$ } from "../settings/settings";
import { metrics$ } from "./font";
import { contentHeight, frameOf, gutterWidthFor, INSET, type Frame } from "./frame";
import { Scroller } from "./scroller";
import type { EditorSession } from "./session";

type Size = { width: number; height: number };

/** Room kept around the caret. */
const MARGIN = { above: 12, below: 4, belowWithHint: 48, columns: 3 };

/** Lays a session's text out in a scrolling view, and keeps the user's place as either changes. */
export class Viewport {
  readonly session: EditorSession;
  readonly down = new Scroller("y");
  readonly across = new Scroller("x");
  readonly frame$;
  /** Rises when a scroller has moved. `flush` must follow, once the frame is drawn. */
  readonly moves$ = observable(0);
  /** Rises with each call of `linesMeasured`. */
  readonly measured$ = observable(0);
  layout: LineLayout;
  /** In the plain editor, how much taller the input's text is than `layout` says. */
  overflow = 0;
  private width: number;
  private started = false;
  private hintFloats = true;
  private heightIsGuessed = true;
  /** Whether the view was last moved to show the selection. */
  private showsSelection = false;
  /** The row at the top of the view, with the share of it that has scrolled past as its fraction. */
  private topRow: number;
  private frameAsText = "";

  constructor(session: EditorSession, guess: Size) {
    this.session = session;
    this.width = guess.width;
    this.down.size = guess.height;
    this.layout = this.nextLayout();
    this.topRow = session.scrollY / this.layout.wrapper.metrics.pitch;
    this.returnToTopRow();
    this.frame$ = observable(opaqueObject<Frame>(frameOf(session.view, this.layout, this)));
  }

  /** Follows the session and the settings until the returned function is called. */
  start(): () => void {
    const update = () => this.update();
    const stops = [
      this.session.subscribe(update),
      metrics$.onChange(update),
      settings$.wrapLinesOn.onChange(update),
    ];
    this.started = true;
    update();
    this.flush();
    return () => {
      this.started = false;
      for (const stop of stops) stop();
    };
  }

  /** A user who has scrolled away from the caret stays there when the keyboard or rotation resizes. */
  resized({ width = this.width, height }: Partial<Size>): void {
    // A screen that another covers has no size in a browser.
    if (width === 0 || height === 0 || (width === this.width && !height)) return;
    if (!this.heightIsGuessed) this.showsSelection = this.caretIsInView();
    if (height) this.heightIsGuessed = false;
    this.width = width;
    this.down.size = height ?? this.down.size;
    this.update({ reshaped: true });
  }

  scrolled(offset: number): void {
    // In a browser, a view that is removed just after scrolling reports a last offset of 0.
    if (!this.started) return;
    this.down.scrolled(offset);
    if (this.down.movedByUser) this.showsSelection = false;
    this.update();
  }

  /** Takes in where the platform breaks these lines at the width of `wrapper`. */
  linesMeasured(wrapper: LineWrapper, lines: ReadonlyMap<string, Breaks>): void {
    const { document } = this.layout;
    const resized = [...lines].filter(([text, breaks]) => wrapper.measured(text, breaks, document));
    if (resized.length > 0 && wrapper === this.layout.wrapper) {
      this.layout = new LineLayout(document, wrapper);
      // Scrolling to make up for the new heights would stop the user's fling.
      this.update({ reshaped: !this.down.movedByUser });
    }
    this.measured$.set((count) => count + 1);
  }

  /** Whether a hint may cover the bottom of the view. */
  setHintFloats(floats: boolean): void {
    if (floats === this.hintFloats) return;
    this.hintFloats = floats;
    this.update({ reshaped: true });
  }

  setOverflow(overflow: number): void {
    this.overflow = overflow;
    this.update();
  }

  flush(): void {
    this.down.flush();
    this.across.flush();
  }

  private update({ reshaped = false } = {}): void {
    const before = this.layout.wrapper;
    const layout = this.nextLayout(this.layout);
    if (layout.wrapper.metrics.fontSize !== before.metrics.fontSize) {
      this.showsSelection = this.caretIsInView();
    }
    this.layout = layout;
    const textMoved = reshaped || layout.wrapper !== before;
    const selectionMoved = this.session.takeSelectionMove();
    if (textMoved) this.returnToTopRow();
    if (textMoved && this.showsSelection) this.hideRoomUnderText();
    if (selectionMoved || (textMoved && this.showsSelection)) this.revealSelection();
    // Near the end of the text, a view that is guessed too high cannot reach the stored place.
    if (!this.heightIsGuessed || this.showsSelection) this.noteTopRow();

    const frame = frameOf(this.session.view, layout, this);
    const asText = JSON.stringify(frame);
    if (asText !== this.frameAsText) this.frame$.set(opaqueObject(frame));
    this.frameAsText = asText;
  }

  private nextLayout(last?: LineLayout): LineLayout {
    const { state, plain, wrappingFailed } = this.session.view;
    const { document } = state;
    const metrics = metrics$.peek();
    const wanted = settings$.wrapLinesOn.peek() || hasLongLine(document);
    const wraps = plain || (wanted && !wrappingFailed);
    this.across.size = this.width - gutterWidthFor(document.lineCount, metrics);
    const width = wraps ? wrapWidthIn(this.across.size - INSET.left, metrics) : Infinity;

    if (last?.wrapper.metrics !== metrics || last.wrapper.width !== width) {
      const wrapper = new LineWrapper(metrics, width);
      this.session.breaksOf = wrapper.breaksOf;
      return new LineLayout(document, wrapper);
    }
    if (last.document === document) return last;
    if (last.document.lineCount === document.lineCount) {
      const row = caretRow(state);
      last.wrapper.edited(last.document.line(row), document.line(row));
    }
    return new LineLayout(document, last.wrapper);
  }

  private caretIsInView(): boolean {
    const top = INSET.top + this.layout.pointAt(this.session.view.state.selection.head).y;
    return this.down.shows({ from: top, to: top + this.layout.wrapper.metrics.pitch });
  }

  private noteTopRow(): void {
    const { layout, down } = this;
    const row = layout.rowAt(down.offset);
    this.topRow = row + Math.max(0, down.offset - layout.topOf(row)) / layout.heightOf(row);
    this.session.scrollY = this.topRow * layout.wrapper.metrics.pitch;
  }

  private returnToTopRow(): void {
    const { layout, topRow } = this;
    const row = Math.max(0, Math.min(Math.floor(topRow), layout.document.lineCount - 1));
    this.scrollDownTo(layout.topOf(row) + (topRow - row) * layout.heightOf(row));
  }

  private hideRoomUnderText(): void {
    const { down, layout } = this;
    this.scrollDownTo(Math.min(down.offset, INSET.top + layout.height + this.overflow - down.size));
  }

  private revealSelection(): void {
    const { down, across, layout } = this;
    const side = MARGIN.columns * layout.wrapper.metrics.advance;
    const below = Math.min(this.hintFloats ? MARGIN.belowWithHint : MARGIN.below, down.size / 2);
    const room = { width: across.size - INSET.left, height: down.size - MARGIN.above - below };
    const { x, y } = boxToReveal(this.session.view.state.selection, layout, room);
    const rows = { from: INSET.top + y.from - MARGIN.above, to: INSET.top + y.to + below };
    const columns = { from: INSET.left + x.from, to: INSET.left + x.to };
    this.scrollDownTo(reveal(down, rows, 0));
    // The starts of the lines are shown whenever the selection allows it.
    const left = columns.to + side <= across.size ? 0 : reveal(across, columns, side);
    if (across.moveTo(left, Infinity)) this.countMove();
    this.showsSelection = true;
  }

  private scrollDownTo(offset: number): void {
    if (this.down.moveTo(offset, contentHeight(this.layout) + this.overflow)) this.countMove();
  }

  private countMove(): void {
    this.moves$.set((count) => count + 1);
  }
}
