import { observe } from "@legendapp/state";
import { setOptions } from "@workbench/ruby-editor";

import { settings$ } from "../settings/settings";
import type { EditorSession } from "./session";

/** Applies the user's typing settings now and at each change, until the returned function is called. */
export function followSettings(session: EditorSession): () => void {
  return observe(() => {
    const options = {
      closePairs: settings$.pairSymbolsOn.get(),
      pairs: { ...settings$.pairs.get() },
      autoEnd: settings$.autoEndOn.get(),
    };
    session.configure((state) => setOptions(state, options), settings$.plainEditorOn.get());
  });
}
