import { newId } from "@/lib/ids";
import { Refusal } from "@/lib/refusal";

import { answerSchema, readMessage, type PageAnswer, type PageRequest } from "./messages";

export const ANSWER_LIMIT_MS = 5000;

/**
 * The only way that a page's text reaches the app. A message counts only as the first answer to the
 * request that is open, and only the user's tap opens one.
 */
export class PageReader {
  private open?: { id: string; settle: (answer: PageAnswer | null) => void };

  /** Resolves to null if it is cancelled or another request replaces it. */
  read(wants: PageRequest["wants"], send: (request: PageRequest) => void) {
    this.cancel();
    return new Promise<PageAnswer | null>((resolve, reject) => {
      const timer = setTimeout(() => {
        this.open = undefined;
        reject(new Refusal("This page did not answer. Reload it and try again."));
      }, ANSWER_LIMIT_MS);
      const settle = (answer: PageAnswer | null) => {
        clearTimeout(timer);
        this.open = undefined;
        resolve(answer);
      };
      this.open = { id: newId(), settle };
      send({ id: this.open.id, wants });
    });
  }

  receive(message: unknown): void {
    const answer = this.open && readMessage(answerSchema, message);
    if (answer && answer.id === this.open?.id) this.open.settle(answer);
  }

  cancel(): void {
    this.open?.settle(null);
  }
}
