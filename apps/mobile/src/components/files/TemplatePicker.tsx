import { useState } from "react";

import { Group } from "@/components/ui/Group";
import { Icon } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Row";
import { disk } from "@/lib/disk";
import { isEditable } from "@/lib/files/entry";
import { newFileName, splitName } from "@/lib/files/names";
import { sortFiles } from "@/lib/files/order";
import { parentOf } from "@/lib/files/paths";
import { encodeText } from "@/lib/files/text";
import { createFile } from "@/state/files/file-actions";
import { useFiles } from "@/state/files/file-index";
import { identifyFile } from "@/state/files/file-kinds";

import { NameSheet } from "./NameSheet";
import { editFile } from "./open-file";

type Template = {
  id: string;
  name: string;
  extension: string;
  meta?: string;
  read: () => Promise<Uint8Array>;
};

const BUILT_IN: Template[] = [
  { id: "blank", name: "Blank", extension: ".rb", read: async () => encodeText("") },
  {
    id: "hello",
    name: "Hello world",
    extension: ".rb",
    read: async () => encodeText('puts "Hello, world!"\n'),
  },
];

export function TemplatePicker({ folder, onClose }: { folder: string; onClose: () => void }) {
  const marked = useFiles().filter((entry) => entry.isTemplate);
  const templates: Template[] = [
    ...BUILT_IN,
    ...sortFiles(marked, "name").map(({ id, name, path }) => ({
      id,
      name,
      extension: splitName(name)[1],
      meta: parentOf(path),
      read: () => disk.read(path),
    })),
  ];
  const [chosenId, setChosenId] = useState(BUILT_IN[0].id);
  const chosen = templates.find(({ id }) => id === chosenId) ?? BUILT_IN[0];

  async function create(typed: string) {
    const name = newFileName(typed, chosen.extension, folder);
    const entry = await identifyFile(await createFile(folder, name, await chosen.read()));
    onClose();
    if (isEditable(entry)) editFile(entry);
  }

  return (
    <NameSheet
      title="New file"
      label="File name"
      placeholder={`hello${chosen.extension}`}
      action="Create"
      onSubmit={create}
      onClose={onClose}
    >
      <Group label="Template">
        {templates.map(({ id, name, meta }) => (
          <Row
            key={id}
            icon="template"
            title={name}
            meta={meta}
            aria-pressed={id === chosen.id}
            accessibilityState={{ selected: id === chosen.id }}
            mark={id === chosen.id && <Icon name="check" colour="green" />}
            onPress={() => setChosenId(id)}
          />
        ))}
      </Group>
    </NameSheet>
  );
}
