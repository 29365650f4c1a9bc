import { useLocalSearchParams } from "expo-router";
import { useState } from "react";

import { BackButton, Header } from "@/components/ui/Header";
import { MissingFile } from "@/components/ui/MissingFile";
import { Screen } from "@/components/ui/Screen";
import { counted } from "@/lib/format";
import { MAX_QR_BYTES } from "@/lib/share/qr";
import { useFile } from "@/state/files/file-index";
import { qrSubject$, sizeOf } from "@/state/share/sharing";

import { QrPanel } from "./QrPanel";
import { ShareInstead } from "./ShareInstead";

export function QrScreen() {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const file = useFile(id);
  const [unsaved] = useState(() => qrSubject$.peek().subject);
  const subject = id ? file : unsaved;
  if (!subject) return <MissingFile title="QR code" />;
  const size = sizeOf(subject);
  return (
    <Screen>
      <Header title="QR code" subtitle={subject.name} left={<BackButton />} />
      {size > MAX_QR_BYTES ? (
        <ShareInstead
          subject={subject}
          title="Too long for a QR code — share as file"
          message={`This is ${counted(size, "byte")}. A code holds up to ${counted(MAX_QR_BYTES, "byte")}.`}
        />
      ) : (
        <QrPanel subject={subject} />
      )}
    </Screen>
  );
}
