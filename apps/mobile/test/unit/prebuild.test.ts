import { execFileSync } from "node:child_process";
import {
  cpSync,
  existsSync,
  globSync,
  mkdirSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from "node:fs";
import { createRequire } from "node:module";
import { join } from "node:path";

import { afterAll, beforeAll, describe, expect, test } from "vitest";

import { appFolder, autolinking, runExpoTool } from "./support/autolinking";

const require = createRequire(import.meta.url);
const { AndroidConfig } = require("expo/config-plugins");
const { parse: parsePlist } = require("@expo/plist").default;
const { XcodeProject } = require("@bacons/xcode");

const INPUTS = ["app.config.ts", "package.json", "assets", "plugins", "targets"];

// Inside the app's folder, so that the copy finds the installed packages. Git ignores it.
mkdirSync(join(appFolder, ".cache"), { recursive: true });
const copy = mkdtempSync(join(appFolder, ".cache/prebuild-"));
const read = (path: string) => readFileSync(join(copy, path), "utf8");

beforeAll(() => {
  for (const input of INPUTS)
    cpSync(join(appFolder, input), join(copy, input), { recursive: true });
  runExpoTool(copy, "expo/bin/cli", "prebuild", "--no-install");
}, 180_000);
afterAll(() => rmSync(copy, { recursive: true }));

describe("iOS", () => {
  const info = () => parsePlist(read("ios/RubyScriptLearning/Info.plist"));

  test("turns both ways", () => {
    expect(info().UISupportedInterfaceOrientations).toEqual(
      expect.arrayContaining(
        ["Portrait", "LandscapeLeft", "LandscapeRight"].map(
          (way) => `UIInterfaceOrientation${way}`,
        ),
      ),
    );
  });

  test("gives a reason for exactly what it uses, and runs nothing in the background", () => {
    const reasons = Object.keys(info()).filter((key) => key.endsWith("UsageDescription"));
    expect(reasons.sort()).toEqual([
      "NSCameraUsageDescription",
      // The development client's. Its build phase takes it out of a release.
      "NSLocalNetworkUsageDescription",
      "NSPhotoLibraryAddUsageDescription",
      "NSPhotoLibraryUsageDescription",
    ]);
    expect(reasons.filter((key) => info()[key].includes("$(PRODUCT_NAME)"))).toEqual([]);
    expect(info().UIBackgroundModes ?? []).toEqual([]);
  });

  test("allows plain http in pages only", () => {
    expect(info().NSAppTransportSecurity).toMatchObject({
      NSAllowsArbitraryLoads: false,
      NSAllowsArbitraryLoadsInWebContent: true,
    });
  });

  test("takes no updates or notifications from a server", () => {
    const updates = parsePlist(read("ios/RubyScriptLearning/Supporting/Expo.plist"));
    expect(updates.EXUpdatesEnabled).toBe(false);
    expect(updates.EXUpdatesURL).toBeUndefined();
    const entitlements = parsePlist(read("ios/RubyScriptLearning/RubyScriptLearning.entitlements"));
    expect(Object.keys(entitlements)).toEqual(["com.apple.security.application-groups"]);
  });

  test("embeds a watch app that names it as its companion", () => {
    const project = XcodeProject.open(
      join(copy, "ios/RubyScriptLearning.xcodeproj/project.pbxproj"),
    );
    const target = (name: string) =>
      project.rootObject.props.targets.find((each: Named) => each.props.name === name);
    const settingsOf = (name: string) => target(name).getDefaultConfiguration().props.buildSettings;
    const phone = settingsOf("RubyScriptLearning");
    expect(settingsOf("RubyWatch")).toMatchObject({
      SDKROOT: "watchos",
      PRODUCT_BUNDLE_IDENTIFIER: `${phone.PRODUCT_BUNDLE_IDENTIFIER}.watchkitapp`,
      INFOPLIST_KEY_WKCompanionAppBundleIdentifier: phone.PRODUCT_BUNDLE_IDENTIFIER,
      MARKETING_VERSION: phone.MARKETING_VERSION,
    });
    expect(target("RubyWatch").props.fileSystemSynchronizedGroups[0].props.path).toBe("watch");
    const phases = target("RubyScriptLearning").props.buildPhases;
    expect(phases.map((phase: Named) => phase.props.name)).toContain("Embed Watch Content");
  });

  test("the watch app's Swift parses", () => {
    const files = globSync("targets/watch/*.swift", { cwd: copy });
    expect(files).toContain("targets/watch/RubyWatchApp.swift");
    const broken = join(copy, "broken.swift");
    writeFileSync(broken, read(files[0]).replace("{", ""));
    // V8's optimising compiler runs out of memory on this grammar.
    const faulty = execFileSync(
      process.execPath,
      ["--liftoff-only", join(import.meta.dirname, "support/faulty-swift.mts"), ...files, broken],
      { cwd: copy, encoding: "utf8" },
    );
    expect(faulty.trim().split("\n")).toEqual([broken]);
  }, 60_000);
});

type Named = { props: { name?: string } };
type Element = { $: Record<string, string> };

describe("Android", () => {
  const MANIFEST = "src/main/AndroidManifest.xml";
  const manifestIn = async (folder: string) =>
    (await AndroidConfig.Manifest.readAndroidManifestAsync(join(folder, MANIFEST))).manifest;
  const ownManifest = () => manifestIn(join(copy, "android/app"));
  const namesOf = (elements: Element[]) => elements.map(({ $ }) => $["android:name"]);

  test("turns both ways without restarting, and installs without a camera", async () => {
    const manifest = await ownManifest();
    const [{ $: activity }] = manifest.application[0].activity;
    expect(activity["android:screenOrientation"]).toBe("unspecified");
    expect(activity["android:configChanges"]).toContain("orientation");
    expect(manifest["uses-feature"]).toContainEqual({
      $: { "android:name": "android.hardware.camera", "android:required": "false" },
    });
  });

  test("holds exactly the permissions that it uses, once its libraries' are merged in", async () => {
    type Linked = { sourceDir: string };
    const expo: { projects?: Linked[] }[] = autolinking("resolve", "android").modules;
    const others: { platforms: { android: Linked | null } }[] = Object.values(
      autolinking("react-native-config", "android").dependencies,
    );
    const libraries = [
      ...expo.flatMap((m) => m.projects),
      ...others.map((m) => m.platforms.android),
    ]
      .flatMap((linked) => linked?.sourceDir ?? [])
      .filter((folder) => existsSync(join(folder, MANIFEST)));
    expect(libraries.join()).toMatch(/expo-camera.*netinfo/);

    const manifests = await Promise.all([ownManifest(), ...libraries.map(manifestIn)]);
    const declared: Element[] = manifests.flatMap((manifest) => manifest["uses-permission"] ?? []);
    const blocked = namesOf(declared.filter(({ $ }) => $["tools:node"] === "remove"));
    const held = new Set(namesOf(declared).filter((name) => !blocked.includes(name)));
    expect([...held].map((name) => name.replace("android.permission.", "")).sort()).toEqual([
      "ACCESS_NETWORK_STATE", // the Browser's "No connection"
      "CAMERA", // the Light
      "INTERNET", // the Browser
      "MODIFY_AUDIO_SETTINGS", // the audio player
      "VIBRATE", // haptics
      "WAKE_LOCK", // the audio and video players
      "WRITE_EXTERNAL_STORAGE", // saving a QR code, up to Android 12
    ]);
  }, 60_000);

  test("opens http pages, and gives no page the camera or a download", async () => {
    expect((await ownManifest()).application[0].$["android:usesCleartextTraffic"]).toBe("true");
    const webView = (file: string) =>
      readFileSync(
        require.resolve(
          `react-native-webview/android/src/main/java/com/reactnativecommunity/webview/${file}`,
        ),
        "utf8",
      );
    expect(webView("RNCWebChromeClient.java")).toMatch(
      /onPermissionRequest[^}]*request\.deny\(\);\s*}/,
    );
    expect(webView("RNCWebViewManagerImpl.kt")).not.toContain("downloadFile(");
  });

  test("keeps every class in a release build", () => {
    expect(read("android/gradle.properties").match(/^android\.enableMinify.*/gm)).toEqual([
      "android.enableMinifyInReleaseBuilds=false",
    ]);
  });

  test("reads the file of a text/plain share, from patched source", () => {
    const parsers = globSync(
      join(appFolder, "../../node_modules/expo-sharing/android/**/*DataParser.kt"),
    );
    expect(parsers).toHaveLength(2);
    for (const parser of parsers) {
      expect(readFileSync(parser, "utf8")).toContain(
        '"text/plain" && !intent.hasExtra(Intent.EXTRA_STREAM)',
      );
    }
    // Otherwise Gradle takes the library's prebuilt archive, which lacks the patch.
    expect(autolinking("resolve", "android").configuration.buildFromSource).toContain(
      "expo-sharing",
    );
  });

  test("takes no updates from a server, and leaves out Google's scanners", async () => {
    expect((await ownManifest()).application[0]["meta-data"]).toContainEqual({
      $: { "android:name": "expo.modules.updates.ENABLED", "android:value": "false" },
    });
    expect(read("android/app/build.gradle")).not.toMatch(/google-services|firebase/);
    const properties = read("android/gradle.properties");
    expect(properties).toContain("expo.camera.barcode-scanner-enabled=false");
    expect(properties).toContain("expo.camera.document-scanner-enabled=false");
    expect(autolinking("resolve", "android").configuration.buildFromSource).toContain(
      "expo-camera",
    );
  }, 60_000);
});
