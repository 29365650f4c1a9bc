import type { Span } from "../text/change.ts";

/** What a text input holds at one moment. */
export interface Snapshot {
  readonly text: string;
  readonly selection: Span;
}

export type InputPlatform = "ios" | "android" | "web";

export function spanBetween(a: number, b = a): Span {
  return { from: Math.min(a, b), to: Math.max(a, b) };
}

export function sameSpan(a: Span, b: Span): boolean {
  return a.from === b.from && a.to === b.to;
}
