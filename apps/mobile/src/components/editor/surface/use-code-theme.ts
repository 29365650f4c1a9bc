import { computed, opaqueObject } from "@legendapp/state";
import { useSelector } from "@legendapp/state/react";
import { tokenKinds, type TokenKind } from "@workbench/ruby-editor";

import { readableOnWell } from "@/lib/editor/code-colour";
import { settings$ } from "@/state/settings/settings";

export type CodeTheme = Record<TokenKind, string>;

const theme$ = computed(() => {
  const chosen = settings$.theme.get();
  const colours = tokenKinds.map((kind) => [kind, readableOnWell(chosen[kind])]);
  return opaqueObject(Object.fromEntries(colours) as CodeTheme);
});

/** The user's colours as they are shown, in an object that is new only when one of them changes. */
export const useCodeTheme = (): CodeTheme => useSelector(() => theme$.get());
