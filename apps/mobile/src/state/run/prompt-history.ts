import { z } from "zod";

import { stored } from "../stored";

const MAX_ENTRIES = 100;
const MAX_ENTRY_LENGTH = 2000;

const entries$ = stored("promptHistory", z.array(z.string()).catch([]));

/** Walks through the entries of all prompts, newest first, as the arrow keys do in irb. */
export class PromptHistory {
  /** How many entries back the field is. At 0 it holds what the user was typing. */
  private depth = 0;
  private draft = "";

  add(entry: string): void {
    this.depth = 0;
    if (entry.trim() === "" || entry.length > MAX_ENTRY_LENGTH) return;
    const others = entries$.peek().filter((earlier) => earlier !== entry);
    entries$.set([...others, entry].slice(-MAX_ENTRIES));
  }

  /** The text that takes the place of the field's. */
  recall(direction: "up" | "down", fieldText: string): string {
    const entries = entries$.peek();
    const depth = this.depth + (direction === "up" ? 1 : -1);
    if (depth < 0 || depth > entries.length) return fieldText;
    if (this.depth === 0) this.draft = fieldText;
    this.depth = depth;
    return depth === 0 ? this.draft : entries[entries.length - depth];
  }
}
