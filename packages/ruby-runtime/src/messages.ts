import * as z from "zod/mini";

import { parseReply, parseRequest } from "./parser/messages.ts";
import { projectFromPage, projectRequest, projectToPage } from "./project/messages.ts";
import { packedRecording } from "./recording.ts";

/** Numbers a run. Each entry at the prompt has a number of its own, as if it were a run. */
const run = z.number();
/** Numbers the lines and keys that are sent. */
const serial = z.number();
const place = z.object({ path: z.string(), line: z.number() });
const size = z.object({ rows: z.number(), columns: z.number() });

const failure = z.object({
  cause: z.enum(["exception", "syntax", "exit", "crash"]),
  message: z.string(),
  status: z.number(),
  places: z.array(place),
  help: z.optional(z.string()),
  suspect: z.optional(z.object({ line: z.number(), text: z.string() })),
  // The text that Ruby could not parse. The page replaces it with advice.
  source: z.optional(z.string()),
});

const scope = z.object({
  place: z.optional(place),
  method: z.optional(z.string()),
  variables: z.array(z.object({ name: z.string(), className: z.string() })),
  methods: z.array(z.string()),
});

/** How a run or an entry ended. */
const outcome = z.discriminatedUnion("kind", [
  z.object({ kind: z.literal("value"), text: z.string() }),
  z.object({ kind: z.enum(["blank", "unfinished", "exit", "stopped"]) }),
  z.object({ kind: z.literal("error"), failure }),
]);

const toPage = z.discriminatedUnion("type", [
  parseRequest,
  ...projectToPage,
  z.object({
    type: z.literal("run"),
    run,
    code: z.string(),
    project: projectRequest,
    showValue: z.boolean(),
    stopWhenInputEnds: z.boolean(),
    allowPrompt: z.boolean(),
    record: z.boolean(),
    size,
  }),
  z.object({ type: z.literal("input"), run, serial, line: z.nullable(z.string()) }),
  z.object({ type: z.literal("key"), run, serial, key: z.string() }),
  z.object({ type: z.literal("stop"), run }),
  z.object({ type: z.literal("evaluate"), run, code: z.string() }),
  z.object({ type: z.literal("resume"), run }),
  z.object({ type: z.literal("resize"), size }),
  // The app is going to the background, and wants all that has been written.
  z.object({ type: z.literal("reportFiles") }),
  z.object({ type: z.literal("freeVm") }),
]);

const fromPage = z.discriminatedUnion("type", [
  parseReply,
  ...projectFromPage,
  z.object({ type: z.literal("loaded") }),
  z.object({ type: z.literal("unavailable"), run, reason: z.string(), runsWasm: z.boolean() }),
  z.object({ type: z.literal("started"), run }),
  z.object({
    type: z.literal("output"),
    run,
    chunks: z.array(z.object({ type: z.enum(["out", "err"]), text: z.string() })),
  }),
  z.object({ type: z.literal("inputMode"), run, mode: z.enum(["line", "hidden", "key"]) }),
  z.object({
    type: z.literal("needInput"),
    run,
    // If a later line or key has been sent, the script is not waiting any longer.
    lastSerial: serial,
    // The end of what was printed past the output limit, which is shown all the same.
    question: z.optional(z.string()),
  }),
  z.object({ type: z.literal("inputCancelled"), run }),
  z.object({ type: z.literal("paused"), run, scope }),
  // Where `stop` found the script, and how long it had slept in all. `ended` follows.
  z.object({ type: z.literal("interrupted"), run, places: z.array(place), sleptMs: z.number() }),
  z.object({
    type: z.literal("ended"),
    run,
    outcome,
    // Ruby's error report, which is shown even after the output was truncated.
    report: z.string(),
    // The VM can take an entry now. Otherwise the page has freed it.
    keptVm: z.boolean(),
    scope: z.optional(scope),
    recording: z.optional(packedRecording),
    memoryBytes: z.number(),
  }),
]);

export type PageFailure = z.infer<typeof failure>;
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
