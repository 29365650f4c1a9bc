import { defineConfig } from "@playwright/test";

import { chromiumPath } from "./scripts/browsers.ts";

export default defineConfig({
  testDir: "e2e",
  globalSetup: "./e2e/support/serve-app.ts",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  use: {
    baseURL: process.env.APP_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    launchOptions: { executablePath: chromiumPath() },
  },
});
