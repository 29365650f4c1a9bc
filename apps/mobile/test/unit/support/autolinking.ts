import { execFileSync } from "node:child_process";
import { createRequire } from "node:module";
import { join } from "node:path";

const require = createRequire(import.meta.url);

export const appFolder = join(import.meta.dirname, "../../..");

export const runExpoTool = (cwd: string, program: string, ...args: string[]) =>
  execFileSync(process.execPath, [require.resolve(program), ...args], {
    cwd,
    env: { ...process.env, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    stdio: "pipe",
    encoding: "utf8",
  });

/** What a build would link: Expo's modules for `resolve`, the others for `react-native-config`. */
export const autolinking = (command: "resolve" | "react-native-config", platform: string) =>
  JSON.parse(
    runExpoTool(appFolder, "expo/bin/autolinking", command, "--platform", platform, "--json"),
  );
