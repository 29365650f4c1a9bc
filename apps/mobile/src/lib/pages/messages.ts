import { z } from "zod";

/** The largest page that is read, shown from a file or saved. */
export const MAX_PAGE_BYTES = 10 * 1024 * 1024;

export type PageRequest = { id: string; wants: "selection" | "html" };

export const answerSchema = z.object({ id: z.string(), text: z.string(), title: z.string() });
export type PageAnswer = z.infer<typeof answerSchema>;

export const linkSchema = z.object({ link: z.string() });

export const blankSchema = z.object({ blank: z.literal(true) });

/** A page can send anything at any time. Whatever does not fit the schema is dropped. */
export function readMessage<T>(schema: z.ZodType<T>, message: unknown): T | undefined {
  if (typeof message !== "string") return undefined;
  try {
    return schema.parse(JSON.parse(message));
  } catch {
    return undefined;
  }
}
