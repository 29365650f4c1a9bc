import { getBOMEncoding, TextDecoder } from "@exodus/bytes/encoding.js";
import { createMultibyteEncoder } from "@exodus/bytes/multi-byte.js";
import { createSinglebyteEncoder } from "@exodus/bytes/single-byte.js";
import { utf16fromStringLoose } from "@exodus/bytes/utf16.js";
import sniffHtmlEncoding from "html-encoding-sniffer";

// Encodings go by their names in the WHATWG Encoding Standard, in lower case.

/** What its byte order mark says, and UTF-8 without one. */
export const textEncoding = (bytes: Uint8Array): string => getBOMEncoding(bytes) ?? "utf-8";

/** What its byte order mark says, else its server, else its `<meta charset>`, else UTF-8. */
export const pageEncoding = (bytes: Uint8Array, servedAs?: string): string =>
  sniffHtmlEncoding(bytes, {
    transportLayerEncodingLabel: servedAs,
    defaultEncoding: "UTF-8",
  }).toLowerCase();

/** Undefined where the bytes are not in this encoding. With `partial`, they may end inside a character. */
export function decode(bytes: Uint8Array, encoding: string, partial = false): string | undefined {
  try {
    return new TextDecoder(encoding, { fatal: true, ignoreBOM: true }).decode(bytes, {
      stream: partial,
    });
  } catch {
    return undefined;
  }
}

const MULTIBYTE = ["big5", "euc-jp", "euc-kr", "gb18030", "gbk", "iso-2022-jp", "shift_jis"];

/** Undefined where the encoding lacks one of the characters. */
export function encode(text: string, encoding: string): Uint8Array | undefined {
  if (encoding === "utf-8") return new TextEncoder().encode(text);
  if (encoding === "utf-16le") return utf16fromStringLoose(text, "uint8-le");
  if (encoding === "utf-16be") return utf16fromStringLoose(text, "uint8-be");
  const createEncoder = MULTIBYTE.includes(encoding)
    ? createMultibyteEncoder
    : createSinglebyteEncoder;
  try {
    return createEncoder(encoding)(text);
  } catch {
    return undefined;
  }
}
