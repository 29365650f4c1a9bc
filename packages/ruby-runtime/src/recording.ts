import * as z from "zod/mini";

import type { Place, Recording, Step } from "./contract.ts";
import { OUTPUT_LIMIT_BYTES } from "./limits.ts";

/**
 * A recording as it crosses to the app, which reads a step only when it shows it. A step is a list
 * of codes, with commas between: path, line, the method's owner, the method, progress, each
 * variable's name and value, and last the number of the method call. The code 2n stands for text
 * number n, and 2n + 1 for the integer n.
 */
export const packedRecording = z.object({
  /** With a zero character between two. */
  texts: z.string(),
  /** One on each line. */
  steps: z.string(),
  gap: z.optional(z.object({ index: z.number(), count: z.number(), isLowerBound: z.boolean() })),
  /** The length of all the run's output, for its last step. */
  outputLength: z.number(),
});

export type PackedRecording = z.infer<typeof packedRecording>;

/** A step's progress is the length of the output so far, plus this for each line of input. */
export const PROGRESS_PER_LINE_READ = OUTPUT_LIMIT_BYTES * 2;

export function unpackRecording(packed: PackedRecording): Recording {
  const texts = packed.texts.split("\0");
  const steps = packed.steps.split("\n");

  function read(index: number) {
    const codes = steps[index].split(",").map(Number);
    const cells = codes.map((code) => (code % 2 === 0 ? texts[code / 2] : String((code - 1) / 2)));
    const [path, line, owner, method, progress, ...rest] = cells;
    const values = new Map<string, string>();
    for (let at = 0; at < rest.length - 1; at += 2) values.set(rest[at], rest[at + 1]);
    const place = { path, line: Number(line) };
    return { place, method: owner + method || undefined, progress: Number(progress), values };
  }

  function previousInCall(index: number) {
    const step = steps[index];
    const [path, call] = [step.slice(0, step.indexOf(",") + 1), step.slice(step.lastIndexOf(","))];
    const first = packed.gap && index >= packed.gap.index ? packed.gap.index : 0;
    for (let earlier = index - 1; earlier >= first; earlier--) {
      if (steps[earlier].endsWith(call) && steps[earlier].startsWith(path)) return read(earlier);
    }
    return undefined;
  }

  function stepAt(index: number): Step {
    const { place, method, progress, values } = read(index);
    const before = previousInCall(index)?.values;
    const variables = Array.from(values, ([name, value]) => {
      // A variable that has just come into view counts as having been nil.
      const changed = before !== undefined && value !== (before.get(name) ?? "nil");
      return { name, value, changed };
    });
    const isLast = index === steps.length - 1;
    const outputLength = isLast ? packed.outputLength : progress % PROGRESS_PER_LINE_READ;
    const linesRead = Math.floor(progress / PROGRESS_PER_LINE_READ);
    return { place, method, variables, outputLength, linesRead };
  }

  function nextVisit({ path, line }: Place, index: number): number | undefined {
    const prefix = `${texts.indexOf(path) * 2},${line * 2 + 1},`;
    for (let distance = 1; distance <= steps.length; distance++) {
      const candidate = (index + distance) % steps.length;
      if (steps[candidate].startsWith(prefix)) return candidate;
    }
    return undefined;
  }

  return { length: steps.length, gap: packed.gap, stepAt, nextVisit };
}
