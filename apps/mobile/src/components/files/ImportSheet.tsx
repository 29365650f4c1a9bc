import { getStringAsync } from "expo-clipboard";
import { useState } from "react";

import { Group } from "@/components/ui/Group";
import { Row } from "@/components/ui/Row";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { Well } from "@/components/ui/Well";
import { withExtension } from "@/lib/files/names";
import { pickFiles } from "@/lib/incoming";
import { createFile, freeName } from "@/state/files/file-actions";
import { importDelivery } from "@/state/files/file-import";
import { notify } from "@/state/messages/notices";

import { NameSheet } from "./NameSheet";

async function importPicked(folder: string): Promise<void> {
  try {
    const delivery = await pickFiles();
    if (delivery.items.length > 0) notify("Importing…");
    await importDelivery(folder, delivery);
  } catch {
    notify("Could not read the chosen files", "error");
  }
}

export function ImportSheet({ folder, onClose }: { folder: string; onClose: () => void }) {
  const [pasted, setPasted] = useState<{ text: string; name: string }>();

  async function paste() {
    // iOS answers a refused paste with an empty text.
    const text = await getStringAsync().catch(() => "");
    if (text) setPasted({ text, name: freeName(folder, "pasted.rb") });
    else notify("The clipboard has no text, or pasting was not allowed", "error");
  }

  async function save(name: string) {
    const bytes = new TextEncoder().encode(pasted?.text);
    const entry = await createFile(folder, withExtension(name, ".rb"), bytes);
    onClose();
    notify(`Imported ${entry.name}`);
  }

  if (pasted) {
    return (
      <NameSheet
        title="Import"
        label="File name"
        action="Create"
        initial={pasted.name}
        onSubmit={save}
        onClose={onClose}
      >
        <Well className="rounded-lg border border-line p-3">
          <Text variant="code" numberOfLines={4}>
            {pasted.text.slice(0, 400).trim()}
          </Text>
        </Well>
      </NameSheet>
    );
  }
  return (
    <Sheet title="Import" onClose={onClose}>
      <Group>
        <Row
          icon="folder"
          title="Choose files"
          onPress={() => {
            onClose();
            void importPicked(folder);
          }}
        />
        <Row icon="paste" title="Paste from clipboard" onPress={paste} />
      </Group>
      <Text variant="note">On a phone, you can also share to this app from any other.</Text>
    </Sheet>
  );
}
