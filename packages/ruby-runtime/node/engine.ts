export const ENGINES = ["chromium", "webkit"] as const;
export type EngineName = (typeof ENGINES)[number];

export type EngineOptions = {
  /**
   * Called with each string that the page gives to `ReactNativeWebView.postMessage`. `pageMs` is
   * the time since the last `post` arrived there, so it leaves out the driver's own delays.
   */
  onMessage(text: string, pageMs: number): void;
  onLost(): void;
  /** An IANA name. The default is this machine's zone. */
  timeZone?: string;
  /** Keeps Ruby on the engine's baseline compiler. Short scripts end before optimising it pays. */
  baselineOnly?: boolean;
};

/** A browser page that behaves as react-native-webview does towards the sandbox. */
export interface Engine {
  /** Resolves when the page has loaded and has the bridge. */
  open(url: string): Promise<void>;
  post(text: string): void;
  close(): Promise<void>;
}

export const environmentWith = (timeZone?: string) => ({
  ...process.env,
  ...(timeZone && { TZ: timeZone }),
});
