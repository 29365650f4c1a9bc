import { useShownFile } from "@/components/files/use-shown-file";
import { showQr } from "@/components/share/show-qr";
import { IconButton } from "@/components/ui/Button";
import { BackButton, Header } from "@/components/ui/Header";
import { MissingFile } from "@/components/ui/MissingFile";
import { Screen } from "@/components/ui/Screen";
import { formatSize } from "@/lib/format";
import { showFileSheet } from "@/state/files/file-browsing";

import { Preview } from "./Preview";

export function ViewerScreen() {
  const entry = useShownFile();
  if (!entry) return <MissingFile title="Viewer" />;
  return (
    <Screen>
      <Header
        title={entry.name}
        subtitle={formatSize(entry.sizeBytes)}
        left={<BackButton />}
        right={
          <>
            <IconButton label="QR" icon="qr" onPress={() => showQr(entry)} />
            <IconButton
              label="Share"
              icon="share"
              onPress={() => showFileSheet("share", entry.id)}
            />
          </>
        }
      />
      <Preview key={`${entry.id}/${entry.modifiedAt}`} entry={entry} />
    </Screen>
  );
}
