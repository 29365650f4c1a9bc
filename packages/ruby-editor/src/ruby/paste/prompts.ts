import { initialState } from "../nesting.ts";
import { tokenizeLine } from "../tokenize.ts";

/** `irb(main):001:0> `, `irb(main):002* `, `3.4.1 :001 > `, `[1] pry(main)> ` and `>> `. */
const PROMPT =
  /^\s*(?:irb(?:\([^)]*\))?(?::\d+){0,2}>|irb\([^)]*\)(?::\d+){0,2}[*"'/\]]|\d\.\d\.\d\S{0,20} :\d+ ?[>?"']>?|(?:\[\d+\] )?pry\([^)]*\)[>*]|[>?]>(?=\s|$))\s?/;
const RESULT = /^\s*=>(?:\s|$)/;
const LAUNCH = /^\s*[$%] irb\b/;

/** What was typed in an irb session, without prompts, output and results; null if it is not one. */
export function withoutPrompts(lines: readonly string[]): string[] | null {
  const typed: string[] = [];
  let state = initialState;
  let inSession = false;
  let found = false;
  for (const [row, line] of lines.entries()) {
    // A script may quote a session in a heredoc or `=begin` comment.
    const quoted: boolean = !inSession && Boolean(state.frame?.literal);
    const prompt: RegExpExecArray | null = quoted ? null : PROMPT.exec(line);
    const noise = !prompt && !state.frame?.literal && (RESULT.test(line) || LAUNCH.test(line));
    inSession ||= prompt !== null;
    found ||= inSession || noise;
    // Some transcripts show no prompt on the later lines of a statement.
    const unfinished = state.frame !== null || state.continuation !== "none";
    const finalBreak = line === "" && row === lines.length - 1;
    if (noise || (inSession && !prompt && !unfinished && !finalBreak)) continue;
    const code = line.slice(prompt?.[0].length ?? 0);
    typed.push(code);
    state = tokenizeLine(code, state).end;
  }
  return found && typed.some((line) => line.trim() !== "") ? typed : null;
}
