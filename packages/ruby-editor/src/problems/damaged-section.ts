import type { Span } from "../text/change.ts";
import type { Parse } from "./problem.ts";

const SECTION_LENGTH = 8000;

/**
 * What is left of a long text without the sections at either end that are sound by themselves.
 * Seeking a cause reads the text many times, so it pays to read only this.
 */
export function damagedSection(text: string, parse: Parse): Span {
  const whole = { from: 0, to: text.length };
  const sections = sectionsOf(text);
  if (sections.length < 3) return whole;
  const damaged = sections.filter(({ from, to }) => parse(text.slice(from, to)).errors.length > 0);
  return damaged.length === 0
    ? whole
    : { from: damaged[0].from, to: damaged[damaged.length - 1].to };
}

/** Cuts a text after an `end` at the left margin. */
function sectionsOf(text: string): Span[] {
  const sections: Span[] = [];
  for (let from = 0; from < text.length;) {
    const end = text.indexOf("\nend\n", from + SECTION_LENGTH);
    const to = end < 0 ? text.length : end + "\nend\n".length;
    sections.push({ from, to });
    from = to;
  }
  return sections;
}
