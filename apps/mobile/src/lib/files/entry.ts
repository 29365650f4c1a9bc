import { z } from "zod";

import { fileKinds } from "./kinds";
import { extensionOf } from "./paths";
import { MAX_TEXT_BYTES } from "./text";

export const fileEntrySchema = z.object({
  id: z.string(),
  path: z.string(),
  name: z.string(),
  kind: z.enum(fileKinds),
  sizeBytes: z.int(),
  isTemplate: z.boolean(),
  onWatch: z.boolean(),
  createdAt: z.number(),
  modifiedAt: z.number(),
});

export type FileEntry = z.infer<typeof fileEntrySchema>;

export const isText = ({ kind, name }: FileEntry) =>
  kind === "ruby" ||
  kind === "text" ||
  kind === "html" ||
  (kind === "image" && extensionOf(name) === "svg");

/** Whether the Editor can open it. */
export const isEditable = (entry: FileEntry) => isText(entry) && entry.sizeBytes <= MAX_TEXT_BYTES;

export const isGem = ({ kind, name }: FileEntry) =>
  kind !== "folder" && extensionOf(name) === "gem";
