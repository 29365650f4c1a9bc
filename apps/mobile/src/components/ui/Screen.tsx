import type { ReactNode } from "react";
import { View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Backdrop } from "./backdrop/Backdrop";

type Props = {
  /** The tab bar, not the screen, keeps clear of the home bar. */
  inTabs?: boolean;
  children: ReactNode;
};

/** The page under every screen. Its content stays inside the safe area and above the keyboard. */
export function Screen({ inTabs, children }: Props) {
  const { top, right, bottom, left } = useSafeAreaInsets();
  const paddingBottom = inTabs ? 0 : bottom;
  return (
    <View
      className="flex-1 bg-page"
      style={{ paddingTop: top, paddingRight: right, paddingBottom, paddingLeft: left }}
    >
      <Backdrop />
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}
