/** A chip. It holds for the state that it was made for. */
export interface Suggestion {
  /** What it inserts, without the spaces around it and with the closers that the editor adds. */
  readonly label: string;
  /** The keys that it types. */
  readonly keys: string;
  /** How many characters it first removes before the caret, and after it. */
  readonly replaces: { readonly before: number; readonly after: number };
  /** For a construct that gets its `end`, where the caret is left. */
  readonly block?: "header" | "body";
}

/** Text that could become a chip. */
export interface Proposal {
  /** What would stand in place of the word being typed. */
  readonly text: string;
  /** That the user wants all of it. */
  readonly probability: number;
  /** About how many taps it would take without this chip, other chips included. */
  readonly taps: number;
  /** Set where it is to be in view even if likelier chips want its room. */
  readonly isPinned?: boolean;
  readonly block?: Suggestion["block"];
}
