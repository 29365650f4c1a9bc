import { z } from "zod";

/** Phones' file systems allow no more in one name. */
const MAX_NAME_BYTES = 255;

export const fileNameSchema = z
  .string()
  .trim()
  .normalize("NFC")
  .min(1, "Enter a name")
  .refine((name) => [...name].length <= 100, "A name can have at most 100 characters")
  .refine((name) => !/[/\\:]/.test(name), "A name cannot contain / \\ or :")
  .refine((name) => !/\p{Cc}/u.test(name), "A name cannot contain tabs or line breaks")
  .refine((name) => !name.startsWith("."), "A name cannot start with a dot")
  .refine(
    (name) => new TextEncoder().encode(name).length <= MAX_NAME_BYTES,
    "This name is too long",
  );

/** `a.rb`, 2 gives `a 2.rb`. The stem is shortened where the name would break the rules. */
export function numberedName(name: string, number: number): string {
  const dot = name.lastIndexOf(".");
  const stem = [...(dot > 0 ? name.slice(0, dot) : name)];
  const ending = ` ${number}${dot > 0 ? name.slice(dot) : ""}`;
  while (stem.length > 1 && !fileNameSchema.safeParse(stem.join("") + ending).success) stem.pop();
  return stem.join("") + ending;
}
