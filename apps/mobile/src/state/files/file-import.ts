import type { FileEntry } from "@/lib/files/entry";
import { counted, listed } from "@/lib/format";
import type { Delivery } from "@/lib/incoming/types";

import { notify } from "../messages/notices";
import { importFile } from "./file-actions";

/** Imports all that it can and tells the user how it went. One failure does not stop the rest. */
export async function importDelivery(folder: string, delivery: Delivery): Promise<FileEntry[]> {
  const imported: FileEntry[] = [];
  const failed: string[] = [];
  for (const item of delivery.items) {
    try {
      imported.push(await importFile(folder, item));
    } catch {
      failed.push(item.name);
    }
  }
  if (failed.length > 0) {
    notify(`Could not save ${listed(failed)}. Is the storage full?`, "error");
  } else if (imported.length > 0) {
    notify(
      `Imported ${imported.length === 1 ? imported[0].name : counted(imported.length, "file")}`,
    );
  }
  delivery.release();
  return imported;
}
