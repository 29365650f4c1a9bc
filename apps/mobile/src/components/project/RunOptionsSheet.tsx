import { useState } from "react";

import { Button } from "@/components/ui/Button";
import { Field } from "@/components/ui/Field";
import { Group } from "@/components/ui/Group";
import { Icon } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Row";
import { Sheet } from "@/components/ui/Sheet";
import { useSubmit } from "@/components/ui/use-submit";
import type { FileEntry } from "@/lib/files/entry";
import { useFile } from "@/state/files/file-index";
import {
  runOptionsOf,
  setRunOptions,
  splitArguments,
  workingFolders,
  type SavedOptions,
} from "@/state/project/run-options";

/** Each change is kept at once, so closing the sheet loses nothing. */
function RunOptionsForm({ script, onRun }: { script: FileEntry; onRun: () => void }) {
  const [options, setOptions] = useState(() => runOptionsOf(script));
  const [folders] = useState(() => workingFolders(script));
  const { submit, error, clearError } = useSubmit(async () => {
    splitArguments(options.args);
    onRun();
  });
  const change = (changed: Partial<SavedOptions>) => {
    setRunOptions(script.id, changed);
    setOptions(runOptionsOf(script));
    clearError();
  };
  return (
    <>
      <Field
        label="Arguments"
        placeholder={'one "two words"'}
        value={options.args}
        error={error}
        returnKeyType="go"
        submitBehavior="submit"
        onChangeText={(args) => change({ args })}
        onSubmitEditing={submit}
      />
      {folders.length > 1 && (
        <Group label="Run from">
          {folders.map(({ entry }) => {
            const isChosen = entry.id === options.folder?.entry.id;
            return (
              <Row
                key={entry.id}
                role="radio"
                aria-checked={isChosen}
                icon="folder"
                title={entry.path}
                mark={isChosen && <Icon name="check" colour="green" />}
                onPress={() => change({ folderId: entry.id })}
              />
            );
          })}
        </Group>
      )}
      <Button label="Run" variant="primary" onPress={submit} />
    </>
  );
}

type Props = { fileId: string; onRun: () => void; onClose: () => void };

export function RunOptionsSheet({ fileId, onRun, onClose }: Props) {
  const script = useFile(fileId);
  function run(): void {
    onClose();
    onRun();
  }
  return (
    <Sheet title="Run options" subtitle={script?.name} onClose={onClose}>
      {script && <RunOptionsForm script={script} onRun={run} />}
    </Sheet>
  );
}
