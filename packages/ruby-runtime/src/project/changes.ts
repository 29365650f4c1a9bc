import type { EntryChange } from "./contract.ts";

/** Adds a change to a set that has one for each id, so that it sums up that entry's earlier ones. */
export function addChange(changes: Map<number, EntryChange>, change: EntryChange): void {
  const earlier = changes.get(change.id);
  changes.set(change.id, {
    ...change,
    moved: change.moved || (earlier?.moved ?? false),
    base64: change.base64 ?? earlier?.base64,
  });
}
