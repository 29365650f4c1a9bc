import { observable } from "@legendapp/state";

import { settleChanges } from "./file";
import { closeSession, openSessions, sessionOf } from "./open-files";
import type { EditorSession } from "./session";

/** Past this many tabs, the saved file that was shown longest ago is closed. */
const MAX_TABS = 6;

/** The ids of the files that have a tab, the one shown last first. */
const recent$ = observable<string[]>([]);

/** The sessions that have a tab, in the order of opening. Tracked inside a Legend selector. */
export function tabSessions(): EditorSession[] {
  const ids = recent$.get();
  return openSessions().filter(({ fileId }) => ids.includes(fileId));
}

/** The tab that was shown last. Tracked like `tabSessions`. */
export const latestTab = (): EditorSession | undefined =>
  recent$.get().map(sessionOf).find(Boolean);

/** Gives an open file a tab if it has none, and counts it as the one shown last. */
export function selectTab(fileId: string): void {
  const others = recent$.peek().filter((id) => id !== fileId && sessionOf(id));
  recent$.set([fileId, ...others]);
  for (const id of others.slice(MAX_TABS - 1)) {
    if (!sessionOf(id)?.view.dirty) closeSession(id);
  }
}

/** Takes a file's tab away, after asking about its unsaved changes. Resolves to whether it did. */
export async function removeTab(session: EditorSession): Promise<boolean> {
  if (!(await settleChanges([session]))) return false;
  recent$.set(recent$.peek().filter((id) => id !== session.fileId));
  return true;
}

/** Closes a file that no screen shows any longer, unless it has a tab. */
export function closeUnlessTab(fileId: string): void {
  if (!recent$.peek().includes(fileId)) closeSession(fileId);
}
