import type { EntryChange } from "./contract.ts";

/** Sums up changes, given in order, as one for each entry. */
export function mergeChanges<Change extends EntryChange>(changes: Change[]): Change[] {
  const latest = new Map<number, Change>();
  for (const change of changes) {
    const earlier = latest.get(change.id);
    latest.set(change.id, {
      ...change,
      moved: change.moved || (earlier?.moved ?? false),
      base64: change.base64 ?? earlier?.base64,
    });
  }
  return [...latest.values()];
}
