import type { TextDocument, TextVersion } from "@workbench/ruby-editor";

import { hasOverlongLine, MAX_LINE_LENGTH } from "@/lib/editor/long-lines";
import { counted } from "@/lib/format";
import { Refusal } from "@/lib/refusal";

import { notify } from "../messages/notices";

const limit = () => `A line can have up to ${counted(MAX_LINE_LENGTH, "character")}.`;

export function refuseOverlongLine(document: TextDocument): void {
  if (hasOverlongLine(document)) throw new Refusal(`It has a very long line. ${limit()}`);
}

/** Whether an edit would make a line too long, which the user is then told. */
export function refusesEdit(before: TextVersion, after: TextVersion): boolean {
  const refused = hasOverlongLine(after.document) && !hasOverlongLine(before.document);
  if (refused) notify(limit(), "error");
  return refused;
}
