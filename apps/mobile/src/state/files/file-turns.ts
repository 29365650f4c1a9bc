import { fileNameSchema } from "@/lib/files/names";
import { joinPath, ROOT } from "@/lib/files/paths";
import { Refusal } from "@/lib/refusal";

import { fileAt } from "./file-index";

let lastChange: Promise<unknown> = Promise.resolve();

/** Changes run one at a time, so a name that was free when checked is still free when taken. */
export function inTurn<T>(change: () => Promise<T>): Promise<T> {
  const result = lastChange.then(change);
  lastChange = result.catch(() => {});
  return result;
}

/** The path for a name in a folder. Refuses a name that breaks the rules or that another entry has. */
export function claimPath(folder: string, typedName: string, forId?: string): string {
  const name = fileNameSchema.safeParse(typedName);
  if (!name.success) throw new Refusal(name.error.issues[0].message);
  const parent = fileAt(folder);
  if (folder !== ROOT && parent?.kind !== "folder") throw new Refusal("That folder is gone");
  const path = joinPath(parent?.path ?? ROOT, name.data);
  const taken = fileAt(path);
  if (taken && taken.id !== forId) throw new Refusal(`${taken.name} already exists here`);
  return path;
}
