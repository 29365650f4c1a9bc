import { explain } from "@/lib/refusal";
import { sharer } from "@/lib/share";
import type { Outgoing } from "@/lib/share/types";

import { notify } from "../messages/notices";
import { fitsMessage, outgoingFile, textOf, type ShareSubject } from "./subject";

/** Tells the user what `send` resolves to, or why it failed. */
async function attempt(failure: string, send: () => Promise<string | void>): Promise<void> {
  try {
    const outcome = await send();
    if (outcome) notify(outcome);
  } catch (error) {
    notify(explain(error, failure), "error");
  }
}

export const shareAsFile = (subject: ShareSubject) =>
  attempt("Could not share", async () => sharer.shareFile(await outgoingFile(subject)));

export const shareAsText = (subject: ShareSubject) =>
  attempt("Could not share", async () => sharer.shareText(await textOf(subject)));

export const shareByMail = (subject: ShareSubject) =>
  attempt("Could not start the e-mail", async () => {
    // A file in another encoding still goes as the attachment.
    const body = fitsMessage(subject) ? await textOf(subject).catch(() => undefined) : undefined;
    await sharer.mail(await outgoingFile(subject), body);
  });

export const shareImage = (image: Outgoing) =>
  attempt("Could not share", () => sharer.shareFile(image));

export const saveImage = (image: Outgoing) =>
  attempt("Could not save", async () => `Saved to ${await sharer.saveImage(image)}`);
