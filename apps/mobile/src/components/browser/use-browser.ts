import { useRef, useState } from "react";

import { isWebAddress, ONLY_WEB } from "@/lib/pages/address";
import {
  goTo,
  movedTo,
  step,
  historyFrom,
  withoutForward,
  type Place,
  type BrowserHistory,
} from "@/lib/pages/history";
import type { PageHandle, PageStatus } from "@/lib/pages/view";
import { notify } from "@/state/messages/notices";

const LOADING: PageStatus = { progress: 0 };

/** Where the Browser is and how it moves: through the view's history first, then its own. */
export function useBrowser(first: Place) {
  const view = useRef<PageHandle>(null);
  const [history, setHistory] = useState(historyFrom(first));
  const [status, setStatus] = useState(LOADING);
  const place = history.places[history.index];
  const usableViewHistory = () => (status.failure ? undefined : view.current?.history);

  function load(next: BrowserHistory): void {
    if (next === history) return;
    setHistory(next);
    setStatus(LOADING);
  }

  function reload(): void {
    const viewHistory = usableViewHistory();
    if (viewHistory) viewHistory.reload();
    else load(step(history, 0));
  }

  function open(uri: string): void {
    if (!isWebAddress(uri)) notify(ONLY_WEB, "error");
    else if (place.kind === "site" && place.uri === uri) reload();
    else if (usableViewHistory()?.open(uri)) setHistory(movedTo(withoutForward(history), uri));
    else load(goTo(history, { kind: "site", uri }));
  }

  function back(): void {
    const viewHistory = view.current?.history;
    if (!status.canGoBack || !viewHistory) return load(step(history, -1));
    setStatus({ ...status, failure: undefined });
    viewHistory.back();
  }

  function forward(): void {
    const viewHistory = usableViewHistory();
    if (status.canGoForward && viewHistory) viewHistory.forward();
    else load(step(history, 1));
  }

  function onStatus(change: Partial<PageStatus>): void {
    const { uri } = change;
    setStatus((old) => ({ ...old, ...change }));
    if (uri) setHistory((old) => (old.visit === history.visit ? movedTo(old, uri) : old));
  }

  return {
    view,
    browser: {
      place,
      visit: history.visit,
      status,
      canGoBack: Boolean(status.canGoBack) || history.index > 0,
      canGoForward: Boolean(status.canGoForward) || history.index < history.places.length - 1,
      open,
      back,
      forward,
      reload,
      home: () => load(goTo(history, { kind: "start" })),
      onStatus,
    },
  };
}

export type BrowserState = ReturnType<typeof useBrowser>["browser"];
