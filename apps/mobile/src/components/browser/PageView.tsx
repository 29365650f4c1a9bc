import { useImperativeHandle, useRef, useState } from "react";
import { WebView, type WebViewNavigation } from "react-native-webview";

import scripts from "@/generated/page-scripts.generated.json";
import { isWebAddress } from "@/lib/pages/address";
import { blankSchema, linkSchema, readMessage } from "@/lib/pages/messages";
import { httpFailure, UNREACHABLE, type PageViewProps } from "@/lib/pages/view";
import { notify } from "@/state/messages/notices";

// The library hands any address outside this list to another app, without asking the user.
const EVERY_ORIGIN = ["*"];
const EMPTY_PAGE = /^about:(?:blank|srcdoc)(?:#|$)/;
const NO_DOWNLOADS = "This browser shows pages, and does not download files";

/** Shows a site or a piece of HTML, with no access to files, other apps, camera or microphone. */
export function PageView(props: PageViewProps) {
  const { ref, title, source, background, onMessage, onStatus, onLink } = props;
  const view = useRef<WebView<object>>(null);
  const [uri, setUri] = useState("uri" in source ? source.uri : undefined);
  /** The error status of the page that is loading, and of the one that has loaded. */
  const httpError = useRef<{ loading?: number; loaded?: number }>({});

  useImperativeHandle(ref, () => ({
    ask: (request) =>
      view.current?.injectJavaScript(`(${scripts.answerRequest})(${JSON.stringify(request)});true`),
    history: uri
      ? {
          back: () => view.current?.goBack(),
          forward: () => view.current?.goForward(),
          reload: () => view.current?.reload(),
          open(next) {
            setUri(next);
            return next !== uri;
          },
        }
      : undefined,
  }));

  function mayLoad(request: WebViewNavigation): boolean {
    if (EMPTY_PAGE.test(request.url) || (uri && isWebAddress(request.url))) return true;
    // Only iOS says that a link was tapped. A frame or a redirect is dropped in silence.
    if (request.navigationType === "click") onLink?.(request.url);
    return false;
  }

  const fail = (failure: string) => onStatus({ progress: 1, failure });

  function receive(message: string): void {
    const link = uri ? undefined : readMessage(linkSchema, message)?.link;
    const status = httpError.current.loaded;
    if (link !== undefined) onLink?.(link);
    else if (status && readMessage(blankSchema, message)) fail(httpFailure(status));
    else onMessage(message);
  }

  /** A site's own error page is shown. Only a blank one needs the app's words. */
  function checkErrorPage(): void {
    const status = httpError.current.loading;
    httpError.current = { loaded: status };
    if (status) view.current?.injectJavaScript(`(${scripts.reportBlank})();true`);
  }

  function explainError(description: string): string {
    const { loading, loaded } = httpError.current;
    const status = loading ?? loaded;
    // Android reports a blank error page as a failed load.
    if (status && description.includes("ERR_HTTP_RESPONSE_CODE")) return httpFailure(status);
    return description && !description.startsWith("net::") ? description : UNREACHABLE;
  }

  const lost = () => fail("The system closed this page to free memory.");

  return (
    <WebView<object>
      ref={view}
      testID="page-view"
      aria-label={title}
      source={uri ? { uri } : source}
      style={{ backgroundColor: background }}
      originWhitelist={EVERY_ORIGIN}
      onShouldStartLoadWithRequest={mayLoad}
      onOpenWindow={(event) => onLink?.(event.nativeEvent.targetUrl)}
      injectedJavaScriptBeforeContentLoaded={uri && `(${scripts.noteShadowRoots})();true`}
      injectedJavaScript={uri ? undefined : `(${scripts.watchLinks})();true`}
      onMessage={(event) => receive(event.nativeEvent.data)}
      onLoadProgress={(event) => onStatus({ progress: event.nativeEvent.progress })}
      onNavigationStateChange={({ url, canGoBack, canGoForward }) => {
        if (uri) onStatus({ canGoBack, canGoForward, ...(isWebAddress(url) && { uri: url }) });
      }}
      onError={(event) => {
        // Keeps the library's own error view away.
        event.preventDefault();
        fail(explainError(event.nativeEvent.description));
      }}
      onHttpError={(event) => (httpError.current = { loading: event.nativeEvent.statusCode })}
      onLoad={checkErrorPage}
      renderLoading={() => <></>}
      onContentProcessDidTerminate={lost}
      onRenderProcessGone={lost}
      onFileDownload={() => notify(NO_DOWNLOADS)}
      lackPermissionToDownloadMessage={NO_DOWNLOADS}
      allowFileAccess={false}
      mediaCapturePermissionGrantType="deny"
      thirdPartyCookiesEnabled={false}
      allowsLinkPreview={false}
      allowsInlineMediaPlayback
      allowsBackForwardNavigationGestures={uri !== undefined}
    />
  );
}
