import { decode } from "@/lib/files/encodings";

/** The upper half of code page 437, which ZIP prescribes for names that are not UTF-8. */
const CP437 =
  "ÇüéâäàåçêëèïîìÄÅÉæÆôöòûùÿÖÜ¢£¥₧ƒáíóúñÑªº¿⌐¬½¼¡«»░▒▓│┤╡╢╖╕╣║╗╝╜╛┐└┴┬├─┼╞╟╚╔╩╦╠═╬╧╨╤╥╙╘╒╓╫╪┘┌█▄▌▐▀αßΓπΣσµτΦΘΩδ∞φε∩≡±≥≤⌠⌡÷≈°∙·√ⁿ²■\u00A0";

/** In Shift-JIS, Big5 and GBK, a byte above 127 and the one after it make one character. */
const BYTE_PAIR = /[\u0080-\uFFFF]./g;

/** Where the second byte is that of `\`, it separates no names. `é\` is a folder's end, not a pair. */
const withoutSeparator = (pair: string) => (pair === "é\\" ? pair : pair.replace("\\", "_"));

/** macOS writes UTF-8 without setting the flag for it, so the bytes decide. */
export function decodeName(bytes: Uint8Array): string {
  const asUtf8 = decode(bytes, "utf-8");
  if (asUtf8 !== undefined) return asUtf8;
  const name = Array.from(bytes, (byte) => CP437[byte - 128] ?? String.fromCharCode(byte)).join("");
  return name.replace(BYTE_PAIR, withoutSeparator);
}
