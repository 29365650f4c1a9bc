import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from "react";

import { fetchPage } from "@/lib/pages/fetch-page.web";
import { frameDocument } from "@/lib/pages/frame-document";
import { linkSchema, readMessage } from "@/lib/pages/messages";
import { UNREACHABLE, type PageViewProps } from "@/lib/pages/view";

// Without allow-same-origin a page has no origin, even if it navigates to the app's own address.
const SANDBOX = "allow-scripts allow-forms";

export function PageView(props: PageViewProps) {
  const { ref, title, source, background, onMessage, onStatus, onLink } = props;
  const frame = useRef<HTMLIFrameElement>(null);
  const loaded = useRef<string>(undefined);
  const [uri] = useState("uri" in source ? source.uri : undefined);
  const [site, setSite] = useState<{ uri: string; html: string | null }>();
  const html = "html" in source ? source.html : site?.html;
  const srcDoc = typeof html === "string" ? frameDocument(html, site?.uri) : undefined;

  useImperativeHandle(ref, () => ({
    ask: (request) => frame.current?.contentWindow?.postMessage(request, "*"),
  }));

  const report = useEffectEvent(onStatus);
  useEffect(() => {
    if (!uri) return;
    const stop = new AbortController();
    fetchPage(uri, stop.signal).then(
      (page) => {
        if (stop.signal.aborted) return;
        setSite(page);
        const { html: fetched, ...status } = page;
        report({ ...status, progress: 0.7, unreadable: fetched === null });
      },
      () => stop.signal.aborted || report({ progress: 1, failure: UNREACHABLE }),
    );
    return () => stop.abort();
  }, [uri]);

  const receive = useEffectEvent(({ source: sender, data }: MessageEvent) => {
    if (!sender || sender !== frame.current?.contentWindow) return;
    const link = readMessage(linkSchema, data)?.link;
    if (link === undefined) return onMessage(data);
    // The app fetches a link itself, so it follows one only just after a tap in the page.
    if (document.activeElement === frame.current && navigator.userActivation.isActive)
      onLink?.(link);
  });
  useEffect(() => {
    const listen = (event: MessageEvent) => receive(event);
    window.addEventListener("message", listen);
    return () => window.removeEventListener("message", listen);
  }, []);

  function onLoad(): void {
    // A second load means that the page took itself elsewhere, out of the script's reach.
    onStatus({ progress: 1, unreadable: srcDoc === undefined || loaded.current === srcDoc });
    loaded.current = srcDoc;
  }

  if (html === undefined) return null;
  return (
    <iframe
      // New HTML in the same frame would add to the tab's history, and Back would undo it.
      key={srcDoc}
      ref={frame}
      title={title}
      sandbox={SANDBOX}
      referrerPolicy="no-referrer"
      src={html === null ? site?.uri : undefined}
      srcDoc={srcDoc}
      onLoad={onLoad}
      style={{ flex: 1, minHeight: 0, border: 0, background, colorScheme: "light" }}
    />
  );
}
