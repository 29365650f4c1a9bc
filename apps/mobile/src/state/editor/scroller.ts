import type { Span } from "@workbench/ruby-editor";

type Scrollable = { scrollTo(options: { x?: number; y?: number; animated: boolean }): void };

/** One axis of scrolling, kept outside React so that a scroll event renders nothing. */
export class Scroller {
  offset = 0;
  size = 0;
  /** Whether the user, and not the editor, chose the present offset. */
  movedByUser = false;
  private readonly axis: "x" | "y";
  private view: Scrollable | null = null;
  /** An offset asked for and not yet reached: a phone may scroll before the content has grown. */
  private wanted: number | null = null;

  constructor(axis: "x" | "y") {
    this.axis = axis;
  }

  attach = (view: Scrollable | null) => {
    this.view = view;
  };

  shows({ from, to }: Span): boolean {
    return to > this.offset && from < this.offset + this.size;
  }

  /** Asks for an offset, which `flush` passes to the view. Returns whether it is a new one. */
  moveTo(wanted: number, contentSize: number): boolean {
    const offset = Math.max(0, Math.min(wanted, contentSize - this.size));
    this.movedByUser = false;
    if (Math.abs(offset - this.offset) < 1) return false;
    this.offset = this.wanted = offset;
    return true;
  }

  flush(): void {
    if (this.wanted !== null) this.view?.scrollTo({ [this.axis]: this.wanted, animated: false });
  }

  scrolled(offset: number): void {
    if (Math.abs(offset - (this.wanted ?? this.offset)) < 1) this.wanted = null;
    else if (this.wanted === null) this.movedByUser = true;
    this.offset = offset;
  }

  dragged = () => {
    this.wanted = null;
  };

  contentResized = () => {
    this.flush();
    this.wanted = null;
  };
}
