import { observable, opaqueObject } from "@legendapp/state";

import type { FileEntry } from "@/lib/files/entry";
import { fitName } from "@/lib/files/names";
import { byteLength } from "@/lib/files/text";
import { explain } from "@/lib/refusal";
import { sharer } from "@/lib/share";
import type { Outgoing } from "@/lib/share/types";

import { readText } from "../files/file-actions";
import { notify } from "../messages/notices";

/** A saved file, or text as it stands on screen. */
export type ShareSubject = FileEntry | { name: string; text: string };

/** Android hands a message to another app through a buffer of 1 MB that the whole app shares. */
const MAX_MESSAGE_BYTES = 100 * 1024;

/** The text that the QR screen shows when it was not opened on a saved file. */
export const qrSubject$ = observable(opaqueObject({ subject: null as ShareSubject | null }));

export const sizeOf = (subject: ShareSubject) =>
  "text" in subject ? byteLength(subject.text) : subject.sizeBytes;

/** Refuses a file that is not text. */
export const textOf = async (subject: ShareSubject) =>
  "text" in subject ? subject.text : (await readText(subject)).text;

/** Whether it reads well as a message: short, and code or plain text. */
export function fitsMessage(subject: ShareSubject): boolean {
  const plain = "text" in subject || subject.kind === "ruby" || subject.kind === "text";
  return plain && sizeOf(subject) > 0 && sizeOf(subject) <= MAX_MESSAGE_BYTES;
}

const outgoing = (subject: ShareSubject): Outgoing =>
  "text" in subject
    ? { name: fitName(subject.name), bytes: new TextEncoder().encode(subject.text) }
    : { name: subject.name, path: subject.path };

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
  attempt("Could not share", () => sharer.shareFile(outgoing(subject)));

export const shareAsText = (subject: ShareSubject) =>
  attempt("Could not share", async () => sharer.shareText(await textOf(subject)));

export const shareByMail = (subject: ShareSubject) =>
  attempt("Could not start the e-mail", async () => {
    // A file in another encoding still goes as the attachment.
    const body = fitsMessage(subject) ? await textOf(subject).catch(() => undefined) : undefined;
    await sharer.mail(outgoing(subject), body);
  });

export const shareImage = (image: Outgoing) =>
  attempt("Could not share", () => sharer.shareFile(image));

export const saveImage = (image: Outgoing) =>
  attempt("Could not save", async () => `Saved to ${await sharer.saveImage(image)}`);
