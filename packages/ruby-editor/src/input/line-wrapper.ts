import type { Chunk, TextDocument } from "../text/document.ts";
import { estimateBreaks, mayWrap, NO_BREAKS, type Breaks } from "./line-breaks.ts";
import type { Metrics } from "./metrics.ts";

/** Where lines break at one width and font: as the platform reported, or else by estimate. */
export class LineWrapper {
  readonly metrics: Metrics;
  /** Infinity leaves every line whole. */
  readonly width: number;
  private readonly known = new Map<string, { breaks: Breaks; measured: boolean }>();
  private readonly chunkCache = new WeakMap<Chunk, number[]>();

  constructor(metrics: Metrics, width: number) {
    this.metrics = metrics;
    this.width = width;
  }

  breaksOf = (text: string): Breaks => {
    if (!mayWrap(text, this.width, this.metrics)) return NO_BREAKS;
    return this.known.get(text)?.breaks ?? this.estimate(text);
  };

  needsMeasuring(text: string): boolean {
    return mayWrap(text, this.width, this.metrics) && !this.known.get(text)?.measured;
  }

  /** Takes in how the platform broke a line of `document`. Returns whether its height changed. */
  measured(text: string, breaks: Breaks, document: TextDocument): boolean {
    const expected = this.breaksOf(text);
    this.known.set(text, { breaks, measured: true });
    if (breaks.length === expected.length) return false;
    for (const chunk of document.chunks) {
      if (chunk.lines.includes(text)) this.chunkCache.delete(chunk);
    }
    return true;
  }

  /** If the estimate misjudged a line, it keeps its height after a key until it is measured again. */
  edited(before: string, after: string): void {
    const breaks = this.known.get(before)?.breaks;
    if (!breaks || this.known.has(after) || breaks.length === this.estimate(before).length) return;
    this.known.set(after, { breaks: breaks.filter((at) => at < after.length), measured: false });
  }

  /** How many screen rows lie above each line of a chunk, then how many the chunk takes. */
  rowsAbove(chunk: Chunk): readonly number[] {
    const cached = this.chunkCache.get(chunk);
    if (cached) return cached;
    const counts = [0];
    chunk.lines.forEach((line, index) => {
      counts.push(counts[index] + this.breaksOf(line).length + 1);
    });
    this.chunkCache.set(chunk, counts);
    return counts;
  }

  private estimate(text: string): Breaks {
    return estimateBreaks(text, this.width, this.metrics);
  }
}
