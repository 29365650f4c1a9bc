import { observable, opaqueObject } from "@legendapp/state";
import { BUILT_IN_GEMS, GEMS_LIMIT_BYTES, type Gem } from "@workbench/ruby-runtime/project";
import { z } from "zod";

import { disk, gemArchives } from "@/lib/disk";
import type { FileEntry } from "@/lib/files/entry";
import { readGem } from "@/lib/gems/read-gem";
import { refusals } from "@/lib/gems/refusals";
import { satisfies } from "@/lib/gems/requirement";
import { specificationSchema, type Specification } from "@/lib/gems/specification";
import { newId } from "@/lib/ids";
import { recordTable } from "@/lib/records";

import { inTurn } from "../files/file-turns";

const installedSchema = specificationSchema.extend({
  /** The `.gem` file that it came from, which may be gone. */
  fileId: z.string(),
  archiveId: z.string(),
  sizeBytes: z.int(),
});
export type InstalledGem = z.infer<typeof installedSchema>;

/** By the gem's name, so that there is one version of each. */
const records = recordTable("gem", installedSchema);

function forRuns({ name, version, requirePaths, archiveId, sizeBytes }: InstalledGem): Gem {
  const readBase64 = () => gemArchives.readBase64(archiveId);
  const archive = { revision: archiveId, sizeBytes, readBase64 };
  return { fullName: `${name}-${version}`, requirePaths, archive };
}

function readRecords() {
  const installed = records
    .ids()
    .sort()
    .flatMap((name) => records.get(name) ?? []);
  return opaqueObject({ installed, forRuns: installed.map(forRuns) });
}

const gems$ = observable(readRecords());

/** In the order of their names. Tracked inside a Legend selector. */
export const installedGems = (): InstalledGem[] => gems$.get().installed;

/** The same array until a gem is installed or removed. */
export const gemsForRuns = (): Gem[] => gems$.peek().forRuns;

/** Afterwards, even after a failure, no archive is left that has no record. */
const changeGems = (change: () => Promise<void>) =>
  inTurn(async () => {
    try {
      await change();
    } finally {
      gems$.set(readRecords());
      await gemArchives.keepOnly(installedGems().map(({ archiveId }) => archiveId));
    }
  });

/** Installs a `.gem` file in place of any other version of that gem. Runs none of its code. */
export async function installGem(file: FileEntry): Promise<Specification> {
  if (file.sizeBytes > GEMS_LIMIT_BYTES) throw refusals.tooLarge();
  const { specification, archive } = await readGem(await disk.read(file.path));
  await changeGems(async () => {
    const others = installedGems().filter(({ name }) => name !== specification.name);
    const totalBytes = others.reduce((sum, gem) => sum + gem.sizeBytes, archive.length);
    if (totalBytes > GEMS_LIMIT_BYTES) throw refusals.noRoom();
    const archiveId = newId();
    await gemArchives.write(archiveId, archive);
    records.put(specification.name, {
      ...specification,
      fileId: file.id,
      archiveId,
      sizeBytes: archive.length,
    });
  });
  return specification;
}

export const removeGem = (name: string) => changeGems(async () => records.remove(name));

/** What a gem needs and does not have, such as `rspec-core (~> 3.12.0)`. Tracked like `installedGems`. */
export function missingDependencies({ dependencies }: Specification): string[] {
  return dependencies
    .filter(({ name, requirements }) => {
      const version = installedGems().find((gem) => gem.name === name)?.version;
      if (version === undefined) return !BUILT_IN_GEMS.includes(name);
      return !requirements.every((requirement) => satisfies(version, requirement));
    })
    .map(({ name, requirements }) => {
      const versions = requirements.filter((requirement) => requirement !== ">= 0").join(", ");
      return versions ? `${name} (${versions})` : name;
    });
}
