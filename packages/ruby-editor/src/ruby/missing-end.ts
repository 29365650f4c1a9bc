import { indentWidth, spaceEnd } from "./characters.ts";
import type { Frame } from "./nesting.ts";
import type { Syntax } from "./syntax.ts";
import { boundariesOf } from "./tokenize.ts";

export interface OpenBlock {
  readonly row: number;
  readonly keyword: string;
}

/**
 * The block that most likely lacks its `end`, or null if none does. A parser lets each later `end`
 * close the block before its own and complains at the foot of the file, so this goes by layout.
 */
export function blockMissingEnd(syntax: Syntax): OpenBlock | null {
  const { lineCount } = syntax.document;
  const leftOpen = syntax.line(lineCount - 1).end.frame;
  const unclosed = leftOpen?.kind === "data" ? leftOpen.parent : leftOpen;
  if (unclosed?.closer !== "end") return null;

  const rowByDepth: number[] = [];
  const block = ({ depth, kind }: Frame) => ({ row: rowByDepth[depth], keyword: kind });
  let holdsDefinition: OpenBlock | undefined;
  for (let row = 0; row < lineCount; row++) {
    const line = syntax.line(row);
    const first = spaceEnd(line.text);
    for (const { opens, frame, column } of boundariesOf(line)) {
      if (opens) {
        rowByDepth[frame.depth] = row;
        if (frame.kind === "def" && frame.parent?.kind === "def") {
          holdsDefinition ??= block(frame.parent);
        }
      } else if (frame.closer === "end" && column === first) {
        if (indentWidth(line.text, first) < frame.indent) return block(frame);
      }
    }
  }
  return holdsDefinition ?? block(unclosed);
}
