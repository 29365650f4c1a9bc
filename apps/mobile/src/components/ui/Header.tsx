import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { IconButton } from "./Button";
import { Text } from "./Text";

type Props = { title: string; subtitle?: string; left?: ReactNode; right?: ReactNode };

export function Header({ title, subtitle, left, right }: Props) {
  // Both sides are as wide as the wider one, which keeps the title in the middle.
  const [leftWidth, setLeftWidth] = useState(0);
  const [rightWidth, setRightWidth] = useState(0);
  const side = { minWidth: Math.max(leftWidth, rightWidth) };
  return (
    <View className="min-h-14 flex-row items-center gap-1 px-3">
      <View className="items-start" style={side}>
        <View className="flex-row" onLayout={(e) => setLeftWidth(e.nativeEvent.layout.width)}>
          {left}
        </View>
      </View>
      <View className="min-w-0 flex-1">
        <Text role="heading" variant="title" numberOfLines={1} className="text-center">
          {title}
        </Text>
        {subtitle ? (
          <Text variant="meta" numberOfLines={1} className="text-center">
            {subtitle}
          </Text>
        ) : null}
      </View>
      <View className="items-end" style={side}>
        <View className="flex-row" onLayout={(e) => setRightWidth(e.nativeEvent.layout.width)}>
          {right}
        </View>
      </View>
    </View>
  );
}

/** Leaves a stacked screen. After a reload there is nothing under it, so it goes to the first tab. */
export const leaveScreen = () => (router.canGoBack() ? router.back() : router.replace("/"));

export function BackButton() {
  return <IconButton label="Back" icon="back" onPress={leaveScreen} />;
}
