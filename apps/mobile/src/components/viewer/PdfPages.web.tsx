import { useEffect, useEffectEvent, useState } from "react";

import type { MediaProps } from "./types";

/** The browser's own viewer reports no errors, so the file's first and last marks are checked. */
async function looksWhole(uri: string): Promise<boolean> {
  const blob = await (await fetch(uri)).blob();
  const [head, tail] = await Promise.all([blob.slice(0, 1024).text(), blob.slice(-65_536).text()]);
  return head.includes("%PDF-") && tail.includes("%%EOF");
}

export function PdfPages({ uri, name, onFail }: MediaProps) {
  const [checked, setChecked] = useState(false);
  const show = useEffectEvent((whole: boolean) => {
    if (!whole) onFail();
    else if (!navigator.pdfViewerEnabled) onFail("This browser has no PDF viewer.");
    else setChecked(true);
  });
  useEffect(() => {
    void looksWhole(uri).then(
      (whole) => show(whole),
      () => show(false),
    );
  }, [uri]);
  if (!checked) return null;
  return <iframe title={name} src={`${uri}#toolbar=0&view=FitH`} style={{ flex: 1, border: 0 }} />;
}
