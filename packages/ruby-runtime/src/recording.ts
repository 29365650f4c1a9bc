import * as z from "zod/mini";

import type { Place, Recording, Step } from "./contract.ts";

/**
 * A recording as it crosses to the app. Each distinct name, path and value stands once in `texts`.
 * A step is a list of numbers with commas between, which the app reads only when it shows that step:
 * path, line, method, output length, lines read, and then name, value, changed for each variable.
 */
export const packedRecording = z.object({
  texts: z.array(z.string()),
  steps: z.array(z.string()),
  gap: z.optional(
    z.object({ index: z.number(), count: z.number(), isLowerBound: z.optional(z.boolean()) }),
  ),
});

export type PackedRecording = z.infer<typeof packedRecording>;

const NUMBERS_PER_VARIABLE = 3;

export function packRecording(steps: Iterable<Step>, gap: Recording["gap"]): PackedRecording {
  const indexes = new Map<string, number>();
  function indexOf(text: string): number {
    if (!indexes.has(text)) indexes.set(text, indexes.size);
    return indexes.get(text)!;
  }
  function pack({ place, method = "", outputLength, linesRead, variables }: Step): string {
    const numbers = [indexOf(place.path), place.line, indexOf(method), outputLength, linesRead];
    for (const { name, value, changed } of variables) {
      numbers.push(indexOf(name), indexOf(value), Number(changed));
    }
    return numbers.join(",");
  }
  const packedSteps = Array.from(steps, pack);
  return { texts: [...indexes.keys()], steps: packedSteps, gap };
}

export function unpackRecording({ texts, steps, gap }: PackedRecording): Recording {
  function stepAt(index: number): Step {
    const numbers = steps[index].split(",").map(Number);
    const [path, line, method, outputLength, linesRead, ...rest] = numbers;
    const variables: Step["variables"] = [];
    while (rest.length > 0) {
      const [name, value, changed] = rest.splice(0, NUMBERS_PER_VARIABLE);
      variables.push({ name: texts[name], value: texts[value], changed: changed === 1 });
    }
    const place = { path: texts[path], line };
    return { place, method: texts[method] || undefined, variables, outputLength, linesRead };
  }

  function nextVisit({ path, line }: Place, index: number): number | undefined {
    const prefix = `${texts.indexOf(path)},${line},`;
    for (let distance = 1; distance <= steps.length; distance++) {
      const candidate = (index + distance) % steps.length;
      if (steps[candidate].startsWith(prefix)) return candidate;
    }
    return undefined;
  }

  return { length: steps.length, gap, stepAt, nextVisit };
}
