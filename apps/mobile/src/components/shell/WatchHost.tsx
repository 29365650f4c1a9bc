import { useEffect } from "react";

import { appIsOpen } from "@/components/ui/use-in-view";
import { watchLink } from "@/lib/watch/link";
import { serveWatch } from "@/state/watch/watch";

/** Answers the watch, whichever screen shows. It stands once, at the root. */
export function WatchHost() {
  useEffect(() => (watchLink ? serveWatch(watchLink, appIsOpen) : undefined), []);
  return null;
}
