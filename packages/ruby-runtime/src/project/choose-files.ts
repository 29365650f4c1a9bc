import type { ProjectEntry, ProjectFile } from "./contract.ts";
import { PROJECT_LIMIT_BYTES, PROJECT_LIMIT_FILES } from "./limits.ts";
import { depthOf, pathFrom } from "./paths.ts";

const MEDIA =
  /\.(png|jpe?g|gif|webp|heic|bmp|svg|mp[34]|m4[av]|mov|webm|aac|wav|flac|ogg|pdf|chm|docx?|odt|zip|gem)$/i;

const totalBytes = (files: ProjectFile[]) => files.reduce((sum, file) => sum + file.sizeBytes, 0);

/**
 * The files that do not fit the limits. Code and data go before media, then what is nearest to the
 * script's folder, then what is smallest.
 */
export function filesLeftOut(entries: readonly ProjectEntry[], scriptFolder: string) {
  const files = entries.filter((entry) => entry.kind === "file");
  const leftOut = new Set<ProjectEntry>();
  if (files.length <= PROJECT_LIMIT_FILES && totalBytes(files) <= PROJECT_LIMIT_BYTES) {
    return leftOut;
  }
  const ranked = files
    .map((file) => {
      const distance = depthOf(pathFrom(scriptFolder, file.path));
      return { file, distance, group: groupOf(file, distance) };
    })
    .sort(
      (a, b) => a.group - b.group || a.distance - b.distance || a.file.sizeBytes - b.file.sizeBytes,
    );
  const room = { bytes: PROJECT_LIMIT_BYTES, files: PROJECT_LIMIT_FILES };
  for (const { file } of ranked) {
    if (file.sizeBytes > room.bytes || room.files === 0) {
      leftOut.add(file);
    } else {
      room.bytes -= file.sizeBytes;
      room.files--;
    }
  }
  return leftOut;
}

const SMALL_FILE_BYTES = 64 * 1024;

/** Small data beside the script ranks with code, so that no amount of code elsewhere displaces it. */
function groupOf({ path, sizeBytes }: ProjectFile, distance: number): number {
  if (MEDIA.test(path)) return 2;
  const isSmallNeighbour = distance === 1 && sizeBytes <= SMALL_FILE_BYTES;
  return isSmallNeighbour || /\.rb$/i.test(path) ? 0 : 1;
}
