import { useSelector } from "@legendapp/state/react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { classes } from "@/components/ui/class-names";
import { Icon } from "@/components/ui/Icon";
import { Tappable } from "@/components/ui/Tappable";
import { Text } from "@/components/ui/Text";
import { useLandscape } from "@/components/ui/use-landscape";
import { settings$, type TabId } from "@/state/settings/settings";
import { visibleTabs } from "@/state/settings/tabs";

import { tabLooks } from "./tab-looks";

export function TabBar({ current, onSelect }: { current: string; onSelect: (id: TabId) => void }) {
  const tabs = useSelector(() => visibleTabs(settings$.tabs.get()));
  const { left, right, bottom } = useSafeAreaInsets();
  const landscape = useLandscape();
  return (
    <View
      role="tablist"
      className="flex-row gap-1 border-t border-line bg-page pt-1"
      style={{ paddingLeft: left + 8, paddingRight: right + 8, paddingBottom: Math.max(bottom, 4) }}
    >
      {tabs.map((id) => (
        <Tappable
          key={id}
          repeatable
          role="tab"
          aria-selected={id === current}
          onPress={() => onSelect(id)}
          className={classes(
            "flex-1 items-center justify-center rounded-lg border active:opacity-60",
            landscape ? "min-h-11 flex-row gap-2" : "min-h-[50px] gap-0.5",
            id === current ? "border-line bg-card" : "border-transparent",
          )}
        >
          <Icon name={tabLooks[id].icon} colour={id === current ? "ink" : "muted"} />
          <Text
            numberOfLines={1}
            className={classes("text-[12px] font-semibold", id !== current && "text-muted")}
          >
            {tabLooks[id].title}
          </Text>
        </Tappable>
      ))}
    </View>
  );
}
