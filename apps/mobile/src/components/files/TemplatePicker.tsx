import { useState } from "react";

import { Group } from "@/components/ui/Group";
import { Icon } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Row";
import { Sheet } from "@/components/ui/Sheet";
import { disk } from "@/lib/disk";
import { isEditable } from "@/lib/files/entry";
import { withEnding } from "@/lib/files/names";
import { sortFiles } from "@/lib/files/order";
import { parentOf } from "@/lib/files/paths";
import { encodeText } from "@/lib/files/text";
import { createFile } from "@/state/files/file-actions";
import { useFiles } from "@/state/files/file-index";

import { NameForm } from "./NameForm";
import { editFile } from "./open-file";

type Template = { id: string; name: string; meta?: string; read: () => Promise<Uint8Array> };

const BUILT_IN: Template[] = [
  { id: "blank", name: "Blank", read: async () => encodeText("") },
  { id: "hello", name: "Hello world", read: async () => encodeText('puts "Hello, world!"\n') },
];

export function TemplatePicker({ folder, onClose }: { folder: string; onClose: () => void }) {
  const marked = useFiles().filter((entry) => entry.isTemplate);
  const templates: Template[] = [
    ...BUILT_IN,
    ...sortFiles(marked, "name").map(({ id, name, path }) => {
      return { id, name, meta: parentOf(path), read: () => disk.read(path) };
    }),
  ];
  const [chosenId, setChosenId] = useState(BUILT_IN[0].id);
  const chosen = templates.find(({ id }) => id === chosenId) ?? BUILT_IN[0];

  async function create(name: string) {
    const entry = await createFile(folder, withEnding(name, ".rb"), await chosen.read());
    onClose();
    if (isEditable(entry) || entry.kind === "other") editFile(entry);
  }

  return (
    <Sheet title="New file" onClose={onClose}>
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
      <NameForm label="File name" placeholder="hello.rb" action="Create" onSubmit={create} />
    </Sheet>
  );
}
