import { useIsFocused } from "expo-router";
import { createContext, use, type ReactNode } from "react";
import { View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Backdrop } from "./backdrop/Backdrop";

/** What the shell shows at the top of whichever screen is in front. */
export const ScreenBanner = createContext<ReactNode>(null);

function WhileFocused({ children }: { children: ReactNode }) {
  return useIsFocused() ? children : null;
}

type Props = {
  /** The tab bar, not the screen, keeps clear of the home bar. */
  inTabs?: boolean;
  children: ReactNode;
};

/** The page under every screen. Its content stays inside the safe area and above the keyboard. */
export function Screen({ inTabs, children }: Props) {
  const { top, right, bottom, left } = useSafeAreaInsets();
  const paddingBottom = inTabs ? 0 : bottom;
  const banner = use(ScreenBanner);
  return (
    <View
      className="flex-1 bg-page"
      style={{ paddingTop: top, paddingRight: right, paddingBottom, paddingLeft: left }}
    >
      <Backdrop />
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        {banner && <WhileFocused>{banner}</WhileFocused>}
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}
