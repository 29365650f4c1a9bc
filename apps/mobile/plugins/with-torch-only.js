const { AndroidConfig, withAndroidManifest, withGradleProperties } = require("expo/config-plugins");

/** What expo-camera's own plugin cannot say: on Android the camera serves only as a light. */
module.exports = function withTorchOnly(config) {
  // Leaves out Google's ML Kit. Gradle reads this only because package.json has expo-camera built
  // from source.
  config = withGradleProperties(config, (gradle) => {
    gradle.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradle.modResults,
      "expo.camera.document-scanner-enabled",
      "false",
    );
    return gradle;
  });

  // The permission alone would keep the app off devices that have no camera.
  return withAndroidManifest(config, (android) => {
    const { manifest } = android.modResults;
    const optional = ["android.hardware.camera", "android.hardware.camera.autofocus"];
    manifest["uses-feature"] = [
      ...(manifest["uses-feature"] ?? []).filter(({ $ }) => !optional.includes($["android:name"])),
      ...optional.map((name) => ({ $: { "android:name": name, "android:required": "false" } })),
    ];
    return android;
  });
};
