import { useSelector } from "@legendapp/state/react";
import { useEffect, useMemo } from "react";
import { View } from "react-native";

import { KeyBars } from "@/components/editor/bars/KeyBars";
import { CodeField } from "@/components/editor/CodeField";
import { useScratchSession } from "@/components/editor/use-session";
import { useLandscape } from "@/components/ui/use-landscape";
import { returnSendsEntry } from "@/lib/console/entry";
import { useEditor, type EditorSession } from "@/state/editor/session";
import type { Prompt } from "@/state/run/prompt";
import type { RunSession } from "@/state/run/run-session";
import type { Terminal } from "@/state/run/terminal";

import { Composer, type ComposerAction } from "./Composer";
import type { Turn } from "./use-turn";

type Props = { session: RunSession; turn: Turn; prompt: Prompt; pausesScript: boolean };

/** Restores what was typed and not sent, and keeps it until the returned function is called. */
function keepDraftIn(terminal: Terminal, field: EditorSession): () => void {
  if (terminal.promptDraft) field.replaceText(terminal.promptDraft);
  return field.onEdit(() => (terminal.promptDraft = field.view.state.document.toString()));
}

/** The prompt's field, with the editor's colours, pairs, keys and chips. */
export function PromptInput({ session, turn, prompt, pausesScript }: Props) {
  const field = useScratchSession();
  const focused = useEditor(field, (view) => view.focused);
  const { scope, unfinished } = useSelector(() => prompt.view$.get());
  const live = useMemo(() => scope && { ...scope, before: unfinished }, [scope, unfinished]);
  const landscape = useLandscape();
  useEffect(() => {
    if (turn !== null) field.focus();
  }, [field, turn]);
  useEffect(() => keepDraftIn(session.terminal, field), [session.terminal, field]);

  const fieldText = () => field.view.state.document.toString();
  function send() {
    session.sendLine(fieldText());
    field.replaceText("");
  }
  function submit(text: string): boolean {
    const sends = returnSendsEntry(field.view.state);
    if (sends) session.sendLine(text);
    return sends;
  }
  function action(): ComposerAction | undefined {
    if (unfinished) return { label: "Discard", onPress: () => prompt.discardUnfinished() };
    return pausesScript
      ? { label: "Continue", onPress: () => session.promptController.resume() }
      : undefined;
  }

  return (
    <>
      <Composer action={action()} onSend={send}>
        <View className="min-w-0 flex-1 flex-row pl-3">
          <CodeField
            session={field}
            testID="console-input"
            label="Ruby to run"
            placeholder={unfinished ? "The rest of it" : "Ruby"}
            maxRows={landscape ? 2 : 5}
            onSubmit={submit}
            onRecall={(direction) =>
              field.replaceText(prompt.history.recall(direction, fieldText()))
            }
          />
        </View>
      </Composer>
      {(focused || !landscape) && <KeyBars session={field} merged={landscape} live={live} />}
    </>
  );
}
