// For the browser build. On a phone, the WebView loads a site by itself.
import { pageEncoding } from "@/lib/files/encodings";

import { MAX_PAGE_BYTES } from "./messages";
import { httpFailure } from "./view";

type FetchedPage = {
  /** After redirects. */
  uri: string;
  /** Null where the site answers but may not be read as text. */
  html: string | null;
  /** Set for an error that came without a page to explain it. */
  failure?: string;
};

/** Null once the body passes the limit. */
async function readBody(response: Response): Promise<Uint8Array | null> {
  const reader = response.body?.getReader();
  const chunks: BlobPart[] = [];
  let size = 0;
  for (let chunk = await reader?.read(); chunk?.value; chunk = await reader?.read()) {
    size += chunk.value.length;
    if (size > MAX_PAGE_BYTES) return reader!.cancel().then(() => null);
    chunks.push(chunk.value);
  }
  return new Uint8Array(await new Blob(chunks).arrayBuffer());
}

function preformatted(text: string): string {
  return Object.assign(document.createElement("pre"), { textContent: text }).outerHTML;
}

async function readHtml(response: Response): Promise<string | null> {
  const type = response.headers.get("content-type") ?? "text/html";
  const bytes = /^text\/|html|json/i.test(type) ? await readBody(response) : null;
  if (!bytes) return null;
  const isHtml = /html/i.test(type);
  const charset = /charset="?([\w-]+)/i.exec(type)?.[1] ?? (isHtml ? undefined : "utf-8");
  const text = new TextDecoder(pageEncoding(bytes, charset)).decode(bytes);
  return isHtml ? text : preformatted(text);
}

const hasText = (html: string) =>
  new DOMParser().parseFromString(html, "text/html").body.textContent.trim() !== "";

/** Rejects if the site does not answer. */
export async function fetchPage(uri: string, signal: AbortSignal): Promise<FetchedPage> {
  const options = { signal, credentials: "omit", referrerPolicy: "no-referrer" } as const;
  try {
    const response = await fetch(uri, options);
    const html = await readHtml(response);
    const isUnexplained = !response.ok && !hasText(html ?? "");
    return {
      uri: response.redirected ? response.url : uri,
      html,
      failure: isUnexplained ? httpFailure(response.status) : undefined,
    };
  } catch {
    // A browser reports a refusal and a dead address alike. Only the first answers this.
    await fetch(uri, { ...options, mode: "no-cors", method: "HEAD" });
    return { uri, html: null };
  }
}
