export type DiskItem = { path: string; isFolder: boolean; sizeBytes: number; modifiedAt: number };

/** The user's files. Paths are relative to the files root, with `/` between names. */
export interface Disk {
  /** Everything under the root, after finishing any save that a crash interrupted. */
  scan(): Promise<DiskItem[]>;
  read(path: string): Promise<Uint8Array>;
  /** Creates or replaces a file in an existing folder. A crash leaves the old bytes or the new. */
  write(path: string, bytes: Uint8Array): Promise<DiskItem>;
  makeFolder(path: string): Promise<DiskItem>;
  /** Removes a file, or a folder with all that it holds. */
  remove(path: string): Promise<void>;
}
