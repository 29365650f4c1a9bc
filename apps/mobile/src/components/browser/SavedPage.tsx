import { useEffect, useEffectEvent, useState } from "react";

import type { PageViewProps } from "@/lib/pages/view";
import { explain } from "@/lib/refusal";
import { readPage } from "@/state/browser/materials";
import { useFile } from "@/state/files/file-index";

import { PageView } from "./PageView";

/** Shows an HTML file, and shows it afresh after an edit. */
export function SavedPage({ id, ...page }: Omit<PageViewProps, "source"> & { id: string }) {
  const entry = useFile(id);
  const [html, setHtml] = useState<string>();
  const fail = useEffectEvent((failure: string) => page.onStatus({ progress: 1, failure }));
  useEffect(() => {
    if (!entry) return;
    let current = true;
    readPage(entry).then(
      (text) => current && setHtml(text),
      (error) => current && fail(explain(error, "The file could not be read.")),
    );
    return () => {
      current = false;
    };
  }, [entry]);
  return html === undefined ? null : <PageView source={{ html }} {...page} />;
}
