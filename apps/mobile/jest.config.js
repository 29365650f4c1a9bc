/** Runs the app's native files under one phone's preset. */
const project = (platform) => {
  // Jest takes these two options only at the root.
  const { watchPlugins: _w, passWithNoTests: _p, ...preset } = require(
    `jest-expo/${platform}/jest-preset`,
  );
  return {
    ...preset,
    displayName: platform,
    testMatch: ["<rootDir>/test/native/**/*.test.{ts,tsx}"],
    resolver: "react-native-reanimated/jest/resolver",
    setupFiles: [...preset.setupFiles, "<rootDir>/test/native/support/setup.ts"],
    transformIgnorePatterns: [
      "/node_modules/(?!(.pnpm|react-native|@react-native|expo|@expo|@rn-primitives|@gorhom|uniwind|standard-navigation|@exodus|html-encoding-sniffer|shlex|yaml))",
      ...preset.transformIgnorePatterns.slice(1),
    ],
    moduleNameMapper: {
      "\\.(css|wasm|html)$": "<rootDir>/test/native/support/asset.ts",
      "^@/assets/(.*)$": "<rootDir>/assets/$1",
      "^@/(.*)$": "<rootDir>/src/$1",
      "^lucide-react-native/icons/(.*)$":
        "<rootDir>/../../node_modules/lucide-react-native/dist/cjs/icons/$1.js",
      ...preset.moduleNameMapper,
    },
  };
};

module.exports = { projects: ["ios", "android"].map(project), testTimeout: 120_000, maxWorkers: 2 };
