export { addChange } from "./changes.ts";
export type * from "./contract.ts";
export { GEMS_LIMIT_BYTES, PROJECT_LIMIT_BYTES, PROJECT_LIMIT_FILES } from "./limits.ts";
export * from "./paths.ts";
export { tarFiles } from "./tar.ts";
export { defaultWorkingFolder } from "./test-files.ts";
