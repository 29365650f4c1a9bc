import { Refusal } from "@/lib/refusal";

export const MAX_TEXT_BYTES = 2 * 1024 * 1024;

/** How a file was saved, which a later save repeats. */
export type TextFormat = { bom: boolean; lineEnding: "\n" | "\r\n" | "\r" };

export const PLAIN_FORMAT: TextFormat = { bom: false, lineEnding: "\n" };

export const byteLength = (text: string) => new TextEncoder().encode(text).length;

const BOM = "\uFEFF";
const NOT_TEXT = "This file is not UTF-8 text. Save it as UTF-8 and import it again.";

/** The text with `\n` between lines and no BOM. A file with mixed line endings takes its first. */
export function decodeText(bytes: Uint8Array): { text: string; format: TextFormat } {
  let decoded: string;
  try {
    decoded = new TextDecoder("utf-8", { fatal: true, ignoreBOM: true }).decode(bytes);
  } catch {
    throw new Refusal(NOT_TEXT);
  }
  // UTF-16 without a BOM is valid UTF-8 too, with a zero after each letter.
  if (decoded.includes("\0")) throw new Refusal(NOT_TEXT);
  const bom = decoded.startsWith(BOM);
  const lineEnding = (/\r\n?|\n/.exec(decoded)?.[0] ?? "\n") as TextFormat["lineEnding"];
  return { text: decoded.slice(bom ? 1 : 0).replace(/\r\n?/g, "\n"), format: { bom, lineEnding } };
}

export function encodeText(text: string, format = PLAIN_FORMAT): Uint8Array {
  const lines = text.replace(/\r\n?|\n/g, format.lineEnding);
  return new TextEncoder().encode(format.bom ? BOM + lines : lines);
}

const BLOCK_LENGTH = 2000;

/** Pieces that are small enough to lay out one at a time, cut at a line's end where there is one. */
export function textBlocks(text: string): string[] {
  const blocks: string[] = [];
  let start = 0;
  while (text.length - start > BLOCK_LENGTH) {
    const piece = text.slice(start, start + BLOCK_LENGTH);
    const lineEnd = piece.lastIndexOf("\n");
    const block = lineEnd >= 0 ? piece.slice(0, lineEnd) : piece.replace(/[\uD800-\uDBFF]$/, "");
    blocks.push(block);
    start += block.length + (lineEnd >= 0 ? 1 : 0);
  }
  return [...blocks, text.slice(start)];
}
