import { Refusal } from "@/lib/refusal";

import { decode, encode, pageEncoding, textEncoding } from "./encodings";
import type { FileKind } from "./kinds";

export const MAX_TEXT_BYTES = 2 * 1024 * 1024;

/** How a file was saved, which a later save repeats. */
export type TextFormat = { encoding: string; bom: boolean; lineEnding: string };

export const PLAIN_FORMAT: TextFormat = { encoding: "utf-8", bom: false, lineEnding: "\n" };

export const BOM = "\uFEFF";
const NOT_TEXT = "This file is not UTF-8 text. Save it as UTF-8 and import it again.";
const NOT_FOR_RUBY =
  "This script was saved as UTF-16, which Ruby cannot read. Save it as UTF-8 and import it again.";

export const byteLength = (text: string) => new TextEncoder().encode(text).length;

function encodingOf(bytes: Uint8Array, kind: FileKind): string {
  if (kind !== "html") return textEncoding(bytes);
  // A page that was pasted or saved again is UTF-8, whatever charset it still declares.
  const asUtf8 = decode(bytes, "utf-8");
  const hasUtf8Letters = asUtf8 !== undefined && asUtf8.length < bytes.length;
  return hasUtf8Letters ? "utf-8" : pageEncoding(bytes);
}

/** Binary files, and UTF-16 without a BOM, can be valid UTF-8, but they hold zeros. */
const isText = (decoded: string | undefined): decoded is string =>
  decoded !== undefined && !decoded.includes("\0");

/** The text with `\n` between lines and no BOM. A file with mixed line endings takes its first. */
export function decodeText(
  bytes: Uint8Array,
  kind: FileKind = "text",
): { text: string; format: TextFormat } {
  const encoding = encodingOf(bytes, kind);
  const decoded = decode(bytes, encoding);
  if (!isText(decoded)) throw new Refusal(NOT_TEXT);
  if (kind === "ruby" && encoding !== "utf-8") throw new Refusal(NOT_FOR_RUBY);
  const bom = decoded.startsWith(BOM);
  const lineEnding = /\r\n?|\n/.exec(decoded)?.[0] ?? "\n";
  const text = decoded.slice(bom ? BOM.length : 0).replace(/\r\n?/g, "\n");
  return { text, format: { encoding, bom, lineEnding } };
}

/** The text of a file's first bytes, or undefined where they are not text. */
export function decodeStart(bytes: Uint8Array): string | undefined {
  const decoded = decode(bytes, textEncoding(bytes), true);
  return isText(decoded) ? decoded.replace(BOM, "") : undefined;
}

export function encodeText(text: string, { encoding, bom, lineEnding } = PLAIN_FORMAT): Uint8Array {
  const lines = text.replace(/\r\n?|\n/g, lineEnding);
  const bytes = encode(bom ? BOM + lines : lines, encoding);
  if (bytes && (encoding.startsWith("utf-") || pageEncoding(bytes) === encoding)) return bytes;
  // The page has outgrown its charset, or declares another now. A BOM outranks any declaration.
  return new TextEncoder().encode(BOM + lines);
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
