import { FOLDER_LIMIT_BYTES, FOLDER_LIMIT_FILES } from "./limits.ts";

/** Counts files and folders into the copy that a script runs on. */
export class FolderRoom {
  private bytes = FOLDER_LIMIT_BYTES;
  private entries = FOLDER_LIMIT_FILES;

  /** Makes room for an entry of this size, or says that there is none. */
  take(sizeBytes: number): boolean {
    if (sizeBytes > this.bytes || this.entries === 0) return false;
    this.bytes -= sizeBytes;
    this.entries--;
    return true;
  }
}
