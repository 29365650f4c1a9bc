import { View } from "react-native";

import { Button, IconButton } from "@/components/ui/Button";

import type { BrowserState } from "./use-browser";

/** A button without its action is disabled. */
type Props = { browser: BrowserState; onRun?: () => void; onSave?: () => void };

export function NavigationBar({ browser, onRun, onSave }: Props) {
  const { place, canGoBack, canGoForward, back, forward, reload } = browser;
  return (
    <View role="toolbar" aria-label="Page" className="flex-row items-center px-3 py-1.5">
      <IconButton label="Go back" icon="back" disabled={!canGoBack} onPress={back} />
      <IconButton label="Go forward" icon="forward" disabled={!canGoForward} onPress={forward} />
      <IconButton label="Reload" icon="reload" disabled={place.kind === "start"} onPress={reload} />
      <IconButton label="Save page" icon="save" disabled={!onSave} onPress={onSave} />
      <View className="min-w-1 grow" />
      <Button
        label="Run as Ruby"
        variant="primary"
        className="rounded-full px-3"
        style={{ flexShrink: 1 }}
        disabled={!onRun}
        onPress={onRun}
      />
    </View>
  );
}
