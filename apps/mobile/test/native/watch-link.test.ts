import { NativeModules, DeviceEventEmitter, Platform } from "react-native";

import type { WatchLink, WatchMessage } from "@/lib/watch/messages";

// The library's own JavaScript runs here, over a stand-in for its native module.
jest.unmock("react-native-watch-connectivity");
const native = {
  getIsPaired: jest.fn(),
  getIsWatchAppInstalled: jest.fn(),
  sendMessage: jest.fn(),
  updateApplicationContext: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
if (Platform.OS === "ios") NativeModules.WatchConnectivity = native;
const link: WatchLink = require("@/lib/watch/link").watchLink;

const message: WatchMessage = { type: "output", scriptId: "a", payload: "hi" };

if (Platform.OS === "android") {
  test("Android has no link, and loads without the native module", () => {
    expect(link).toBeNull();
  });
} else {
  test.each([
    [false, false, "unpaired"],
    [true, false, "notInstalled"],
    [true, true, "ready"],
  ])("paired %s and installed %s is %s", async (paired, installed, status) => {
    native.getIsPaired.mockResolvedValue(paired);
    native.getIsWatchAppInstalled.mockResolvedValue(installed);
    expect(await link.status()).toBe(status);
  });

  test("a message is sent when the watch has replied, and fails when it is out of reach", async () => {
    native.sendMessage.mockResolvedValueOnce({}).mockRejectedValueOnce(new Error("7007"));
    await link.send(message);
    expect(native.sendMessage).toHaveBeenCalledWith(message);
    await expect(link.send(message)).rejects.toThrow("7007");
  });

  test("the watch is heard until the app stops listening", () => {
    const [onMessage, onChange] = [jest.fn(), jest.fn()];
    const stop = link.listen(onMessage, onChange);
    DeviceEventEmitter.emit("WatchReceiveMessage", message);
    DeviceEventEmitter.emit("WatchReachabilityChanged", { reachability: true });
    stop();
    DeviceEventEmitter.emit("WatchReceiveMessage", message);
    expect(onMessage.mock.calls).toEqual([[message]]);
    expect(onChange).toHaveBeenCalledTimes(1);
  });
}
