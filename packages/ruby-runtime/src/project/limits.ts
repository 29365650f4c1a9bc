import { MEGABYTE } from "../limits.ts";

/** The most of its project that a script can read. It still sees the names of the other files. */
export const PROJECT_LIMIT_BYTES = 16 * MEGABYTE;
export const PROJECT_LIMIT_FILES = 5000;

/** All installed gems together, unpacked. The sandbox keeps them in memory. */
export const GEMS_LIMIT_BYTES = 64 * MEGABYTE;

export const MAX_DESCRIBED_FAILURES = 100;
