export { fromByteArray as toBase64, toByteArray as fromBase64 } from "base64-js";

export { BUILT_IN_GEMS } from "./built-in-gems.ts";
export { mergeChanges } from "./changes.ts";
export type * from "./contract.ts";
export { GEMS_LIMIT_BYTES } from "./limits.ts";
export * from "./paths.ts";
export { tarFiles } from "./tar.ts";
export { defaultWorkingFolder } from "./test-files.ts";
