import { useSelector } from "@legendapp/state/react";
import { useState } from "react";

import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { useSubmit } from "@/components/ui/use-submit";
import type { FileEntry } from "@/lib/files/entry";
import { formatSize } from "@/lib/format";
import { notify } from "@/state/messages/notices";
import { installedGems, installGem, missingDependencies } from "@/state/project/gems";

import { confirmRemoveGem } from "./confirm-remove-gem";

/** After installing, it stays open only to name the dependencies that are missing. */
export function InstallGemSheet({ entry, onClose }: { entry: FileEntry; onClose: () => void }) {
  const [installing, setInstalling] = useState(false);
  const installed = useSelector(() => installedGems().find(({ fileId }) => fileId === entry.id));
  const missing = useSelector(() => installed && missingDependencies(installed).join(", "));

  const { submit, error } = useSubmit(async () => {
    setInstalling(true);
    const gem = await installGem(entry).finally(() => setInstalling(false));
    if (missingDependencies(gem).length > 0) return;
    onClose();
    notify(`Installed ${gem.name} ${gem.version}`);
  }, "Could not save. Is the storage full?");

  const footer = installed ? (
    <Button label="Remove" variant="danger" onPress={() => void confirmRemoveGem(installed)} />
  ) : (
    <Button label="Install" variant="primary" disabled={installing} onPress={submit} />
  );
  return (
    <Sheet
      title={entry.name}
      subtitle={formatSize(entry.sizeBytes)}
      footer={footer}
      onClose={onClose}
    >
      {error ? (
        <Text role="alert" className="text-red">
          {error} Nothing was installed.
        </Text>
      ) : (
        <Text className="text-muted">
          {installed
            ? `Installed ${installed.name} ${installed.version}.`
            : "Once this gem is installed, every script can require it."}
        </Text>
      )}
      {missing ? (
        <Text role="alert" className="text-amber">
          It also needs {missing}. Import and install each as you did this one.
        </Text>
      ) : null}
    </Sheet>
  );
}
