import { useSelector } from "@legendapp/state/react";

import type { EditorSession } from "@/state/editor/session";
import { settings$ } from "@/state/settings/settings";

import { codeStyle } from "./code-style";
import { CodeInput } from "./CodeInput";

/** The input alone, which shows, wraps and scrolls its own text. Typing is as smart as ever. */
export function PlainSurface({ session }: { session: EditorSession }) {
  const fontSize = useSelector(settings$.fontSize);
  const color = useSelector(settings$.theme.plain);
  const style = { ...codeStyle(fontSize), color, flex: 1, padding: 12 };
  return <CodeInput wraps scrolls session={session} style={style} />;
}
