import { MEGABYTE, OUTPUT_LIMIT_BYTES } from "../limits.ts";

type Chunk = { type: "out" | "err"; text: string };

const NOTICE: Chunk = {
  type: "err",
  text: `\n[Output truncated at ${OUTPUT_LIMIT_BYTES / MEGABYTE} MB]\n`,
};

/** Passes output on up to the limit, then one notice, then nothing. */
export class OutputCap {
  private room = OUTPUT_LIMIT_BYTES;

  admit(chunk: Chunk): Chunk[] {
    if (this.room < 0) return [];
    const { text } = chunk;
    for (let index = 0; index < text.length; index++) {
      this.room -= utf8Size(text.charCodeAt(index));
      if (this.room >= 0) continue;
      return index > 0 ? [{ type: chunk.type, text: text.slice(0, index) }, NOTICE] : [NOTICE];
    }
    return [chunk];
  }
}

/** A surrogate pair is charged to its first half, so that a cut never splits it. */
function utf8Size(unit: number): number {
  if (unit < 0x80) return 1;
  if (unit < 0x800) return 2;
  if (unit < 0xd800 || unit > 0xdfff) return 3;
  return unit < 0xdc00 ? 4 : 0;
}
