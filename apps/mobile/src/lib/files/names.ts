import { z } from "zod";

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
export function splitName(name: string): [stem: string, ending: string] {
  const ending = EXTENSION.exec(name)?.[0] ?? "";
  return [name.slice(0, name.length - ending.length), ending];
}

/** Adds an ending such as `.rb` to a typed name that has none. */
export function withEnding(typed: string, ending: string): string {
  const name = typed.trim();
  if (!name || name.startsWith(".") || splitName(name)[1]) return name;
  return name.replace(/\.$/, "") + ending;
}

/** Shortens the stem until the whole is within the limits. */
function within(stem: string, ending: string): string {
  const characters = [...stem].slice(0, MAX_NAME_LENGTH - ending.length);
  while (byteLength(characters.join("") + ending) > MAX_NAME_BYTES) characters.pop();
  return (characters.join("") + ending).trim();
}

/** The nearest name that keeps the rules, for a name that came from elsewhere. */
export function fitName(name: string): string {
  const allowed = name
    .replace(/[/\\:\p{Cc}\p{Cs}]/gu, "-")
    .normalize("NFC")
    .trim();
  // A name such as `.gitignore` has no stem, so its dot is replaced last.
  return within(...splitName(allowed || "Untitled")).replace(/^\./, "_");
}

/** `a.rb`, 2 gives `a 2.rb`. The stem is shortened where the name would break the rules. */
export function numberedName(name: string, number: number): string {
  const [stem, ending] = splitName(name);
  return within(stem, ` ${number}${ending}`);
}
