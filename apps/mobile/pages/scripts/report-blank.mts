/** Runs in a page, and tells the app if it shows no text. */
export function reportBlank(): void {
  if (document.body?.innerText.trim()) return;
  ReactNativeWebView.postMessage(JSON.stringify({ blank: true }));
}
