import { counted, formatSize } from "@/lib/format";
import { Refusal } from "@/lib/refusal";

export const MAX_EXTRACTED_BYTES = 200 * 1024 * 1024;
/** Files and folders together. */
export const MAX_ITEMS = 20_000;
export const MAX_DEPTH = 32;

export const refusals = {
  damaged: () => new Refusal("This archive is damaged or is not a ZIP file."),
  encrypted: () => new Refusal("This archive is encrypted. Zip it again without a password."),
  method: () => new Refusal("This archive uses an unusual compression. Zip it again with Deflate."),
  empty: () => new Refusal("This archive is empty."),
  escapes: (path: string) =>
    new Refusal(`This archive is unsafe: ${path.slice(0, 80)} points outside its folder.`),
  tooLarge: () => new Refusal(`This archive holds more than ${formatSize(MAX_EXTRACTED_BYTES)}.`),
  tooMany: () => new Refusal(`This archive holds more than ${counted(MAX_ITEMS, "item")}.`),
  tooDeep: () => new Refusal(`This archive has folders more than ${MAX_DEPTH} deep.`),
};
