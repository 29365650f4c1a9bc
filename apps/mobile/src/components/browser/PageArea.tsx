import { useState, type Ref } from "react";
import { View } from "react-native";

import type { PageHandle } from "@/lib/pages/view";

import { LoadFailure, NoConnection, Unreadable } from "./PageProblems";
import { PageView } from "./PageView";
import { SavedPage } from "./SavedPage";
import { StartPage } from "./StartPage";
import type { BrowserState } from "./use-browser";

type Props = {
  view: Ref<PageHandle>;
  browser: BrowserState;
  offline: boolean;
  onMessage: (message: unknown) => void;
};

/** One visit to one place. A site that has loaded waits under "No connection" and keeps its place. */
export function PageArea({ view, browser, offline, onMessage }: Props) {
  const { place, status, open, reload, onStatus } = browser;
  const [begun, setBegun] = useState(!offline);
  if (!begun && !offline) setBegun(true);

  if (place.kind === "start" && !offline) return <StartPage onOpen={open} />;
  const covered = offline || status.failure !== undefined;
  const page = {
    ref: view,
    title: "Web page",
    background: "white",
    onMessage,
    onStatus,
    onLink: open,
  };
  return (
    <View className="mx-3 flex-1 overflow-hidden rounded-[10px] border border-line bg-card">
      {status.unreadable && !covered && (
        <Unreadable uri={place.kind === "site" ? place.uri : undefined} />
      )}
      <View aria-hidden={covered} className="flex-1">
        {place.kind === "file" && <SavedPage id={place.id} {...page} />}
        {place.kind === "site" && begun && <PageView source={place} {...page} />}
      </View>
      {covered && (
        <View className="absolute inset-0 bg-page">
          {offline ? (
            <NoConnection onRetry={reload} />
          ) : (
            <LoadFailure reason={status.failure} onRetry={reload} />
          )}
        </View>
      )}
      {!covered && status.progress < 1 && (
        <View
          role="progressbar"
          aria-label="Loading"
          className="absolute top-0 left-0 h-[3px] bg-blue"
          style={{ width: `${Math.max(status.progress, 0.1) * 100}%` }}
        />
      )}
    </View>
  );
}
