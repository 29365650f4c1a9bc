import { GEMS_LIMIT_BYTES, tarFiles } from "@workbench/ruby-runtime/project";

import { Refusal } from "@/lib/refusal";
import { MAX_ITEMS, refusals as archiveRefusals } from "@/lib/zip/limits";
import { namesIn } from "@/lib/zip/plan";

import { gunzip } from "./gunzip";
import { refusals } from "./refusals";
import { readSpecification, type Specification } from "./specification";

const MAX_METADATA_BYTES = 2 * 1024 * 1024;

/** `archive` is a tar archive of the gem's files. */
type GemContents = { specification: Specification; archive: Uint8Array };

function member(gem: Uint8Array, name: string): Uint8Array {
  for (const { path, bytes } of tarFiles(gem)) if (path === name) return bytes;
  throw refusals.damaged();
}

/** Applies the limits that a ZIP has. */
function checkPaths(paths: string[]): void {
  if (paths.length > MAX_ITEMS) throw archiveRefusals.tooMany();
  for (const path of paths) namesIn(path);
}

/** Opens a `.gem` file, or refuses it with the reason. */
export async function readGem(gem: Uint8Array): Promise<GemContents> {
  try {
    const metadata = await gunzip(member(gem, "metadata.gz"), MAX_METADATA_BYTES).catch(() => {
      throw refusals.damaged();
    });
    const specification = readSpecification(new TextDecoder().decode(metadata));
    const archive = await gunzip(member(gem, "data.tar.gz"), GEMS_LIMIT_BYTES);
    checkPaths(specification.requirePaths);
    checkPaths(Array.from(tarFiles(archive), ({ path }) => path));
    return { specification, archive };
  } catch (error) {
    throw error instanceof Refusal ? error : refusals.damaged();
  }
}
