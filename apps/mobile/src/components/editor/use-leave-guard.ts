import { usePreventRemove } from "expo-router";

import { discardChanges, save } from "@/state/editor/file";
import { useEditor, type EditorSession } from "@/state/editor/session";
import { ask } from "@/state/messages/questions";

/** Resolves to whether the screen may close. */
async function settleChanges(session: EditorSession, name: string): Promise<boolean> {
  await session.saving;
  if (!session.view.dirty) return true;
  session.keyboard?.hide();
  const choice = await ask({
    title: "Save your changes?",
    message: `${name} has unsaved changes.`,
    choices: [{ label: "Save" }, { label: "Discard", destructive: true }],
    cancelLabel: "Keep editing",
  });
  if (choice === "Discard") discardChanges(session);
  return choice === "Save" ? save(session) : choice === "Discard";
}

/** Asks about unsaved changes on every way out: the button, a swipe and Android's back. */
export function useLeaveGuard(session: EditorSession, name: string): void {
  const dirty = useEditor(session, (view) => view.dirty);
  usePreventRemove(dirty, ({ repeat }) => {
    void settleChanges(session, name).then((settled) => settled && repeat());
  });
}
