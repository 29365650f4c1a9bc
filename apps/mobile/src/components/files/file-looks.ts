import { format } from "date-fns/format";
import { isThisYear } from "date-fns/isThisYear";
import { isToday } from "date-fns/isToday";

import type { RowProps } from "@/components/ui/Row";
import { isGem, type FileEntry } from "@/lib/files/entry";
import type { FileKind } from "@/lib/files/kinds";

/** Spread into a `Row`. */
export const kindLooks = {
  folder: { icon: "folder", iconColour: "blue" },
  ruby: { icon: "ruby", iconColour: "red" },
  text: { icon: "text" },
  html: { icon: "browser", iconColour: "green" },
  pdf: { icon: "document", iconColour: "amber" },
  chm: { icon: "learn" },
  doc: { icon: "document" },
  audio: { icon: "audio", iconColour: "green" },
  video: { icon: "video", iconColour: "green" },
  image: { icon: "image", iconColour: "green" },
  zip: { icon: "archive", iconColour: "amber" },
  other: { icon: "file", iconColour: "muted" },
} as const satisfies Record<FileKind, Pick<RowProps, "icon" | "iconColour">>;

export const lookOf = (entry: FileEntry) =>
  isGem(entry) ? ({ icon: "gem", iconColour: "amber" } as const) : kindLooks[entry.kind];

export function formatDate(time: number): string {
  if (isToday(time)) return format(time, "'Today' HH:mm");
  return format(time, isThisYear(time) ? "d MMM HH:mm" : "d MMM yyyy");
}
