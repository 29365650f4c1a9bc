import {
  pressTab,
  redo,
  select,
  shiftLeft,
  toggleComment,
  undo,
  type Command,
} from "@workbench/ruby-editor";
import { useIsFocused } from "expo-router";
import { useEffect } from "react";

import { save } from "@/state/editor/file";
import { runFile, runSelection } from "@/state/editor/running";
import { closeSearch, goToPreviousMatch, openSearch } from "@/state/editor/search";
import type { EditorSession } from "@/state/editor/session";

type Shortcuts = Record<string, (session: EditorSession) => void>;

const edit = (command: Command) => (session: EditorSession) => session.dispatch(command);

const ANYWHERE: Shortcuts = {
  "mod+s": save,
  "mod+f": (session) => {
    openSearch(session);
    document.querySelector<HTMLInputElement>("[data-testid=search-input]")?.select();
  },
  "mod+enter": runFile,
  "mod+shift+enter": runSelection,
};

const comment = edit((state) => (state.options.language === "ruby" ? toggleComment(state) : state));

/** By `testID`. The input may hold only a part of the file, so its own Home and End fall short. */
const IN_FIELD: Record<string, Shortcuts> = {
  "editor-input": {
    tab: edit(pressTab),
    "shift+tab": edit(shiftLeft),
    "mod+z": edit(undo),
    "mod+shift+z": edit(redo),
    "mod+y": edit(redo),
    "mod+/": comment,
    // Many layouts need Shift for the slash.
    "mod+shift+/": comment,
    "mod+a": edit((state) => select(state, 0, state.document.length)),
    "mod+home": edit((state) => select(state, 0)),
    "mod+end": edit((state) => select(state, state.document.length)),
    "mod+shift+home": edit((state) => select(state, state.selection.anchor, 0)),
    "mod+shift+end": edit((state) => select(state, state.selection.anchor, state.document.length)),
    // Tab indents, so this is the keyboard's way out of the input.
    escape: (session) => session.keyboard?.hide(),
  },
  "search-input": { "shift+enter": goToPreviousMatch, escape: closeSearch },
  "replace-input": { escape: closeSearch },
};

export function useShortcuts(session: EditorSession): void {
  const onScreen = useIsFocused();
  useEffect(() => {
    if (!onScreen) return;
    const onKey = (event: KeyboardEvent) => {
      if (event.altKey || event.isComposing || document.querySelector("[aria-modal=true]")) return;
      const mod = event.ctrlKey || event.metaKey ? "mod+" : "";
      const name = `${mod}${event.shiftKey ? "shift+" : ""}${event.key.toLowerCase()}`;
      const field = (event.target as HTMLElement).dataset.testid ?? "";
      const action = IN_FIELD[field]?.[name] ?? ANYWHERE[name];
      if (!action) return;
      event.preventDefault();
      // The browser reports a caret move late, and the shortcut must act where the caret is now.
      event.target?.dispatchEvent(new Event("select"));
      action(session);
    };
    window.addEventListener("keydown", onKey, true);
    return () => window.removeEventListener("keydown", onKey, true);
  }, [session, onScreen]);
}
