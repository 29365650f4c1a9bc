import { depthOf } from "@workbench/ruby-runtime/project";

import { listed } from "@/lib/format";

import { deleteFile } from "../files/file-actions";
import { batchIndexUpdates, childrenOf } from "../files/file-index";
import { notify } from "../messages/notices";
import { ask } from "../messages/questions";
import { untouched, type FileLink } from "./file-links";

/** What a folder holds goes before it. A changed file stays, as does a folder that is not empty. */
export async function deleteUntouched(links: FileLink[]): Promise<void> {
  const depthNow = (link: FileLink) => depthOf(untouched(link)?.path ?? "");
  try {
    for (const link of [...links].sort((a, b) => depthNow(b) - depthNow(a))) {
      const entry = untouched(link);
      const holdsFiles = entry?.kind === "folder" && childrenOf(entry.path).length > 0;
      if (entry && !holdsFiles) await deleteFile(entry.id);
    }
  } catch {
    notify("Could not delete", "error");
  }
}

/** Asks before deleting from Files what a script has deleted. */
export async function offerDeletions(links: FileLink[]): Promise<void> {
  const names = links.flatMap((link) => untouched(link)?.name ?? []);
  if (names.length === 0) return;
  const agreed = await ask({
    title: `The script deleted ${listed(names)}`,
    message: "Delete from Files too? This cannot be undone.",
    choices: [{ label: "Delete", destructive: true }],
    cancelLabel: "Keep",
  });
  if (agreed) await batchIndexUpdates(() => deleteUntouched(links));
}
