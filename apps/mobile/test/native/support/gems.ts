import { gzipSync } from "fflate";

import { bytesOf } from "./files";

const BLOCK_BYTES = 512;

function tarEntry([path, contents]: [string, Uint8Array]): number[] {
  const entry = new Uint8Array(BLOCK_BYTES * (1 + Math.ceil(contents.length / BLOCK_BYTES)));
  entry.set(bytesOf(path));
  entry.set(bytesOf(contents.length.toString(8)), 124);
  entry.set(bytesOf("        0"), 148);
  entry.set(bytesOf(entry.reduce((sum, byte) => sum + byte).toString(8)), 148);
  entry.set(contents, BLOCK_BYTES);
  return [...entry];
}

const tar = (files: Record<string, Uint8Array>) =>
  Uint8Array.from(Object.entries(files).flatMap(tarEntry));

/** A small `.gem` file, which may be one that RubyGems would refuse to build. */
export function gemFile({
  name = "tiny",
  version = "1.0",
  metadata = "",
  path = "lib/tiny.rb",
} = {}) {
  const yaml = `--- !ruby/object:Gem::Specification\nname: ${name}\nversion:\n  version: ${version}\n${metadata}`;
  return tar({
    "metadata.gz": gzipSync(bytesOf(yaml)),
    "data.tar.gz": gzipSync(tar({ [path]: bytesOf("TINY = 1") }), { level: 0 }),
  });
}
