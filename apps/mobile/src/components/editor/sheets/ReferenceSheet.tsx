import type { Entry, Meaning } from "@workbench/ruby-editor/reference";
import { useState } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Segmented } from "@/components/ui/Segmented";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { runExample } from "@/state/editor/reference";
import type { EditorSession } from "@/state/editor/session";
import { closeEditorSheet } from "@/state/editor/sheets";

import { CodeBlock } from "../CodeBlock";

function resultCaption({ input, varies }: Entry): string {
  if (input) return `Result, if you type ${input}`;
  return varies ? "One possible result" : "Result";
}

type Props = { session: EditorSession; name: string; meanings: Meaning[] };

/** What a keyword or method does: a sentence, and an example with its result. */
export function ReferenceSheet({ session, name, meanings }: Props) {
  const [chosen, setChosen] = useState<string>();
  const { topic, entry } = meanings.find((meaning) => meaning.topic === chosen) ?? meanings[0];
  const topics = Object.fromEntries(meanings.map((meaning) => [meaning.topic, meaning.topic]));
  // A run would end the prompt, and its variables with it.
  const isPrompt = session.fileId === "";
  const run = (
    <Button
      label="Run"
      icon="play"
      variant="primary"
      onPress={() => runExample(session, entry.example)}
    />
  );
  return (
    <Sheet
      title={name}
      subtitle={meanings.length === 1 ? topic : undefined}
      footer={isPrompt ? undefined : run}
      onClose={() => closeEditorSheet()}
    >
      {meanings.length > 1 && (
        <Segmented label="Meaning" options={topics} value={topic} onChange={setChosen} />
      )}
      <Text>{entry.summary}</Text>
      <CodeBlock code={entry.example} />
      <View className="gap-1">
        <Text variant="note">{resultCaption(entry)}</Text>
        <Text variant="code">{entry.result}</Text>
      </View>
    </Sheet>
  );
}
