import { router } from "expo-router";
import { useState } from "react";

import { Button } from "@/components/ui/Button";
import { Field } from "@/components/ui/Field";
import { Group } from "@/components/ui/Group";
import { Icon } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Row";
import { Sheet } from "@/components/ui/Sheet";
import { encodeText } from "@/lib/files/text";
import { explain } from "@/lib/refusal";
import { createFile } from "@/state/file-actions";

const BUILT_IN = [
  { name: "Blank", text: "" },
  { name: "Hello world", text: 'puts "Hello, world!"\n' },
];

export function TemplatePicker({ folder, onClose }: { folder: string; onClose: () => void }) {
  const [template, setTemplate] = useState(BUILT_IN[0]);
  const [name, setName] = useState("");
  const [error, setError] = useState<string>();

  async function create() {
    try {
      const { id } = await createFile(folder, name, encodeText(template.text));
      onClose();
      router.push({ pathname: "/editor", params: { id } });
    } catch (failure) {
      setError(explain(failure, "Could not save"));
    }
  }

  return (
    <Sheet title="New file" onClose={onClose}>
      <Group label="Template">
        {BUILT_IN.map((option) => (
          <Row
            key={option.name}
            icon="template"
            title={option.name}
            mark={option === template && <Icon name="check" colour="green" />}
            onPress={() => setTemplate(option)}
          />
        ))}
      </Group>
      <Field
        testID="file-name-input"
        label="File name"
        placeholder="hello.rb"
        value={name}
        error={error}
        onChangeText={setName}
        onSubmitEditing={create}
      />
      <Button label="Create" variant="primary" onPress={create} />
    </Sheet>
  );
}
