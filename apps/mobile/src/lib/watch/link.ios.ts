import {
  getIsPaired,
  getIsWatchAppInstalled,
  sendMessage,
  updateApplicationContext,
  watchEvents,
} from "react-native-watch-connectivity";

import type { WatchLink } from "./messages";

export const watchLink: WatchLink | null = {
  async status() {
    if (!(await getIsPaired())) return "unpaired";
    return (await getIsWatchAppInstalled()) ? "ready" : "notInstalled";
  },
  // The library always asks for a reply, so the watch answers each message with an empty one.
  send: (message) =>
    new Promise((resolve, reject) => sendMessage(message, () => resolve(), reject)),
  leave: updateApplicationContext,
  listen(onMessage, onChange) {
    const removers = [
      // First, because the library hands over the messages that it has kept to its first listener.
      watchEvents.on("message", (message) => onMessage(message)),
      watchEvents.on("reachability", onChange),
      watchEvents.on("paired", onChange),
      watchEvents.on("installed", onChange),
    ];
    return () => removers.forEach((remove) => remove());
  },
};
