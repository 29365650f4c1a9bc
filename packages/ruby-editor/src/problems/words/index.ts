/** What the editor and the console say about the mistakes that they recognise. */
export const WORDS = {
  missingEnd: (keyword: string) => `An end is missing: this ‘${keyword}’ needs one of its own.`,
  missingEndInside: (keyword: string) =>
    `An end is missing, for this ‘${keyword}’ or for a block inside it.`,
  extraEnd:
    "This end has nothing to close: remove it, or add the ‘if’, ‘def’ or ‘do’ that it ends.",
  wrongCloser: (opener: string, closer: string, found: string) =>
    `The ‘${opener}’ above is closed by ‘${closer}’, not by ‘${found}’.`,
  capitalKeyword: (keyword: string) => `Ruby's keywords are in lower case: write ${keyword}.`,
  missingDo: "A block seems to start here, but its ‘do’ is missing.",
  elseIf: "‘else if’ opens a second ‘if’, which has no ‘end’: write elsif instead.",
  unclosedString: (quote: string) => `A string is never closed: a ${quote} is missing.`,
  lostQuote: (quote: string) =>
    `A ${quote} is missing on this line: a string needs one at each end.`,
  unclosed: (opener: string, closer: string) =>
    `This ${opener} is never closed: add the missing ${closer}.`,
  unopened: (opener: string, closer: string) =>
    `This ${closer} has nothing to close: remove it, or add the missing ${opener}.`,
  missingOpener: (opener: string, closer: string) =>
    `A ${opener} seems to be missing here, for the ${closer} further down.`,
  increment: (name: string, sign: string) =>
    `Ruby has no ${sign}${sign}: write ${name} ${sign}= 1.`,
  assignmentInCondition: "One = sets the variable: to compare, write ==.",
  curlyQuotes: "Ruby does not read curly quotes: use the straight \" or '.",
  oddSpaces: "This line holds a special space, probably from pasting: type its spaces again.",
  irbPrompts: "This was copied from an irb session: remove the prompts and the => results.",
  lineNumbers: "The lines start with line numbers, probably from pasting: remove the numbers.",
};
