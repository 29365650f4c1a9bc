import { useIsFocused } from "expo-router";

import type { RunSession } from "@/state/run/run-session";
import type { RunView } from "@/state/run/run-view";

import { KeyInput } from "./KeyInput";
import { LineInput } from "./LineInput";
import { PromptInput } from "./PromptInput";

type Props = { session: RunSession; run: RunView; visible: boolean };

/** The field for whatever Ruby reads: a line, a key or an entry. */
export function ConsoleInput({ session, run, visible }: Props) {
  const { takesInput, inputMode, prompt, waitCount } = run;
  const turn = useIsFocused() && visible ? waitCount : null;
  if (takesInput && inputMode === "key") return <KeyInput session={session} turn={turn} />;
  if (takesInput)
    return <LineInput session={session} turn={turn} hidden={inputMode === "hidden"} />;
  if (!prompt) return null;
  const pausesScript = run.endedAt === null && !run.request.opensPrompt;
  return <PromptInput session={session} turn={turn} prompt={prompt} pausesScript={pausesScript} />;
}
