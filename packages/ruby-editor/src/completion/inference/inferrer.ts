import type { RubyType } from "../core/ruby-type.ts";
import type { Outline, Place } from "../outline/outline.ts";

export type MaybeType = RubyType | undefined;

/** A call as written. `argument` and `block` are where they start, if they are there. */
export interface Call {
  /** Null for a call with no receiver. */
  readonly receiver: MaybeType | null;
  readonly name: string;
  readonly place: Place;
  readonly argument?: Place;
  readonly block?: Place;
}

/** A value with the calls on it, as far as they were read. */
export interface Chain {
  readonly type: MaybeType;
  /** The token after it. */
  readonly next: Place;
  /** Its last call. */
  readonly call?: Call;
}

/** Infers types. Returns undefined after `MAX_STEPS`, so that inference cannot delay a key. */
export interface TypeInferrer {
  readonly outline: Outline;
  /** The type of the expression that starts at `start`. */
  expression(start: Place): MaybeType;
  /** The chain whose last token is `last`. */
  chainEndingAt(last: Place): Chain;
}
