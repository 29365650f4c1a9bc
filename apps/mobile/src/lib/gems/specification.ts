import { parse } from "yaml";
import { z } from "zod";

import { refusals } from "./refusals";

/** Names and versions become a folder's name in the sandbox. */
const word = z.string().regex(/^\w[\w.-]{0,199}$/);

export const specificationSchema = z.object({
  name: word,
  version: word,
  requirePaths: z.array(z.string()),
  /** Those that the gem needs to run, each with requirements such as `~> 3.12.0`. */
  dependencies: z.array(z.object({ name: z.string(), requirements: z.array(z.string()) })),
});

export type Specification = z.infer<typeof specificationSchema>;

const version = z.object({ version: word }).transform((object) => object.version);
const requirement = z.tuple([z.string(), version]).transform((parts) => parts.join(" "));

const metadataSchema = z.object({
  name: word,
  version,
  platform: z.string().catch(""),
  extensions: z.array(z.unknown()).catch([]),
  require_paths: z.array(z.string()).catch(["lib"]),
  dependencies: z
    .array(
      z.object({
        name: z.string(),
        type: z.string().optional(),
        requirement: z.object({ requirements: z.array(requirement) }).catch({ requirements: [] }),
      }),
    )
    .catch([]),
});

/** Reads a gem's `metadata` as plain data, so its Ruby tags do nothing. Throws if it is not one. */
export function readSpecification(yaml: string): Specification {
  // The failsafe schema reads every value as text, which keeps a version such as 1.10 whole.
  const metadata = metadataSchema.parse(parse(yaml, { schema: "failsafe", logLevel: "error" }));
  const isPrecompiled = !["ruby", ""].includes(metadata.platform);
  if (isPrecompiled || metadata.extensions.length > 0) throw refusals.native(metadata.name);
  return {
    name: metadata.name,
    version: metadata.version,
    requirePaths: metadata.require_paths,
    dependencies: metadata.dependencies
      .filter(({ type }) => type !== ":development")
      .map(({ name, requirement: { requirements } }) => ({ name, requirements })),
  };
}
