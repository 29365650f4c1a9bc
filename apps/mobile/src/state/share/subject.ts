import { observable, opaqueObject } from "@legendapp/state";

import type { FileEntry } from "@/lib/files/entry";
import { fitName } from "@/lib/files/names";
import { byteLength, encodeText } from "@/lib/files/text";
import type { Outgoing } from "@/lib/share/types";

import { unsavedText } from "../editor/open-files";
import { readText } from "../files/file-actions";

/** A file as the user last saw it, saved or not; or text that has no file, such as a lesson. */
export type ShareSubject = FileEntry | { name: string; text: string };

/** Android hands a message to another app through a buffer of 1 MB that the whole app shares. */
const MAX_MESSAGE_BYTES = 100 * 1024;

/** The text that the QR screen shows when it was not opened on a file. */
export const qrSubject$ = observable(opaqueObject({ subject: null as ShareSubject | null }));

export function sizeOf(subject: ShareSubject): number {
  if ("text" in subject) return byteLength(subject.text);
  const unsaved = unsavedText(subject.id);
  return unsaved === undefined ? subject.sizeBytes : byteLength(unsaved);
}

/** Refuses a file that is not text. */
export const textOf = async (subject: ShareSubject) =>
  "text" in subject ? subject.text : (unsavedText(subject.id) ?? (await readText(subject)).text);

/** Whether it reads well as a message: short, and code or plain text. */
export function fitsMessage(subject: ShareSubject): boolean {
  const plain = "text" in subject || subject.kind === "ruby" || subject.kind === "text";
  const size = sizeOf(subject);
  return plain && size > 0 && size <= MAX_MESSAGE_BYTES;
}

/** An unchanged file goes byte for byte, and a changed one as Save would write it. */
export async function outgoingFile(subject: ShareSubject): Promise<Outgoing> {
  if ("text" in subject) return { name: fitName(subject.name), bytes: encodeText(subject.text) };
  const { id, name, path } = subject;
  const unsaved = unsavedText(id);
  if (unsaved === undefined) return { name, path };
  const saved = await readText(subject).catch(() => undefined);
  return { name, bytes: encodeText(unsaved, saved?.format) };
}
