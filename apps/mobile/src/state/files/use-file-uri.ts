import { useEffect, useState } from "react";

import { disk } from "@/lib/disk";
import type { FileEntry } from "@/lib/files/entry";

/** An address for an image, player or PDF view: `undefined` at first, `null` if it cannot be read. */
export function useFileUri(entry: FileEntry | undefined): string | null | undefined {
  const path = entry?.path;
  const version = entry && `${entry.modifiedAt}/${path}`;
  const [linked, setLinked] = useState<{ version?: string; uri: string | null }>();
  useEffect(() => {
    if (path === undefined) return;
    let wanted = true;
    const link = disk.link(path).catch(() => null);
    void link.then((made) => wanted && setLinked({ version, uri: made?.uri ?? null }));
    return () => {
      wanted = false;
      void link.then((made) => made?.release());
    };
  }, [path, version]);
  return linked?.version === version ? linked?.uri : undefined;
}
