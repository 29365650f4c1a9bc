import { useEffect, useState, type RefObject } from "react";

import { titleFromAddress } from "@/lib/pages/address";
import type { PageAnswer, PageRequest } from "@/lib/pages/messages";
import { PageReader } from "@/lib/pages/page-reader";
import type { PageHandle } from "@/lib/pages/view";
import { explain } from "@/lib/refusal";
import { savePage } from "@/state/browser/materials";
import { notify } from "@/state/messages/notices";
import { startRun } from "@/state/run/run";

/** What the user's own taps do with the page. A new `visit` or `uri` means another page. */
export function usePageActions(
  view: RefObject<PageHandle | null>,
  owner: string,
  { visit, uri }: { visit: number; uri: string },
) {
  const [reader] = useState(() => new PageReader());
  useEffect(() => () => reader.cancel(), [reader, visit, uri]);

  const withAnswer = (wants: PageRequest["wants"], act: (answer: PageAnswer) => Promise<unknown>) =>
    void reader
      .read(wants, (request) => view.current?.ask(request))
      .then((answer) => answer && act(answer))
      .catch((error) => notify(explain(error, "Could not save"), "error"));

  const run = (code: string) => startRun({ owner, code, name: "Selection", selectionLine: 1 });

  return {
    run,
    onMessage: (message: unknown) => reader.receive(message),
    runSelection: () =>
      withAnswer("selection", async ({ text }) =>
        text.trim() ? run(text) : notify("Select code first"),
      ),
    save: () =>
      withAnswer("html", async ({ title, text }) => {
        const saved = await savePage(title.trim() || titleFromAddress(uri), text);
        notify(`Saved as ${saved.path}`);
      }),
  };
}
