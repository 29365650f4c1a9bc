export type * from "./contract.ts";
export { FolderRoom } from "./folder-room.ts";
export { KEYS } from "./keys.ts";
export {
  FOLDER_LIMIT_BYTES,
  FOLDER_LIMIT_FILES,
  OUTPUT_LIMIT_BYTES,
  TIME_LIMIT_MS,
} from "./limits.ts";
export { SandboxRunner } from "./runner/sandbox-runner.ts";
