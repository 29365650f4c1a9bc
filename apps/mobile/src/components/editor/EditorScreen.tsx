import { useLocalSearchParams } from "expo-router";
import { useEffect, useState } from "react";
import { TextInput } from "react-native";

import { WithConsole } from "@/components/console/WithConsole";
import { IconButton } from "@/components/ui/Button";
import { BackButton, Header } from "@/components/ui/Header";
import { Screen } from "@/components/ui/Screen";
import { encodeText } from "@/lib/files/text";
import { readText, saveFile } from "@/state/file-actions";
import { useFile } from "@/state/file-index";
import { startRun } from "@/state/run";

export function EditorScreen() {
  const { id } = useLocalSearchParams<{ id: string; line?: string }>();
  const file = useFile(id);
  const [code, setCode] = useState<string>();
  useEffect(() => {
    if (file) void readText(file).then(({ text }) => setCode(text));
  }, [file]);
  if (!file || code === undefined) return null;
  const owner = `editor/${id}`;
  return (
    <Screen>
      <WithConsole owner={owner}>
        <Header
          title={file.name}
          left={<BackButton />}
          right={
            <>
              <IconButton label="Save" icon="save" onPress={() => saveFile(id, encodeText(code))} />
              <IconButton
                label="Run"
                icon="play"
                filled
                variant="primary"
                onPress={() => startRun({ owner, code, sourceFileId: id })}
              />
            </>
          }
        />
        <TextInput
          testID="editor-input"
          aria-label="Code"
          multiline
          className="flex-1 bg-well p-3 font-mono text-ink"
          value={code}
          onChangeText={setCode}
        />
      </WithConsole>
    </Screen>
  );
}
