import { useState } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { classes } from "@/components/ui/class-names";
import { EmptyState } from "@/components/ui/EmptyState";
import { Text } from "@/components/ui/Text";
import { useLandscape } from "@/components/ui/use-landscape";
import { fitName, splitName } from "@/lib/files/names";
import { qrPng } from "@/lib/share/qr";
import { saveImage, shareImage, type ShareSubject } from "@/state/share/sharing";
import { useText } from "@/state/share/use-text";

import { QrCode } from "./QrCode";
import { ShareInstead } from "./ShareInstead";

const MAX_SIDE = 520;

/** The code of a subject that is short enough, with the ways to pass it on. */
export function QrPanel({ subject }: { subject: ShareSubject }) {
  const { text, error } = useText(subject);
  const landscape = useLandscape();
  const [room, setRoom] = useState(0);
  if (error) {
    return <ShareInstead subject={subject} title="A QR code holds only text" message={error} />;
  }
  if (text === undefined) return null;
  if (text === "") {
    return (
      <EmptyState icon="qr" title="Nothing to put in a QR code" message="Write something first." />
    );
  }
  const image = () => ({
    name: fitName(`${splitName(subject.name)[0]} QR.png`),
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
          {room > 0 && <QrCode text={text} name={subject.name} room={room} />}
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
