import { existsSync } from "node:fs";

import { chromium } from "@playwright/test";

import { onPath } from "./shell.ts";

export function findChromium(): string | undefined {
  const installed = ["chromium", "chromium-browser", "google-chrome"].map(onPath).find(Boolean);
  return process.env.CHROMIUM ?? installed ?? [chromium.executablePath()].find(existsSync);
}

/**
 * The first three draw the window's own toolbar as web pages, a second of work for each new window.
 * The rest are in Playwright's list, which this one replaces.
 */
const UNWANTED_FEATURES = [
  "WebUIOmniboxPopup",
  "WebUIOmniboxAimPopup",
  "InitialWebUI",
  "AimEnabled",
  "AvoidUnnecessaryBeforeUnloadCheckSync",
  "DestroyProfileOnBrowserClose",
  "HttpsFirstBalancedModeAutoEnable",
  "HttpsUpgrades",
  "MediaRouter",
  "NetworkTimeServiceQuerying",
  "OptimizationHints",
  "PaintHolding",
  "PreconnectToSearch",
];

/** How to launch the browser named by `CHROMIUM`, else one on PATH, else Playwright's own. */
export function chromiumOptions(...args: string[]) {
  const executablePath = findChromium();
  if (!executablePath)
    throw new Error("Chromium was not found. Run `npm test` once, or set CHROMIUM.");
  return { executablePath, args: [`--disable-features=${UNWANTED_FEATURES.join()}`, ...args] };
}
