import { useEffect, useState } from "react";

import { isEditable, type FileEntry } from "@/lib/files/entry";
import { canEdit } from "@/state/editor/load";

/** Whether to offer Edit. Kind and size decide at once, and the file's text as soon as it is read. */
export function useCanEdit(entry: FileEntry | undefined): boolean {
  const [refused, setRefused] = useState<FileEntry>();
  const candidate = entry && isEditable(entry) ? entry : undefined;
  useEffect(() => {
    if (candidate) void canEdit(candidate).then((can) => can || setRefused(candidate));
  }, [candidate]);
  return candidate !== undefined && candidate !== refused;
}
