import {
  BottomSheetBackdrop,
  BottomSheetModal,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from "@gorhom/bottom-sheet";
import { useEffect, useRef, useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SheetBody, type SheetProps } from "./SheetBody";
import { useAndroidBack } from "./use-android-back";

const MAX_WIDTH = 560;
const TOP_GAP = 8;

function Dimmer(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.6}
      accessibilityLabel="Dismiss"
    />
  );
}

function Surface({ style }: BottomSheetBackgroundProps) {
  return <View style={style} className="rounded-t-2xl border-t border-line bg-page" />;
}

/**
 * Open for as long as it is mounted: render it as `{open && <Sheet … />}`. Its children are drawn
 * at the root of the app, outside the contexts of the screen that opened it.
 */
export function Sheet({ onClose, ...body }: SheetProps) {
  const sheet = useRef<BottomSheetModal>(null);
  const mounted = useRef(false);
  const top = useSafeAreaInsets().top + TOP_GAP;
  // The library misplaces a sheet whose inset changes as the phone turns, so its height gives way.
  const [topInset] = useState(top);
  const { width, height } = useWindowDimensions();
  const close = () => sheet.current?.dismiss();
  useAndroidBack(true, close);
  useEffect(() => {
    mounted.current = true;
    const modal = sheet.current;
    modal?.present();
    return () => {
      mounted.current = false;
      // By itself, a modal that unmounts before it starts to slide in stays on screen for good.
      modal?.dismiss();
    };
  }, []);

  return (
    <BottomSheetModal
      ref={sheet}
      // A sheet that another has replaced finishes closing later, and must not close that one.
      onDismiss={() => mounted.current && onClose()}
      stackBehavior="push"
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      topInset={topInset}
      maxDynamicContentSize={height - Math.max(top, topInset)}
      // Room for over-dragging hangs below the screen, where a browser would scroll to it.
      enableOverDrag={false}
      overDragResistanceFactor={0}
      keyboardBlurBehavior="restore"
      animationConfigs={{ duration: 200 }}
      backdropComponent={Dimmer}
      backgroundComponent={Surface}
      handleComponent={null}
      style={{ marginHorizontal: Math.max((width - MAX_WIDTH) / 2, 0) }}
    >
      <SheetBody {...body} onClose={close} />
    </BottomSheetModal>
  );
}
