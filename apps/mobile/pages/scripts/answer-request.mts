import type { PageRequest } from "../../src/lib/pages/messages.ts";

/** Runs in a page, and sends the app its selected text or a copy of it. */
export async function answerRequest({ id, wants }: PageRequest): Promise<void> {
  function selectedText(page: Document): string {
    const focused = page.activeElement;
    if (focused?.tagName === "TEXTAREA" || focused?.matches("input[type=text]")) {
      const { value, selectionStart, selectionEnd } = focused as HTMLTextAreaElement;
      if (selectionEnd > selectionStart) return value.slice(selectionStart, selectionEnd);
    }
    const inner = (focused as HTMLIFrameElement | null)?.contentDocument;
    return (inner && selectedText(inner)) || String(page.getSelection() ?? "");
  }

  /** A page may not read the rules of another origin's sheet, but may be allowed to fetch it. */
  async function rulesOf(link: HTMLLinkElement): Promise<string | null> {
    try {
      return Array.from(link.sheet!.cssRules, (rule) => rule.cssText).join("\n");
    } catch {
      return fetch(link.href, { cache: "force-cache", signal: AbortSignal.timeout(2000) }).then(
        (response) => (response.ok ? response.text() : null),
        () => null,
      );
    }
  }

  /** The page as it stands, with its styles and without scripts, which would need the network. */
  async function snapshot(): Promise<string> {
    const SHEETS = "link[rel=stylesheet]";
    const copy = document.cloneNode(true) as Document;
    const links = Array.from(document.querySelectorAll<HTMLLinkElement>(SHEETS));
    const sheets = await Promise.all(links.map(rulesOf));
    copy.querySelectorAll<HTMLLinkElement>(SHEETS).forEach((link, index) => {
      const rules = sheets[index];
      if (rules === null) return;
      const style = copy.createElement("style");
      style.media = link.media;
      style.textContent = rules.replace(/<\/(?=style)/gi, "<\\/");
      link.replaceWith(style);
    });
    const unwanted = "script, noscript, base, meta[charset], meta[http-equiv]";
    copy.querySelectorAll(`${unwanted}, link:not([rel=stylesheet])`).forEach((tag) => tag.remove());
    const charset = copy.createElement("meta");
    charset.setAttribute("charset", "utf-8");
    copy.head.prepend(
      charset,
      Object.assign(copy.createElement("base"), { href: document.baseURI }),
    );
    return `<!doctype html>\n${copy.documentElement.outerHTML}\n`;
  }

  const text = wants === "selection" ? selectedText(document) : await snapshot();
  ReactNativeWebView.postMessage(JSON.stringify({ id, text, title: document.title }));
}
