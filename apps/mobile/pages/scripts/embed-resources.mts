/** Runs in a page, and turns the addresses of its style sheets, pictures and fonts into data URLs. */
export function createEmbedder() {
  // Within the time that the app waits for an answer.
  const signal = AbortSignal.timeout(3000);
  /** Characters of data URLs that may still be added. Fonts cannot crowd out pictures. */
  const room = { font: 1_000_000, picture: 4_000_000 };
  const downloads = new Map<string, Promise<Blob | undefined>>();
  const loadedSheets = new Map<string, string>();
  /** The addresses that the copy still needs the network for. */
  const missed = { sheets: new Set<string>(), files: new Set<string>() };

  function download(address: string, priority: RequestPriority): Promise<Blob | undefined> {
    const started =
      downloads.get(address) ??
      fetch(address, { cache: "force-cache", priority, signal })
        .then((response) => (response.ok ? response.blob() : undefined))
        .catch(() => undefined);
    downloads.set(address, started);
    return started;
  }

  /** In lines that are short enough for the editor. An address ignores line breaks. */
  async function dataUrl(blob: Blob): Promise<string> {
    const reader = new FileReader();
    reader.readAsDataURL(blob);
    await new Promise((resolve) => reader.addEventListener("loadend", resolve));
    return String(reader.result).replace(/.{900}/g, "$&\n");
  }

  const cssUrl = (address: string) => `url("${address.replace(/["\\\n]/g, "\\$&")}")`;

  async function embedFile(address: string): Promise<string> {
    if (!/^(?:https?|blob):/.test(address)) return address;
    const { pathname, hash } = new URL(address);
    const kind = /\.(?:woff2?|[ot]tf|eot)$/i.test(pathname) ? "font" : "picture";
    const blob = await download(address, "low");
    const embedded = blob && blob.size < room[kind] && (await dataUrl(blob));
    if (!embedded || embedded.length > room[kind]) {
      missed.files.add(address);
      return address;
    }
    room[kind] -= embedded.length;
    return embedded + hash;
  }

  /** A sheet's rules as the browser holds them. A page may not read those of another origin. */
  function readRules(sheet: CSSStyleSheet | null): string | undefined {
    try {
      const rules = Array.from(sheet!.cssRules);
      for (const rule of rules) if (rule instanceof CSSImportRule) readRules(rule.styleSheet);
      const css = rules.map((rule) => rule.cssText).join("\n");
      if (sheet?.href) loadedSheets.set(sheet.href, css);
      return css;
    } catch {
      return undefined;
    }
  }

  /** The source comes first, since a browser's rules lose shorthands that use `var()`. */
  async function embedSheet(address: string, importers: string[] = []) {
    if (importers.includes(address)) return "";
    const css = (await (await download(address, "high"))?.text()) ?? loadedSheets.get(address);
    if (css !== undefined) return embedCss(css, address, [...importers, address]);
    missed.sheets.add(address);
    return undefined;
  }

  async function embedImport(address: string, importers: string[]): Promise<string> {
    const css = await embedSheet(address, importers);
    if (css === undefined) return address;
    return dataUrl(new Blob([css], { type: "text/css;charset=utf-8" }));
  }

  const STRING = String.raw`"[^"\\\n]*(?:\\[^][^"\\\n]*)*"|'[^'\\\n]*(?:\\[^][^'\\\n]*)*'`;
  const URL_TOKEN = String.raw`url\(\s*(?:${STRING}|[^)\s]*)\s*\)`;
  // Comments and strings are matched too, so that nothing inside them is taken for an address.
  const TOKEN = new RegExp(
    String.raw`(/\*[^]*?\*/|(?:@import\s*)?(?:${URL_TOKEN}|${STRING})|:defined\b)`,
    "i",
  );

  async function embedToken(token: string, base: string, importers: string[]): Promise<string> {
    // Without its script no component is defined, and many pages hide those that are not.
    if (token === ":defined") return ":is(*)";
    const isImport = token.startsWith("@");
    if (!isImport && !/^url/i.test(token)) return token;
    const written = token.replace(/^(?:@import\s*)?(?:url\(\s*)?["']?|["']?\s*\)$|["']$/gi, "");
    if (/^(?:#|data:|$)/i.test(written)) return token;
    const address = new URL(written, base).href;
    if (isImport) return `@import ${cssUrl(await embedImport(address, importers))}`;
    return cssUrl(await embedFile(address));
  }

  async function embedCss(css: string, base = document.baseURI, importers: string[] = []) {
    const pieces = css.split(TOKEN).map((piece, at) => {
      const isToken = at % 2 === 1;
      // A token with a malformed address stays as it is.
      if (isToken) return embedToken(piece, base, importers).catch(() => piece);
      // A minified sheet gets a line for each rule.
      return piece.replace(/(?<!\\)\}(?!\s)/g, "}\n");
    });
    return (await Promise.all(pieces)).join("");
  }

  return { embedFile, embedSheet, embedCss, readRules, missed };
}
