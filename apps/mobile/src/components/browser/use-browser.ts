import { useRef, useState } from "react";

import { isWebAddress, ONLY_WEB } from "@/lib/pages/address";
import {
  goTo,
  movedTo,
  step,
  trailFrom,
  withoutForward,
  type Place,
  type Trail,
} from "@/lib/pages/trail";
import type { PageHandle, PageStatus } from "@/lib/pages/view";
import { notify } from "@/state/messages/notices";

const LOADING: PageStatus = { progress: 0 };

/** Where the Browser is and how it moves: through the view's own history first, then its trail. */
export function useBrowser(first: Place) {
  const view = useRef<PageHandle>(null);
  const [trail, setTrail] = useState(trailFrom(first));
  const [status, setStatus] = useState(LOADING);
  const place = trail.places[trail.at];
  const ownHistory = () => (status.failure ? undefined : view.current?.history);

  function load(next: Trail): void {
    if (next === trail) return;
    setTrail(next);
    setStatus(LOADING);
  }

  function reload(): void {
    const history = ownHistory();
    if (history) history.reload();
    else load(step(trail, 0));
  }

  function open(uri: string): void {
    if (!isWebAddress(uri)) notify(ONLY_WEB, "error");
    else if (place.kind === "site" && place.uri === uri) reload();
    else if (ownHistory()?.open(uri)) setTrail(movedTo(withoutForward(trail), uri));
    else load(goTo(trail, { kind: "site", uri }));
  }

  function back(): void {
    const history = view.current?.history;
    if (!status.canGoBack || !history) return load(step(trail, -1));
    setStatus({ ...status, failure: undefined });
    history.back();
  }

  function forward(): void {
    const history = ownHistory();
    if (status.canGoForward && history) history.forward();
    else load(step(trail, 1));
  }

  function onStatus(change: Partial<PageStatus>): void {
    const { uri } = change;
    setStatus((old) => ({ ...old, ...change }));
    if (uri) setTrail((old) => (old.visit === trail.visit ? movedTo(old, uri) : old));
  }

  return {
    view,
    browser: {
      place,
      visit: trail.visit,
      status,
      canGoBack: Boolean(status.canGoBack) || trail.at > 0,
      canGoForward: Boolean(status.canGoForward) || trail.at < trail.places.length - 1,
      open,
      back,
      forward,
      reload,
      home: () => load(goTo(trail, { kind: "start" })),
      onStatus,
    },
  };
}

export type BrowserState = ReturnType<typeof useBrowser>["browser"];
