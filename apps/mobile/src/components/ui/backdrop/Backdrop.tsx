import { useSelector } from "@legendapp/state/react";
import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";

import { useFileUri } from "@/state/files/use-file-uri";
import { backgroundImage, showThrough$ } from "@/state/settings/appearance";
import { settings$ } from "@/state/settings/settings";

import { Motion } from "./Motion";

/**
 * The user's picture and animation. A translucent layer of the page's colour covers both, which
 * limits how far they can lower the contrast of text.
 */
export function Backdrop() {
  const uri = useFileUri(useSelector(backgroundImage));
  const animation = useSelector(settings$.backgroundAnimation);
  const showThrough = useSelector(showThrough$);
  if (showThrough === 0) return null;
  return (
    <View
      aria-hidden
      className="absolute inset-0 overflow-hidden"
      style={{ pointerEvents: "none" }}
    >
      {uri ? (
        <Image
          testID="background-image"
          source={{ uri }}
          // A file can change under the same address.
          cachePolicy="none"
          contentFit="cover"
          autoplay={false}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
      {animation !== "none" && <Motion animation={animation} />}
      <View className="absolute inset-0 bg-page" style={{ opacity: 1 - showThrough }} />
    </View>
  );
}
