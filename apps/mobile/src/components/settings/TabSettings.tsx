import { useSelector } from "@legendapp/state/react";
import { useState } from "react";
import { useSharedValue } from "react-native-reanimated";

import { tabLooks } from "@/components/shell/tab-looks";
import { Button } from "@/components/ui/Button";
import { Group } from "@/components/ui/Group";
import { Sheet } from "@/components/ui/Sheet";
import { settings$, type TabId } from "@/state/settings/settings";
import { inOrder, moveTab, whyShown } from "@/state/settings/tabs";

import { TabRow, type Drag } from "./TabRow";

export function TabSettings() {
  const tabs = useSelector(() => inOrder(settings$.tabs.get()));
  const drag = useSharedValue<Drag | null>(null);
  const [moving, setMoving] = useState<TabId | null>(null);
  const place = tabs.findIndex((tab) => tab.id === moving);
  const last = tabs.length - 1;
  return (
    <>
      <Group label="Tabs">
        {tabs.map(({ id, visible }, at) => (
          <TabRow
            key={id}
            id={id}
            visible={visible}
            place={at}
            lockedBecause={whyShown(tabs, id)}
            drag={drag}
            onPressHandle={() => setMoving(id)}
          />
        ))}
      </Group>
      {moving && (
        <Sheet
          title={`Move ${tabLooks[moving].title}`}
          subtitle={tabs.map((tab) => tabLooks[tab.id].title).join(" · ")}
          onClose={() => setMoving(null)}
        >
          <Button
            label="Move up"
            icon="up"
            disabled={place === 0}
            onPress={() => moveTab(moving, place - 1)}
          />
          <Button
            label="Move down"
            icon="down"
            disabled={place === last}
            onPress={() => moveTab(moving, place + 1)}
          />
        </Sheet>
      )}
    </>
  );
}
