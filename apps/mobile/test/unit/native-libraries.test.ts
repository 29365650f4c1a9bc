import { readFileSync } from "node:fs";
import { createRequire } from "node:module";
import { basename, dirname, join } from "node:path";

import { describe, expect, test } from "vitest";

import { autolinking } from "./support/autolinking";
import { unimplemented, type Platform } from "./support/native-spec";

const require = createRequire(import.meta.url);

type Review = {
  version: string;
  only?: Platform;
  /** In its spec but not its source, and never called by its JavaScript on that platform. */
  neverCalled?: Partial<Record<Platform, string[]>>;
};

/** Before you add a library here or change a version, follow docs/native-libraries.md. */
const REVIEWED: Record<string, Review> = {
  "@react-native-community/netinfo": { version: "12.0.1" },
  "@react-native-community/slider": { version: "5.2.1" },
  expo: { version: "58.1.0" },
  "expo-media-library": { version: "58.0.14", only: "ios" },
  "react-native-blob-util": { version: "0.25.1", neverCalled: { ios: ["emitExpiredEvent"] } },
  "react-native-gesture-handler": {
    version: "3.3.0",
    neverCalled: { ios: ["RNGestureHandlerRootView"] },
  },
  "react-native-keyboard-controller": {
    version: "1.22.7",
    neverCalled: { ios: ["setHidden", "setColor", "setStyle"] },
  },
  "react-native-mmkv": { version: "4.3.2" },
  "react-native-nitro-modules": { version: "0.37.2" },
  "react-native-pdf": { version: "7.0.5" },
  "react-native-reanimated": { version: "4.7.1" },
  "react-native-safe-area-context": { version: "5.11.1" },
  "react-native-screens": {
    version: "4.30.1",
    neverCalled: {
      android: [
        "RNSFullWindowOverlay",
        "RNSScreenNavigationContainer",
        "RNSSplitHost",
        "RNSSplitScreen",
        "RNSTabsBottomAccessoryContent",
      ],
    },
  },
  "react-native-svg": { version: "15.16.0", neverCalled: { ios: ["playTouchSound"] } },
  "react-native-watch-connectivity": { version: "2.0.0", only: "ios" },
  "react-native-webview": { version: "14.0.1" },
  "react-native-worklets": { version: "0.13.0" },
};

const words = (text: string) => text.trim().split(/\s+/);

/** Expo builds and tests these together, for each version of its SDK. */
const EXPO_MODULES = {
  both: words(`
    @expo/dom-webview @expo/log-box expo expo-asset expo-audio expo-camera expo-clipboard
    expo-constants expo-dev-client expo-dev-launcher expo-dev-menu expo-dev-menu-interface
    expo-device expo-document-picker expo-file-system expo-font expo-haptics expo-image
    expo-image-picker expo-json-utils expo-keep-awake expo-linking expo-mail-composer
    expo-manifests expo-media-library expo-modules-core expo-router expo-sharing expo-speech
    expo-splash-screen expo-status-bar expo-system-ui expo-updates-interface expo-video`),
  android: ["expo-image-loader"],
  ios: ["@bacons/apple-targets", "expo-glass-effect", "expo-modules-jsi"],
};

const rootOf = (name: string) => dirname(require.resolve(`${name}/package.json`));

describe.each<Platform>(["android", "ios"])("%s", (platform) => {
  const reviews = Object.entries(REVIEWED).filter(([, { only = platform }]) => only === platform);

  test("links the reviewed libraries, at their reviewed versions, and no others", () => {
    const { dependencies } = autolinking("react-native-config", platform);
    const linked = Object.values<{ root: string }>(dependencies)
      .map(({ root }) => require(join(root, "package.json")))
      .map(({ name, version }) => `${name} ${version}`);
    expect(linked.sort()).toEqual(reviews.map(([name, { version }]) => `${name} ${version}`));
  });

  test("links the reviewed Expo modules and no others", () => {
    const { modules } = autolinking("resolve", platform === "ios" ? "apple" : platform);
    const linked = modules.map(({ packageName }: { packageName: string }) => packageName);
    expect(linked.sort()).toEqual([...EXPO_MODULES.both, ...EXPO_MODULES[platform]].sort());
  });

  test.each(reviews)("%s implements its spec", (name, { neverCalled }) => {
    const missing = unimplemented(rootOf(name), platform);
    expect(new Set(missing)).toEqual(new Set(neverCalled?.[platform]));
  });
});

describe("the watch library", () => {
  const WATCH = "react-native-watch-connectivity";

  test("would fail that check on Android, where it is a bare template", () => {
    expect(unimplemented(rootOf(WATCH), "android")).toHaveLength(20);
  });

  test("has a pod that does not hide Apple's WatchConnectivity framework", () => {
    const { podspecPath } = autolinking("react-native-config", "ios").dependencies[WATCH].platforms
      .ios;
    expect(basename(podspecPath)).toBe("RNWatchConnectivity.podspec");
    expect(readFileSync(podspecPath, "utf8")).toMatch(/s\.name += "RNWatchConnectivity"/);
  });
});
