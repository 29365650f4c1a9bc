import "react-native-gesture-handler/jestSetup";

// MMKV swaps in its own in-memory store under Jest, but still imports Nitro.
jest.mock("react-native-nitro-modules", () => ({ NitroModules: {} }));
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock("@gorhom/bottom-sheet", () => ({
  __esModule: true,
  ...require("@gorhom/bottom-sheet/mock"),
}));
jest.mock("uniwind", () => ({
  useCSSVariable: () => "#808080",
  ScopedVariables: ({ children }: { children: unknown }) => children,
  Uniwind: { setTheme: jest.fn(), updateCSSVariables: jest.fn() },
}));
jest.mock("react-native-webview", () => require("./web-view"));
jest.mock("expo-media-library", () => ({
  requestPermissionsAsync: jest.fn(),
  Asset: { create: jest.fn() },
}));
jest.mock("expo-sharing", () => ({
  shareAsync: jest.fn(),
  getSharedPayloads: jest.fn(() => []),
  getResolvedSharedPayloadsAsync: jest.fn(),
  clearSharedPayloads: jest.fn(),
}));
jest.mock("expo-mail-composer", () => ({ isAvailableAsync: jest.fn(), composeAsync: jest.fn() }));
jest.mock("react-native-pdf", () => ({ __esModule: true, default: jest.fn(() => null) }));
jest.mock("expo-audio", () => ({
  setAudioModeAsync: jest.fn(),
  useAudioPlayer: jest.fn(),
  useAudioPlayerStatus: jest.fn(),
}));
jest.mock("expo-video", () => ({ useVideoPlayer: jest.fn(), VideoView: () => null }));
jest.mock("react-native-watch-connectivity", () => require("./watch-connectivity"));
// Only netinfo's native side is replaced, so that a test can see whether its own code calls out.
jest.mock("@react-native-community/netinfo/lib/commonjs/internal/nativeModule", () => ({
  getCurrentState: async () => ({ type: "wifi", isConnected: true }),
  configure: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
}));
