export type * from "./contract.ts";
export { KEYS } from "./keys.ts";
export { OUTPUT_LIMIT_BYTES, TIME_LIMIT_MS } from "./limits.ts";
export { SandboxRunner } from "./runner/sandbox-runner.ts";
