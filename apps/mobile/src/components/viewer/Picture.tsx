import { Image } from "expo-image";
import { ScrollView } from "react-native";

import type { MediaProps } from "./types";

export function Picture({ uri, name, onFail }: MediaProps) {
  return (
    <ScrollView maximumZoomScale={5} contentContainerStyle={{ flexGrow: 1 }}>
      <Image
        source={{ uri }}
        accessibilityLabel={name}
        contentFit="contain"
        // The cache goes by address, and a file can change under the same one.
        cachePolicy="none"
        onError={() => onFail()}
        style={{ flex: 1 }}
      />
    </ScrollView>
  );
}
