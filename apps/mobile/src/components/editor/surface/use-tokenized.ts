import type { Syntax } from "@workbench/ruby-editor";
import { tokenizeUpTo } from "@workbench/ruby-editor/completion";
import { useEffect, useState } from "react";

import { runInSlices } from "@/lib/editor/run-in-slices";

/** Enough for any key or scroll, and for the whole of a short file. */
const CHUNKS_PER_RENDER = 4;

function reachesAtOnce(syntax: Syntax, row: number): boolean {
  for (let chunks = 0; chunks < CHUNKS_PER_RENDER; chunks++) {
    if (!syntax.readTowards(row)) return true;
  }
  return false;
}

/** Whether the tokens up to `row` are at hand. Far into a large file, they are read in slices first. */
export function useTokenized(syntax: Syntax, row: number): boolean {
  const [read, setRead] = useState<{ syntax: Syntax; row: number }>();
  const ready = (read?.syntax === syntax && read.row >= row) || reachesAtOnce(syntax, row);
  useEffect(() => {
    if (!ready) return runInSlices(tokenizeUpTo(syntax, row), () => setRead({ syntax, row }));
  }, [syntax, row, ready]);
  return ready;
}
