import { repairPaste } from "@workbench/ruby-editor";
import { useIsFocused } from "expo-router";
import { useId, type ReactNode } from "react";
import { View } from "react-native";

import { useShownRun, WithConsole } from "@/components/console/WithConsole";
import { useAndroidBack } from "@/components/ui/use-android-back";
import { useLandscape } from "@/components/ui/use-landscape";
import { useOnline } from "@/lib/connection";
import type { Place } from "@/lib/pages/history";

import { AddressBar } from "./AddressBar";
import { NavigationBar } from "./NavigationBar";
import { PageArea } from "./PageArea";
import { useBrowser } from "./use-browser";
import { usePageActions } from "./use-page-actions";

type Props = {
  first: Place;
  /** Stands in place of the address bar while a file is shown. */
  fileHeader?: ReactNode;
  /** Stands before the address field, in place of the button for the start page. */
  exit?: ReactNode;
};

export function Browser({ first, fileHeader, exit }: Props) {
  const owner = useId();
  const { view, browser } = useBrowser(first);
  const { place, status } = browser;
  const uri = place.kind === "site" ? place.uri : "";
  const actions = usePageActions(view, owner, { visit: browser.visit, uri });
  const offline = !useOnline() && place.kind !== "file";
  const run = useShownRun(owner);
  const repair = run?.failure && repairPaste(run.request.code);
  useAndroidBack(useIsFocused() && browser.canGoBack && !run, browser.back);

  const readable = place.kind !== "start" && !offline && !status.failure && !status.unreadable;
  const navigation = (
    <NavigationBar
      browser={browser}
      onRun={readable ? actions.runSelection : undefined}
      onSave={readable && place.kind === "site" ? actions.save : undefined}
    />
  );
  // Landscape has width to spare and no height, so both bars share one row.
  const oneRow = useLandscape() && !run;
  return (
    <WithConsole owner={owner} onRepair={repair ? () => void actions.run(repair.text) : undefined}>
      <View className="flex-row items-center">
        <View className="min-w-0 flex-1">
          {place.kind === "file" ? (
            fileHeader
          ) : (
            <AddressBar uri={uri} browser={browser} exit={exit} />
          )}
        </View>
        {oneRow && navigation}
      </View>
      <PageArea
        key={browser.visit}
        view={view}
        browser={browser}
        offline={offline}
        onMessage={actions.onMessage}
      />
      {!oneRow && navigation}
    </WithConsole>
  );
}
