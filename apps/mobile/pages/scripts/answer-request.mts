import type { PageRequest } from "../../src/lib/pages/messages.ts";
import { shadowRootOf } from "./shadow-roots.mts";
import { snapshotPage } from "./snapshot-page.mts";

/** Runs in a page, and sends the app its selected text or a copy of it. */
export async function answerRequest({ id, wants }: PageRequest): Promise<void> {
  function focusedIn({ activeElement }: DocumentOrShadowRoot): Element | null {
    const shadowRoot = activeElement && shadowRootOf(activeElement);
    return (shadowRoot && focusedIn(shadowRoot)) ?? activeElement;
  }

  function selectedText(page: Document): string {
    const focused = focusedIn(page);
    if (focused?.tagName === "TEXTAREA" || focused?.matches("input[type=text]")) {
      const { value, selectionStart, selectionEnd } = focused as HTMLTextAreaElement;
      if (selectionEnd > selectionStart) return value.slice(selectionStart, selectionEnd);
    }
    const inner = (focused as HTMLIFrameElement | null)?.contentDocument;
    return (inner && selectedText(inner)) || String(page.getSelection() ?? "");
  }

  const text = wants === "selection" ? selectedText(document) : await snapshotPage();
  const title = document.title || document.querySelector("h1, h2")?.textContent || "";
  ReactNativeWebView.postMessage(JSON.stringify({ id, text, title }));
}
