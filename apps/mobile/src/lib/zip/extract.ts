import type { HiddenFolder, OpenFile } from "@/lib/disk/types";

import { readDirectory } from "./directory";
import { planExtraction, type Plan } from "./plan";
import { readAhead } from "./source";
import { unpack } from "./unpack";

/** How long extraction may hold the thread before the screen gets a turn. */
const TURN_MS = 50;
/** In the progress shown, making a file counts as much as writing this many bytes. */
const FILE_WEIGHT = 32 * 1024;

export type ExtractOptions = {
  /** The name that the new folder will get. */
  name: string;
  /** From 0 to 1. */
  onProgress: (fraction: number) => void;
  signal: AbortSignal;
};

/** Fills `target` from the archive. After a refusal, failure or abort the caller discards it. */
export async function extractZip(
  archive: OpenFile,
  target: Pick<HiddenFolder, "makeFolder" | "write">,
  { name, onProgress, signal }: ExtractOptions,
): Promise<Plan> {
  const source = readAhead(archive);
  const plan = planExtraction(await readDirectory(source), name);
  const total = plan.totalBytes + (plan.files.length + plan.folders.length) * FILE_WEIGHT;
  let done = 0;
  let turnStart = Date.now();

  async function advance(amount: number): Promise<void> {
    done += amount;
    if (Date.now() - turnStart >= TURN_MS) {
      onProgress(done / total);
      await new Promise((resume) => setTimeout(resume));
      turnStart = Date.now();
    }
    if (signal.aborted) throw new Error("Extraction was cancelled");
  }

  async function* counting(chunks: AsyncIterable<Uint8Array>) {
    for await (const chunk of chunks) {
      yield chunk;
      await advance(chunk.length);
    }
  }

  for (const path of plan.folders) {
    target.makeFolder(path);
    await advance(FILE_WEIGHT);
  }
  for (const { path, entry } of plan.files) {
    await target.write(path, counting(unpack(source, entry)));
    await advance(FILE_WEIGHT);
  }
  onProgress(1);
  return plan;
}
