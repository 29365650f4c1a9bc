import { z } from "zod";

import { extensionOf } from "./paths";

const EXTENSIONS = {
  ruby: ["rb"],
  text: ["txt", "md", "csv", "json", "yml", "yaml", "log", "xml", "erb", "css", "js"],
  html: ["html", "htm"],
  pdf: ["pdf"],
  chm: ["chm"],
  audio: ["mp3", "m4a", "aac", "wav", "flac", "ogg"],
  video: ["mp4", "m4v", "mov", "webm"],
  zip: ["zip"],
  image: ["png", "jpg", "jpeg", "gif", "webp", "heic", "bmp", "svg"],
  doc: ["doc", "docx", "rtf", "odt"],
};

type NamedKind = keyof typeof EXTENSIONS;
const namedKinds = Object.keys(EXTENSIONS) as NamedKind[];

export const fileEntrySchema = z.object({
  id: z.string(),
  path: z.string(),
  name: z.string(),
  kind: z.enum(["folder", ...namedKinds, "other"]),
  sizeBytes: z.int(),
  isTemplate: z.boolean(),
  onWatch: z.boolean(),
  createdAt: z.number(),
  modifiedAt: z.number(),
});

export type FileEntry = z.infer<typeof fileEntrySchema>;
export type FileKind = FileEntry["kind"];

export function kindOf(name: string): FileKind {
  const extension = extensionOf(name);
  return namedKinds.find((kind) => EXTENSIONS[kind].includes(extension)) ?? "other";
}

/** Whether the Editor can open it. */
export const isEditable = ({ kind }: FileEntry) =>
  kind === "ruby" || kind === "text" || kind === "html";
