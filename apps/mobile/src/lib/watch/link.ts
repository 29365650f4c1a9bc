import type { WatchLink } from "./messages";

/** Only an iPhone pairs with an Apple Watch. */
export const watchLink: WatchLink | null = null;
