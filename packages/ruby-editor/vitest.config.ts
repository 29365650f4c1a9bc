import { defineProject } from "vitest/config";

// Long enough for a property test on a busy machine. It only catches work that never ends.
export default defineProject({ test: { testTimeout: 60_000 } });
