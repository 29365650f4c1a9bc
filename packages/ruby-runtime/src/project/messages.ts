import * as z from "zod/mini";

const run = z.number();
const inParts = { base64: z.optional(z.string()), part: z.number(), parts: z.number() };

/** A path that stays inside the project. */
const innerPath = z
  .string()
  .check(z.refine((path) => path.split("/").every((name) => !["", ".", ".."].includes(name))));

/** The sandbox holds one tree between runs: the user's files in this folder, and gems in the next. */
export const HELD_FILES = "files";
export const HELD_GEMS = "gems";

/** An entry of that tree. A `leftOut` or `unreadable` file has a name and a size, but no contents. */
const heldEntry = z.object({
  path: z.string(),
  kind: z.enum(["folder", "file", "leftOut", "unreadable", "archive"]),
  alias: z.optional(z.string()),
  sizeBytes: z.number(),
  modifiedAt: z.number(),
});

export const projectRequest = z.object({
  /** The held folder that the script sees. Without one it gets an empty folder. */
  heldFolder: z.optional(z.string()),
  fileName: z.string(),
  /** The code is only a part of its file. */
  isSelection: z.boolean(),
  workingFolder: z.string(),
  args: z.array(z.string()),
  runSkipped: z.boolean(),
  /** Load paths, relative to the folder of gems. */
  gemPaths: z.array(z.string()),
});

export const projectToPage = [
  z.object({ type: z.literal("dropEntries"), paths: z.array(z.string()) }),
  z.object({ type: z.literal("holdEntries"), piece: z.array(z.extend(heldEntry, inParts)) }),
] as const;

const entryChange = z.object({
  id: z.number(),
  kind: z.enum(["file", "folder"]),
  origin: z.optional(innerPath),
  path: z.nullable(innerPath),
  moved: z.boolean(),
  ...inParts,
});

const testReport = z.object({
  passed: z.number(),
  failed: z.number(),
  skipped: z.number(),
  failures: z.array(
    z.object({
      name: z.string(),
      message: z.string(),
      places: z.array(z.object({ path: z.string(), line: z.number() })),
      help: z.optional(z.string()),
    }),
  ),
});

const suggestion = z.discriminatedUnion("option", [
  z.object({ option: z.literal("workingFolder"), folder: z.string() }),
  z.object({ option: z.literal("args") }),
]);

export const projectFromPage = [
  z.object({ type: z.literal("changesPiece"), run, piece: z.array(entryChange) }),
  z.object({ type: z.literal("changesComplete"), run }),
  z.object({ type: z.literal("fileNote"), run, text: z.string() }),
  z.object({ type: z.literal("tests"), run, report: testReport }),
  z.object({ type: z.literal("suggestion"), run, suggestion }),
] as const;

export type HeldEntry = z.infer<typeof heldEntry>;
export type ProjectRequest = z.infer<typeof projectRequest>;
export type ProjectToPage = z.infer<(typeof projectToPage)[number]>;
export type ProjectFromPage = z.infer<(typeof projectFromPage)[number]>;
