import { defineConfig } from "vitest/config";

// Tests spend much of their time waiting for a browser, so two at once pay even on two cores.
export default defineConfig({ test: { maxWorkers: 2, projects: ["packages/*", "apps/*"] } });
