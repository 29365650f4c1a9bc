import { z } from "zod";

import { isCommandFolder, kindOf } from "./kinds";
import { byteLength } from "./text";

const MAX_NAME_LENGTH = 100;
/** Phones' file systems allow no more in one name. */
const MAX_NAME_BYTES = 255;

export const fileNameSchema = z
  .string()
  .trim()
  .normalize("NFC")
  .min(1, "Enter a name")
  .refine((name) => [...name].length <= MAX_NAME_LENGTH, "A name can have at most 100 characters")
  .refine((name) => !/[/\\:]/.test(name), "A name cannot contain / \\ or :")
  .refine((name) => !/\p{Cc}/u.test(name), "A name cannot contain tabs or line breaks")
  .refine((name) => !/\p{Cs}/u.test(name), "This name holds a broken character")
  .refine((name) => !name.startsWith("."), "A name cannot start with a dot")
  .refine((name) => byteLength(name) <= MAX_NAME_BYTES, "This name is too long");

/** The last dot starts an extension only before a short word: `v1.2` and `Mr. X` have none. */
const EXTENSION = /\.(?=\d*[a-z])[a-z\d]{1,12}$/i;

/** `a.rb` gives `a` and `.rb`. */
export function splitName(name: string): [stem: string, extension: string] {
  const extension = EXTENSION.exec(name)?.[0] ?? "";
  return [name.slice(0, name.length - extension.length), extension];
}

/** Adds an extension such as `.rb` to a typed name that needs one. `Rakefile` does not. */
export function withExtension(typed: string, extension: string): string {
  const name = typed.trim();
  const isComplete = splitName(name)[1] !== "" || kindOf(name) !== "other";
  if (!name || name.startsWith(".") || isComplete) return name;
  return name.replace(/\.$/, "") + extension;
}

/** A new file gets its template's extension, except a script such as `bin/shop`. */
export const newFileName = (typed: string, extension: string, folder: string) =>
  withExtension(typed, extension === ".rb" && isCommandFolder(folder) ? "" : extension);

/** A new name keeps the old extension, unless taking that off is the only change. */
export function renamedTo(typed: string, oldName: string): string {
  const [stem, extension] = splitName(oldName);
  return typed.trim() === stem ? stem : withExtension(typed, extension);
}

/** Shortens the stem until the whole is within the limits. */
function joinWithinLimits(stem: string, extension: string): string {
  const characters = [...stem].slice(0, MAX_NAME_LENGTH - extension.length);
  while (byteLength(characters.join("") + extension) > MAX_NAME_BYTES) characters.pop();
  return (characters.join("") + extension).trim();
}

/** The nearest name that keeps the rules, for a name that came from elsewhere. */
export function fitName(name: string): string {
  const allowed = name
    .replace(/[/\\:\p{Cc}\p{Cs}]/gu, "-")
    .normalize("NFC")
    .trim();
  // A name such as `.gitignore` has no stem, so its dot is replaced last.
  return joinWithinLimits(...splitName(allowed || "Untitled")).replace(/^\./, "_");
}

/** `a.rb`, 2 gives `a 2.rb`. The stem is shortened where the name would break the rules. */
export function numberedName(name: string, number: number): string {
  const [stem, extension] = splitName(name);
  return joinWithinLimits(stem, ` ${number}${extension}`);
}
