import { useState } from "react";

import { NameSheet } from "@/components/files/NameSheet";
import { Group } from "@/components/ui/Group";
import { Icon } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Row";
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

type Props = { fileId: string; onRun: () => void; onClose: () => void };

/** Each change is kept at once, so closing the sheet loses nothing. */
export function RunOptionsSheet({ fileId, onRun, onClose }: Props) {
  const script = useFile(fileId);
  async function run(args: string): Promise<void> {
    // Refuses an open quote here, beside the field.
    splitArguments(args);
    onClose();
    onRun();
  }
  if (!script) return null;
  return (
    <NameSheet
      title="Run options"
      subtitle={script.name}
      label="Arguments"
      action="Run"
      testID="arguments-input"
      placeholder={'one "two words"'}
      initial={runOptionsOf(script).args}
      onChange={(args) => setRunOptions(fileId, { args })}
      onSubmit={run}
      onClose={onClose}
    >
      <FolderChoice script={script} />
    </NameSheet>
  );
}
