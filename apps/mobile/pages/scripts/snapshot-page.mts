import { createEmbedder } from "./embed-resources.mts";
import { fallbackStyle } from "./fallback-style.mts";
import { shadowRootOf } from "./shadow-roots.mts";

/** Runs in a page. The page as it stands, as one file with its styles and pictures and no scripts. */
export async function snapshotPage(): Promise<string> {
  const LEFT_OUT = `script, noscript, template, base, meta[charset], meta[http-equiv],
    picture > source, link:not([rel~=stylesheet]), link[rel~=alternate], link[disabled]`;
  const { embedFile, embedSheet, embedCss, readRules, missed } = createEmbedder();
  // Nothing in this document loads or runs.
  const page = document.implementation.createHTMLDocument();
  const copies = new Map<Element, Element>();
  const embedding: Promise<unknown>[] = [];

  function createStyle(css: string, media: string): Element {
    const textContent = css.replace(/<\/(?=style)/gi, "<\\/");
    return Object.assign(page.createElement("style"), { textContent }, media && { media });
  }

  /** The source of a `<style>`, unless a script has changed its rules since. */
  function cssOf({ sheet, textContent }: HTMLStyleElement): string {
    const asWritten = new CSSStyleSheet();
    asWritten.replaceSync(textContent);
    const current = readRules(sheet) ?? "";
    const withoutImports = current.replace(/^@import.*\n?/gm, "");
    return withoutImports === readRules(asWritten) ? textContent : current;
  }

  async function copySheet(owner: HTMLLinkElement | HTMLStyleElement, copy: Element) {
    readRules(owner.sheet);
    const css = await ("href" in owner ? embedSheet(owner.href) : embedCss(cssOf(owner)));
    if (owner.sheet?.disabled) copy.remove();
    else if (css !== undefined) copy.replaceWith(createStyle(css, owner.media));
  }

  async function copyAdoptedSheets(root: DocumentOrShadowRoot, parent: ParentNode) {
    for (const sheet of root.adoptedStyleSheets) {
      parent.append(createStyle(await embedCss(readRules(sheet) ?? ""), sheet.media.mediaText));
    }
  }

  async function copyPicture(picture: HTMLImageElement, copy: Element) {
    copy.removeAttribute("srcset");
    copy.setAttribute("src", await embedFile(picture.currentSrc || picture.src));
  }

  function copyShadowRoot(root: ShadowRoot): Element {
    const template = page.createElement("template");
    template.setAttribute("shadowrootmode", "open");
    copyChildren(root, template.content);
    embedding.push(copyAdoptedSheets(root, template.content));
    return template;
  }

  function copyChildren(from: ParentNode, to: ParentNode): void {
    for (const child of from.childNodes) {
      if (!(child instanceof Element)) to.append(page.importNode(child));
      else if (!child.matches(LEFT_OUT)) to.append(copyElement(child));
    }
  }

  function copyElement(element: Element): Element {
    const copy = page.importNode(element);
    copies.set(element, copy);
    const shadowRoot = shadowRootOf(element);
    if (shadowRoot) copy.append(copyShadowRoot(shadowRoot));
    copyChildren(element, copy);

    if (element instanceof HTMLTextAreaElement) copy.textContent = element.value;
    if (element instanceof HTMLImageElement) embedding.push(copyPicture(element, copy));
    if (element instanceof HTMLLinkElement || element instanceof HTMLStyleElement) {
      embedding.push(copySheet(element, copy));
    }
    const style = element.getAttribute("style");
    if (style?.includes("url(")) {
      embedding.push(embedCss(style).then((css) => copy.setAttribute("style", css)));
    }
    return copy;
  }

  function addFallbackStyle(copy: Element, element: Element): void {
    const declarations = fallbackStyle(element, missed);
    if (declarations.length === 0) return;
    copy.setAttribute("style", [copy.getAttribute("style") ?? [], declarations].flat().join(";"));
  }

  const html = copyElement(document.documentElement);
  await Promise.all([...embedding, copyAdoptedSheets(document, html)]);
  if (missed.sheets.size + missed.files.size > 0) copies.forEach(addFallbackStyle);

  const charset = page.createElement("meta");
  charset.setAttribute("charset", "utf-8");
  const base = Object.assign(page.createElement("base"), { href: document.baseURI });
  (html.querySelector("head") ?? html).prepend(charset, base);
  return `<!doctype html>\n${html.outerHTML}\n`;
}
