/** What the reference says about one keyword or method. */
export interface Entry {
  readonly names: readonly string[];
  /** One plain sentence. */
  readonly summary: string;
  readonly example: string;
  /** The line that was typed for the example's `gets`. */
  readonly input?: string;
  /** What the console shows: the example's output, or `=> value` if it prints nothing. */
  readonly result: string;
  /** The result depends on chance or on the clock. */
  readonly varies?: boolean;
}
