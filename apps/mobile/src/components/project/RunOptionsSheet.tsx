import { useState } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Field } from "@/components/ui/Field";
import { Group } from "@/components/ui/Group";
import { Icon } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Row";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { useSubmit } from "@/components/ui/use-submit";
import type { FileEntry } from "@/lib/files/entry";
import { useFile } from "@/state/files/file-index";
import {
  runOptionsOf,
  setRunOptions,
  splitArguments,
  workingFolders,
} from "@/state/project/run-options";

function FolderChoice({ script }: { script: FileEntry }) {
  const [chosenId, setChosenId] = useState(() => runOptionsOf(script).folder?.entry.id);
  const [folders] = useState(() => workingFolders(script));
  if (folders.length < 2) return null;
  return (
    <Group label="Run from">
      {folders.map(({ entry: { id, path } }) => (
        <Row
          key={id}
          role="radio"
          aria-checked={id === chosenId}
          icon="folder"
          title={path}
          mark={id === chosenId && <Icon name="check" colour="green" />}
          onPress={() => {
            setChosenId(id);
            setRunOptions(script.id, { folderId: id });
          }}
        />
      ))}
    </Group>
  );
}

function ArgumentsForm({ script, onRun }: { script: FileEntry; onRun: () => void }) {
  const [args, setArgs] = useState(() => runOptionsOf(script).args);
  const { submit, error, clearError } = useSubmit(async () => {
    splitArguments(args);
    onRun();
  });
  function change(typed: string): void {
    setArgs(typed);
    setRunOptions(script.id, { args: typed });
    clearError();
  }
  return (
    <>
      <Text variant="note">Arguments</Text>
      <View className="flex-row items-start gap-2">
        <Field
          label="Arguments"
          labelHidden
          className="flex-1"
          placeholder={'one "two words"'}
          value={args}
          error={error}
          returnKeyType="go"
          submitBehavior="submit"
          onChangeText={change}
          onSubmitEditing={submit}
        />
        <Button label="Run" variant="primary" className="min-h-[46px]" onPress={submit} />
      </View>
    </>
  );
}

type Props = { fileId: string; onRun: () => void; onClose: () => void };

/** Each change is kept at once, so closing the sheet loses nothing. */
export function RunOptionsSheet({ fileId, onRun, onClose }: Props) {
  const script = useFile(fileId);
  if (!script) return null;
  const run = () => {
    onClose();
    onRun();
  };
  const footer = <ArgumentsForm script={script} onRun={run} />;
  return (
    <Sheet title="Run options" subtitle={script.name} footer={footer} onClose={onClose}>
      <FolderChoice script={script} />
    </Sheet>
  );
}
