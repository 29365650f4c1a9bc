import { observable } from "@legendapp/state";
import { z } from "zod";

import { stored } from "../stored";

/** The id of the folder that Files shows, or `null` for the root. */
export const shownFolder$ = observable<string | null>(null);

export const fileOrder$ = stored("file-order", z.enum(["name", "date"]).catch("name"));

export type FileSheetKind = "actions" | "rename" | "move" | "share" | "extract" | "install";

/** The sheet that is open on one file. It outlives the file's row, which a list may recycle. */
export const fileSheet$ = observable<{ kind: FileSheetKind; id: string } | null>(null);

export const showFileSheet = (kind: FileSheetKind, id: string) => fileSheet$.set({ kind, id });
