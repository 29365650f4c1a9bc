import { PixelRatio, View } from "react-native";
import QRCode from "react-native-qrcode-svg";

import { qrContent, qrModuleCount, QUIET_ZONE } from "@/lib/share/qr";

/** Black on white whatever the user's colours, as large as fits in `room`. */
export function QrCode({ text, name, room }: { text: string; name: string; room: number }) {
  const { segments, level } = qrContent(text);
  const count = qrModuleCount(text);
  const pixels = (room * PixelRatio.get()) / (count + 2 * QUIET_ZONE);
  // Whole pixels keep a dense code's edges sharp.
  const module = (pixels < 2 ? pixels : Math.floor(pixels)) / PixelRatio.get();
  return (
    <View
      testID="qr-code"
      role="img"
      accessible
      aria-label={`QR code of ${name}`}
      style={{ padding: module * QUIET_ZONE, backgroundColor: "white", borderRadius: module * 2 }}
    >
      {/* The component hands its value to `qrcode`, which also takes segments. */}
      <QRCode value={segments as unknown as string} ecl={level} size={module * count} />
    </View>
  );
}
