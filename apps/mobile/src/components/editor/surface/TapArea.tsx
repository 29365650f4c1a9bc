import type { ReactNode } from "react";
import { View, type ViewStyle } from "react-native";

type Props = { style: ViewStyle; onTap: (x: number, y: number) => void; children?: ReactNode };

/** Says where in it a tap fell. A scroll that starts on it is no tap. */
export function TapArea({ style, onTap, children }: Props) {
  return (
    <View
      aria-hidden
      style={[style, { pointerEvents: "box-only" }]}
      onStartShouldSetResponder={() => true}
      onResponderRelease={(event) => {
        // A browser would follow the touch with a click that takes the focus away again.
        event.preventDefault();
        onTap(event.nativeEvent.locationX, event.nativeEvent.locationY);
      }}
    >
      {children}
    </View>
  );
}
