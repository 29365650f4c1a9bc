import { useRef } from "react";
import { View } from "react-native";
import { GestureDetector, usePanGesture } from "react-native-gesture-handler";
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from "react-native-reanimated";

import { tabLooks } from "@/components/shell/tab-looks";
import { IconButton } from "@/components/ui/Button";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { useColour } from "@/components/ui/use-colour";
import { feelTap } from "@/lib/haptics";
import { tabIds, type TabId } from "@/state/settings/settings";
import { moveTab, showTab } from "@/state/settings/tabs";

/** The row being dragged: its place, its height, and how far it has gone. */
export type Drag = { from: number; height: number; by: number };

type Props = {
  id: TabId;
  visible: boolean;
  place: number;
  lockedBecause?: string;
  drag: SharedValue<Drag | null>;
  /** The way to reorder without dragging. */
  onPressHandle: () => void;
};

function landingOf({ from, height, by }: Drag): number {
  "worklet";
  return from + Math.round(by / height);
}

export function TabRow({ id, visible, place, lockedBecause, drag, onPressHandle }: Props) {
  const height = useSharedValue(1);
  // A browser follows a drag with a click on the handle.
  const dragged = useRef(false);
  const dragOf = (distance: number): Drag => {
    const below = tabIds.length - 1 - place;
    const by = clamp(distance, -place * height.get(), below * height.get());
    return { from: place, height: height.get(), by };
  };
  const pan = usePanGesture({
    runOnJS: true,
    minDistance: 4,
    onBegin: () => void (dragged.current = false),
    onActivate: () => {
      dragged.current = true;
      feelTap();
    },
    onUpdate: (event) => drag.set(dragOf(event.translationY)),
    onDeactivate: (event) => {
      drag.set(null);
      if (!event.canceled) moveTab(id, landingOf(dragOf(event.translationY)));
      setTimeout(() => (dragged.current = false));
    },
  });

  const [card, selected] = [useColour("card"), useColour("selected")];
  const style = useAnimatedStyle(() => {
    const held = drag.get();
    if (!held) return { zIndex: 0, backgroundColor: card, transform: [{ translateY: 0 }] };
    if (held.from === place) {
      return { zIndex: 1, backgroundColor: selected, transform: [{ translateY: held.by }] };
    }
    const landing = landingOf(held);
    const passed = place >= Math.min(held.from, landing) && place <= Math.max(held.from, landing);
    const aside = passed ? Math.sign(held.from - place) * held.height : 0;
    const translateY = withTiming(aside, { duration: 120 });
    return { zIndex: 0, backgroundColor: card, transform: [{ translateY }] };
  });

  const { title, icon } = tabLooks[id];
  return (
    <Animated.View style={style} onLayout={(event) => height.set(event.nativeEvent.layout.height)}>
      <SwitchRow
        icon={icon}
        title={title}
        subtitle={lockedBecause}
        locked={lockedBecause !== undefined}
        value={visible}
        onChange={(show) => showTab(id, show)}
        trailing={
          <GestureDetector gesture={pan}>
            <View collapsable={false}>
              <IconButton
                label={`Move ${title}`}
                icon="drag"
                variant="quiet"
                onPress={() => dragged.current || onPressHandle()}
              />
            </View>
          </GestureDetector>
        }
      />
    </Animated.View>
  );
}
