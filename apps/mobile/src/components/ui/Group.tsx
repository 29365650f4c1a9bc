import { Children, Fragment, type ReactNode } from "react";
import { View } from "react-native";

import { Text } from "./Text";

/** A muted label above a bordered card, with a line between its children. */
export function Group({ label, children }: { label?: string; children: ReactNode }) {
  return (
    <View className="gap-2">
      {label && (
        <Text role="heading" variant="note">
          {label}
        </Text>
      )}
      <View className="overflow-hidden rounded-[10px] border border-line bg-card">
        {Children.toArray(children).map((child, index) => (
          <Fragment key={(child as { key?: string }).key ?? index}>
            {index > 0 && <View className="h-px bg-line" />}
            {child}
          </Fragment>
        ))}
      </View>
    </View>
  );
}
