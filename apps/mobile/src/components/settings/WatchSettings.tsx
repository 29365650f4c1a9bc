import { useSelector } from "@legendapp/state/react";
import { useFocusEffect } from "expo-router";

import { Group } from "@/components/ui/Group";
import { Row } from "@/components/ui/Row";
import { counted, listed } from "@/lib/format";
import { watchLink } from "@/lib/watch/link";
import { MAX_WATCH_SCRIPTS } from "@/lib/watch/messages";
import { notify } from "@/state/messages/notices";
import { syncWatch, watchScripts, watchStatus$ } from "@/state/watch/watch";

const STATUS_ROWS = {
  unpaired: { title: "No watch connected", subtitle: "Needs an Apple Watch paired with an iPhone" },
  notInstalled: {
    title: "Watch app not installed",
    subtitle: "Install it from the Watch app on this iPhone",
  },
  ready: { title: "Apple Watch", subtitle: "Keep this app open while the watch runs a script" },
};

async function sync() {
  if (watchLink && (await syncWatch(watchLink))) return notify("Scripts synced");
  const status = watchStatus$.peek();
  if (status === "ready") notify("Your scripts will show when you open the watch app");
  else notify(STATUS_ROWS[status].title, "error");
}

// The library says nothing when its session becomes active, and until then no watch seems paired.
function refresh() {
  if (watchLink) void syncWatch(watchLink);
}

function describe(names: string[]): string {
  if (names.length === 0) return "Mark a script On watch in Files";
  if (names.length <= MAX_WATCH_SCRIPTS) return listed(names);
  return `The first ${MAX_WATCH_SCRIPTS} of ${counted(names.length, "script")}`;
}

export function WatchSettings() {
  const status = useSelector(watchStatus$);
  const scripts = useSelector(() => describe(watchScripts().map((script) => script.name)));
  useFocusEffect(refresh);
  return (
    <Group label="Watch">
      <Row
        icon="watch"
        iconColour={status === "ready" ? "green" : "muted"}
        {...STATUS_ROWS[status]}
      />
      <Row icon="reload" title="Sync scripts" subtitle={scripts} onPress={sync} />
    </Group>
  );
}
