/** One run of the learner's code, and what must come of it. docs/lessons.md has examples. */
export type Case = {
  /** Ruby that runs first, and the sentence that tells the learner what it arranged. */
  setUp?: string;
  given?: string;
  /** The answers to `gets`. Only what is printed after the last of them is judged. */
  input: string[];
  /** Ruby that runs last. Only what it prints or returns is judged. */
  call?: string;
  /** The call's value, as `p` shows it. */
  returns?: string;
  /** Phrases that must be printed in this order. `a|b` accepts either. */
  shows: string[];
  /** Words that must not be printed. */
  without: string[];
  /** The rows of a picture made of one character. */
  draws: string[];
  /** Asking for more input than there is counts as a mistake. */
  mustEnd: boolean;
};

export type Exercise = {
  task: { text: string; isCode: boolean }[];
  /** What the editor holds at first. */
  start: string;
  solution: string;
  cases: Case[];
};
