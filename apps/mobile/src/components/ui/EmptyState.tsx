import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

type Props = { icon: IconName; title: string; message?: string; children?: ReactNode };

/** Fills a screen that has nothing to show. Its children are the buttons that lead on. */
export function EmptyState({ icon, title, message, children }: Props) {
  return (
    <ScrollView contentContainerClassName="grow items-center justify-center gap-3 px-8 py-4">
      <View className="size-14 items-center justify-center rounded-full border border-line bg-card">
        <Icon name={icon} size={24} colour="muted" />
      </View>
      <Text variant="label" className="max-w-[420px] text-center">
        {title}
      </Text>
      {message ? (
        <Text variant="note" className="max-w-[420px] text-center">
          {message}
        </Text>
      ) : null}
      {children}
    </ScrollView>
  );
}
