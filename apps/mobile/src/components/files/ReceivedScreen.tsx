import { useLocalSearchParams } from "expo-router";
import { useEffect, useRef, useState } from "react";

import { EmptyState } from "@/components/ui/EmptyState";
import { BackButton, Header } from "@/components/ui/Header";
import { Screen } from "@/components/ui/Screen";
import { ROOT } from "@/lib/files/paths";
import { receiveShares } from "@/lib/incoming";
import { importDelivery } from "@/state/files/file-import";
import { useFiles } from "@/state/files/file-index";

import { FileList } from "./FileList";

/** Opens when another app shares to this one: imports what came, and lists it. */
export function ReceivedScreen() {
  const { share = "" } = useLocalSearchParams<{ share?: string }>();
  const handled = useRef<string>(null);
  const [ids, setIds] = useState<string[]>();
  useEffect(() => {
    if (handled.current === share) return;
    handled.current = share;
    void receiveShares()
      .then((delivery) => importDelivery(ROOT, delivery))
      .catch(() => [])
      .then((imported) => setIds(imported.map(({ id }) => id)));
  }, [share]);
  const entries = useFiles().filter(({ id }) => ids?.includes(id));

  return (
    <Screen>
      <Header
        title="Received"
        subtitle={ids?.length ? "saved in Files" : ""}
        left={<BackButton />}
      />
      {!ids ? (
        <EmptyState icon="importFile" title="Importing…" />
      ) : ids.length > 0 ? (
        <FileList name={`received/${share}`} entries={entries} />
      ) : (
        <EmptyState
          icon="warning"
          title="Nothing was imported"
          message="Save the file on this device, then choose it with Import in Files."
        />
      )}
    </Screen>
  );
}
