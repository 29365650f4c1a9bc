import type { Span } from "@workbench/ruby-editor";
import { reveal } from "@workbench/ruby-editor/input";
import type { ComponentRef } from "react";
import type { ScrollView } from "react-native";

/** One axis of scrolling, kept outside React so that a scroll event renders nothing. */
export class Scroller {
  offset: number;
  size = 0;
  private readonly axis: "x" | "y";
  private view: ComponentRef<typeof ScrollView> | null = null;
  /** An offset asked for and not yet reached: a phone may scroll before the content has grown. */
  private wanted: number | null;

  constructor(axis: "x" | "y", offset = 0) {
    this.axis = axis;
    this.offset = offset;
    this.wanted = offset || null;
  }

  attach = (view: Scroller["view"]) => {
    this.view = view;
  };

  scrolled(offset: number): void {
    this.offset = offset;
    if (this.wanted !== null && Math.abs(this.wanted - offset) < 1) this.wanted = null;
  }

  dragged = () => {
    this.wanted = null;
  };

  contentResized = () => {
    if (this.wanted !== null) this.scrollTo(this.wanted);
    this.wanted = null;
  };

  resized(size: number): void {
    this.size = size;
  }

  shows({ from, to }: Span): boolean {
    return to > this.offset && from < this.offset + this.size;
  }

  reveal(target: Span, margin: number, contentSize: number): void {
    if (this.size === 0) return;
    const offset = Math.min(reveal(this, target, margin), Math.max(0, contentSize - this.size));
    if (Math.abs(offset - this.offset) >= 1) this.scrollTo(offset);
  }

  private scrollTo(offset: number): void {
    this.offset = this.wanted = offset;
    this.view?.scrollTo({ [this.axis]: offset, animated: false });
  }
}
