import { defineProject } from "vitest/config";

// For logic that needs no device. Whatever imports a native module is tested with Jest.
export default defineProject({
  resolve: { alias: { "@": new URL("src", import.meta.url).pathname } },
  test: {
    name: "app",
    include: ["test/unit/**/*.test.ts"],
    testTimeout: 60_000,
    hookTimeout: 90_000,
    expect: { poll: { timeout: 30_000 } },
  },
});
