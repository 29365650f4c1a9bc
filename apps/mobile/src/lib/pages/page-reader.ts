import { newId } from "@/lib/ids";
import { Refusal } from "@/lib/refusal";

import { answerSchema, readMessage, type PageAnswer, type PageRequest } from "./messages";

export const ANSWER_LIMIT_MS = 5000;

type Outcome = PageAnswer | Refusal | null;

/**
 * The only way that a page's text reaches the app. A message counts only as the first answer to a
 * request that is open, and only the user's tap opens one.
 */
export class PageReader {
  private open = new Map<PageRequest["wants"], { id: string; settle(outcome: Outcome): void }>();

  /** Resolves to null if a later request for the same thing replaces it. */
  read(wants: PageRequest["wants"], send: (request: PageRequest) => void) {
    this.open.get(wants)?.settle(null);
    return new Promise<PageAnswer | null>((resolve, reject) => {
      const settle = (outcome: Outcome) => {
        clearTimeout(timer);
        this.open.delete(wants);
        if (outcome instanceof Refusal) reject(outcome);
        else resolve(outcome);
      };
      const timer = setTimeout(
        () => settle(new Refusal("This page did not answer. Reload it and try again.")),
        ANSWER_LIMIT_MS,
      );
      const id = newId();
      this.open.set(wants, { id, settle });
      send({ id, wants });
    });
  }

  receive(message: unknown): void {
    if (this.open.size === 0) return;
    const answer = readMessage(answerSchema, message);
    for (const { id, settle } of this.open.values()) if (id === answer?.id) settle(answer);
  }

  /** The page has gone, and the next one may not answer for it. */
  cancel(): void {
    for (const { settle } of this.open.values()) {
      settle(new Refusal("The page changed before it could be read. Try again."));
    }
  }
}
