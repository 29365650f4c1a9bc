import type { Span } from "../text/change.ts";

export const SECTION_LENGTH = 8000;

/** The sound sections of the last text. After an edit, most of them are the same. */
let knownSound = new Set<string>();

/** What is left of a text without the sections at either end that are sound by themselves. */
export function damagedSection(text: string, isSound: (code: string) => boolean): Span | undefined {
  const sound = new Set<string>();
  let damaged: Span | undefined;
  for (const { from, to } of sectionsOf(text)) {
    const code = text.slice(from, to);
    if (knownSound.has(code) || isSound(code)) sound.add(code);
    else damaged = { from: damaged?.from ?? from, to };
  }
  knownSound = sound;
  return damaged;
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
