export const MEGABYTE = 1024 * 1024;

/** Execution time, without waits for input or time while the app is suspended. */
export const TIME_LIMIT_MS = 30_000;
export const OUTPUT_LIMIT_BYTES = MEGABYTE;
export const MEMORY_LIMIT_BYTES = 256 * MEGABYTE;

/** The most that one run may add to its disk. */
export const FOLDER_LIMIT_BYTES = 16 * MEGABYTE;
export const FOLDER_LIMIT_FILES = 2000;
