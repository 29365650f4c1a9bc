import * as z from "zod/mini";

const run = z.number();
const encodedFile = z.object({ path: z.string(), base64: z.string() });

/** A path that stays inside the script's folder. */
const innerPath = z
  .string()
  .check(z.refine((path) => path.split("/").every((name) => !["", ".", ".."].includes(name))));

const failure = z.object({
  cause: z.enum(["exception", "syntax", "exit", "crash"]),
  message: z.string(),
  status: z.number(),
  places: z.array(z.object({ path: z.string(), line: z.number() })),
  help: z.optional(z.string()),
});

const toPage = z.discriminatedUnion("type", [
  z.object({
    type: z.literal("run"),
    run,
    code: z.string(),
    fileName: z.string(),
    showValue: z.boolean(),
    files: z.array(encodedFile),
    folders: z.array(z.string()),
  }),
  z.object({ type: z.literal("input"), run, line: z.nullable(z.string()) }),
  z.object({ type: z.literal("stop"), run }),
]);

const fromPage = z.discriminatedUnion("type", [
  z.object({ type: z.literal("loaded") }),
  z.object({ type: z.literal("unavailable"), run, reason: z.string() }),
  z.object({ type: z.literal("started"), run }),
  z.object({
    type: z.literal("output"),
    run,
    chunks: z.array(z.object({ type: z.enum(["out", "err"]), text: z.string() })),
  }),
  z.object({ type: z.literal("needInput"), run }),
  z.object({ type: z.literal("inputCancelled"), run }),
  // What changed in the folder since the last such message.
  z.object({
    type: z.literal("folder"),
    run,
    removed: z.array(innerPath),
    folders: z.array(innerPath),
    files: z.array(z.object({ path: innerPath, base64: z.string() })),
  }),
  // `report` is Ruby's error report, which is shown even after the output was truncated.
  z.object({
    type: z.literal("ended"),
    run,
    report: z.string(),
    failure: z.optional(failure),
    memoryBytes: z.number(),
  }),
  // The answer to `stop`, once the worker no longer uses the processor.
  z.object({ type: z.literal("halted"), run }),
]);

export type ToPage = z.infer<typeof toPage>;
export type FromPage = z.infer<typeof fromPage>;
export type MessageOf<Type> = Extract<ToPage | FromPage, { type: Type }>;

/** Other scripts post to the same windows, so what is not one of ours reads as `undefined`. */
function reader<Message>(schema: z.ZodMiniType<Message>) {
  return (text: unknown): Message | undefined => {
    if (typeof text !== "string") return undefined;
    try {
      return schema.parse(JSON.parse(text));
    } catch {
      return undefined;
    }
  };
}

export const readToPage = reader(toPage);
export const readFromPage = reader(fromPage);
