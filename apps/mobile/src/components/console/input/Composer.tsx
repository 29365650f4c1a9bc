import type { ReactNode } from "react";
import { View } from "react-native";

import { keepFocus } from "@/components/editor/bars/keep-focus";
import { IconButton } from "@/components/ui/Button";
import { Chip } from "@/components/ui/Chip";

export type ComposerAction = { label: string; onPress: () => void };

type Props = { children: ReactNode; action?: ComposerAction; onSend: () => void };

/** The rounded card around a field, with at most one action before Send. */
export function Composer({ children, action, onSend }: Props) {
  return (
    <View className="mx-2 my-1 flex-row items-end gap-1 rounded-3xl border border-line bg-card px-1">
      {children}
      <View {...keepFocus} className="flex-row gap-1">
        {action && <Chip {...action} />}
        <IconButton label="Send" icon="up" variant="primary" onPress={onSend} />
      </View>
    </View>
  );
}
