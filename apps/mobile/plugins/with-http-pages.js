const { AndroidConfig, withAndroidManifest, withInfoPlist } = require("expo/config-plugins");

/** Both systems refuse plain http by default, and the Browser must open such pages. */
module.exports = function withHttpPages(config) {
  config = withInfoPlist(config, (ios) => {
    ios.modResults.NSAppTransportSecurity = {
      ...ios.modResults.NSAppTransportSecurity,
      NSAllowsArbitraryLoadsInWebContent: true,
    };
    return ios;
  });
  return withAndroidManifest(config, (android) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(android.modResults);
    application.$["android:usesCleartextTraffic"] = "true";
    return android;
  });
};
