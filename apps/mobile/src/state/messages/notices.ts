import { observable } from "@legendapp/state";

import { newId } from "@/lib/ids";

export type Notice = { id: string; text: string; tone: "info" | "error" };

export const notice$ = observable<Notice | null>(null);

/** Shows one line briefly above every screen, in place of the last. */
export function notify(text: string, tone: Notice["tone"] = "info"): void {
  notice$.set({ id: newId(), text, tone });
}
