import { useEffect, useRef, useState } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { useSubmit } from "@/components/ui/use-submit";
import type { FileEntry } from "@/lib/files/entry";
import { counted, formatSize, listed } from "@/lib/format";
import { extractArchive, extractionName } from "@/state/files/file-extraction";
import { notify } from "@/state/messages/notices";

/** Closing the sheet cancels an extraction that is under way. */
export function ExtractSheet({ entry, onClose }: { entry: FileEntry; onClose: () => void }) {
  const [folderName] = useState(() => extractionName(entry));
  const [progress, setProgress] = useState<number>();
  const running = useRef<AbortController>(null);
  useEffect(() => () => running.current?.abort(), []);

  const { submit, error } = useSubmit(async () => {
    running.current = new AbortController();
    const { signal } = running.current;
    setProgress(0);
    const { folder, fileCount, renamed } = await extractArchive(entry, {
      signal,
      onProgress: setProgress,
    }).catch((reason) => {
      setProgress(undefined);
      if (signal.aborted) notify("Extraction cancelled");
      throw reason;
    });
    if (!signal.aborted) onClose();
    const note = renamed.length > 0 ? `. Renamed to fit: ${listed(renamed)}` : "";
    notify(`Extracted ${counted(fileCount, "file")} into ${folder.name}${note}`);
  }, "Could not save. Is the storage full?");

  return (
    <Sheet title={entry.name} subtitle={formatSize(entry.sizeBytes)} onClose={onClose}>
      {progress !== undefined ? (
        <>
          <View className="gap-2">
            <Text variant="note">Extracting… {Math.round(progress * 100)}%</Text>
            <ProgressBar label="Extracting" fraction={progress} />
          </View>
          <Button label="Cancel" onPress={onClose} />
        </>
      ) : (
        <>
          {error ? (
            <Text role="alert" className="text-red">
              {error} Nothing was extracted.
            </Text>
          ) : (
            <Text className="text-muted">Its contents go into a new folder, {folderName}.</Text>
          )}
          <Button label="Extract" variant="primary" onPress={submit} />
        </>
      )}
    </Sheet>
  );
}
