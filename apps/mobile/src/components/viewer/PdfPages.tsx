import { Platform } from "react-native";
import Pdf from "react-native-pdf";

import type { MediaProps } from "./types";

export function PdfPages({ uri, onFail }: MediaProps) {
  // react-native-pdf unescapes the address in JavaScript, and on iOS once more.
  const source = { uri: Platform.OS === "ios" ? uri.replace(/%25/g, "%2525") : uri };
  return (
    <Pdf
      source={source}
      fitPolicy={0}
      onError={(error) =>
        onFail(/password/i.test(String(error)) ? "This PDF needs a password." : undefined)
      }
      style={{ flex: 1, backgroundColor: "transparent" }}
    />
  );
}
