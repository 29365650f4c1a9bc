import { useState } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { classes } from "@/components/ui/class-names";
import { Text } from "@/components/ui/Text";
import { useLandscape } from "@/components/ui/use-landscape";
import { fitName, splitName } from "@/lib/files/names";
import { qrPng } from "@/lib/share/qr";
import { saveImage, shareImage } from "@/state/share/sharing";

import { QrCode } from "./QrCode";

const MAX_SIDE = 520;

/** The code of a text that is short enough, with the ways to pass it on. */
export function QrPanel({ name, text }: { name: string; text: string }) {
  const landscape = useLandscape();
  const [room, setRoom] = useState(0);
  const image = () => ({
    name: fitName(`${splitName(name)[0]} QR.png`),
    bytes: qrPng(text),
  });
  return (
    <View className={classes("flex-1 gap-4 px-4 pb-4", landscape && "flex-row")}>
      <View
        className="flex-1 items-center justify-center"
        onLayout={({ nativeEvent: { layout } }) =>
          setRoom(Math.min(layout.width, layout.height, MAX_SIDE))
        }
      >
        <View className="absolute">
          {room > 0 && <QrCode text={text} name={name} room={room} />}
        </View>
      </View>
      <View className={classes("justify-center gap-2", landscape && "w-64")}>
        <Text variant="note" className="pb-2 text-center">
          Scan it with a camera to get the text.
        </Text>
        <Button label="Share" icon="share" variant="primary" onPress={() => shareImage(image())} />
        <Button label="Save image" icon="importFile" onPress={() => saveImage(image())} />
      </View>
    </View>
  );
}
