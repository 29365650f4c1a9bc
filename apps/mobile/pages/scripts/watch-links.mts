/** Runs in a page that has no address of its own, and hands its links and searches to the app. */
export function watchLinks(): void {
  const withoutFragment = (address: string) => address.split("#")[0];
  const follow = (link: string) => ReactNativeWebView.postMessage(JSON.stringify({ link }));

  function scrollTo(fragment: string): void {
    const name = decodeURIComponent(fragment);
    const target = document.getElementById(name) ?? document.getElementsByName(name)[0];
    (name ? target : document.documentElement)?.scrollIntoView();
  }

  addEventListener("click", (event) => {
    // The event's own target stops at a shadow root.
    const anchor = event.composedPath().find((target) => target instanceof HTMLAnchorElement);
    if (!anchor?.hasAttribute("href") || event.defaultPrevented) return;
    event.preventDefault();
    const [address, fragment] = anchor.href.split("#");
    const isHere = address === "" || address === withoutFragment(document.baseURI);
    if (isHere && fragment !== undefined) scrollTo(fragment);
    else if (event.isTrusted) follow(anchor.href);
  });

  addEventListener("submit", (event) => {
    const form = event.target as HTMLFormElement;
    if (form.method !== "get" || event.defaultPrevented) return;
    event.preventDefault();
    const query = new URLSearchParams(Array.from(new FormData(form)) as string[][]);
    follow(
      `${(form.getAttribute("action") ? form.action : document.baseURI).split(/[?#]/)[0]}?${query}`,
    );
  });
}
