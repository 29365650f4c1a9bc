import * as z from "zod/mini";

// Offsets are UTF-16 units of the source, as in the editor.
const change = z.object({ from: z.number(), to: z.number(), insert: z.string() });

const question = z.discriminatedUnion("about", [
  z.object({
    about: z.literal("problem"),
    typing: z.optional(z.object({ caret: z.number(), shownAt: z.optional(z.number()) })),
  }),
  z.object({ about: z.literal("variable"), offset: z.number() }),
  z.object({ about: z.literal("rename"), offset: z.number(), name: z.string() }),
]);

/** Holds what was asked about, if there is any. */
const answer = z.object({
  problem: z.optional(
    z.object({
      from: z.number(),
      to: z.number(),
      severity: z.enum(["error", "warning"]),
      message: z.string(),
      fix: z.optional(change),
    }),
  ),
  /** The name of the local variable at the offset. */
  variable: z.optional(z.string()),
  rename: z.optional(
    z.union([z.object({ changes: z.array(change) }), z.object({ refusal: z.string() })]),
  ),
});

export const parseRequest = z.object({
  type: z.literal("parse"),
  id: z.number(),
  /** A whole text, or the edits that make it from the text of the last request. */
  source: z.union([z.string(), z.array(z.readonly(z.array(change)))]),
  question,
});
export const parseReply = z.object({ type: z.literal("parsed"), id: z.number(), answer });

export type Question = z.infer<typeof question>;
export type Answer = z.infer<typeof answer>;
export type ParseRequest = z.infer<typeof parseRequest>;
export type ParseReply = z.infer<typeof parseReply>;
