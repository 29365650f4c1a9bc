import { defineConfig } from "@playwright/test";

import { chromiumOptions } from "./scripts/browsers.ts";

export default defineConfig({
  testDir: "e2e",
  globalSetup: "./e2e/support/serve-app.ts",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // One more than a small machine has cores, since each test spends part of its time waiting.
  workers: 3,
  timeout: 90_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  use: {
    baseURL: process.env.APP_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    actionTimeout: 30_000,
    // Each test boots Ruby afresh, and would be over before optimising it paid. Drawing without a
    // GPU is quicker than emulating one.
    launchOptions: chromiumOptions("--js-flags=--liftoff-only", "--disable-gpu"),
  },
});
