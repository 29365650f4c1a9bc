import { computed, observe } from "@legendapp/state";
import { setOptions } from "@workbench/ruby-editor";

import { extensionOf } from "@/lib/files/paths";

import { fileById } from "../files/file-index";
import { settings$ } from "../settings/settings";
import type { EditorSession } from "./session";

const PROSE = ["txt", "md", "rdoc", ""];

/** Applies the user's typing settings now and at each change, until the returned function is called. */
export function followSettings(session: EditorSession): () => void {
  const isProse$ = computed(() =>
    PROSE.includes(extensionOf(fileById(session.fileId)?.name ?? "")),
  );
  return observe(() => {
    const options = {
      closePairs: settings$.pairSymbolsOn.get(),
      pairs: { ...settings$.pairs.get() },
      autoEnd: settings$.autoEndOn.get(),
      predictSymbols: settings$.predictSymbolsOn.get(),
      curlyQuotes: isProse$.get(),
    };
    session.configure((state) => setOptions(state, options), settings$.plainEditorOn.get());
  });
}
