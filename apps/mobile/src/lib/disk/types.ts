export type DiskItem = { path: string; isFolder: boolean; sizeBytes: number; modifiedAt: number };

/** Phones encode and decode base64 natively, so such contents cost the app's thread nothing. */
export type EncodedFile = { path: string; base64: string };

/** Reads parts of a file that may be too large to hold in memory. */
export interface OpenFile {
  size: number;
  /** Fewer than `length` bytes only at the end of the file. */
  read(offset: number, length: number): Promise<Uint8Array>;
  close(): void;
}

/** A folder that is built out of sight. Its paths are relative to itself. */
export interface HiddenFolder {
  makeFolder(path: string): void;
  write(path: string, chunks: AsyncIterable<Uint8Array>): Promise<void>;
  /** Gives it a free path in one step, and returns it with all that it holds. */
  reveal(path: string): Promise<DiskItem[]>;
  /** Drops whatever has not been revealed. */
  discard(): void;
}

/** The user's files. Paths are relative to the files root, with `/` between names. */
export interface Disk {
  /** Everything under the root, after finishing any save that a crash interrupted. */
  scan(): Promise<DiskItem[]>;
  read(path: string): Promise<Uint8Array>;
  readBase64(path: string): Promise<string>;
  open(path: string): Promise<OpenFile>;
  /** An address for a viewer or player, valid until it is released. */
  link(path: string): Promise<{ uri: string; release(): void }>;
  /** Creates or replaces a file in an existing folder. A crash leaves the old bytes or the new. */
  write(path: string, bytes: Uint8Array): Promise<DiskItem>;
  /** Like `write` for each file, but faster. Either rejects for all, or gives undefined for some. */
  writeAll(files: EncodedFile[]): Promise<(DiskItem | undefined)[]>;
  /** Creates a file, whole or not at all, from an address that a picker or another app gave. */
  copyIn(path: string, uri: string): Promise<DiskItem>;
  makeFolder(path: string): Promise<DiskItem>;
  makeHiddenFolder(): HiddenFolder;
  /** Moves a file or folder to a free path, or to its own in another letter case. */
  move(from: string, to: string): Promise<void>;
  /** Removes a file, or a folder with all that it holds. */
  remove(path: string): Promise<void>;
}

/** The archives of installed gems, which lie apart from the user's files. */
export interface GemArchives {
  write(id: string, bytes: Uint8Array): Promise<void>;
  readBase64(id: string): Promise<string>;
  /** Removes all the others. */
  keepOnly(ids: string[]): Promise<void>;
}
