import { Linking, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Chip } from "@/components/ui/Chip";
import { EmptyState } from "@/components/ui/EmptyState";
import { Text } from "@/components/ui/Text";
import { checkOnline } from "@/lib/connection";
import { notify } from "@/state/messages/notices";

import { useSavedPagesPlace } from "./use-saved-pages-place";

export function NoConnection({ onRetry }: { onRetry: () => void }) {
  const place = useSavedPagesPlace();
  const retry = async () => ((await checkOnline()) ? onRetry() : notify("Still offline"));
  return (
    <EmptyState icon="offline" title="No connection" message={`Saved pages still open${place}.`}>
      <Button label="Retry" onPress={retry} />
    </EmptyState>
  );
}

export function LoadFailure({ reason, onRetry }: { reason?: string; onRetry: () => void }) {
  return (
    <EmptyState icon="warning" title="Could not open this page" message={reason}>
      <Button label="Retry" onPress={onRetry} />
    </EmptyState>
  );
}

/** Only the browser build meets this: a phone can read every page that it shows. */
export function Unreadable({ uri }: { uri?: string }) {
  return (
    <View
      role="alert"
      className="flex-row items-center gap-2 border-b border-line bg-amber/10 px-3 py-2"
    >
      <Text className="flex-1 text-[13px]">
        This site does not let a web app read it, so Run as Ruby and Save page are off, and it may
        stay blank. The phone app has no such limit.
      </Text>
      {uri && <Chip label="New tab" onPress={() => void Linking.openURL(uri)} />}
    </View>
  );
}
