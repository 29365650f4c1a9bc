import { z } from "zod";

import type { FileEntry } from "@/lib/files/entry";

import { fileById } from "../files/file-index";
import { stored } from "../stored";

/** By a file's id: the name that a script gave it, and the `name` that Files could give it. */
const aliases$ = stored(
  "aliases",
  z.record(z.string(), z.object({ name: z.string(), alias: z.string() })).catch({}),
);

/** The name that scripts know a file by, if Files had to adjust it. Import turns `.rspec` into `_rspec`. */
export function aliasOf({ id, name }: FileEntry): string | undefined {
  const known = aliases$.peek()[id];
  if (known?.name === name) return known.alias;
  return name.startsWith("_") ? `.${name.slice(1)}` : undefined;
}

export function rememberAliases(added: { entry: FileEntry; alias: string }[]): void {
  if (added.length === 0) return;
  const kept = Object.entries(aliases$.peek()).filter(([id]) => fileById(id));
  const given = added.map(({ entry, alias }) => [entry.id, { name: entry.name, alias }] as const);
  aliases$.set(Object.fromEntries([...kept, ...given]));
}
