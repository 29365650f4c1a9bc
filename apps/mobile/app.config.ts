import type { ExpoConfig } from "expo/config";

const PAGE = "#191919";
const APP_ID = "org.rubyscriptlearning.app";
const CAMERA_REASON = "The Light in Settings uses the camera's torch. Nothing is recorded.";
const PHOTOS_REASON = "You can choose a photo as the app's background.";

const config: ExpoConfig = {
  name: "Ruby Script Learning",
  slug: "ruby-script-learning",
  version: "2.0.0",
  scheme: "rubyscriptlearning",
  orientation: "default",
  userInterfaceStyle: "dark",
  backgroundColor: PAGE,
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: APP_ID,
    // Signs the watch app and the share extension too.
    appleTeamId: process.env.APPLE_TEAM_ID,
    supportsTablet: true,
    infoPlist: { ITSAppUsesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: { backgroundColor: PAGE, foregroundImage: "./assets/mark.png" },
    // Libraries and the template declare these, and nothing in the app needs them.
    blockedPermissions: [
      "android.permission.ACCESS_WIFI_STATE",
      "android.permission.DOWNLOAD_WITHOUT_NOTIFICATION",
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.READ_MEDIA_VISUAL_USER_SELECTED",
      "android.permission.SYSTEM_ALERT_WINDOW",
    ],
    predictiveBackGestureEnabled: false,
  },
  web: { output: "single", favicon: "./assets/icon.png" },
  plugins: [
    // One bundle, so that the browser build needs no network after it has loaded.
    ["expo-router", { asyncRoutes: false, sitemap: false }],
    // R8 drops or renames classes that native code finds by name, as the PDF renderer does. Only a
    // release build on a phone would show which, so it stays off.
    ["expo-build-properties", { android: { enableMinifyInReleaseBuilds: false } }],
    "expo-font",
    "expo-system-ui",
    [
      "expo-sharing",
      {
        ios: {
          enabled: true,
          appGroupId: `group.${APP_ID}`,
          activationRule: {
            supportsText: true,
            supportsFileWithMaxCount: 100,
            supportsImageWithMaxCount: 100,
            supportsMovieWithMaxCount: 100,
          },
        },
        android: { enabled: true, singleShareMimeTypes: ["*/*"], multipleShareMimeTypes: ["*/*"] },
      },
    ],
    [
      "expo-media-library",
      {
        savePhotosPermission: "Saves the QR code of a script as a picture.",
        granularPermissions: [],
      },
    ],
    [
      "expo-audio",
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    "@config-plugins/react-native-blob-util",
    "@config-plugins/react-native-pdf",
    // The camera is opened only for its torch.
    [
      "expo-camera",
      {
        cameraPermission: CAMERA_REASON,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      "expo-image-picker",
      {
        cameraPermission: CAMERA_REASON,
        microphonePermission: false,
        photosPermission: PHOTOS_REASON,
      },
    ],
    "./plugins/with-torch-only",
    "./plugins/with-http-pages",
    "@bacons/apple-targets",
    ["expo-splash-screen", { backgroundColor: PAGE, image: "./assets/mark.png", imageWidth: 200 }],
  ],
  experiments: { typedRoutes: true, reactCompiler: true, baseUrl: process.env.WEB_BASE_PATH },
};

export default config;
