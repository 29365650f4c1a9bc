import { relative, resolve } from "node:path";
import { parseArgs } from "node:util";

import { ENGINES } from "../node/index.ts";
import { projectFolderOf } from "./folder.ts";

const USAGE = `Usage: npm run -s ruby -- [--engine ${ENGINES.join("|")}] [--from FOLDER] FILE [ARGUMENT…]`;

const OPTIONS = {
  engine: { type: "string", default: "chromium" },
  from: { type: "string" },
} as const;

/** As with `ruby`, everything after the file belongs to the script. */
export function readCommandLine(args: string[]) {
  const { tokens } = parseArgs({ args, options: OPTIONS, strict: false, tokens: true });
  const fileAt = tokens.find(({ kind }) => kind === "positional")?.index;
  const { values } = parseArgs({ args: args.slice(0, fileAt), options: OPTIONS });
  const engine = ENGINES.find((name) => name === values.engine);
  if (!engine || fileAt === undefined) throw new Error(USAGE);

  const file = resolve(args[fileAt]);
  const root = values.from === undefined ? projectFolderOf(file) : resolve(values.from);
  const fileName = relative(root, file);
  if (fileName.startsWith("../")) throw new Error("--from takes a folder that holds the file");
  const workingFolder = values.from === undefined ? undefined : "";
  return { engine, file, root, options: { fileName, workingFolder, args: args.slice(fileAt + 1) } };
}
