import type { EditorSession } from "@/state/editor/session";

/** A phone's text input reports no modifier keys, so only the browser build has shortcuts. */
export function useShortcuts(_session: EditorSession): void {}
