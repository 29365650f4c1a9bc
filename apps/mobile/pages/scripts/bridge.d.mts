export {};

declare global {
  /** The way from a page to the app. The WebView supplies it, and so does its iframe twin. */
  const ReactNativeWebView: { postMessage(message: string): void };
}
