import { z } from "zod";

import { recordTable } from "@/lib/records";

const editorStateSchema = z.object({
  fileId: z.string(),
  cursorLine: z.int().nonnegative().catch(0),
  cursorCol: z.int().nonnegative().catch(0),
  scrollY: z.number().catch(0),
  dirty: z.boolean().catch(true),
  searchQuery: z.string().catch(""),
  /** The unsaved text, while `dirty`. */
  draft: z.string().nullable(),
  /** The fingerprint of the file's text when the draft was stored. The first release stored none. */
  savedFingerprint: z.string().nullable().catch(null),
  /** The file had already changed under the draft by then. */
  conflict: z.boolean().catch(false),
});

export type StoredEditorState = z.infer<typeof editorStateSchema>;

/** Where the user was in each file, by the file's id, so it follows a rename or move. */
export const editorStates = recordTable("editor", editorStateSchema);
